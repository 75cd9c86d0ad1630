// One signed-in user's local copy of one business: its store, books, outbox and sync. It has no React dependency.
import {v4 as createUuid} from 'uuid';
import {syncStateChanged} from '~redux/syncSlice';
import {createNetworkError} from './apiClient';
import {createChangePuller} from './changePuller';
import {createChangeQueue} from './changeQueue';
import {openLocalState} from './openLocalState';
import {sendChange, sendPendingEntries} from './outboxSender';
import {createRejections} from './rejections';
import {findRemedy} from './remedies';
import {createRestoreRecovery} from './restoreRecovery';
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
  const localState = await openLocalState({storage, session, clock, createId});
  const {store, outbox, projection, saveState} = localState;
  const services = {
    store,
    outbox,
    projection,
    saveState,
    request,
    clock,
    createId,
  };
  const {prepareEntry, submitChange, findChangeError} =
    createChangeQueue(services);
  const enqueueSending = createSerialQueue();
  const recoverFromRestore = createRestoreRecovery(services);
  const pullChanges = createChangePuller({
    ...services,
    recoverFromRestore: () => enqueueSending(recoverFromRestore),
  });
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

  /** Resolves when nothing is left to send and rejects when a change stays queued. */
  async function sendOutbox() {
    assertConnected();
    try {
      await enqueueSending(() => sendPendingEntries(services));
      store.dispatch(syncStateChanged({hasSendFailed: false}));
    } catch (error) {
      store.dispatch(syncStateChanged({hasSendFailed: true}));
      throw error;
    }
  }

  return {
    store,
    outbox,
    projection,
    rejections: createRejections({...services, prepareEntry}),
    submitChange,
    findChangeError,
    findRemedy: entry => findRemedy(entry, {projection, findChangeError}),
    pullChanges,
    sendOutbox,
    saveState,
    saveHomeTotals: localState.saveHomeTotals,

    /** Sends a change that needs the server's answer, after the outbox. Repeat `key` when trying again. */
    async sendOnlineChange(change, key = createId()) {
      await sendOutbox();
      // The draft that holds `key` reaches the disk first, so that a retry after a crash repeats the key.
      await saveState();
      const {data} = await sendChange(services, change, key);
      await pullChanges();
      return data;
    },

    async close() {
      isClosed = true;
      await localState.close();
    },
  };
}
