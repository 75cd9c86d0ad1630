// The changes that bring a restored server's records back to the versions that this phone holds.
import {diffFields, isEmptyEdit} from '@yolkasa/books/changes/merge';
import {addMonths} from '@yolkasa/books/days';
import {
  getDefinition,
  pickEditableFields,
  RECORD_TYPES,
} from '@yolkasa/books/records/index';
import {compareStrings} from '@yolkasa/books/store/ordering';

// Each type refers only to types before it.
const TYPE_ORDER = ['business', ...Object.keys(RECORD_TYPES)];

// The action that leads to each status. A trip becomes invoiced through its invoice.
const STATUS_ACTIONS = {
  planned: 'reopen',
  completed: 'complete',
  invoiced: 'complete',
  cancelled: 'cancel',
  void: 'void',
};

function pickResentFields({type, record, serverRecord}) {
  // Sending the lost invoices again advances the invoice counter.
  const {nextInvoiceNo, ...fields} = pickEditableFields(type, record);
  // Lost salaries are sent as records. Accruing their months again would undo their edits and deletions.
  const closedMonths = record.closedSalaryMonths ?? [];
  const serverMonths = serverRecord?.closedSalaryMonths ?? [];
  const wouldAccrue = closedMonths.some(
    month => month >= record.salaryFrom && !serverMonths.includes(month),
  );
  return wouldAccrue
    ? {...fields, salaryFrom: addMonths(closedMonths.at(-1), 1)}
    : fields;
}

function getFieldChange(item) {
  const {type, id, record, serverRecord} = item;
  const fields = pickResentFields(item);
  if (!serverRecord) {
    return {type, id, action: 'create', fields, enteredAt: record.enteredAt};
  }
  const edit = diffFields(serverRecord, fields);
  return isEmptyEdit(edit) ? null : {type, id, action: 'update', ...edit};
}

function getStatusChange({type, id, record, serverRecord}) {
  const action = STATUS_ACTIONS[record.status];
  const serverState = serverRecord ?? getDefinition(type).initialState;
  if (!action || action === STATUS_ACTIONS[serverState.status]) {
    return null;
  }
  const {date, driverId, driverPay} = record;
  const fields = action === 'complete' ? {date, driverId, driverPay} : {};
  return {type, id, action, fields};
}

function listChangesOfItem(item) {
  const {type, id, record, serverRecord} = item;
  if (record) {
    return [getFieldChange(item), getStatusChange(item)].filter(Boolean);
  }
  return serverRecord ? [{type, id, action: 'delete'}] : [];
}

// Deletions come last and in reverse order, after the records that refer to them are gone.
function getSendingRank({type, record}) {
  const index = TYPE_ORDER.indexOf(type);
  return record ? index : 2 * TYPE_ORDER.length - index;
}

/** `items` are cache items, each with the `serverRecord` that replaced it. Returns [{item, change}] in sending order. */
export const listLostChanges = items =>
  [...items]
    .sort(
      (first, second) =>
        getSendingRank(first) - getSendingRank(second) ||
        first.record?.createdRevision - second.record?.createdRevision ||
        compareStrings(first.id, second.id),
    )
    .flatMap(item => listChangesOfItem(item).map(change => ({item, change})));

/** Whether `serverRecord` already shows the result of the entry, as when another phone sent it again first. */
export function isChangeRecovered({change, record}, serverRecord) {
  if (change.action === 'delete' || !serverRecord) {
    return change.action === 'delete' && !serverRecord;
  }
  if (change.action === 'create' || change.action === 'update') {
    return isEmptyEdit(diffFields(serverRecord, change.fields));
  }
  return STATUS_ACTIONS[serverRecord.status] === STATUS_ACTIONS[record.status];
}
