import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {findLastDriverId} from '@yolkasa/books/figures/tripSuggestions';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  Notice,
  RecordField,
  Row,
  Screen,
  ScreenHeader,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import CostsCard from './CostsCard';
import PriceCard from './PriceCard';
import ProfitBar from './ProfitBar';
import RecentJobs from './RecentJobs';
import RouteFields from './RouteFields';
import TripDateButton from './TripDateButton';

const TripFormScreen = () => {
  const {t} = useTranslation();
  const books = useBooks();
  const form = useRecordForm({
    type: 'trips',
    savedMessage: t('trips.saved'),
    defaults: {
      date: useToday(),
      costs: [],
      customerId: findOnlyActiveId(books, 'customers'),
      vehicleId: findOnlyActiveId(books, 'vehicles'),
      driverId: findOnlyActiveId(books, 'drivers'),
    },
  });
  const {values, setValues, record} = form;
  const isLocked = record?.status === 'invoiced';

  // Changing a saved trip's driver moves pay between accounts, so only a new trip gets the suggestion.
  function suggestDriver(vehicleId) {
    const isUnchosen =
      !values.driverId ||
      values.driverId === findLastDriverId(books, values.vehicleId);
    if (!record && isUnchosen) {
      setValues({
        driverId: findLastDriverId(books, vehicleId) ?? values.driverId,
      });
    }
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(record ? 'trips.edit' : 'trips.new')}
        actions={
          <TripDateButton
            date={values.date}
            allowsFuture={record?.status !== 'completed'}
            disabled={isLocked}
            setValues={setValues}
          />
        }
      />
      <Form form={form}>
        {isLocked && (
          <Notice icon={Lock} message={t('trips.lockedByInvoice')} />
        )}
        {!record && (
          <RecentJobs
            origin={values.origin}
            destination={values.destination}
            customerId={values.customerId}
            setValues={setValues}
          />
        )}
        <Card gap="sm">
          <RouteFields
            origin={values.origin}
            destination={values.destination}
            setValues={setValues}
          />
          <RecordField
            name="customerId"
            type="customers"
            label={t('fields.customerId')}
            disabled={isLocked}
          />
          <Row align="flex-start">
            <RecordField
              fill
              name="vehicleId"
              type="vehicles"
              label={t('fields.vehicleId')}
              onValueChange={suggestDriver}
            />
            <RecordField
              fill
              name="driverId"
              type="drivers"
              label={t('fields.driverId')}
            />
          </Row>
        </Card>
        <PriceCard form={form} disabled={isLocked} />
        <CostsCard
          costs={values.costs}
          vehicleId={values.vehicleId}
          date={values.date}
          savedTrip={record}
          setValues={setValues}
        />
        <Card>
          <TextField multiline name="note" label={t('fields.note')} />
        </Card>
      </Form>
      <ProfitBar form={form} />
    </Screen>
  );
};

export default TripFormScreen;
