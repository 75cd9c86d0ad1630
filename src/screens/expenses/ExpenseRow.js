import {getExpenseNames} from '@yolkasa/books/figures/expenseList';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {CATEGORY_ICONS, ListRow} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';

const ExpenseRow = ({books, expense}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const {plate, partyName} = getExpenseNames(books, expense);
  const categoryLabel = t(`categories.${expense.category}`);

  return (
    <ListRow
      testID="expense-row"
      icon={CATEGORY_ICONS[expense.category]}
      title={expense.note ?? categoryLabel}
      subtitle={joinDetails(
        format.day(expense.date),
        expense.note && categoryLabel,
        plate,
        partyName,
      )}
      value={format.money(expense.amount)}
      caption={
        expense.method
          ? t(`methods.${expense.method}`)
          : partyName && t('expenses.onAccount')
      }
      isPending={books.isPending('expenses', expense.id)}
      onPress={() => openRecord('expenses', expense.id)}
    />
  );
};

export default memo(ExpenseRow);
