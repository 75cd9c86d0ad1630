import {
  getTripAge,
  getUninvoicedTrips,
  groupTripsByCustomer,
  INVOICING_DEADLINE_DAYS,
} from '@yolkasa/books/figures/uninvoicedTrips';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  CardSegment,
  Column,
  EmptyView,
  HeaderFigure,
  List,
  Notice,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import FreightRow from './FreightRow';

const CustomerHeading = ({group, title, onInvoice}) => {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <Row style={styles.heading}>
      <Column fill>
        <Text variant="section" role="heading" aria-level={2} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            t('trips.count', {count: group.trips.length}),
            format.money(group.total),
          )}
        </Text>
      </Column>
      <Button
        compact
        kind="outline"
        label={t('trips.actions.invoice')}
        onPress={onInvoice}
      />
    </Row>
  );
};

const TripRow = ({group, trip, plate}) => {
  const {t} = useTranslation();
  const openRecord = useOpenRecord();
  const {dayCount, isLate} = getTripAge(trip, useToday());
  const isLast = trip === group.trips.at(-1);
  return (
    <Column style={isLast && styles.lastRow}>
      <CardSegment isFirst={trip === group.trips[0]} isLast={isLast}>
        <FreightRow
          trip={trip}
          plate={plate}
          caption={joinDetails(
            dayCount === 0
              ? t('dates.today')
              : t('invoices.uninvoiced.age', {count: dayCount}),
            isLate && t('invoices.uninvoiced.late'),
          )}
          captionColor={isLate ? 'negative' : 'muted'}
          onPress={() => openRecord('trips', trip.id)}
        />
      </CardSegment>
    </Column>
  );
};

const UninvoicedTripsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const {trips, total} = useMemo(() => getUninvoicedTrips(books), [books]);
  const items = useMemo(
    () =>
      groupTripsByCustomer(trips).flatMap(group => [
        {group},
        ...group.trips.map(trip => ({group, trip})),
      ]),
    [trips],
  );

  const renderItem = ({item: {group, trip}}) =>
    trip ? (
      <TripRow
        group={group}
        trip={trip}
        plate={books.get('vehicles', trip.vehicleId)?.plate}
      />
    ) : (
      <CustomerHeading
        group={group}
        title={books.get('customers', group.customerId)?.title}
        onInvoice={() =>
          navigation.navigate('InvoiceForm', {customerId: group.customerId})
        }
      />
    );

  return (
    <Screen>
      <ScreenHeader
        title={t('invoices.uninvoiced.title')}
        subtitle={t('trips.count', {count: trips.length})}>
        <HeaderFigure
          label={t('invoices.uninvoiced.total')}
          amount={total}
          testID="uninvoiced-total"
        />
      </ScreenHeader>
      <List
        data={items}
        keyExtractor={({group, trip}) => trip?.id ?? group.customerId}
        getItemType={({trip}) => (trip ? 'trip' : 'customer')}
        renderItem={renderItem}
        header={
          trips.length > 0 && (
            <Notice
              tone="neutral"
              message={t('invoices.uninvoiced.deadline', {
                days: INVOICING_DEADLINE_DAYS,
              })}
            />
          )
        }
        empty={
          <EmptyView
            icon={CircleCheck}
            tone="positive"
            title={t('invoices.uninvoiced.emptyTitle')}
            message={t('invoices.uninvoiced.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  heading: {paddingBottom: spacing.sm},
  lastRow: {paddingBottom: spacing.xl},
});

export default UninvoicedTripsScreen;
