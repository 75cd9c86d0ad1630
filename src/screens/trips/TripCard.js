import {useNavigation} from '@react-navigation/native';
import {getTripReferences} from '@yolkasa/books/figures/tripList';
import {getTripProfit} from '@yolkasa/books/figures/tripProfit';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Divider,
  Icon,
  Money,
  RECORD_ICONS,
  RouteLabel,
  Row,
  Text,
  Touchable,
} from '~components';
import useFormat from '~hooks/useFormat';
import {sizes, spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import {getProfitColor} from './ProfitSummary';
import TripStatusPill from './TripStatusPill';
import useTripActions from './useTripActions';

const IconCaption = ({icon, text}) => (
  <Row gap="xs" style={styles.fact}>
    <Icon icon={icon} size={14} />
    <Text variant="caption" color="muted" numberOfLines={1}>
      {text}
    </Text>
  </Row>
);

const TripCard = ({books, trip}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const actions = useTripActions(books, trip);
  const {customer, vehicle, driver, invoice} = getTripReferences(books, trip);
  const {profit} = getTripProfit(books, trip);
  const openTrip = () => navigation.navigate('TripDetail', {id: trip.id});

  return (
    <Card gap="sm" style={styles.card} testID="trip-card">
      <Touchable style={styles.summary} onPress={openTrip}>
        <Row justify="space-between">
          <RouteLabel
            origin={trip.origin}
            destination={trip.destination}
            variant="section"
          />
          <TripStatusPill status={trip.status} />
        </Row>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(
            customer?.title,
            trip.tonnage && format.tonnage(trip.tonnage),
            books.isPending('trips', trip.id) && t('common.waitingToSend'),
          )}
        </Text>
        <Row wrap gap="md">
          <IconCaption icon={RECORD_ICONS.vehicles} text={vehicle?.plate} />
          <IconCaption icon={RECORD_ICONS.drivers} text={driver?.name} />
          <IconCaption icon={Calendar} text={format.day(trip.date)} />
        </Row>
      </Touchable>
      <Divider />
      <Row wrap>
        <Touchable style={styles.amounts} onPress={openTrip}>
          <Money
            amount={trip.freightPrice}
            color={trip.status === 'cancelled' ? 'muted' : 'text'}
          />
          {trip.status !== 'cancelled' && (
            <Text variant="caption" color={getProfitColor(profit)}>
              {t(profit < 0 ? 'common.loss' : 'common.profit')}{' '}
              {format.money(Math.abs(profit))}
            </Text>
          )}
        </Touchable>
        {trip.status === 'planned' && (
          <Button
            compact
            kind="outline"
            icon={Check}
            label={t('trips.actions.complete')}
            onPress={actions.complete}
          />
        )}
        {trip.status === 'completed' && (
          <Button
            compact
            kind="outline"
            icon={RECORD_ICONS.invoices}
            label={t('trips.actions.invoice')}
            onPress={actions.invoice}
          />
        )}
        {invoice && (
          <Text variant="caption" color="muted">
            {invoice.number}
          </Text>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md, paddingBottom: spacing.md},
  summary: {gap: 2},
  fact: {maxWidth: '100%'},
  amounts: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
});

export default memo(TripCard);
