import {MS_PER_DAY, MS_PER_MINUTE} from '@yolkasa/books/durations';
import {findUserByEmail, signIn} from '../../../server/accounts/users.js';
import {
  countStatuses,
  createWrongCode,
  repeatConcurrently,
} from '../../support/attempts.js';
import {startLongPoll} from '../../support/longPoll.js';
import {
  createClient,
  createEmail,
  PASSWORD,
  signInUser,
  signUpOwner,
  signUpUser,
} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';

const NEW_PASSWORD = 'a new password';

const testServer = setUpTestServer();
const {send, readCode} = testServer;

let owner;
let email;
beforeEach(async () => {
  owner = await signUpOwner(send);
  email = owner.user.email;
});

async function requestCode() {
  await owner.create('/auth/reset-request', {email});
  return readCode(email);
}
const resetPassword = (code, fields) =>
  owner.post('/auth/reset', {email, code, password: NEW_PASSWORD, ...fields});
const getSignInStatus = async password =>
  (await owner.post('/auth/sign-in', {email, password})).status;
const readStoredCode = () => testServer.db('resetCodes').where({email}).first();

describe('resetting', () => {
  test('the code signs the user in', async () => {
    const {body} = await resetPassword(await requestCode());

    expect(await createClient(send, body.token).read('/me')).toMatchObject({
      user: owner.user,
    });
  });

  test('only the new password works afterwards', async () => {
    await resetPassword(await requestCode());

    expect(await getSignInStatus(PASSWORD)).toBe(401);
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
  });

  test("it ends another session's waiting long poll", async () => {
    const poll = await startLongPoll(owner);
    await resetPassword(await requestCode());

    expect(await poll.readResponse()).toMatchObject({status: 401});
  });

  test('a sign-in that verified the old password during the reset gets no session', async () => {
    const verifiedUser = await findUserByEmail(testServer.db, email);
    await resetPassword(await requestCode());

    await expect(
      signIn(testServer.server.services, verifiedUser),
    ).rejects.toMatchObject({status: 401});
  });

  test('the code is stored as a hash', async () => {
    await requestCode();

    expect((await readStoredCode()).codeHash).toMatch(/^\$argon2id\$/);
  });

  test('one of three concurrent uses of a code succeeds', async () => {
    const code = await requestCode();

    expect(
      countStatuses(await repeatConcurrently(3, () => resetPassword(code))),
    ).toEqual({200: 1, 422: 2});
  });

  test('a code does not reset another account', async () => {
    const {user} = await signUpUser(send);

    expect(
      (await resetPassword(await requestCode(), {email: user.email})).status,
    ).toBe(422);
  });

  test.each([
    [15 * MS_PER_MINUTE - 1, 200],
    [15 * MS_PER_MINUTE, 422],
  ])('a code used after %i ms gets %i', async (delayMs, status) => {
    const code = await requestCode();
    testServer.advanceTime(delayMs);

    expect((await resetPassword(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('the right code after %i wrong ones gets %i', async (count, status) => {
    const code = await requestCode();
    await repeatConcurrently(count, () => resetPassword(createWrongCode(code)));

    expect((await resetPassword(code)).status).toBe(status);
  });

  test('only five of eight concurrent guesses are compared', async () => {
    const code = await requestCode();
    await repeatConcurrently(8, () => resetPassword(createWrongCode(code)));

    expect((await readStoredCode()).attemptCount).toBe(5);
  });

  test('the sixth code must wait a day', async () => {
    await repeatConcurrently(5, requestCode);
    expect(await owner.post('/auth/reset-request', {email})).toMatchObject({
      status: 429,
      headers: {'retry-after': '86400'},
    });

    testServer.advanceTime(MS_PER_DAY);
    expect((await owner.post('/auth/reset-request', {email})).status).toBe(202);
  });

  test('an unknown address gets the same statuses and no mail', async () => {
    const unknownEmail = createEmail();
    const responses = await repeatConcurrently(6, () =>
      owner.post('/auth/reset-request', {email: unknownEmail}),
    );

    expect(countStatuses(responses)).toEqual({202: 5, 429: 1});
    expect(readCode(unknownEmail)).toBeUndefined();
  });
});

describe('changing', () => {
  const changePassword = (password = PASSWORD) =>
    owner.post('/me/password', {password, newPassword: NEW_PASSWORD});

  test('only the new password works afterwards', async () => {
    expect((await changePassword()).status).toBe(204);
    expect(await getSignInStatus(PASSWORD)).toBe(401);
    expect(await getSignInStatus(NEW_PASSWORD)).toBe(200);
  });

  test('it keeps this session and ends the others', async () => {
    const secondSession = await signInUser(send, email);
    await changePassword();

    expect((await owner.get('/me')).status).toBe(200);
    expect((await secondSession.get('/me')).status).toBe(401);
  });

  test('it ends an outstanding reset code', async () => {
    const code = await requestCode();
    await changePassword();

    expect((await resetPassword(code)).status).toBe(422);
  });

  test('a wrong current password is a field error', async () => {
    expect(await changePassword('wrong')).toMatchObject({
      status: 422,
      body: {fields: {password: {code: 'wrongPassword'}}},
    });
  });
});
