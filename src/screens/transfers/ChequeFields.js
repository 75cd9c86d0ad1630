import {CHEQUE_STATUSES} from '@yolkasa/books/records/collections';
import {useTranslation} from 'react-i18next';
import {ChoiceField, DateField} from '~components';
import useToday from '~hooks/useToday';

const ChequeFields = ({form: {values, record}}) => {
  const {t} = useTranslation();
  const today = useToday();
  const status = values.chequeStatus ?? 'held';
  return (
    <>
      <DateField
        allowsFuture
        name="dueDate"
        label={t('fields.dueDate')}
        value={values.dueDate ?? values.date}
      />
      {record && (
        <ChoiceField
          name="chequeStatus"
          label={t('fields.chequeStatus')}
          value={status}
          options={CHEQUE_STATUSES.map(value => ({
            value,
            label: t(`cheques.statuses.${value}`),
          }))}
        />
      )}
      {status !== 'held' && (
        <DateField
          name="settledOn"
          label={t(`cheques.settledOn.${status}`)}
          value={values.settledOn ?? today}
          minDay={values.date}
        />
      )}
    </>
  );
};

export default ChequeFields;
