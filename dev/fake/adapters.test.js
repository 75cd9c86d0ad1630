import {createApiClient} from '~services/apiClient';
import {BUSINESS} from '../demo/demoFirm.js';
import {fixedReplyTranscriber} from '../speech/fixedReplyTranscriber.js';
import {createFakeAdapter, addNetworkSwitches} from './adapters.js';
import {createFakeApi} from './createFakeApi.js';

const CREDENTIALS = {email: 'owner@test.example', password: 'a long password'};
const CREATE_CUSTOMER = {
  method: 'POST',
  path: '/customers',
  body: {title: 'Ege Gıda'},
};

let switches;
let request;

const listCustomers = async () =>
  (await request({path: '/customers'})).data.items;

beforeEach(async () => {
  switches = {};
  const fakeApi = createFakeApi({
    clock: {now: Date.now},
    transcriber: fixedReplyTranscriber,
  });
  const api = createApiClient({
    adapter: addNetworkSwitches(createFakeAdapter(fakeApi), () => switches),
  });
  const {data} = await api.request({
    method: 'POST',
    path: '/auth/sign-up',
    body: CREDENTIALS,
  });
  request = options => api.request({...options, token: data.token});
  await request({method: 'POST', path: '/business', body: BUSINESS});
});

afterEach(() => jest.useRealTimers());

describe("the app's client on the fake", () => {
  test('gets the record and the revision of a write', async () => {
    expect(await request(CREATE_CUSTOMER)).toMatchObject({
      data: CREATE_CUSTOMER.body,
      revision: 2,
    });
  });

  test("gets a refusal's status and fields", async () => {
    await expect(
      request({path: '/customers', query: {limit: 0}}),
    ).rejects.toMatchObject({status: 422, fields: {limit: {code: 'tooSmall'}}});
  });

  test('can abort a long poll', async () => {
    const {data} = await request({path: '/changes', query: {after: null}});
    const controller = new AbortController();
    jest.useFakeTimers();
    const polling = request({
      path: '/changes',
      query: {after: data.cursor, wait: 25},
      signal: controller.signal,
    });
    await jest.advanceTimersByTimeAsync(1000);
    controller.abort();
    await expect(polling).rejects.toMatchObject({code: 'network'});
  });

  test('gets the fixed transcript for a recording', async () => {
    const body = new FormData();
    body.append('language', 'en');
    body.append('audio', new Blob(['RIFF'], {type: 'audio/wav'}));
    const {data} = await request({
      method: 'POST',
      path: '/assistant/turns',
      body,
    });
    expect(data).toMatchObject({
      action: 'addTrip',
      payload: {freightPrice: 2_160_000},
    });
  });
});

describe('the switches', () => {
  test('offline fails a request before it arrives', async () => {
    switches = {isOffline: true};
    await expect(request(CREATE_CUSTOMER)).rejects.toMatchObject({
      code: 'network',
    });
    switches = {};
    expect(await listCustomers()).toEqual([]);
  });

  test('slow delays a reply by three seconds', async () => {
    jest.useFakeTimers({now: 0});
    switches = {isSlow: true};
    const replyTime = request(CREATE_CUSTOMER).then(() => Date.now());
    await jest.runAllTimersAsync();
    expect(await replyTime).toBe(3000);
  });

  test.each([401, 403, 409, 422, 429, 500])(
    'refusing answers a write with %i and stores nothing',
    async status => {
      switches = {refusalStatus: status};
      await expect(request(CREATE_CUSTOMER)).rejects.toMatchObject({status});
      expect(await listCustomers()).toEqual([]);
    },
  );

  test('refusing still allows signing in', async () => {
    switches = {refusalStatus: 401};
    const {data} = await request({
      method: 'POST',
      path: '/auth/sign-in',
      body: CREDENTIALS,
    });
    expect(data.user.email).toBe(CREDENTIALS.email);
  });
});
