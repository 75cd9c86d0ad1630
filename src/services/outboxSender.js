// Sends the outbox one change at a time, in order.
import {toRequest} from '@yolkasa/books/changes/requests';
import {listUnblockedEntries} from '~redux/outboxSlice';
import {createSerialQueue} from './serialQueue';

const RETRY_DELAYS_MS = [400, 1200];

const isTransient = ({status}) => status === undefined || status >= 500;

// 401 and 429 say nothing about the change itself, so it stays queued.
const isRejection = error =>
  !isTransient(error) && error.status !== 401 && error.status !== 429;

/** Sends one change, retrying twice after a timeout or a 5xx. The key makes a retry harmless. */
export async function sendChange({request, clock}, change, key) {
  const send = () =>
    request({...toRequest(change), headers: {'Idempotency-Key': key}});
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await send();
    } catch (error) {
      if (!isTransient(error)) {
        throw error;
      }
      await clock.sleep(delayMs);
    }
  }
  return send();
}

/** Returns `sendOutbox`, which resolves when nothing is left to send and rejects when a change stays queued. */
export function createOutboxSender({outbox, request, clock}) {
  const enqueue = createSerialQueue();
  const findNextEntry = () =>
    listUnblockedEntries(outbox.listEntries()).find(
      entry => entry.status === 'pending',
    );

  async function sendEntry(entry) {
    try {
      const {revision} = await sendChange(
        {request, clock},
        entry.change,
        entry.key,
      );
      return {...entry, status: 'sent', revision};
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      const {code, fields, current} = error;
      return {...entry, status: 'rejected', error: {code, fields, current}};
    }
  }

  async function sendPendingEntries() {
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) {
      await outbox.saveEntry(await sendEntry(entry));
    }
  }

  return () => enqueue(sendPendingEntries);
}
