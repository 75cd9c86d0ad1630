import TripFormScreen from './form/TripFormScreen';
import TripDetailScreen from './TripDetailScreen';

export default {TripForm: TripFormScreen, TripDetail: TripDetailScreen};
