import {createFakeApi} from '../../dev/fake/createFakeApi.js';
import {findMailedCode} from '../support/testClient.js';
import {TODAY} from '../support/testServer.js';

/** The in-memory fake behind the {send, setTime, readCode} of setUpTestServer. */
export function setUpFakeBackend() {
  const mails = [];
  let now;
  const fakeApi = createFakeApi({
    clock: {now: () => now},
    mailer: {sendMail: async mail => mails.push(mail)},
  });

  function setTime(timestamp) {
    now = Date.parse(timestamp);
  }

  async function send({method, path: url, body, headers}) {
    const [path, queryString] = url.split('?');
    const {text, ...response} = await fakeApi.handleRequest({
      method,
      path,
      query: Object.fromEntries(new URLSearchParams(queryString)),
      headers: {'content-type': 'application/json', ...headers},
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {...response, body: text ? JSON.parse(text) : undefined};
  }

  beforeEach(() => setTime(`${TODAY}T09:00:00Z`));
  return {send, setTime, readCode: email => findMailedCode(mails, email)};
}
