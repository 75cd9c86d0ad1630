// Each section is memoized on its own values, so a keystroke renders only its field and the profit.
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {Card, Form, Notice, Screen, TextField} from '~components';
import useBooks from '~hooks/useBooks';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import CostsCard from './CostsCard';
import AssignmentCard from './AssignmentCard';
import PriceCard from './PriceCard';
import ProfitBar from './ProfitBar';
import RecentJobs from './RecentJobs';
import TripFormHeader from './TripFormHeader';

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

  return (
    <Screen>
      <TripFormHeader
        record={record}
        date={values.date}
        isLocked={isLocked}
        setValues={setValues}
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
        <AssignmentCard
          origin={values.origin}
          destination={values.destination}
          vehicleId={values.vehicleId}
          driverId={values.driverId}
          isNew={!record}
          isLocked={isLocked}
          setValues={setValues}
        />
        <PriceCard
          origin={values.origin}
          destination={values.destination}
          customerId={values.customerId}
          tonnage={values.tonnage}
          ratePerTonne={values.ratePerTonne}
          freightPrice={values.freightPrice}
          savedTrip={record}
          disabled={isLocked}
          setValues={setValues}
        />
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
