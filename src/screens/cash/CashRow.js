import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {describeEntry, ListRow} from '~components';
import useFormat from '~hooks/useFormat';
import useOpenRecord from '~hooks/useOpenRecord';
import {joinDetails} from '~translations/formatter';

/** Returns {icon, title, subtitle}: who the cash moved with, and why. */
export function describeCashEntry(entry, context) {
  const {icon, label, partyName, plate, note} = describeEntry(entry, {
    ...context,
    omitsMethod: true,
  });
  const subject = partyName ?? plate;
  if (subject) {
    return {icon, title: subject, subtitle: joinDetails(label, note)};
  }
  const typeName = context.t(`recordTypes.${entry.recordType}`);
  return {icon, title: label, subtitle: note || typeName};
}

const CashRow = ({books, entry, balance}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const openRecord = useOpenRecord();
  const tone = entry.cashEffect > 0 ? 'positive' : 'negative';

  return (
    <ListRow
      {...describeCashEntry(entry, {books, t, format})}
      testID="cash-row"
      tone={tone}
      value={format.money(entry.cashEffect, {signed: true})}
      valueColor={tone}
      caption={format.money(balance)}
      captionColor={balance < 0 ? 'negative' : 'muted'}
      isPending={books.isPending(entry.recordType, entry.sourceId)}
      onPress={() => openRecord(entry.recordType, entry.sourceId)}
    />
  );
};

export default memo(CashRow);
