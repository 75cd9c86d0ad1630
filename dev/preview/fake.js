// The preview's entry point against the in-memory fake. IndexedDB keeps the fake's state across page loads.
import {toDay} from '@yolkasa/books/days';
import axios from 'axios';
import {createStore, get, set} from 'idb-keyval';
import {createApiClient} from '~services/apiClient';
import {createFakeAdapter, addNetworkSwitches} from '../fake/adapters';
import {createDemoState} from '../fake/createDemoState';
import {createFakeApi} from '../fake/createFakeApi';
import {fixedReplyTranscriber} from '../speech/fixedReplyTranscriber';
import {readConnectionSwitches} from './public/connectionSwitches';
import {FAKE_DATABASE_NAME} from './public/fakeDatabase';
import {renderApp} from './renderApp';

const STATE_KEY = 'state';

async function startApp() {
  const store = createStore(FAKE_DATABASE_NAME, 'fake');
  const fakeApi = createFakeApi({
    clock: {now: Date.now},
    mailer: {sendMail: mail => axios.post('/dev/mails', mail)},
    transcriber: fixedReplyTranscriber,
    state: (await get(STATE_KEY, store)) ?? createDemoState(toDay(Date.now())),
    saveState: state => set(STATE_KEY, state, store),
  });
  const adapter = addNetworkSwitches(
    createFakeAdapter(fakeApi),
    readConnectionSwitches,
  );
  renderApp(createApiClient({adapter}));
}

startApp();
