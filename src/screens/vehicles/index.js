import VehicleFormScreen from './VehicleFormScreen';
import VehicleListScreen from './VehicleListScreen';

export default {Vehicles: VehicleListScreen, VehicleForm: VehicleFormScreen};
