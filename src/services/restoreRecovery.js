// What the phone does after the server is restored from a backup, when it may hold the last copy of a record.
// The old cache is replaced last. Until then each start gets the 410 again, and every step can be repeated.
import {
  MAX_VERSIONS_PER_LOOKUP,
  parseRevision,
} from '@yolkasa/books/changes/versions';
import {cacheReplaced} from '~redux/cacheSlice';
import {syncStateChanged} from '~redux/syncSlice';
import {getRecordKey, listDependentEntries} from './changeDependencies';
import {fetchPage, isServerRestored} from './changeFeed';
import {listLostChanges} from './lostChanges';
import {assignSequences, createEntry, toPendingEntry} from './outboxEntries';
import {sendPendingEntries} from './outboxSender';
import {splitIntoBatches} from './storageRows';

const indexItems = items =>
  new Map(items.map(item => [getRecordKey(item), item]));

/** Returns the cached items whose version the server never had, as opposed to those that it has since changed. */
async function findLostItems(request, cachedItems, serverItems) {
  const getServerItem = item => serverItems.get(getRecordKey(item));
  const differingItems = [...cachedItems.values()].filter(
    item => item.version !== getServerItem(item)?.version,
  );
  const allVersions = [...new Set(differingItems.map(item => item.version))];
  const lostVersions = new Set();
  for (const versions of splitIntoBatches(
    allVersions,
    MAX_VERSIONS_PER_LOOKUP,
  )) {
    const {data} = await request({
      method: 'POST',
      path: '/changes/unknown-versions',
      body: {versions},
    });
    data.versions.forEach(version => lostVersions.add(version));
  }
  const [firstLostRevision] = [...lostVersions]
    .map(parseRevision)
    .sort((first, second) => first - second);
  return differingItems
    .filter(item => lostVersions.has(item.version))
    .map(item => {
      const serverItem = getServerItem(item);
      return {
        ...item,
        serverRecord: serverItem?.record,
        // The server's version may then be the newer one, so it is not overwritten without a choice.
        isChangedAfterRestore:
          serverItem && parseRevision(serverItem.version) >= firstLostRevision,
      };
    });
}

/** Whether `entry` already stands for the lost item, or deletes its record anyway. */
const coversItem = ({change, lostVersion, status}, item) =>
  change.id === item.id &&
  (lostVersion === item.version ||
    (change.action === 'delete' && status === 'sent'));

/** Puts `lostEntries` first. Changes that were rejected only for lack of them now wait for them. */
function prependLostEntries(entries, lostEntries) {
  const firstSequence = (entries[0]?.sequence ?? 1) - lostEntries.length;
  const roots = new Set(lostEntries);
  const dependents = listDependentEntries([...lostEntries, ...entries], entry =>
    roots.has(entry),
  ).filter(entry => entry.status === 'rejected' && !entry.lostVersion);
  return {
    saved: [
      ...assignSequences(lostEntries, firstSequence),
      ...dependents.map(toPendingEntry),
    ],
  };
}

/** Returns `recoverFromRestore`, which must not overlap with sending. */
export function createRestoreRecovery({
  store,
  outbox,
  request,
  clock,
  createId,
}) {
  // Kept between attempts, so that a download that was cut off resumes.
  let pages = [];

  async function downloadPages() {
    try {
      do {
        const cursor = pages.at(-1)?.cursor;
        pages.push(await fetchPage({store, request}, {cursor}));
      } while (pages.at(-1).more);
    } catch (error) {
      if (isServerRestored(error)) {
        pages = [];
      }
      throw error;
    }
  }

  /** A record's first change needs the user's decision. Its status change, if any, waits for that one. */
  function createLostEntries(lostItems, cachedItems) {
    return listLostChanges(lostItems).map(({item, change}, index, changes) => ({
      ...createEntry({
        change,
        record: item.record ?? item.serverRecord,
        queuedAt: new Date(clock.now()).toISOString(),
        getRecord: (type, id) =>
          cachedItems.get(getRecordKey({type, id}))?.record,
        createId,
      }),
      lostVersion: item.version,
      ...(changes[index - 1]?.item !== item && {
        status: 'rejected',
        error: {
          code: item.isChangedAfterRestore
            ? 'changedAfterRestore'
            : 'lostOnServer',
        },
      }),
    }));
  }

  async function saveLostChanges() {
    const {buckets} = store.getState().cache;
    const cachedItems = indexItems(Object.values(buckets).flat());
    const serverItems = indexItems(pages.flatMap(page => page.items));
    const lostItems = await findLostItems(request, cachedItems, serverItems);
    await outbox.updateEntries(entries => {
      const unlistedItems = lostItems.filter(
        item => !entries.some(entry => coversItem(entry, item)),
      );
      return prependLostEntries(
        entries,
        createLostEntries(unlistedItems, cachedItems),
      );
    });
  }

  return async function recoverFromRestore() {
    store.dispatch(syncStateChanged({isRecovering: true}));
    try {
      await outbox.updateEntries(entries => ({
        saved: entries
          .filter(entry => entry.status === 'sent')
          .map(toPendingEntry),
      }));
      await sendPendingEntries({outbox, request, clock});
      await downloadPages();
      await saveLostChanges();
      store.dispatch(cacheReplaced(pages));
      pages = [];
    } finally {
      store.dispatch(syncStateChanged({isRecovering: false}));
    }
  };
}
