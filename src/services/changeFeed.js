// Requests to the server's change feed.
import {syncStateChanged} from '~redux/syncSlice';

const RESPONSE_TIMEOUT_MS = 30_000;

/** The server answers 410 when it lacks the revision of `cursor` or the change of any key in `sentKeys`. */
export async function fetchPage(
  {store, request},
  {cursor, sentKeys = [], waitSeconds = 0, signal},
) {
  const {data: page} = await request({
    path: '/changes',
    query: {after: cursor, wait: waitSeconds},
    headers: sentKeys.length > 0 ? {'Sent-Keys': sentKeys.join(',')} : {},
    timeout: waitSeconds * 1000 + RESPONSE_TIMEOUT_MS,
    signal,
  });
  store.dispatch(
    syncStateChanged({
      isServerReachable: true,
      downloadProgress: page.revision / page.latestRevision,
    }),
  );
  return page;
}

export const isServerRestored = error => error.status === 410;
