// The shape of an outbox entry and its transitions.
import {getRecordName} from '@yolkasa/books/figures/directory';
import {getDefinition} from '@yolkasa/books/records/index';

/** The names are kept with the entry, so that it can be described after those records are deleted. */
function getReferenceNames(type, record, getRecord) {
  const names = (getDefinition(type).references ?? []).map(reference => {
    const id = record[reference.field];
    return [id, getRecordName(getRecord(reference.type, id))];
  });
  return Object.fromEntries(names.filter(([, name]) => name));
}

/** `record` is the result of `change`, or the record that it deletes. The outbox assigns `sequence`. */
export const createEntry = ({
  change,
  record,
  queuedAt,
  getRecord,
  createId,
}) => ({
  id: createId(),
  key: createId(),
  status: 'pending',
  change,
  queuedAt,
  record,
  referenceNames: getReferenceNames(change.type, record, getRecord),
});

export const toPendingEntry = ({error, revision, ...entry}) => ({
  ...entry,
  status: 'pending',
});

/** Numbers `entries` consecutively from `firstSequence`. */
export const assignSequences = (entries, firstSequence) =>
  entries.map((entry, index) => ({...entry, sequence: firstSequence + index}));

export const getNextSequence = entries => (entries.at(-1)?.sequence ?? 0) + 1;
