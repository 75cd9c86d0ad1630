// The records pulled from the server, in buckets so that one change rewrites little on disk.
import {createSlice, original} from '@reduxjs/toolkit';

const REVISIONS_PER_BUCKET = 100;

// createdRevision never changes, so a record stays in its bucket. The business has none.
const getBucketKey = record =>
  String(Math.floor((record.createdRevision ?? 0) / REVISIONS_PER_BUCKET));

function applyItems(currentBuckets, items) {
  const buckets = {...currentBuckets};
  for (const item of items) {
    const isSameRecord = other =>
      other.id === item.id && other.type === item.type;
    const key = item.record
      ? getBucketKey(item.record)
      : Object.keys(buckets).find(name => buckets[name].some(isSameRecord));
    if (key !== undefined) {
      const otherItems = (buckets[key] ?? []).filter(
        other => !isSameRecord(other),
      );
      buckets[key] = item.record ? [...otherItems, item] : otherItems;
    }
  }
  // Immer does not descend into a frozen object, which saves walking every record.
  return Object.freeze(buckets);
}

export const cacheSlice = createSlice({
  name: 'cache',
  // `revision` is the last one that the cache holds completely; 0 until the first download ends.
  initialState: {buckets: {}, cursor: null, revision: 0},
  reducers: {
    pagePulled(draft, {payload: page}) {
      const state = original(draft);
      return {
        buckets:
          page.items.length > 0
            ? applyItems(state.buckets, page.items)
            : state.buckets,
        cursor: page.cursor,
        revision: page.more ? state.revision : page.revision,
      };
    },
  },
});

export const {pagePulled} = cacheSlice.actions;
