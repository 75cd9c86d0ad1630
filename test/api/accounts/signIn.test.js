import {MS_PER_DAY, MS_PER_MINUTE} from '@yolkasa/books/durations';
import {countStatuses, repeatConcurrently} from '../../support/attempts.js';
import {
  createClient,
  createEmail,
  PASSWORD,
  signInUser,
  signUpUser,
} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';

const REQUESTS_PER_MINUTE = 20;

const testServer = setUpTestServer({requestsPerMinute: REQUESTS_PER_MINUTE});
const {send} = testServer;

let client;
beforeEach(async () => {
  client = await signUpUser(send);
});

const signIn = (password, sender = client) =>
  sender.post('/auth/sign-in', {email: client.user.email, password});
const exhaustPasswordQuota = () =>
  repeatConcurrently(10, () => signIn('wrong'));

describe('passwords', () => {
  test.each([
    [7, 422],
    [8, 201],
    [200, 201],
    [201, 422],
  ])('signing up with %i characters gets %i', async (length, status) => {
    const response = await client.post('/auth/sign-up', {
      email: createEmail(),
      password: 'ş'.repeat(length),
    });

    expect(response.status).toBe(status);
  });

  test('a composed and a decomposed letter are the same password', async () => {
    const email = createEmail();
    await client.create('/auth/sign-up', {email, password: 'şoförşifresi'});
    const response = await client.post('/auth/sign-in', {
      email,
      password: 'şoförşifresi'.normalize('NFD'),
    });

    expect(response.status).toBe(200);
  });

  test('an unknown address and a wrong password get the same answer', async () => {
    const {status, body} = await client.post('/auth/sign-in', {
      email: createEmail(),
      password: PASSWORD,
    });

    expect(await signIn('wrong')).toMatchObject({status, body});
  });
});

describe('wrong passwords', () => {
  test('only ten of fourteen concurrent guesses are answered', async () => {
    const responses = await repeatConcurrently(14, () => signIn('wrong'));

    expect(countStatuses(responses)).toEqual({401: 10, 429: 4});
  });

  test('the right password is rejected until the 15 minutes have passed', async () => {
    await exhaustPasswordQuota();
    testServer.advanceTime(14 * MS_PER_MINUTE);
    expect(await signIn(PASSWORD)).toMatchObject({
      status: 429,
      headers: {'retry-after': '60'},
    });

    testServer.advanceTime(MS_PER_MINUTE);
    expect((await signIn(PASSWORD)).status).toBe(200);
  });

  test('they do not lock the user out at another address', async () => {
    await exhaustPasswordQuota();

    expect((await signIn(PASSWORD, createClient(send))).status).toBe(200);
  });

  test('a confirming password shares the limit', async () => {
    await exhaustPasswordQuota();

    expect((await client.delete('/me', {password: PASSWORD})).status).toBe(429);
  });
});

describe('request rates', () => {
  test('an address gets 60 calls to /auth a minute, across its routes', async () => {
    const sender = createClient(send);
    const responses = await repeatConcurrently(60, () =>
      sender.post('/auth/reset', {}),
    );
    const {status, headers} = await signIn(PASSWORD, sender);

    expect(countStatuses(responses)).toEqual({422: 60});
    expect(status).toBe(429);
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
  });

  test("requestsPerMinute covers all of a user's sessions, and no other user", async () => {
    const responses = await repeatConcurrently(REQUESTS_PER_MINUTE, () =>
      client.get('/me'),
    );
    const secondSession = await signInUser(send, client.user.email);
    const otherUser = await signUpUser(send);

    expect(countStatuses(responses)).toEqual({200: REQUESTS_PER_MINUTE});
    expect(await secondSession.get('/me')).toMatchObject({
      status: 429,
      headers: {'retry-after': expect.any(String)},
    });
    expect((await otherUser.get('/me')).status).toBe(200);
  });
});

describe('tokens', () => {
  test('a token expires after 90 days unused', async () => {
    testServer.advanceTime(90 * MS_PER_DAY);

    expect((await client.get('/me')).status).toBe(401);
  });

  test('using a token extends it', async () => {
    testServer.advanceTime(89 * MS_PER_DAY);
    await client.read('/me');
    testServer.advanceTime(89 * MS_PER_DAY);

    expect((await client.get('/me')).status).toBe(200);
  });

  test('signing out ends only that session', async () => {
    const secondSession = await signInUser(send, client.user.email);
    await client.create('/auth/sign-out');

    expect((await client.get('/me')).status).toBe(401);
    expect((await secondSession.get('/me')).status).toBe(200);
  });
});
