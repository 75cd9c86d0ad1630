import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  FUEL_PAYERS,
  hasDifferentPayment,
  suggestDriverId,
} from '@yolkasa/books/figures/fuelPayments';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {useTranslation} from 'react-i18next';
import {ChoiceField, Notice, RecordField} from '~components';
import useBooks from '~hooks/useBooks';
import {describeLinePayment} from '../fuelLabels';
import {PARTY_FIELDS} from './fuelFormValues';

const PayerFields = ({form: {draft, values, setValues}}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const {payer, link, fields} = draft;
  const partyField = PARTY_FIELDS[payer];

  const suggestParties = () =>
    setValues({
      driverId:
        fields.driverId ??
        values.driverId ??
        suggestDriverId(books, fields.vehicleId),
      supplierId:
        fields.supplierId ??
        values.supplierId ??
        findOnlyActiveId(books, 'suppliers'),
    });

  return (
    <>
      <ChoiceField
        name="payer"
        label={t('fields.paidBy')}
        value={payer}
        options={FUEL_PAYERS.map(value => ({
          value,
          label: t(`fuel.payers.${value}`),
        }))}
        hint={t(`fuel.payerHints.${payer}`)}
        onValueChange={suggestParties}
      />
      {partyField && (
        <RecordField
          key={partyField}
          name={partyField}
          type={PARTY_RECORD_TYPES[payer]}
          label={t(`fields.${partyField}`)}
          value={fields[partyField]}
          onValueChange={() => setValues({payer})}
        />
      )}
      {link && hasDifferentPayment(link.line, fields) && (
        <Notice
          tone="warning"
          message={t('fuel.replacesLinePayment', {
            payment: describeLinePayment(link.line, {books, t}),
          })}
        />
      )}
    </>
  );
};

export default PayerFields;
