// Mirrors the outbox rows on disk. services/outbox.js writes the disk first and then dispatches.
import {createSlice} from '@reduxjs/toolkit';

export const getRecordKey = ({type, id}) => `${type}/${id}`;

export const outboxSlice = createSlice({
  name: 'outbox',
  // [{key, sequence, change, queuedAt, status: 'pending' | 'sent' | 'rejected', revision?, error?}]
  initialState: [],
  reducers: {
    entrySaved(entries, {payload: entry}) {
      const index = entries.findIndex(
        other => other.sequence === entry.sequence,
      );
      entries[index === -1 ? entries.length : index] = entry;
    },
    entriesRemoved: (entries, {payload: sequences}) =>
      entries.filter(entry => !sequences.includes(entry.sequence)),
  },
});

export const {entrySaved, entriesRemoved} = outboxSlice.actions;

/** Leaves out the rejected entries and the later changes to their records, which wait with them. */
export function listUnblockedEntries(entries) {
  const blockedRecordKeys = new Set();
  return entries.filter(({status, change}) => {
    if (status === 'rejected') {
      blockedRecordKeys.add(getRecordKey(change));
    }
    return !blockedRecordKeys.has(getRecordKey(change));
  });
}
