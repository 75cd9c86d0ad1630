import {
  getCashBalance,
  getCashBook,
  groupCashRowsByDay,
} from '@yolkasa/books/figures/cashBook';
import {getOpeningCashFields} from '@yolkasa/books/figures/openingCash';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  CardSegment,
  DateFilterChips,
  EmptyView,
  List,
  NoMatchesView,
  RECORD_ICONS,
  Screen,
  SectionHeading,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useFormat from '~hooks/useFormat';
import useSearch from '~hooks/useSearch';
import {spacing} from '~theme';
import CashBookHeader from './CashBookHeader';
import CashRow, {describeCashEntry} from './CashRow';
import NegativeCashNotice from './NegativeCashNotice';

/** Flattens the days for the list: a heading, then the day's rows as one card. */
const toListItems = days =>
  days.flatMap(({date, closing, rows}) => [
    {key: date, date, closing},
    ...rows.map((row, index) => ({
      key: `${row.entry.sourceId}/${row.entry.position}`,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ]);

const CashBookScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const search = useSearch();
  const dateFilter = useDateFilter('thisMonth');
  const {range} = dateFilter;
  const {matcher} = search;
  const cashBook = useMemo(() => getCashBook(books, range), [books, range]);
  const cashOnHand = getCashBalance(books);
  const hasEntries = books.getAccount('cash').entries.length > 0;

  const items = useMemo(() => {
    const isMatch = ({entry}) => {
      const {title, subtitle} = describeCashEntry(entry, {books, t, format});
      return matcher([
        title,
        subtitle,
        format.money(entry.amount),
        entry.amount,
      ]);
    };
    return toListItems(
      groupCashRowsByDay(cashBook.rows, matcher ? isMatch : undefined),
    );
  }, [books, cashBook, matcher, t, format]);

  const renderItem = ({item, index}) =>
    item.row ? (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <CashRow
          books={books}
          entry={item.row.entry}
          balance={item.row.balance}
        />
      </CardSegment>
    ) : (
      <SectionHeading
        variant="strong"
        title={format.dayHeading(item.date)}
        caption={`${t('cash.closing')} ${format.money(item.closing)}`}
        style={[styles.dayHeading, index > 0 && styles.laterDayHeading]}
      />
    );

  const addOpeningCash = () =>
    navigation.navigate('CashEntryForm', {
      prefill: getOpeningCashFields(books),
    });
  const showAllDates = () => dateFilter.setSelection({});

  function renderEmpty() {
    if (!hasEntries) {
      return (
        <EmptyView
          icon={RECORD_ICONS['cash-entries']}
          title={t('cash.emptyTitle')}
          message={t('cash.emptyMessage')}
          actionLabel={t('cash.addOpening')}
          onAction={addOpeningCash}
        />
      );
    }
    return matcher ? (
      <NoMatchesView
        actionLabel={range.from && t('common.searchAllDates')}
        onAction={showAllDates}
      />
    ) : (
      <EmptyView
        icon={CalendarX}
        tone="neutral"
        title={t('cash.noMovements')}
        message={t('cash.noMovementsHint')}
        actionLabel={t('common.showAll')}
        onAction={showAllDates}
      />
    );
  }

  return (
    <Screen>
      <CashBookHeader
        cashOnHand={cashOnHand}
        cashBook={cashBook}
        range={range}
        search={search}
      />
      <List
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => (item.row ? 'row' : 'heading')}
        renderItem={renderItem}
        header={
          hasEntries && (
            <>
              {cashOnHand < 0 && (
                <NegativeCashNotice onAddOpeningCash={addOpeningCash} />
              )}
              <DateFilterChips
                filter={dateFilter}
                presets={['today', 'thisWeek', 'thisMonth']}
              />
            </>
          )
        }
        empty={renderEmpty()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  dayHeading: {paddingBottom: spacing.sm},
  laterDayHeading: {paddingTop: spacing.md},
});

export default CashBookScreen;
