// The row order shared by every device: date, then time of entry, then id.

export function compareStrings(first, second) {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

export const compareRecords = (first, second) =>
  compareStrings(first.date, second.date) ||
  compareStrings(first.enteredAt, second.enteredAt) ||
  compareStrings(first.id, second.id);

export const compareLedgerEntries = (first, second) =>
  compareStrings(first.date, second.date) ||
  compareStrings(first.enteredAt, second.enteredAt) ||
  compareStrings(first.sourceId, second.sourceId) ||
  first.position - second.position ||
  compareStrings(first.recordType, second.recordType);
