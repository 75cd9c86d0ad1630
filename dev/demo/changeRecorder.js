// Applies changes to in-memory books through the real rules, and keeps them for replaying elsewhere.
import {resolveChange} from '@yolkasa/books/changes/resolveChange';
import {business, createBusinessRecord} from '@yolkasa/books/records/business';
import {createBooks} from '@yolkasa/books/store/createBooks';
import {evaluateChange} from '@yolkasa/books/store/evaluateChange';
import {parseFields} from '@yolkasa/books/validation';

/** `steps` collects {change, now} for each change that wrote something. */
export function createChangeRecorder({businessFields, firstDay, createId}) {
  const books = createBooks();
  const steps = [];
  let today;
  let timestamp;

  function startDay(day) {
    today = day;
    timestamp = Date.parse(`${day}T00:00:00+03:00`);
  }

  function applyChange(change) {
    timestamp += 1;
    const now = new Date(timestamp).toISOString();
    const previous = books.get(change.type, change.id);
    const {record, writes} = evaluateChange(books, change, {
      today,
      latestDay: today,
      now,
      userId: null,
      role: 'owner',
      createId,
    });
    writes.forEach(books.put);
    if (writes.length > 0) {
      steps.push({change: resolveChange(change, previous, record), now});
    }
    return record;
  }

  startDay(firstDay);
  const identity = {
    id: createId(),
    ownerUid: null,
    now: new Date(timestamp).toISOString(),
    today,
  };
  books.put({
    type: 'business',
    record: createBusinessRecord(
      parseFields(business.schema, businessFields),
      identity,
    ),
  });

  return {
    books,
    steps,
    startDay,
    applyChange,
    createRecord: (type, fields) =>
      applyChange({type, id: createId(), action: 'create', fields}),
    updateRecord: (type, id, fields) =>
      applyChange({type, id, action: 'update', fields}),
    runAction: (type, id, action) => applyChange({type, id, action}),
  };
}
