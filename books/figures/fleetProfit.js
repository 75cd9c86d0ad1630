import {sumBy} from '../money.js';
import {listVehicleProfits} from './vehicleProfit.js';

export const getFleetProfit = (books, range) =>
  sumBy(listVehicleProfits(books, range), ({profit}) => profit);
