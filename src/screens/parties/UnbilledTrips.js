import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListRow,
  RouteLabel,
  RowGroup,
  SectionHeading,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useChanges from '~hooks/useChanges';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const INITIAL_TRIP_COUNT = 3;
const TRIP_PAGE_SIZE = 20;

// A completed trip is already income, so typing it in as a charge would count it twice.
const UnbilledTrips = ({customerId, onAllBilled}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {updateRecord} = useChanges();
  const [visibleCount, setVisibleCount] = useState(INITIAL_TRIP_COUNT);
  const trips = getUninvoicedTrips(useBooks(), customerId)
    .trips.filter(trip => !trip.onAccount)
    .reverse();

  async function putOnAccount(trip) {
    const isSaved = await updateRecord(
      'trips',
      trip.id,
      {onAccount: true},
      t('trips.putOnAccountDone'),
    );
    if (isSaved && trips.length === 1) {
      onAllBilled();
    }
  }

  if (trips.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('parties.debit.forTrip')} />
      <Text variant="caption" color="muted">
        {t('parties.debit.forTripHint')}
      </Text>
      <RowGroup>
        {trips.slice(0, visibleCount).map(trip => (
          <ListRow
            key={trip.id}
            title={
              <RouteLabel origin={trip.origin} destination={trip.destination} />
            }
            subtitle={joinDetails(
              format.day(trip.date),
              format.money(trip.freightPrice),
            )}
            trailing={
              <Button
                compact
                kind="outline"
                label={t('trips.actions.putOnAccount')}
                onPress={() => putOnAccount(trip)}
              />
            }
          />
        ))}
        {trips.length > visibleCount && (
          <Button
            kind="plain"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + TRIP_PAGE_SIZE)}
          />
        )}
      </RowGroup>
      <SectionHeading title={t('parties.debit.forOther')} />
    </>
  );
};

export default UnbilledTrips;
