import {useTranslation} from 'react-i18next';
import {Button, DateFilterChips, FieldFrame, Sheet} from '~components';
import VehicleFilter from '~screens/vehicles/VehicleFilter';

const TripFilterSheet = ({dateFilter, vehicleId, onVehicleChange, onClose}) => {
  const {t} = useTranslation();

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
      <VehicleFilter value={vehicleId} onChange={onVehicleChange} />
    </Sheet>
  );
};

export default TripFilterSheet;
