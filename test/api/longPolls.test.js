// Long polls share reads, and pause after a delivery. Neither may change what a phone is told.
import {setTimeout as sleep} from 'node:timers/promises';
import {startLongPoll} from '../support/longPoll.js';
import {CUSTOMER_FIELDS} from '../support/sampleRecords.js';
import {signUpOwner, signUpStaff} from '../support/testClient.js';
import {setUpTestServer} from '../support/testServer.js';

// Long enough for a request to be authenticated, and shorter than the cooldown.
const POLL_START_DELAY_MS = 50;

const testServer = setUpTestServer();

const listIds = ({body}) => body.items.map(item => item.id);
const createCustomer = client => client.create('/customers', CUSTOMER_FIELDS);

/** Delivers one change to a long poll, which starts the business's cooldown. Returns the next cursor. */
async function startCooldown(owner) {
  const poll = await startLongPoll(owner);
  await createCustomer(owner);
  return (await poll.readResponse()).body.cursor;
}

test('one change answers every waiting phone', async () => {
  const owner = await signUpOwner(testServer.send);
  const staff = await signUpStaff(testServer, owner);
  const polls = await Promise.all([owner, staff].map(startLongPoll));
  const {id} = await createCustomer(owner);
  const responses = await Promise.all(polls.map(poll => poll.readResponse()));
  expect(responses.map(listIds)).toEqual([[id], [id]]);
});

test('simultaneous downloads by two businesses each get their own records', async () => {
  const owners = [
    await signUpOwner(testServer.send),
    await signUpOwner(testServer.send),
  ];
  const responses = await Promise.all(
    owners.map(owner => owner.get('/changes')),
  );
  expect(responses.map(listIds)).toEqual(
    owners.map(({business}) => [business.id]),
  );
});

test('an unknown key in Sent-Keys fails only the request that sent it', async () => {
  const owner = await signUpOwner(testServer.send);
  const responses = await Promise.all([
    owner.get('/changes', undefined, {'sent-keys': 'lost'}),
    owner.get('/changes'),
  ]);
  expect(responses.map(({status}) => status)).toEqual([410, 200]);
});

test('a change made during the cooldown is delivered', async () => {
  const owner = await signUpOwner(testServer.send);
  const polling = owner.get(
    `/changes?after=${await startCooldown(owner)}&wait=25`,
  );
  await sleep(POLL_START_DELAY_MS);
  const {id} = await createCustomer(owner);
  expect(listIds(await polling)).toEqual([id]);
});

test('a member removed during the cooldown gets 401, and not the next change', async () => {
  const owner = await signUpOwner(testServer.send);
  const staff = await signUpStaff(testServer, owner);
  const polling = staff.get(
    `/changes?after=${await startCooldown(owner)}&wait=25`,
  );
  await sleep(POLL_START_DELAY_MS);
  await owner.delete(`/members/${staff.user.uid}`);
  await createCustomer(owner);
  expect((await polling).status).toBe(401);
});
