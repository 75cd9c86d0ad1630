// The items pulled from the server, in buckets so that one change rewrites little on disk.
// An item is {type, id, version, record}. A deleted record stays as a tombstone, whose `record` is null.
import {createSlice, original} from '@reduxjs/toolkit';

const REVISIONS_PER_BUCKET = 100;

// `revision` is the last one that the cache holds completely; 0 until the first download ends.
const initialState = {buckets: {}, cursor: null, revision: 0};

const toBucketKey = revision =>
  String(Math.floor(revision / REVISIONS_PER_BUCKET));

function applyItems(currentBuckets, page) {
  const buckets = {...currentBuckets};
  for (const item of page.items) {
    const isSameRecord = other =>
      other.id === item.id && other.type === item.type;
    // createdRevision never changes, so a record stays in its bucket. The business has none.
    const key = item.record
      ? toBucketKey(item.record.createdRevision ?? 0)
      : (Object.keys(buckets).findLast(name =>
          buckets[name].some(isSameRecord),
        ) ?? toBucketKey(page.revision));
    buckets[key] = [
      ...(buckets[key] ?? []).filter(other => !isSameRecord(other)),
      item,
    ];
  }
  // Immer does not descend into a frozen object, which saves walking every record.
  return Object.freeze(buckets);
}

const applyPage = (state, page) => ({
  buckets:
    page.items.length > 0 ? applyItems(state.buckets, page) : state.buckets,
  cursor: page.cursor,
  revision: page.more ? state.revision : page.revision,
});

export const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    pagesPulled: (draft, {payload: pages}) =>
      pages.reduce(applyPage, original(draft)),
    cacheReplaced: (draft, {payload: pages}) =>
      pages.reduce(applyPage, initialState),
  },
});

export const {pagesPulled, cacheReplaced} = cacheSlice.actions;
