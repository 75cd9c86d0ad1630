// Words and an icon for a ledger entry, shared by statements, the cash book and their documents.
import {getRecordName} from '@yolkasa/books/figures/directory';
import {isReimbursement} from '@yolkasa/books/figures/settlement';
import {getParty} from '@yolkasa/books/figures/statement';
import {joinDetails} from '~translations/formatter';
import {CATEGORY_ICONS, METHOD_ICONS, RECORD_ICONS} from '../recordIcons';

function describeTripEntry({entry, record, t, format}) {
  const key =
    {freight: 'entries.freight', driverPay: 'entries.earning'}[
      entry.category
    ] ?? `costKinds.${entry.category}`;
  return joinDetails(t(key), format.route(record));
}

const describeTransfer = ({entry, t, omitsMethod}) =>
  joinDetails(
    t(`entries.${entry.category ?? entry.kind}`),
    !omitsMethod &&
      entry.category !== 'bouncedCheque' &&
      t(`methodsInline.${entry.method}`),
  );

const LABEL_BUILDERS = {
  trips: describeTripEntry,
  invoices: ({entry, record, t}) =>
    entry.category === 'voidInvoice'
      ? t(
          entry.kind === 'debit' ? 'entries.voidInvoice' : 'entries.voidCredit',
          {number: record.number},
        )
      : record.number,
  fuel: ({record, t, format}) =>
    joinDetails(t('costKinds.fuel'), format.litres(record.litres)),
  collections: describeTransfer,
  payments: describeTransfer,
  debits: ({entry, t}) => t(`entries.${entry.category}`),
  expenses: ({entry, t}) => t(`categories.${entry.category}`),
  salaries: ({entry, t, format}) =>
    joinDetails(t('entries.salary'), format.month(entry.date)),
  'cash-entries': ({record, t}) =>
    t(`cashReasons.${record.reason}.${record.direction}`),
};

function getEntryIcon({recordType, category, method, partyType}) {
  if (recordType === 'collections' && method !== 'cash') {
    return METHOD_ICONS[method];
  }
  if (recordType === 'payments' && partyType === 'driver') {
    return RECORD_ICONS.drivers;
  }
  return CATEGORY_ICONS[category] ?? RECORD_ICONS[recordType];
}

/** Returns {icon, label, partyName, plate, note}: `label` says what happened. */
export function describeEntry(entry, {books, t, format, omitsMethod}) {
  const record = books.get(entry.recordType, entry.sourceId);
  return {
    icon: getEntryIcon(entry),
    // A list may render a row once more after its record is deleted.
    label: record
      ? LABEL_BUILDERS[entry.recordType]({
          entry,
          record,
          t,
          format,
          omitsMethod,
        })
      : '',
    partyName: entry.partyId
      ? getRecordName(getParty(books, entry.partyType, entry.partyId))
      : undefined,
    plate: books.get('vehicles', entry.vehicleId)?.plate,
    note: joinDetails(
      isReimbursement(entry) && t('entries.reimbursement'),
      entry.note,
    ),
  };
}
