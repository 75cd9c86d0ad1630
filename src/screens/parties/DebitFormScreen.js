import {DEBIT_REASONS} from '@yolkasa/books/records/debits';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ChoiceField,
  DateField,
  Form,
  NumberField,
  RecordActions,
  RecordField,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import UnbilledTrips from './UnbilledTrips';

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
