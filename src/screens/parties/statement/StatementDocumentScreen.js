import {getRecordName} from '@yolkasa/books/figures/directory';
import {getBalanceSide, getStatement} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountDocumentScreen, describeEntry, Screen} from '~components';
import useBooks from '~hooks/useBooks';
import useExistingRecord from '~hooks/useExistingRecord';
import useFormat from '~hooks/useFormat';
import {joinDetails} from '~translations/formatter';

/** `renderSummary(activity)` goes beside the addressee, and `children` above the preview. */
export const StatementDocument = ({
  title,
  partyType,
  partyId,
  range,
  renderSummary,
  children,
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const party = useExistingRecord(PARTY_RECORD_TYPES[partyType], partyId);
  const activity = useMemo(
    () => getStatement(books, {partyType, partyId, ...range}),
    [books, partyType, partyId, range],
  );

  const layout = useMemo(
    () => ({
      effectField: 'effect',
      // What raises a customer's balance is a debit; what raises a driver's or supplier's is a credit.
      isIncreaseFirst: partyType === 'customer',
      // An accountant checks that total debits less total credits is the balance.
      isOpeningInTotals: true,
      amountLabels: [t('parties.document.debit'), t('parties.document.credit')],
      footnote: t('parties.document.legend'),
      formatBalance: balance =>
        t(`parties.document.${getBalanceSide(partyType, balance)}`, {
          amount: format.money(Math.abs(balance)),
        }),
      describeRow(entry) {
        const {label, plate, note} = describeEntry(entry, {books, t, format});
        return joinDetails(label, plate, note);
      },
    }),
    [books, partyType, t, format],
  );

  if (!party) {
    return <Screen />;
  }
  const name = getRecordName(party);
  return (
    <AccountDocumentScreen
      title={title ?? t(`parties.${partyType}.statement`)}
      name={name}
      party={{...party, name}}
      range={range}
      activity={activity}
      layout={layout}
      summary={renderSummary?.(activity)}>
      {children}
    </AccountDocumentScreen>
  );
};

export const StatementDocumentScreen = ({route}) => (
  <StatementDocument {...route.params} />
);
