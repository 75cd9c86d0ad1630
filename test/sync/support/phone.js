// A phone for tests: the app's real API client and replica, over in-memory storage and a test transport.
import axios from 'axios';
import {createApiClient} from '../../../src/services/apiClient.js';
import {deleteCaches} from '../../../src/services/cacheStorage.js';
import {openReplica} from '../../../src/services/replica.js';
import {TODAY} from '../../support/testServer.js';
import {createMemoryStorage} from './memoryStorage.js';

export const NOW = Date.parse(`${TODAY}T09:00:00Z`);

export const passThrough = (call, run) => run();

/** An axios adapter over a test `send`. */
const createAdapter = send => async config => {
  const {status, headers, body} = await send({
    method: config.method.toUpperCase(),
    path: axios.getUri(config).replace('/v1', ''),
    body: config.data && JSON.parse(config.data),
    headers: Object.fromEntries(
      Object.entries(config.headers.toJSON())
        .map(([name, value]) => [name.toLowerCase(), value])
        .filter(([name]) => name !== 'content-type'),
    ),
  });
  return {status, headers, data: body};
};

/**
 * Tests inject faults by setting `interceptRequest(request, run)` and `interceptStorage(methodName, run)`.
 * `rows` is the phone's disk.
 */
export function createPhone({send, now = () => NOW, rows = new Map()}) {
  let appProcess = {isRunning: true};

  const phone = {
    rows,
    interceptRequest: passThrough,
    interceptStorage: passThrough,
    getBooks: () => phone.replica.projection.getSnapshot(),
    listEntries: () => phone.replica.outbox.listEntries(),
    listRejectedEntries: () =>
      phone.listEntries().filter(entry => entry.status === 'rejected'),
    isRunning: () => appProcess.isRunning,

    /** Ends the app without any cleanup: its remaining storage and network calls have no effect. */
    kill() {
      appProcess.isRunning = false;
    },

    async restart() {
      phone.kill();
      appProcess = {isRunning: true};
      await phone.openReplica();
    },

    async openReplica() {
      const currentProcess = appProcess;
      const whileRunning = run =>
        currentProcess.isRunning
          ? run()
          : Promise.reject(new Error('The app was killed.'));
      const api = createApiClient({
        adapter: createAdapter(request =>
          whileRunning(() =>
            phone.interceptRequest(request, () => send(request)),
          ),
        ),
      });
      const {session} = phone;
      phone.replica = await openReplica({
        request: options => api.request({...options, token: session.token}),
        storage: createMemoryStorage(rows, (name, run) =>
          whileRunning(() => phone.interceptStorage(name, run)),
        ),
        session,
        clock: {now, sleep: async () => {}},
      }).catch(error => {
        phone.kill();
        throw error;
      });
    },

    async signIn(client) {
      const {user, business, role} = await client.read('/me');
      phone.session = {
        token: client.token,
        user,
        businessId: business.id,
        role,
      };
      await phone.openReplica();
    },

    /** Does what ReplicaProvider does when the session ends. */
    async signOut() {
      await phone.replica.close();
      await deleteCaches(createMemoryStorage(rows, passThrough));
    },

    async synchronize() {
      await phone.replica.sendOutbox();
      await phone.replica.pullChanges();
    },

    createRecord: (type, fields) =>
      phone.replica.submitChange({type, action: 'create', fields}),
    updateRecord: (type, id, fields) =>
      phone.replica.submitChange({type, id, action: 'update', fields}),
    runAction: (type, id, action) =>
      phone.replica.submitChange({type, id, action}),
  };
  return phone;
}

/** Returns a phone that is signed in as `client` and has downloaded the books. */
export async function startPhone(client, options) {
  const phone = createPhone(options);
  await phone.signIn(client);
  await phone.synchronize();
  return phone;
}
