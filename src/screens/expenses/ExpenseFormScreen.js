import {EXPENSE_CATEGORIES} from '@yolkasa/books/records/expenses';
import {useTranslation} from 'react-i18next';
import {
  Card,
  CATEGORY_ICONS,
  DateField,
  Form,
  NumberField,
  RecordActions,
  RecordField,
  Row,
  Screen,
  ScreenHeader,
  SelectField,
  SubmitBar,
  TextField,
} from '~components';
import useFormat from '~hooks/useFormat';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import ExpensePaymentFields from './ExpensePaymentFields';

// The picker always needs a party type, and an expense with no payer at all counts as paid by bank.
const toValues = fields => ({
  ...fields,
  method: fields.partyId ? fields.method : (fields.method ?? 'bank'),
  partyType: fields.partyType ?? 'supplier',
});

const toFields = values => ({
  ...values,
  partyType: values.method && !values.partyId ? null : values.partyType,
});

function getDeleteMessageKey({method, partyId}) {
  if (method === 'cash') {
    return 'expenses.deleteCashMessage';
  }
  return !method && partyId
    ? 'expenses.deleteAccountMessage'
    : 'expenses.deleteMessage';
}

const ExpenseFormScreen = ({route}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const form = useRecordForm({
    type: 'expenses',
    defaults: {
      date: useToday(),
      method: route.params?.prefill?.partyId ? null : 'cash',
    },
    savedMessage: t('expenses.saved'),
    toValues,
    toFields,
  });
  const {values, record} = form;

  // A write-off moves no money: it lowers a customer's debt.
  const suggestPayment = category =>
    category === 'writeOff' &&
    values.partyType !== 'customer' &&
    form.setValues({method: null, partyType: 'customer', partyId: null});

  return (
    <Screen>
      <ScreenHeader title={t(record ? 'expenses.edit' : 'expenses.new')} />
      <Form form={form}>
        <Card>
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
            autoFocus={values.amount === null}
          />
          <SelectField
            name="category"
            label={t('fields.category')}
            options={EXPENSE_CATEGORIES.map(value => ({
              value,
              label: t(`categories.${value}`),
              icon: CATEGORY_ICONS[value],
            }))}
            onValueChange={suggestPayment}
          />
          <Row gap="md" align="flex-start">
            <RecordField
              fill
              isOptional
              name="vehicleId"
              type="vehicles"
              label={t('fields.vehicleId')}
            />
            <DateField fill name="date" label={t('fields.date')} />
          </Row>
          <TextField name="note" label={t('fields.note')} />
        </Card>
        <Card>
          <ExpensePaymentFields form={form} />
        </Card>
        <RecordActions
          form={form}
          deleteTitle={t('expenses.deleteTitle')}
          deleteMessage={
            record &&
            t(getDeleteMessageKey(record), {
              amount: format.money(record.amount),
            })
          }
        />
      </Form>
      <SubmitBar form={form} label={t('expenses.save')} />
    </Screen>
  );
};

export default ExpenseFormScreen;
