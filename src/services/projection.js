// Keeps the in-memory books equal to the cached records with the outbox's changes applied on top.
import {toDay} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {evaluateChange} from '@yolkasa/books/store/evaluateChange';
import {getRecordKey} from './changeDependencies';

/** Returns the entries whose results the cache does not hold yet. */
export const listUnconfirmedEntries = ({outbox, cache}) =>
  outbox.filter(({status, revision}) =>
    status === 'sent'
      ? revision === null || revision > cache.revision
      : status === 'pending',
  );

function diffBucket(previousItems = [], items = []) {
  if (previousItems.length === 0) {
    return items;
  }
  const unchangedItems = new Set(previousItems);
  const recordKeys = new Set(items.map(getRecordKey));
  const deletedItems = previousItems.filter(
    item => !recordKeys.has(getRecordKey(item)),
  );
  return [
    ...deletedItems.map(item => ({...item, record: null})),
    ...items.filter(item => !unchangedItems.has(item)),
  ];
}

/** Returns the writes that turn `previous` into `buckets`, deletions first. */
function diffBuckets(previous, buckets) {
  const writes = Object.keys({...previous, ...buckets})
    .filter(key => previous[key] !== buckets[key])
    .flatMap(key => diffBucket(previous[key], buckets[key]));
  return [
    ...writes.filter(write => !write.record),
    ...writes.filter(write => write.record),
  ];
}

/** `books` must already hold the records of the store's cache. */
export function createProjection({store, books, session, createId}) {
  const listeners = new Set();
  let appliedState = {cache: store.getState().cache};
  let appliedEntries = [];
  let undoWrites = [];
  let snapshot;

  function evaluateEntry({change, queuedAt}) {
    const today = toDay(queuedAt);
    const now = change.enteredAt ?? queuedAt;
    return evaluateChange(books, change, {
      today,
      latestDay: today,
      now,
      userId: session.user.uid,
      role: session.role,
      createId,
    });
  }

  function applyEntry(entry) {
    try {
      for (const write of evaluateEntry(entry).writes) {
        undoWrites.push({
          ...write,
          record: books.get(write.type, write.id) ?? null,
        });
        books.put(write);
      }
    } catch (error) {
      // A change that no longer applies is left out here; the server decides whether it is rejected.
      if (!(error instanceof DomainError)) {
        throw error;
      }
    }
  }

  function publishSnapshot() {
    // A change that no longer applies wrote nothing, but its record is still not synced.
    const pendingKeys = new Set(
      [...undoWrites, ...appliedEntries.map(entry => entry.change)].map(
        getRecordKey,
      ),
    );
    snapshot = {
      ...books,
      isPending: (type, id) => pendingKeys.has(getRecordKey({type, id})),
    };
    listeners.forEach(listener => listener());
  }

  function updateBooks() {
    const state = store.getState();
    if (
      state.cache === appliedState.cache &&
      state.outbox === appliedState.outbox
    ) {
      return;
    }
    const entries = listUnconfirmedEntries(state);
    const cacheWrites = diffBuckets(
      appliedState.cache.buckets,
      state.cache.buckets,
    );
    const isAppendOnly =
      cacheWrites.length === 0 &&
      appliedEntries.every(
        (entry, index) => entry.change === entries[index]?.change,
      );
    const entriesToApply = isAppendOnly
      ? entries.slice(appliedEntries.length)
      : entries;
    appliedState = state;
    appliedEntries = entries;
    if (!isAppendOnly) {
      undoWrites.reverse().forEach(books.put);
      undoWrites = [];
      cacheWrites.forEach(books.put);
    }
    entriesToApply.forEach(applyEntry);
    if (!isAppendOnly || entriesToApply.length > 0) {
      publishSnapshot();
    }
  }

  updateBooks();
  publishSnapshot();
  store.subscribe(updateBooks);

  return {
    /** The books. The object's identity changes with their content, so it can be a hook dependency. */
    getSnapshot: () => snapshot,
    /** The record as the server last reported it, without this phone's unconfirmed changes. */
    getConfirmedRecord({type, id}) {
      const undoWrite = undoWrites.find(
        write => write.id === id && write.type === type,
      );
      return (undoWrite ? undoWrite.record : books.get(type, id)) ?? null;
    },
    evaluateEntry,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
