import {findOnlyActiveId} from '@yolkasa/books/figures/directory';
import {
  getBalanceSide,
  getPartyBalance,
} from '@yolkasa/books/figures/statement';
import {findLastMethod} from '@yolkasa/books/figures/transfers';
import {PARTY_RECORD_TYPES, PARTY_TYPES} from '@yolkasa/books/records/parties';
import {useTranslation} from 'react-i18next';
import {ChoiceField, RecordField} from '~components';
import useBooks from '~hooks/useBooks';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

const PartyFields = ({
  form: {type, values, setValues, record},
  canChangeType,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const {partyType} = values;
  const getTypeLabel = value => t(`recordTypes.${PARTY_RECORD_TYPES[value]}`);

  function describeBalance(party) {
    const balance = getPartyBalance(books, partyType, party.id);
    return joinDetails(
      t(`parties.sides.${getBalanceSide(partyType, balance)}`),
      balance !== 0 && format.money(Math.abs(balance)),
    );
  }

  function selectParty(partyId) {
    const isMethodSuggested =
      !record && values.method === findLastMethod(books, type, values.partyId);
    setValues({
      partyId,
      method: isMethodSuggested
        ? findLastMethod(books, type, partyId)
        : values.method,
    });
  }

  return (
    <>
      {canChangeType && (
        <ChoiceField
          name="partyType"
          label={t(`transfers.${type}.party`)}
          options={PARTY_TYPES.map(value => ({
            value,
            label: getTypeLabel(value),
          }))}
          onValueChange={value =>
            selectParty(findOnlyActiveId(books, PARTY_RECORD_TYPES[value]))
          }
        />
      )}
      <RecordField
        key={partyType}
        name="partyId"
        type={PARTY_RECORD_TYPES[partyType]}
        label={getTypeLabel(partyType)}
        getDetail={describeBalance}
        onValueChange={selectParty}
      />
    </>
  );
};

export default PartyFields;
