import {addMonths, toMonth} from '@yolkasa/books/days';
import {previewSalaries} from '@yolkasa/books/figures/salaryPreview';
import {useTranslation} from 'react-i18next';
import {Card, Notice, NumberField, TextField} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import MonthField from '~screens/salaries/MonthField';
import {PartyForm, PhoneField} from './PartyForm';
import useDriverForm from './useDriverForm';

const MAX_MONTHS_AHEAD = 3;

const SalaryStartFields = ({form: {values, record}}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {months, total, nextDate} = previewSalaries(
    useBooks(),
    {...record, ...values},
    today,
  );

  return (
    <>
      <MonthField
        name="salaryFrom"
        label={t('fields.salaryFrom')}
        latestMonth={addMonths(toMonth(today), MAX_MONTHS_AHEAD)}
        hint={
          nextDate && t('salaries.nextPosting', {date: format.day(nextDate)})
        }
      />
      {months.length > 0 && (
        <Notice
          tone="warning"
          message={t('salaries.postedOnSave', {
            count: months.length,
            amount: format.money(total),
            month: format.month(months[0]),
          })}
        />
      )}
    </>
  );
};

const DriverFormScreen = () => {
  const {t} = useTranslation();
  const form = useDriverForm();
  const {monthlySalary} = form.values;
  return (
    <PartyForm form={form}>
      <Card>
        <TextField
          name="name"
          label={t('fields.name')}
          autoCapitalize="words"
        />
        <PhoneField />
      </Card>
      <Card title={t('parties.pay')}>
        <NumberField
          name="perTripPay"
          label={t('fields.perTripPay')}
          hint={t('parties.perTripPayHint')}
        />
        <NumberField
          name="monthlySalary"
          label={t('fields.monthlySalary')}
          hint={t(
            form.record?.monthlySalary
              ? 'salaries.raiseHint'
              : 'salaries.monthlyHint',
          )}
        />
        {typeof monthlySalary === 'number' && monthlySalary > 0 && (
          <SalaryStartFields form={form} />
        )}
      </Card>
    </PartyForm>
  );
};

export default DriverFormScreen;
