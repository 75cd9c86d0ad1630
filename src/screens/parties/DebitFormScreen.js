import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import {DEBIT_REASONS} from '@yolkasa/books/records/debits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ChoiceField,
  DateField,
  Form,
  ListRow,
  NumberField,
  RecordActions,
  RecordField,
  RouteLabel,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeading,
  SubmitBar,
  Text,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import useChanges from '~hooks/useChanges';
import useFormat from '~hooks/useFormat';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';

const TRIPS_PER_STEP = 3;

// A completed trip is already income, so typing it in as a charge would count it twice.
const UnbilledTrips = ({customerId, onAllBilled}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const {updateRecord} = useChanges();
  const [visibleCount, setVisibleCount] = useState(TRIPS_PER_STEP);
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
            onPress={() => setVisibleCount(visibleCount * TRIPS_PER_STEP)}
          />
        )}
      </RowGroup>
      <SectionHeading title={t('parties.debit.forOther')} />
    </>
  );
};

const DebitFormScreen = ({navigation}) => {
  const {t} = useTranslation();
  const form = useRecordForm({
    type: 'debits',
    defaults: {date: useToday(), reason: 'charge'},
    savedMessage: t('parties.debit.saved'),
  });
  const {values, record} = form;

  return (
    <Screen>
      <ScreenHeader
        title={t(record ? 'parties.debit.edit' : 'parties.debit.new')}
      />
      <Form form={form}>
        {!record && values.customerId && (
          <UnbilledTrips
            customerId={values.customerId}
            onAllBilled={() => values.amount === null && navigation.goBack()}
          />
        )}
        <Card>
          <RecordField
            name="customerId"
            type="customers"
            label={t('fields.customerId')}
          />
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
          />
          <ChoiceField
            name="reason"
            label={t('fields.reason')}
            options={DEBIT_REASONS.map(value => ({
              value,
              label: t(`entries.${value}`),
            }))}
            hint={t(`parties.debit.reasonHints.${values.reason}`)}
          />
          <DateField name="date" label={t('fields.date')} />
          <TextField name="note" label={t('fields.note')} />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t('parties.debit.deleteTitle')}
          deleteMessage={t('parties.debit.deleteMessage')}
        />
      </Form>
      <SubmitBar form={form} label={t('parties.debit.save')} />
    </Screen>
  );
};

export default DebitFormScreen;
