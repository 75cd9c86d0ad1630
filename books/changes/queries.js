// Rules are generators that yield queries. One rule therefore runs synchronously on the phone's
// in-memory books and asynchronously inside a PostgreSQL transaction.

/** The record, or undefined. */
export const getRecord = (type, id) => ({method: 'getRecord', type, id});

/** Whether a record of any type has or had this id. */
export const isIdUsed = id => ({method: 'isIdUsed', id});

/** Records whose `field` equals `value`. A field such as "costs.driverId" matches any line. */
export const findRecords = (type, field, value, {limit} = {}) => ({
  method: 'findRecords',
  type,
  field,
  value,
  limit,
});

/** Records with the same `field` as `record`, on its date and on the nearest date on each side. */
export const findAdjacentRecords = (type, field, record) => ({
  method: 'findAdjacentRecords',
  type,
  field,
  record,
});

export function runRule(rule, reader) {
  let step = rule.next();
  while (!step.done) {
    step = rule.next(reader[step.value.method](step.value));
  }
  return step.value;
}

export async function runRuleAsync(rule, reader) {
  let step = rule.next();
  while (!step.done) {
    step = rule.next(await reader[step.value.method](step.value));
  }
  return step.value;
}
