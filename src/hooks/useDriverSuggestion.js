import {findLastDriverId} from '@yolkasa/books/figures/tripSuggestions';
import useBooks from './useBooks';

/** Returns the `onValueChange` of a trip's vehicle field. It selects that vehicle's last driver, unless the user chose another. */
const useDriverSuggestion = ({values, setValues}) => {
  const books = useBooks();
  return function suggestDriver(vehicleId) {
    const isUnchosen =
      !values.driverId ||
      values.driverId === findLastDriverId(books, values.vehicleId);
    const driverId = findLastDriverId(books, vehicleId);
    if (isUnchosen && driverId) {
      setValues({driverId});
    }
  };
};

export default useDriverSuggestion;
