// The user's decisions about rejected changes. Each takes the id of an outbox entry.
import {diffFields, isEmptyEdit} from '@yolkasa/books/changes/merge';
import {getRecordName} from '@yolkasa/books/figures/directory';
import {syncStateChanged} from '~redux/syncSlice';
import {
  listDependentEntries,
  listRequiredEntries,
  replaceReferences,
} from './changeDependencies';
import {
  assignSequences,
  getNextSequence,
  toPendingEntry,
} from './outboxEntries';

const isLost = entry => entry.error?.code === 'lostOnServer';

const listDependents = (entries, entry) =>
  listDependentEntries(entries, other => other === entry);

const isSameRecord = (first, second) => first.change.id === second.change.id;

/** Returns `entry` with `newRecord` in the place of the record `oldId`. */
function redirectEntry(entry, oldId, newRecord) {
  const {change, record, referenceNames} = entry;
  const redirectReferences = values =>
    replaceReferences(values, oldId, newRecord.id);
  return {
    ...entry,
    change: {
      ...change,
      id: change.id === oldId ? newRecord.id : change.id,
      fields: redirectReferences(change.fields),
      base: redirectReferences(change.base),
    },
    record: redirectReferences(record),
    referenceNames: {
      ...referenceNames,
      [newRecord.id]: getRecordName(newRecord),
    },
  };
}

export function createRejections({
  store,
  outbox,
  projection,
  prepareEntry,
  createId,
}) {
  /** Does nothing when the entry is no longer rejected, as after a double tap. */
  const updateRejectedEntry = (id, getUpdate) =>
    outbox.updateEntries(entries => {
      const entry = entries.find(other => other.id === id);
      return entry?.status === 'rejected' ? getUpdate(entry, entries) : {};
    });

  /** Returns `entry` and the later changes that make no sense without it. */
  function listDiscardedEntries(entry, entries) {
    const {change, lostVersion} = entry;
    const discardsRecord =
      change.action === 'create' && !projection.getConfirmedRecord(change);
    const isDiscarded = other =>
      isSameRecord(other, entry) &&
      (discardsRecord || (lostVersion && other.lostVersion === lostVersion));
    return [...listDependents(entries, entry).filter(isDiscarded), entry];
  }

  /** The books include the changes that wait for the rejected edit, but the server does not have them yet. */
  function rebaseChange(change) {
    const current = projection.getConfirmedRecord(change);
    return change.action === 'update' && current
      ? {...change, ...diffFields(current, change.fields)}
      : change;
  }

  return {
    /** Also sends the lost records that the change refers to. */
    retryEntry: id =>
      updateRejectedEntry(id, (entry, entries) => ({
        saved: [
          ...listRequiredEntries(entries, entry).filter(isLost),
          entry,
        ].map(toPendingEntry),
      })),

    resendLostEntries: () =>
      outbox.updateEntries(entries => ({
        saved: entries.filter(isLost).map(toPendingEntry),
      })),

    /** Other records that refer to a discarded one are not dropped: the server rejects each, for the user to fix. */
    discardEntry: id =>
      updateRejectedEntry(id, (entry, entries) => ({
        removed: listDiscardedEntries(entry, entries),
      })),

    /** `edit` is the `local` or the `remote` of a chooseVersion remedy. */
    resolveConflict: (id, edit) =>
      updateRejectedEntry(id, (entry, entries) => {
        if (isEmptyEdit(edit)) {
          return {removed: listDiscardedEntries(entry, entries)};
        }
        const {type, id: recordId} = entry.change;
        const change = {type, id: recordId, action: 'update', ...edit};
        const record = {...entry.record, ...edit.fields};
        return {
          saved: [toPendingEntry({...entry, key: createId(), change, record})],
        };
      }),

    /** The corrected change and its dependents move to the end, since it may refer to a record added just now. */
    replaceChange: (id, change) =>
      updateRejectedEntry(id, (entry, entries) => {
        const {record, entry: replacement} = prepareEntry(change);
        if (!replacement) {
          return {removed: [entry]};
        }
        const movedEntries = [
          {...replacement, id, change: rebaseChange(replacement.change)},
          ...listDependents(entries, entry).map(dependent =>
            redirectEntry(dependent, entry.change.id, record),
          ),
        ];
        return {saved: assignSequences(movedEntries, getNextSequence(entries))};
      }),

    /** Drops a rejected duplicate, and points the records that wait for it at `existingRecord`. */
    mergeDuplicate: (id, existingRecord) =>
      updateRejectedEntry(id, (entry, entries) => ({
        saved: listDependents(entries, entry)
          .filter(dependent => !isSameRecord(dependent, entry))
          .map(dependent =>
            redirectEntry(dependent, entry.change.id, existingRecord),
          ),
        removed: listDiscardedEntries(entry, entries),
      })),

    async discardUnreadableEntries() {
      const {unreadableEntryIds} = store.getState().sync;
      await outbox.updateEntries(() => ({
        removed: unreadableEntryIds.map(id => ({id})),
      }));
      store.dispatch(syncStateChanged({unreadableEntryIds: []}));
    },
  };
}
