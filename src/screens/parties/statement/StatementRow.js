import {countDaysBetween} from '@yolkasa/books/days';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {describeEntry, ListRow} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import useToday from '~hooks/useToday';
import {joinDetails} from '~translations/formatter';

/** `dueDate` is set while the entry is an open debt. */
const StatementRow = ({books, entry, balance, dueDate}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openRecord = useOpenRecord();
  const {icon, label, plate, note} = describeEntry(entry, {books, t, format});
  const isOverdue = dueDate < today;
  const isSettlement = entry.effect < 0 && entry.method !== null;
  const dueText = isOverdue
    ? t('common.daysOverdue', {count: countDaysBetween(dueDate, today)})
    : dueDate && t('common.dueOn', {date: format.day(dueDate)});
  const moneyTone = entry.recordType === 'payments' ? 'negative' : 'positive';
  const settledTone = isSettlement ? moneyTone : 'neutral';

  return (
    <ListRow
      testID="statement-row"
      icon={icon}
      tone={isOverdue ? 'negative' : settledTone}
      title={label}
      subtitle={joinDetails(format.day(entry.date), dueText, plate, note)}
      value={format.money(entry.effect)}
      valueColor={settledTone}
      caption={format.money(balance)}
      isPending={books.isPending(entry.recordType, entry.sourceId)}
      onPress={() => openRecord(entry.recordType, entry.sourceId)}
    />
  );
};

export default memo(StatementRow);
