import {compareByName} from '@yolkasa/books/figures/directory';
import {useTranslation} from 'react-i18next';
import {RECORD_ICONS, SelectInput} from '~components';
import useBooks from '~hooks/useBooks';

/** Picks one vehicle, archived ones included. A null `value` means all. */
const VehicleFilter = ({value, onChange}) => {
  const {t} = useTranslation();
  const vehicles = [...useBooks().list('vehicles')].sort(compareByName);
  const options = [
    {value: null, label: t('trips.allVehicles')},
    ...vehicles.map(({id, plate}) => ({
      value: id,
      label: plate,
      icon: RECORD_ICONS.vehicles,
    })),
  ];
  return (
    <SelectInput
      label={t('fields.vehicleId')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

export default VehicleFilter;
