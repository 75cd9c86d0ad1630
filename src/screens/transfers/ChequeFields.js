import {CHEQUE_STATUSES} from '@yolkasa/books/records/collections';
import {useTranslation} from 'react-i18next';
import {ChoiceField, DateField, Row} from '~components';
import useToday from '~hooks/useToday';

const ChequeFields = ({form: {values, record}}) => {
  const {t} = useTranslation();
  const today = useToday();
  const status = values.chequeStatus ?? 'held';
  return (
    <>
      <Row gap="md" align="flex-start">
        <DateField fill name="date" label={t('fields.date')} />
        <DateField
          fill
          allowsFuture
          name="dueDate"
          label={t('fields.dueDate')}
          value={values.dueDate ?? values.date}
        />
      </Row>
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
