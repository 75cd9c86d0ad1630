import {toMonth} from '@yolkasa/books/days';
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Form,
  Notice,
  NumberField,
  RecordActions,
  RecordField,
  Screen,
  ScreenHeader,
  SubmitBar,
  TextField,
} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import useRecordForm from '~hooks/useRecordForm';
import useToday from '~hooks/useToday';
import MonthField from './MonthField';

const SalaryFormScreen = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const thisMonth = toMonth(useToday());
  const form = useRecordForm({
    type: 'salaries',
    defaults: {
      date: `${thisMonth}-01`,
      driverId: findOnlyActiveId(useBooks(), 'drivers'),
    },
    savedMessage: t('salaries.saved'),
  });
  const {values, record} = form;
  const month = toMonth(values.date);

  return (
    <Screen>
      <ScreenHeader title={t(record ? 'salaries.edit' : 'salaries.new')} />
      <Form form={form}>
        <Card>
          <RecordField
            name="driverId"
            type="drivers"
            label={t('fields.driverId')}
          />
          <MonthField
            name="date"
            label={t('salaries.month')}
            value={month}
            latestMonth={thisMonth}
            onChange={value =>
              value !== month && form.setValues({date: `${value}-01`})
            }
          />
          <NumberField
            name="amount"
            variant="subtitle"
            label={t('fields.amount')}
          />
          <TextField name="note" label={t('fields.note')} />
        </Card>
        <Notice
          message={t(record ? 'salaries.editHint' : 'salaries.newHint')}
        />
        <RecordActions
          form={form}
          deleteTitle={t('salaries.deleteTitle')}
          deleteMessage={
            record &&
            t('salaries.deleteMessage', {amount: format.money(record.amount)})
          }
        />
      </Form>
      <SubmitBar form={form} label={t('salaries.save')} />
    </Screen>
  );
};

export default SalaryFormScreen;
