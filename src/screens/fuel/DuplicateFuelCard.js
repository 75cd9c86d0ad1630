import {useNavigation} from '@react-navigation/native';
import {getEarlierDay} from '@yolkasa/books/days';
import {createFuelLinkChange} from '@yolkasa/books/figures/fuelMatches';
import {
  getLinePayment,
  hasDifferentPayment,
} from '@yolkasa/books/figures/fuelPayments';
import Link from 'lucide-react-native/icons/link';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  CARD_PADDING,
  Column,
  ListRow,
  RECORD_ICONS,
  RouteLabel,
  RowGroup,
} from '~components';
import useChanges from '~hooks/useChanges';
import useFeedback from '~hooks/useFeedback';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {spacing} from '~theme';
import {joinDetails} from '~translations/formatter';
import {describeLinePayment, describePayment} from './fuelLabels';

const DuplicateFuelCard = ({books, duplicate}) => {
  const {fuelEntry, trip, line} = duplicate;
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const {showDialog} = useFeedback();
  const {saveChange, updateRecord} = useChanges();
  const entryPaymentText = describePayment(fuelEntry, {books, t});
  const linePaymentText = describeLinePayment(line, {books, t});

  // Only the fuel entry's payment survives the link, so the user says which of two is right.
  async function reconcilePayments() {
    const source = await showDialog({
      title: t('fuel.duplicates.paymentTitle'),
      message: t('fuel.duplicates.paymentMessage'),
      actions: [
        {label: entryPaymentText, value: 'entry', kind: 'outline'},
        {label: linePaymentText, value: 'line', kind: 'outline'},
      ],
    });
    return source === 'line'
      ? updateRecord(
          'fuel',
          fuelEntry.id,
          getLinePayment(line),
          t('fuel.saved'),
        )
      : source === 'entry';
  }

  async function linkDuplicate() {
    if (!hasDifferentPayment(line, fuelEntry) || (await reconcilePayments())) {
      await saveChange(
        createFuelLinkChange(duplicate, fuelEntry),
        t('fuel.duplicates.linked'),
      );
    }
  }

  const logLineAsOwnEntry = () =>
    navigation.navigate('FuelForm', {
      prefill: {
        vehicleId: trip.vehicleId,
        date: getEarlierDay(trip.date, today),
        amount: line.amount,
      },
    });

  return (
    <Column style={styles.card} testID="duplicate-fuel">
      <RowGroup>
        <ListRow
          icon={RECORD_ICONS.fuel}
          title={books.get('vehicles', fuelEntry.vehicleId)?.plate}
          subtitle={joinDetails(
            format.day(fuelEntry.date),
            format.litres(fuelEntry.litres),
            entryPaymentText,
          )}
          value={format.money(fuelEntry.amount)}
          onPress={() => openRecord('fuel', fuelEntry.id)}
        />
        <ListRow
          icon={RECORD_ICONS.trips}
          title={
            <RouteLabel origin={trip.origin} destination={trip.destination} />
          }
          subtitle={joinDetails(format.day(trip.date), linePaymentText)}
          value={format.money(line.amount)}
          onPress={() => openRecord('trips', trip.id)}
        />
        <Column gap="xs" style={styles.actions}>
          <Button
            compact
            icon={Link}
            label={t('fuel.duplicates.link')}
            onPress={linkDuplicate}
          />
          <Button
            compact
            kind="plain"
            label={t('fuel.duplicates.separate')}
            onPress={logLineAsOwnEntry}
          />
        </Column>
      </RowGroup>
    </Column>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: spacing.md},
  actions: {padding: CARD_PADDING, paddingBottom: spacing.xs},
});

export default DuplicateFuelCard;
