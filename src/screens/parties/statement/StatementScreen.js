// The statement of a customer, a driver or a supplier.
import {listOpenDebts} from '@yolkasa/books/figures/ageing';
import {getStatement} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import BookOpen from 'lucide-react-native/icons/book-open';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  DateFilterChips,
  EmptyView,
  ListRow,
  Screen,
  Text,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useExistingRecord from '~hooks/useExistingRecord';
import useFormat from '~hooks/useFormat';
import CustomerReminders from './CustomerReminders';
import DriverLinks from './DriverLinks';
import PeriodTotals from './PeriodTotals';
import StatementActions from './StatementActions';
import StatementHeader from './StatementHeader';
import StatementRow from './StatementRow';

const getRowKey = ({entry}) =>
  entry ? `${entry.sourceId}/${entry.position}` : 'opening';

const Statement = ({partyType, party}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const dateFilter = useDateFilter('threeMonths');
  const {range} = dateFilter;
  const partyId = party.id;
  const isCustomer = partyType === 'customer';
  const [firstEntry] = books.getPartyAccount(partyType, partyId).entries;
  const hasOpeningBalance = party.openingBalance !== 0;
  const hasHistory = hasOpeningBalance || firstEntry !== undefined;

  const statement = useMemo(
    () => getStatement(books, {partyType, partyId, ...range}),
    [books, partyType, partyId, range],
  );
  const rows = useMemo(
    () =>
      hasHistory
        ? [...statement.rows, {entry: null, balance: statement.opening}]
        : [],
    [statement, hasHistory],
  );

  const dueDatesByEntry = useMemo(
    () =>
      new Map(
        (isCustomer ? listOpenDebts(books, partyId) : []).map(debt => [
          debt.entry,
          debt.dueDate,
        ]),
      ),
    [books, isCustomer, partyId],
  );

  // The opening balance has no date, so on its own it is not brought forward from one.
  const isBroughtForward =
    Boolean(range.from) &&
    (!hasOpeningBalance || firstEntry?.date < range.from);
  const openingLabel = isBroughtForward
    ? t('parties.broughtForward', {date: format.day(range.from)})
    : t('fields.openingBalance');
  const renderRow = ({entry, balance}) =>
    entry ? (
      <StatementRow
        books={books}
        entry={entry}
        balance={balance}
        dueDate={dueDatesByEntry.get(entry)}
      />
    ) : (
      <ListRow
        title={
          <Text variant="label" color="muted">
            {openingLabel}
          </Text>
        }
        value={format.money(balance)}
        testID="statement-opening"
      />
    );

  return (
    <Screen>
      <StatementHeader partyType={partyType} party={party} range={range} />
      <CardList
        data={rows}
        keyExtractor={getRowKey}
        renderRow={renderRow}
        header={
          <>
            {isCustomer && <CustomerReminders customerId={partyId} />}
            {partyType === 'driver' && (
              <DriverLinks driver={party} range={range} />
            )}
            {hasHistory && (
              <DateFilterChips
                filter={dateFilter}
                presets={
                  isCustomer
                    ? ['thisMonth', 'threeMonths', 'all']
                    : ['thisMonth', 'lastMonth', 'threeMonths', 'all']
                }
              />
            )}
            {partyType === 'supplier' && <PeriodTotals rows={statement.rows} />}
          </>
        }
        empty={
          <EmptyView
            icon={BookOpen}
            tone="neutral"
            title={t('parties.noEntries')}
            message={t(`parties.${partyType}.noEntriesHint`)}
          />
        }
      />
      <StatementActions partyType={partyType} partyId={partyId} />
    </Screen>
  );
};

const StatementScreen = ({route}) => {
  const {partyType, partyId} = route.params;
  const party = useExistingRecord(PARTY_RECORD_TYPES[partyType], partyId);
  return party ? <Statement partyType={partyType} party={party} /> : <Screen />;
};

export default StatementScreen;
