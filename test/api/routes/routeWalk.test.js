// Calls every registered route as each kind of unauthorized caller. A route that is not listed here must be for members only.
import {createSession} from '../../../server/accounts/sessions.js';
import {setUpFirm} from '../../contract/firm.js';
import {readBusinessRows} from '../../support/businessRows.js';
import {signUpOwner, signUpStaff} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';
import {createSampleRequests, sendSample} from './sampleRequests.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /v1/auth/reset',
  'POST /v1/auth/reset-request',
  'POST /v1/auth/sign-in',
  'POST /v1/auth/sign-up',
];
const ACCOUNT_ROUTES = [
  'DELETE /v1/me',
  'GET /v1/me',
  'PATCH /v1/me',
  'POST /v1/auth/sign-out',
  'POST /v1/business',
  'POST /v1/invites/accept',
  'POST /v1/me/password',
];
const OWNER_ROUTES = [
  'DELETE /v1/business',
  'DELETE /v1/invites/:id',
  'DELETE /v1/members/:uid',
  'GET /v1/history',
  'GET /v1/invites',
  'GET /v1/members',
  'PATCH /v1/business',
  'POST /v1/invites',
  'POST /v1/invoices/:id/void',
];

// These end the caller's membership, so they go last.
const FINAL_ROUTES = ['DELETE /v1/business', 'DELETE /v1/me'];

const testServer = setUpTestServer();
const firm = setUpFirm(testServer);
const readFirmRows = () => readBusinessRows(testServer.db, firm.business.id);

let samples;
beforeEach(async () => {
  samples = await createSampleRequests(testServer, firm);
  samples.sort(
    (first, second) =>
      FINAL_ROUTES.indexOf(first.name) - FINAL_ROUTES.indexOf(second.name),
  );
});

async function walkRoutes(routes, getToken) {
  const results = [];
  for (const sample of routes) {
    results.push({
      ...sample,
      ...(await sendSample(testServer, sample, await getToken())),
    });
  }
  return results;
}

/** Each request has its own session, since one of the routes signs out. */
const walkAsUser = ({user}) =>
  walkRoutes(
    samples.filter(({name}) => !PUBLIC_ROUTES.includes(name)),
    () => createSession(testServer.server.services, user.uid),
  );

const listNames = (results, predicate) =>
  results
    .filter(predicate)
    .map(result => result.name)
    .sort();

async function createRemovedMember() {
  const staff = await signUpStaff(testServer, firm);
  await firm.delete(`/members/${staff.user.uid}`);
  return staff;
}

test('an unauthenticated caller gets 401 on all but the public routes', async () => {
  const rows = await readFirmRows();
  const results = await walkRoutes(samples, () => undefined);

  expect(listNames(results, ({status}) => status !== 401)).toEqual(
    PUBLIC_ROUTES,
  );
  expect(await readFirmRows()).toEqual(rows);
});

test("a removed member's token gets 401 on all but the public routes", async () => {
  const {token} = await createRemovedMember();
  const results = await walkRoutes(samples, () => token);

  expect(listNames(results, ({status}) => status !== 401)).toEqual(
    PUBLIC_ROUTES,
  );
});

test('a removed member who signs in again gets 403 on all but the account routes', async () => {
  const removedMember = await createRemovedMember();
  // Creating a business would make them a member again halfway through the walk.
  samples.find(({name}) => name === 'POST /v1/business').body = {};
  const rows = await readFirmRows();
  const results = await walkAsUser(removedMember);

  expect(listNames(results, ({status}) => status !== 403)).toEqual(
    ACCOUNT_ROUTES,
  );
  expect(await readFirmRows()).toEqual(rows);
});

test("another business's owner neither reads nor changes anything", async () => {
  const rows = await readFirmRows();
  const firmIds = JSON.stringify(rows).match(/[\da-f]{8}-[\da-f-]{27}/g);
  const results = await walkAsUser(await signUpOwner(testServer.send));

  expect(
    listNames(results, ({url, status}) => url.includes(':') && status !== 404),
  ).toEqual([]);
  expect(
    listNames(results, ({text}) => firmIds.some(id => text.includes(id))),
  ).toEqual([]);
  expect(listNames(results, ({status}) => status >= 500)).toEqual([]);
  expect(await readFirmRows()).toEqual(rows);
});

test("staff get 403 on exactly the owner's routes", async () => {
  const results = await walkAsUser(await signUpStaff(testServer, firm));

  expect(listNames(results, ({status}) => status === 403)).toEqual(
    OWNER_ROUTES,
  );
  expect(
    listNames(results, ({status}) => status === 401 || status >= 500),
  ).toEqual([]);
});
