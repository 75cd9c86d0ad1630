import {useTranslation} from 'react-i18next';
import {ListRow, RECORD_ICONS, RouteLabel} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';

const VehicleTripRow = ({books, trip}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  return (
    <ListRow
      testID="vehicle-trip-row"
      icon={RECORD_ICONS.trips}
      title={<RouteLabel origin={trip.origin} destination={trip.destination} />}
      subtitle={joinDetails(
        format.day(trip.date),
        books.get('customers', trip.customerId)?.title,
      )}
      value={format.money(trip.freightPrice)}
      caption={t(`trips.statuses.${trip.status}`)}
      isPending={books.isPending('trips', trip.id)}
      onPress={() => openRecord('trips', trip.id)}
    />
  );
};

export default VehicleTripRow;
