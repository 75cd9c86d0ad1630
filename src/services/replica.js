// One signed-in user's local copy of one business: its store, books, outbox and sync. It has no React dependency.
import {resolveChange} from '@yolkasa/books/changes/resolveChange';
import {v4 as createUuid} from 'uuid';
import {createReplicaStore} from '~redux/replicaStore';
import {createNetworkError} from './apiClient';
import {openCacheStorage} from './cacheStorage';
import {createChangePuller} from './changePuller';
import {openDraftStorage} from './draftStorage';
import {createOutbox, readOutboxEntries} from './outbox';
import {createOutboxSender, sendChange} from './outboxSender';
import {createProjection} from './projection';
import {createSerialQueue} from './serialQueue';

const systemClock = {
  now: () => Date.now(),
  sleep: delayMs => new Promise(resolve => setTimeout(resolve, delayMs)),
};

/** `request` is an authenticated api.request. Rejects when the storage cannot be read. */
export async function openReplica({
  request: sendRequest,
  storage,
  session,
  clock = systemClock,
  createId = createUuid,
}) {
  const outboxEntries = await readOutboxEntries(storage, session);
  const draftStorage = await openDraftStorage(storage, session);
  const cacheStorage = await openCacheStorage(storage, session.businessId);
  const {store, persistor} = await createReplicaStore({
    cache: {storedState: cacheStorage.storedState, saveState: saveCache},
    drafts: draftStorage,
    outboxEntries,
  });
  const outbox = createOutbox({storage, session, store});
  const projection = createProjection({store, session, createId});
  const pullChanges = createChangePuller({store, request});
  const sendPendingEntries = createOutboxSender({outbox, request, clock});
  const enqueueSubmission = createSerialQueue();
  let isClosed = false;

  function assertConnected() {
    if (isClosed || !store.getState().sync.isConnected) {
      throw createNetworkError(
        'The device is offline or the replica is closed.',
      );
    }
  }

  async function request(options) {
    assertConnected();
    return sendRequest(options);
  }

  async function saveCache(state) {
    await cacheStorage.saveState(state);
    await outbox.removeConfirmedEntries(cacheStorage.getSavedRevision());
  }

  async function sendOutbox() {
    assertConnected();
    await sendPendingEntries();
    await outbox.removeConfirmedEntries(cacheStorage.getSavedRevision());
  }

  // Later than every known row, so that a slow clock cannot sort a new row before older ones.
  const createEnteredAt = () =>
    new Date(
      Math.max(clock.now(), Date.parse(projection.getLatestEnteredAt()) + 1),
    ).toISOString();

  async function queueChange(input) {
    const change =
      input.action === 'create'
        ? {...input, id: input.id ?? createId(), enteredAt: createEnteredAt()}
        : input;
    const queuedAt = new Date(clock.now()).toISOString();
    const previous = projection.getSnapshot().get(change.type, change.id);
    const {record, writes} = projection.evaluateEntry({change, queuedAt});
    if (writes.length > 0) {
      await outbox.addEntry({
        key: createId(),
        change: resolveChange(change, previous, record),
        queuedAt,
      });
    }
    return record;
  }

  return {
    store,
    outbox,
    projection,
    pullChanges,
    sendOutbox,

    /** Checks `change` against the books and resolves with the record once the change is on disk. */
    submitChange: change => enqueueSubmission(() => queueChange(change)),

    /** Returns the error that submitting `change` would throw, or null. */
    findChangeError(change) {
      try {
        projection.evaluateEntry({
          change,
          queuedAt: new Date(clock.now()).toISOString(),
        });
        return null;
      } catch (error) {
        return error;
      }
    },

    /** Sends a change that needs the server's answer, after the outbox. Repeat `key` when trying again. */
    async sendOnlineChange(change, key = createId()) {
      await sendOutbox();
      const {data} = await sendChange({request, clock}, change, key);
      await pullChanges();
      return data;
    },

    close() {
      isClosed = true;
      persistor.pause();
      return cacheStorage.close();
    },
  };
}
