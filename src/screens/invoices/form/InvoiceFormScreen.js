import {selectCustomerTrips} from '@yolkasa/books/figures/invoiceDraft';
import {previewInvoice} from '@yolkasa/books/figures/invoicePreview';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import Calendar from 'lucide-react-native/icons/calendar';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  IconButton,
  Notice,
  RecordField,
  Screen,
  ScreenHeader,
  Text,
  useDatePicker,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {FORM_ROUTES} from '~routes/recordRoutes';
import {joinDetails} from '~translations/formatter';
import InvoiceTotalsCard from '../InvoiceTotalsCard';
import IssueBar from './IssueBar';
import LinesCard from './LinesCard';
import TaxCard from './TaxCard';
import useInvoiceForm from './useInvoiceForm';

/** Route params: `customerId` fixes the customer, and `copyOfId` starts from a void invoice. */
const InvoiceFormScreen = ({navigation, route: {params = {}}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const form = useInvoiceForm(params);
  const {values, setValues} = form;
  const preview = previewInvoice(books, values, useToday());
  const {customer, totals} = preview;
  const {datePicker, openDatePicker} = useDatePicker({
    label: t('invoices.date'),
    value: preview.date,
    onChange: date => setValues({date}),
  });

  function describeCustomer({id}) {
    const count = getUninvoicedTrips(books, id).trips.length;
    return count > 0 ? t('trips.notInvoiced', {count}) : undefined;
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('invoices.new')}
        subtitle={joinDetails(format.fullDay(preview.date), customer?.title)}
        actions={
          <IconButton
            icon={Calendar}
            label={t('invoices.date')}
            onPress={openDatePicker}
          />
        }
      />
      <Form form={form}>
        {(!customer || customer.id !== params.customerId) && (
          <Card>
            <RecordField
              name="customerId"
              type="customers"
              label={t('fields.customerId')}
              getDetail={describeCustomer}
              onValueChange={id =>
                id !== values.customerId &&
                setValues(selectCustomerTrips(books, id))
              }
            />
          </Card>
        )}
        <LinesCard draft={values} setValues={setValues} />
        {preview.onAccountFreight > 0 && (
          <Notice
            message={t('invoices.replacesOnAccount', {
              amount: format.money(preview.onAccountFreight),
            })}
          />
        )}
        <TaxCard preview={preview} setValues={setValues} />
        {totals && <InvoiceTotalsCard invoice={{...values, ...totals}} />}
        {customer && !customer.taxNo && (
          <Notice
            tone="neutral"
            message={t('invoices.missingTaxNumber')}
            actionLabel={t('invoices.addTaxNumber')}
            onAction={() =>
              navigation.navigate(FORM_ROUTES.customers, {id: customer.id})
            }
          />
        )}
        {customer && (
          <Text variant="caption" color="muted" align="center">
            {joinDetails(
              t('invoices.nextNumber', {number: preview.number}),
              t('common.dueOn', {date: format.day(preview.dueDate)}),
            )}
          </Text>
        )}
      </Form>
      <IssueBar form={form} totals={totals} />
      {datePicker}
    </Screen>
  );
};

export default InvoiceFormScreen;
