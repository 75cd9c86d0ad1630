// Mirrors the outbox rows on disk. services/outbox.js writes the disk first and then dispatches.
import {createSlice, original} from '@reduxjs/toolkit';

export const compareEntries = (first, second) =>
  first.sequence - second.sequence;

function omitEntries(entries, ids) {
  const omittedIds = new Set(ids);
  return entries.filter(entry => !omittedIds.has(entry.id));
}

export const outboxSlice = createSlice({
  name: 'outbox',
  // Entries in sending order. docs/sync.md lists their fields.
  initialState: [],
  reducers: {
    entriesSaved(draft, {payload: entries}) {
      const ids = entries.map(entry => entry.id);
      return [...omitEntries(original(draft), ids), ...entries].sort(
        compareEntries,
      );
    },
    entriesRemoved: (draft, {payload: ids}) =>
      omitEntries(original(draft), ids),
  },
});

export const {entriesSaved, entriesRemoved} = outboxSlice.actions;
