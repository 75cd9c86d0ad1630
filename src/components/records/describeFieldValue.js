// Display text for the fields of any record type.
import {formatWithholding} from '@yolkasa/books/format';
import {toDay} from '@yolkasa/books/days';
import {getRecordName} from '@yolkasa/books/figures/directory';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {joinDetails} from '~translations/formatter';

const describeMoney = (amount, {format}) => format.money(amount);
const describeDay = (day, {format}) => format.day(day);
const describePercent = (rate, {format}) => format.percent(rate);
const describeDistance = (reading, {format}) => format.kilometres(reading);

const createChoiceDescriber =
  keyPrefix =>
  (choice, {t}) =>
    t(`${keyPrefix}.${choice}`);

const createReferenceDescriber =
  (...types) =>
  (id, {books, t}) =>
    getRecordName(types.map(type => books.get(type, id)).find(Boolean)) ??
    t('sync.values.deletedRecord');

function describeReason(reason, {type, record, t}) {
  if (type === 'debits') {
    return t(`entries.${reason}`);
  }
  return t(`cashReasons.${reason}.${record.direction}`);
}

const describeStatus = (status, {type, t}) =>
  t(
    type === 'trips'
      ? `trips.statuses.${status}`
      : `sync.values.invoiceStatuses.${status}`,
  );

const describeCostLine = (line, {t, format}) =>
  joinDetails(
    t(`costKinds.${line.kind}`),
    format.money(line.amount),
    line.paidBy && t(`trips.payers.${line.paidBy}`),
    line.fuelEntryId && t('trips.payers.fuelEntry'),
    line.date && format.day(line.date),
    line.note,
  );

const describeInvoiceLine = ({description, qty, unitPrice}, {format}) =>
  joinDetails(
    description,
    `${format.number(qty)} × ${format.money(unitPrice)}`,
  );

const createLinesDescriber = describeLine => (lines, context) =>
  lines.map(line => describeLine(line, context)).join('\n') ||
  context.t('common.none');

// A field that is not listed is free text.
const DESCRIBERS = {
  amount: describeMoney,
  driverPay: describeMoney,
  freightPrice: describeMoney,
  monthlySalary: describeMoney,
  net: describeMoney,
  openingBalance: describeMoney,
  payable: describeMoney,
  perTripPay: describeMoney,
  ratePerTonne: describeMoney,
  stopaj: describeMoney,
  vat: describeMoney,
  withheld: describeMoney,
  withholdingLimit: describeMoney,

  date: describeDay,
  dueDate: describeDay,
  inspectionDue: describeDay,
  insuranceDue: describeDay,
  settledOn: describeDay,
  createdAt: (instant, {format}) => format.day(toDay(instant)),
  enteredAt: (instant, {format}) => format.day(toDay(instant)),
  salaryFrom: (month, {format}) => format.month(month),
  closedSalaryMonths: createLinesDescriber((month, {format}) =>
    format.month(month),
  ),

  defaultVat: describePercent,
  stopajRate: describePercent,
  vatRate: describePercent,
  odometer: describeDistance,
  startOdometer: describeDistance,
  litres: (litres, {format}) => format.litres(litres),
  tonnage: (tonnage, {format}) => format.tonnage(tonnage),
  termDays: (count, {t}) => t('sync.values.dayCount', {count}),
  withholdingNum: formatWithholding,

  category: createChoiceDescriber('categories'),
  chequeStatus: createChoiceDescriber('cheques.statuses'),
  direction: createChoiceDescriber('cash.directions'),
  kind: createChoiceDescriber('entries'),
  method: createChoiceDescriber('methods'),
  partyType: (partyType, {t}) =>
    t(`recordTypes.${PARTY_RECORD_TYPES[partyType]}`),
  reason: describeReason,
  status: describeStatus,

  customerId: createReferenceDescriber('customers'),
  driverId: createReferenceDescriber('drivers'),
  supplierId: createReferenceDescriber('suppliers'),
  vehicleId: createReferenceDescriber('vehicles'),
  partyId: createReferenceDescriber(...Object.values(PARTY_RECORD_TYPES)),
  invoiceId: (id, {books, t}) =>
    books.get('invoices', id)?.number ?? t('recordTypes.invoices'),
  turnId: (id, {t}) => t('navigation.Assistant'),
  buyer: party => party.name,
  seller: party => party.name,

  costs: createLinesDescriber(describeCostLine),
  lines: createLinesDescriber(describeInvoiceLine),
};

/** Lines are separated by newlines. `context` is {books, t, format, record}, where `record` holds `value`. */
export function describeFieldValue(type, name, value, context) {
  const {t} = context;
  if (value === null || value === undefined || value === '') {
    return t('common.notSet');
  }
  if (typeof value === 'boolean') {
    return t(value ? 'sync.values.yes' : 'sync.values.no');
  }
  return DESCRIBERS[name]?.(value, {...context, type}) ?? String(value);
}

/** Also covers the fields that no form edits, such as an invoice's totals. */
export const getFieldLabel = (name, t) =>
  t([`fields.${name}`, `sync.fields.${name}`]);
