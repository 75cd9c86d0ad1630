import {compareByName} from '@yolkasa/books/figures/directory';
import {useTranslation} from 'react-i18next';
import {
  Button,
  DateFilterChips,
  FieldFrame,
  RECORD_ICONS,
  SelectInput,
  Sheet,
} from '~components';
import useBooks from '~hooks/useBooks';

const TripFilterSheet = ({dateFilter, vehicleId, onVehicleChange, onClose}) => {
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
    <Sheet
      title={t('common.filter')}
      onClose={onClose}
      footer={<Button label={t('trips.showTrips')} onPress={onClose} />}>
      <FieldFrame label={t('dates.custom')}>
        <DateFilterChips
          filter={dateFilter}
          presets={['all', 'thisMonth', 'lastMonth']}
        />
      </FieldFrame>
      <SelectInput
        label={t('fields.vehicleId')}
        options={options}
        value={vehicleId}
        onChange={onVehicleChange}
      />
    </Sheet>
  );
};

export default TripFilterSheet;
