import {filterExpenses} from '@yolkasa/books/figures/expenseList';
import {EXPENSE_CATEGORIES} from '@yolkasa/books/records/expenses';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  CATEGORY_ICONS,
  Chip,
  ChipScroller,
  DateFilterChips,
  EmptyView,
  HeaderFigure,
  NoMatchesView,
  RECORD_ICONS,
  Screen,
  ScreenHeader,
} from '~components';
import useBooks from '~hooks/useBooks';
import useDateFilter from '~hooks/useDateFilter';
import useFormat from '~hooks/useFormat';
import useSearch from '~hooks/useSearch';
import ExpenseRow from './ExpenseRow';

const ExpenseListScreen = ({navigation}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const books = useBooks();
  const search = useSearch();
  const dateFilter = useDateFilter('threeMonths');
  const [category, setCategory] = useState(null);
  const {range} = dateFilter;
  const {matcher} = search;
  const {expenses, total} = useMemo(
    () =>
      filterExpenses(books, {
        range,
        category,
        matcher,
        getCategoryLabel: name => t(`categories.${name}`),
      }),
    [books, range, category, matcher, t],
  );
  const usedCategories = books.listValues('expenses', 'category');
  const hasExpenses = usedCategories.length > 0;
  const openForm = () => navigation.navigate('ExpenseForm');

  const filters = (
    <>
      <DateFilterChips
        filter={dateFilter}
        presets={['threeMonths', 'thisMonth', 'lastMonth', 'all']}
      />
      <ChipScroller>
        <Chip
          label={t('expenses.allCategories')}
          isSelected={category === null}
          onPress={() => setCategory(null)}
        />
        {EXPENSE_CATEGORIES.filter(
          name => name === category || usedCategories.includes(name),
        ).map(name => (
          <Chip
            key={name}
            icon={CATEGORY_ICONS[name]}
            label={t(`categories.${name}`)}
            isSelected={category === name}
            onPress={() => setCategory(name)}
          />
        ))}
      </ChipScroller>
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t('navigation.Expenses')}
        subtitle={hasExpenses && t('expenses.count', {count: expenses.length})}
        search={search}
        addLabel={t('expenses.new')}
        onAdd={openForm}
        footer={
          hasExpenses && (
            <HeaderFigure
              label={format.dayRange(range)}
              amount={total}
              testID="expenses-total"
            />
          )
        }
      />
      <CardList
        data={expenses}
        keyExtractor={expense => expense.id}
        renderRow={expense => <ExpenseRow books={books} expense={expense} />}
        header={hasExpenses && filters}
        empty={
          hasExpenses ? (
            <NoMatchesView />
          ) : (
            <EmptyView
              icon={RECORD_ICONS.expenses}
              title={t('expenses.emptyTitle')}
              message={t('expenses.emptyMessage')}
              actionLabel={t('expenses.add')}
              onAction={openForm}
            />
          )
        }
      />
    </Screen>
  );
};

export default ExpenseListScreen;
