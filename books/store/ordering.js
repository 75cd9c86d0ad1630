// The row order shared by every device: date, then time of entry, then id.

export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

// Compared inline, because loading the books calls this for every row and Hermes inlines no call.
function compareTimes(first, second) {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  if (first.enteredAt !== second.enteredAt) {
    return first.enteredAt < second.enteredAt ? -1 : 1;
  }
  return 0;
}

export const compareRecords = (first, second) =>
  compareTimes(first, second) || compareStrings(first.id, second.id);

export const compareLedgerEntries = (first, second) =>
  compareTimes(first, second) ||
  compareStrings(first.sourceId, second.sourceId) ||
  first.position - second.position ||
  compareStrings(first.recordType, second.recordType);
