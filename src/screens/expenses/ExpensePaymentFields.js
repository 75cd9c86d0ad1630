// An expense is paid now by a method, or has none and goes on a party's account.
import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  PARTY_RECORD_TYPES,
  PAYMENT_METHODS,
} from '@yolkasa/books/records/parties';
import {useTranslation} from 'react-i18next';
import {ChoiceField, RecordField} from '~components';
import useBooks from '~hooks/useBooks';

const ACCOUNT_TYPES = ['supplier', 'driver', 'customer'];

const ExpensePaymentFields = ({form: {values, setValues}}) => {
  const {t} = useTranslation();
  const books = useBooks();
  const {partyType} = values;
  const isOnAccount = values.method === null;
  const getTypeLabel = value => t(`recordTypes.${PARTY_RECORD_TYPES[value]}`);

  // An expense that is paid now names a supplier at most.
  const clearAccountParty = method =>
    method &&
    partyType !== 'supplier' &&
    setValues({partyType: 'supplier', partyId: null});

  return (
    <>
      <ChoiceField
        name="method"
        label={t('fields.paidBy')}
        options={[
          ...PAYMENT_METHODS.map(value => ({
            value,
            label: t(`methods.${value}`),
          })),
          {value: null, label: t('expenses.onAccount')},
        ]}
        onValueChange={clearAccountParty}
      />
      {isOnAccount && (
        <ChoiceField
          name="partyType"
          label={t('expenses.whoseAccount')}
          options={ACCOUNT_TYPES.map(value => ({
            value,
            label: getTypeLabel(value),
          }))}
          hint={t(`expenses.accountHints.${partyType}`)}
          onValueChange={value =>
            setValues({
              partyId: findOnlyActiveId(books, PARTY_RECORD_TYPES[value]),
            })
          }
        />
      )}
      <RecordField
        key={partyType}
        name="partyId"
        type={PARTY_RECORD_TYPES[partyType]}
        label={getTypeLabel(partyType)}
        isOptional={!isOnAccount}
        hint={!isOnAccount && values.partyId && t('expenses.namedOnlyHint')}
      />
    </>
  );
};

export default ExpensePaymentFields;
