import DuplicateFuelScreen from './DuplicateFuelScreen';
import FuelFormScreen from './form/FuelFormScreen';
import FuelListScreen from './FuelListScreen';

export default {
  Fuel: FuelListScreen,
  FuelForm: FuelFormScreen,
  DuplicateFuel: DuplicateFuelScreen,
};
