import {useTranslation} from 'react-i18next';
import {ListRow, RouteLabel, RowGroup, SectionHeading} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';

const RECENT_TRIP_COUNT = 3;

const RecentTrips = ({books}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const trips = books.list('trips').slice(-RECENT_TRIP_COUNT).reverse();

  return (
    <>
      <SectionHeading title={t('home.recentTrips')} />
      <RowGroup>
        {trips.map(trip => (
          <ListRow
            key={trip.id}
            title={
              <RouteLabel origin={trip.origin} destination={trip.destination} />
            }
            subtitle={joinDetails(
              format.relativeDay(trip.date),
              books.get('customers', trip.customerId)?.title,
            )}
            value={format.money(trip.freightPrice)}
            valueColor={trip.status === 'cancelled' ? 'muted' : 'text'}
            caption={t(`trips.statuses.${trip.status}`)}
            isPending={books.isPending('trips', trip.id)}
            onPress={() => openRecord('trips', trip.id)}
          />
        ))}
      </RowGroup>
    </>
  );
};

export default RecentTrips;
