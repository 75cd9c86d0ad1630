import {expectRefusal, setUpFirm} from '../firm.js';

const KEY_HEADERS = {'idempotency-key': 'change-1'};

const getRevision = response => Number(response.headers.revision);
const summarizeReply = response => ({
  status: response.status,
  body: response.body,
  revision: getRevision(response),
});

export function defineIdempotencyTests(backend) {
  const firm = setUpFirm(backend);
  const readRevision = async () => (await firm.read('/changes')).revision;
  const postCollection = fields =>
    firm.postRecord('collections', fields, KEY_HEADERS);

  test('a repeated create gives the first reply and changes nothing', async () => {
    const firstResponse = await postCollection();
    expect(summarizeReply(await postCollection())).toEqual(
      summarizeReply(firstResponse),
    );
    expect(await firm.listRecords('collections')).toHaveLength(1);
  });

  test('concurrent repeats create one record', async () => {
    const responses = await Promise.all([
      postCollection(),
      postCollection(),
      postCollection(),
    ]);
    expect(responses.map(response => response.status)).toEqual([201, 201, 201]);
    expect(await firm.listRecords('collections')).toHaveLength(1);
  });

  test('a create repeated months later does not restore a deleted record', async () => {
    const firstResponse = await postCollection();
    await firm.delete(`/collections/${firstResponse.body.id}`);
    backend.setTime('2027-08-01T09:00:00Z');
    expect(summarizeReply(await postCollection())).toEqual(
      summarizeReply(firstResponse),
    );
    expect(await firm.listRecords('collections')).toEqual([]);
  });

  test('a repeated edit does not overwrite a later one', async () => {
    const path = `/customers/${firm.customer.id}`;
    await firm.patch(path, {title: 'First'}, KEY_HEADERS);
    await firm.patch(path, {title: 'Second'});
    expect(
      (await firm.patch(path, {title: 'First'}, KEY_HEADERS)).body.title,
    ).toBe('First');
    expect((await firm.read(path)).title).toBe('Second');
  });

  test('a repeated delete answers 204', async () => {
    const path = `/customers/${firm.customer.id}`;
    await firm.delete(path, undefined, KEY_HEADERS);
    expect((await firm.delete(path, undefined, KEY_HEADERS)).status).toBe(204);
  });

  test('a repeated action that first changed nothing still changes nothing', async () => {
    const path = `/trips/${(await firm.createCompletedTrip()).id}`;
    await firm.post(`${path}/complete`, {}, KEY_HEADERS);
    await firm.create(`${path}/reopen`);
    await firm.post(`${path}/complete`, {}, KEY_HEADERS);
    expect((await firm.read(path)).status).toBe('planned');
  });

  test('the order of the JSON keys does not make another request', async () => {
    const {body} = await firm.post(
      '/customers',
      {title: 'Ege', termDays: 5},
      KEY_HEADERS,
    );
    expect(
      await firm.post('/customers', {termDays: 5, title: 'Ege'}, KEY_HEADERS),
    ).toMatchObject({status: 201, body});
  });

  test('the same key with another body gets 409', async () => {
    await postCollection({amount: 100});
    expectRefusal(
      await postCollection({amount: 200}),
      409,
      'idempotencyKeyReused',
    );
  });

  test('the same key with another path gets 409', async () => {
    await firm.post('/customers', {title: 'Ege'}, KEY_HEADERS);
    expectRefusal(
      await firm.post('/suppliers', {title: 'Ege'}, KEY_HEADERS),
      409,
      'idempotencyKeyReused',
    );
  });

  test('a refused request does not use up its key', async () => {
    await postCollection({amount: 0});
    expect((await postCollection({amount: 100})).status).toBe(201);
  });

  describe('the Revision header', () => {
    test('rises by one with each create, edit, action and delete', async () => {
      const startRevision = await readRevision();
      const createResponse = await firm.postRecord('trips');
      const path = `/trips/${createResponse.body.id}`;
      const responses = [
        createResponse,
        await firm.patch(path, {note: 'Acil'}),
        await firm.post(`${path}/complete`),
        await firm.delete(path),
      ];
      expect(
        responses.map(response => getRevision(response) - startRevision),
      ).toEqual([1, 2, 3, 4]);
    });

    test('is distinct and consecutive for concurrent writes', async () => {
      const startRevision = await readRevision();
      const responses = await Promise.all(
        [1, 2, 3, 4].map(amount => firm.postRecord('debits', {amount})),
      );
      expect(
        responses.map(response => getRevision(response) - startRevision).sort(),
      ).toEqual([1, 2, 3, 4]);
    });

    test('stays the same for an edit that changes nothing', async () => {
      const startRevision = await readRevision();
      const {id, title} = firm.customer;
      expect(getRevision(await firm.patch(`/customers/${id}`, {title}))).toBe(
        startRevision,
      );
    });

    test('does not count a refused write', async () => {
      const startRevision = await readRevision();
      await firm.postRecord('debits', {amount: 0});
      expect(getRevision(await firm.postRecord('debits'))).toBe(
        startRevision + 1,
      );
    });
  });
}
