// Sends the outbox one change at a time, in order.
import {toRequest} from '@yolkasa/books/changes/requests';
import {findNextEntry} from './changeDependencies';

const RETRY_DELAYS_MS = [400, 1200];

const isTransient = ({status}) => status === undefined || status >= 500;

// 401 and 429 say nothing about the change itself, so it stays queued.
const isRejection = error =>
  !isTransient(error) && error.status !== 401 && error.status !== 429;

/** Sends one change, retrying twice after a timeout or a 5xx. The key makes a retry harmless. */
export async function sendChange({request, clock}, change, key) {
  const sendRequest = () =>
    request({...toRequest(change), headers: {'Idempotency-Key': key}});
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await sendRequest();
    } catch (error) {
      if (!isTransient(error)) {
        throw error;
      }
      await clock.sleep(delayMs);
    }
  }
  return sendRequest();
}

/** Returns the fields of the entry that record the server's response. */
async function sendEntry(services, {change, key}) {
  try {
    const {revision} = await sendChange(services, change, key);
    return {status: 'sent', revision};
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    const {code, fields, current} = error;
    // Another phone deleted the record first, which is the outcome that this user asked for.
    return change.action === 'delete' && code === 'notFound'
      ? {status: 'sent', revision: null}
      : {status: 'rejected', error: {code, fields, current}};
  }
}

/** Resolves when nothing is left to send and rejects when a change stays queued. Calls must not overlap. */
export async function sendPendingEntries({outbox, request, clock}) {
  const findNext = () => findNextEntry(outbox.listEntries());
  for (let entry = findNext(); entry; entry = findNext()) {
    const outcome = await sendEntry({request, clock}, entry);
    await outbox.updateEntries(() => ({saved: [{...entry, ...outcome}]}));
  }
}
