import VehicleDetailScreen from './VehicleDetailScreen';
import VehicleFormScreen from './VehicleFormScreen';
import VehicleListScreen from './VehicleListScreen';

export default {
  Vehicles: VehicleListScreen,
  VehicleDetail: VehicleDetailScreen,
  VehicleForm: VehicleFormScreen,
};
