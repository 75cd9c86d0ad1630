import {randomUUID} from 'node:crypto';
import {createRecording, uploadTurn} from '../support/sampleRecordings.js';
import {createSampleFirm} from '../support/sampleRecords.js';
import {createClient, signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const TRIP_TEXT = 'Izmir to Bursa, 24 tons at 900 lira a ton.';
const COLLECTION_TEXT = 'collected 5000 lira in cash from Akin';

const {send} = setUpTestServer();
let owner;
let firm;

beforeAll(async () => {
  owner = await signUpOwner(send);
  firm = await createSampleFirm(owner, TODAY);
});

const createTurn = (text, client = owner) =>
  client.create('/assistant/turns', {text, language: 'en'});
const confirmTurn = (type, turnId, headers) =>
  owner.post(`/${type}`, {...firm.defaults[type], turnId}, headers);
const discardTurn = id => owner.post(`/assistant/turns/${id}/discard`);
const countTrips = async () => (await owner.read('/trips')).items.length;

describe('POST /assistant/turns', () => {
  test('proposes a trip priced by the tonne', async () => {
    const {status, body} = await owner.post('/assistant/turns', {
      text: TRIP_TEXT,
      language: 'en',
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({
      transcript: TRIP_TEXT,
      action: 'addTrip',
      state: 'proposed',
    });
    expect(body.payload).toEqual({
      origin: 'İzmir',
      destination: 'Bursa',
      tonnage: 24,
      ratePerTonne: 90_000,
      freightPrice: 2_160_000,
    });
  });

  test('saves no record', async () => {
    const tripCount = await countTrips();
    await createTurn(TRIP_TEXT);
    expect(await countTrips()).toBe(tripCount);
  });

  test("matches the business's own customer", async () => {
    expect((await createTurn(COLLECTION_TEXT)).payload).toEqual({
      customerId: firm.customer.id,
      amount: 500_000,
      method: 'cash',
    });
  });

  test("does not match another business's customer", async () => {
    const {payload} = await createTurn(
      COLLECTION_TEXT,
      await signUpOwner(send),
    );
    expect(payload).toEqual({amount: 500_000, method: 'cash'});
  });

  test('accepts 1,000 characters', async () => {
    expect(await createTurn('a'.repeat(1000))).toMatchObject({
      action: 'unknown',
      payload: {},
    });
  });

  test.each([
    ['text', 'a'.repeat(1001), 'tooLong'],
    ['text', '  ', 'required'],
    ['text', 'a\0b', 'invalidCharacter'],
    ['language', 'de', 'invalidChoice'],
    ['today', '2027-02-30', 'invalidDate'],
  ])('rejects an invalid %s (case %#)', async (field, value, code) => {
    const {status, body} = await owner.post('/assistant/turns', {
      text: TRIP_TEXT,
      language: 'en',
      [field]: value,
    });
    expect(status).toBe(422);
    expect(body.fields[field].code).toBe(code);
  });

  test('requires a session', async () => {
    const {status} = await createClient(send).post('/assistant/turns', {
      text: TRIP_TEXT,
      language: 'en',
    });
    expect(status).toBe(401);
  });

  test('answers audio with 503 when no speech server is configured', async () => {
    const {status, body} = await uploadTurn(owner, {
      audio: createRecording(),
      language: 'tr',
    });
    expect([status, body.code]).toEqual([503, 'speechUnavailable']);
  });
});

describe('a create that carries turnId', () => {
  test('marks the ledger entry as coming from the assistant', async () => {
    await confirmTurn('collections', (await createTurn(COLLECTION_TEXT)).id);
    const {items} = await owner.read(
      `/customers/${firm.customer.id}/statement`,
    );
    expect(items[0].sourceType).toBe('assistant');
  });

  test('produces one record from concurrent requests', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    const tripCount = await countTrips();
    const responses = await Promise.all(
      [1, 2, 3].map(() => confirmTurn('trips', id)),
    );
    expect(responses.map(({body}) => body.code ?? body.status).sort()).toEqual([
      'planned',
      'turnClosed',
      'turnClosed',
    ]);
    expect(await countTrips()).toBe(tripCount + 1);
  });

  test('replays the first response for a repeated Idempotency-Key', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    const headers = {'idempotency-key': randomUUID()};
    const first = await confirmTurn('trips', id, headers);
    expect(await confirmTurn('trips', id, headers)).toMatchObject({
      status: 201,
      body: first.body,
    });
  });

  test('leaves the turn open when the record is invalid', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    await owner.post('/trips', {turnId: id});
    expect((await confirmTurn('trips', id)).status).toBe(201);
  });

  test.each([
    ['does not exist', async () => ({id: randomUUID()})],
    [
      'belongs to another business',
      async () => createTurn(TRIP_TEXT, await signUpOwner(send)),
    ],
    ['proposed another action', () => createTurn(COLLECTION_TEXT)],
  ])('is rejected when the turn %s', async (_, getTurn) => {
    const {status, body} = await confirmTurn('trips', (await getTurn()).id);
    expect([status, body.fields.turnId.code]).toEqual([
      422,
      'unknownReference',
    ]);
  });

  test('is rejected when the turn was discarded', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    await discardTurn(id);
    expect((await confirmTurn('trips', id)).body.code).toBe('turnClosed');
  });
});

describe('POST /assistant/turns/:id/discard', () => {
  test('is idempotent', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    const expected = {status: 200, body: {id, state: 'discarded'}};
    expect(await discardTurn(id)).toMatchObject(expected);
    expect(await discardTurn(id)).toMatchObject(expected);
  });

  test('rejects a confirmed turn', async () => {
    const {id} = await createTurn(TRIP_TEXT);
    await confirmTurn('trips', id);
    expect(await discardTurn(id)).toMatchObject({
      status: 409,
      body: {code: 'turnClosed'},
    });
  });

  test("does not find another business's turn", async () => {
    const {id} = await createTurn(TRIP_TEXT, await signUpOwner(send));
    expect((await discardTurn(id)).status).toBe(404);
  });
});
