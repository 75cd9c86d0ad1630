// Pulls the server's change feed into the cache.
import {pagePulled} from '~redux/cacheSlice';
import {syncStateChanged} from '~redux/syncSlice';

const RESPONSE_TIMEOUT_MS = 30_000;

export function createChangePuller({store, request}) {
  const getCursor = () => store.getState().cache.cursor;

  async function pullPages({waitSeconds, signal}) {
    let hasMore = true;
    let wait = waitSeconds;
    while (hasMore) {
      const cursor = getCursor();
      const timeout = wait * 1000 + RESPONSE_TIMEOUT_MS;
      const {data: page} = await request({
        path: '/changes',
        query: {after: cursor, wait},
        timeout,
        signal,
      });
      // A concurrent pull may have advanced the cache; this page would then move it backwards.
      const isStale = cursor !== getCursor();
      if (!isStale) {
        store.dispatch(pagePulled(page));
      }
      store.dispatch(
        syncStateChanged({
          isServerReachable: true,
          downloadProgress: page.revision / page.latestRevision,
        }),
      );
      hasMore = page.more || isStale;
      wait = 0;
    }
  }

  /** Resolves once the cache is up to date. With `waitSeconds`, the server first waits that long for a change. */
  return async function pullChanges({waitSeconds = 0, signal} = {}) {
    try {
      await pullPages({waitSeconds, signal});
    } catch (error) {
      if (!signal?.aborted) {
        store.dispatch(syncStateChanged({isServerReachable: false}));
      }
      throw error;
    }
  };
}
