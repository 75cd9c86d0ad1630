// Pulls the server's change feed into the cache, and removes the outbox entries that the pull confirms.
import {pagesPulled} from '~redux/cacheSlice';
import {syncStateChanged} from '~redux/syncSlice';
import {fetchPage, isServerRestored} from './changeFeed';
import {isChangeRecovered} from './lostChanges';

// Keeps the Sent-Keys header under 4 kB. Later pulls confirm the remaining entries.
const MAX_CONFIRMED_ENTRIES = 100;

export function createChangePuller({
  store,
  outbox,
  projection,
  request,
  clock,
  saveState,
  recoverFromRestore,
}) {
  // A page may refer to records on a later one, so complete books take all their pages at once.
  let bufferedPages = [];
  const getCursor = () =>
    bufferedPages.at(-1)?.cursor ?? store.getState().cache.cursor;

  const listSentEntries = () =>
    outbox
      .listEntries()
      .filter(entry => entry.status === 'sent')
      .slice(0, MAX_CONFIRMED_ENTRIES);

  function acceptPage(page) {
    bufferedPages.push(page);
    // The first download is stored page by page, so that it resumes after a restart.
    if (!page.more || store.getState().cache.revision === 0) {
      store.dispatch(pagesPulled(bufferedPages));
      bufferedPages = [];
    }
  }

  /** Resolves with whether the cache is up to date, and so holds the results of `sentEntries`. */
  async function pullPage({sentEntries, waitSeconds, signal}) {
    const cursor = getCursor();
    const sentKeys = sentEntries
      .filter(entry => entry.revision !== null)
      .map(entry => entry.key);
    const page = await fetchPage(
      {store, request},
      {cursor, sentKeys, waitSeconds, signal},
    );
    // A concurrent pull may have advanced the cache; this page would then move it backwards.
    if (cursor !== getCursor()) {
      return false;
    }
    acceptPage(page);
    return !page.more;
  }

  /** Returns the sent entries whose results the cache now holds. */
  async function pullAllPages({waitSeconds, signal}) {
    let sentEntries = listSentEntries();
    let isUpToDate = await pullPage({sentEntries, waitSeconds, signal});
    while (!isUpToDate) {
      sentEntries = listSentEntries();
      isUpToDate = await pullPage({sentEntries, signal});
    }
    return sentEntries;
  }

  /** Recovers once at most, so that a server that keeps answering 410 is not called in a tight loop. */
  async function pullWithRecovery({waitSeconds, signal}) {
    try {
      return await pullAllPages({waitSeconds, signal});
    } catch (error) {
      if (!isServerRestored(error)) {
        throw error;
      }
      await recoverFromRestore();
      bufferedPages = [];
      return pullAllPages({signal});
    }
  }

  const isRecoveredByOtherClient = entry =>
    entry.status === 'rejected' &&
    entry.lostVersion &&
    isChangeRecovered(entry, projection.getConfirmedRecord(entry.change));

  async function removeConfirmedEntries(sentEntries) {
    const confirmedEntries = new Set([
      ...sentEntries,
      ...outbox.listEntries().filter(isRecoveredByOtherClient),
    ]);
    if (await saveState()) {
      await outbox
        .updateEntries(entries => ({
          removed: entries.filter(entry => confirmedEntries.has(entry)),
        }))
        // The next pull repeats a removal that failed.
        .catch(() => {});
    }
  }

  /** Resolves once the cache is up to date. With `waitSeconds`, the server first waits that long for a change. */
  return async function pullChanges({waitSeconds, signal} = {}) {
    try {
      const sentEntries = await pullWithRecovery({waitSeconds, signal});
      store.dispatch(syncStateChanged({lastPulledAt: clock.now()}));
      await removeConfirmedEntries(sentEntries);
    } catch (error) {
      if (!signal?.aborted) {
        store.dispatch(syncStateChanged({isServerReachable: false}));
      }
      throw error;
    }
  };
}
