import {randomUUID} from 'node:crypto';
import {expectFieldError, expectRefusal, setUpFirm} from '../firm.js';

const EDITS_BY_TYPE = {
  vehicles: {type: 'Kırkayak', inspectionDue: '2028-01-31'},
  drivers: {phone: '0532 000 00 00'},
  customers: {termDays: 45},
  suppliers: {title: 'Usta Oto Sanayi'},
  trips: {tonnage: 24.505},
  fuel: {litres: 60.25, time: '07:30'},
  collections: {method: 'bank'},
  payments: {amount: 1},
  debits: {reason: 'correction'},
  expenses: {category: 'tyres'},
  salaries: {note: 'Yarım ay'},
  'cash-entries': {direction: 'out'},
};

export function defineRecordTests(backend) {
  const firm = setUpFirm(backend);

  describe.each(Object.keys(EDITS_BY_TYPE))('/%s', type => {
    test('a create answers 201 with the record that a read and the list return', async () => {
      const {status, body: record} = await firm.postRecord(type);
      expect(status).toBe(201);
      expect(record).toMatchObject(firm.validFields[type]);
      expect(await firm.read(`/${type}/${record.id}`)).toEqual(record);
      expect((await firm.listRecords(type))[0]).toEqual(record);
    });

    test('an edit answers 200 and changes only the given fields', async () => {
      const record = await firm.createRecord(type);
      const path = `/${type}/${record.id}`;
      const expected = {...record, ...EDITS_BY_TYPE[type]};
      expect(await firm.patch(path, EDITS_BY_TYPE[type])).toMatchObject({
        status: 200,
        body: expected,
      });
      expect(await firm.read(path)).toEqual(expected);
    });

    test('a delete answers 204 and removes the record', async () => {
      const path = `/${type}/${(await firm.createRecord(type)).id}`;
      expect(await firm.delete(path)).toMatchObject({
        status: 204,
        body: undefined,
      });
      expectRefusal(await firm.get(path), 404, 'notFound');
    });
  });

  test.each(['get', 'patch', 'delete'])(
    '%s of an id that is not a UUID gets 404',
    async method => {
      expectRefusal(await firm[method]('/customers/42'), 404, 'notFound');
    },
  );

  test('a create keeps the id that it brings', async () => {
    const id = randomUUID();
    expect((await firm.createRecord('debits', {id})).id).toBe(id);
  });

  test('an upper-case id names the same record', async () => {
    expect(
      await firm.read(`/customers/${firm.customer.id.toUpperCase()}`),
    ).toEqual(firm.customer);
  });

  test('a create whose id is not a UUID gets 422', async () => {
    expectFieldError(
      await firm.postRecord('debits', {id: '42'}),
      'id',
      'invalidFormat',
    );
  });

  test('an id that exists gets 409', async () => {
    expectRefusal(
      await firm.postRecord('customers', {id: firm.customer.id}),
      409,
      'duplicateId',
    );
  });

  test('an id that a record of another type has gets 409', async () => {
    expectRefusal(
      await firm.postRecord('suppliers', {id: firm.customer.id}),
      409,
      'duplicateId',
    );
  });

  test('an id that was deleted gets 409', async () => {
    const {id} = await firm.createRecord('debits');
    await firm.delete(`/debits/${id}`);
    expectRefusal(await firm.postRecord('debits', {id}), 409, 'duplicateId');
  });

  test('of concurrent creates with one id, one succeeds', async () => {
    const id = randomUUID();
    const responses = await Promise.all(
      [1, 2, 3].map(amount => firm.postRecord('debits', {id, amount})),
    );
    expect(responses.map(response => response.status).sort()).toEqual([
      201, 409, 409,
    ]);
  });

  test('a record names the user who created it', async () => {
    expect((await firm.createRecord('trips')).createdBy).toBe(firm.user.uid);
  });

  test('malformed JSON gets 400', async () => {
    const response = await firm.post('/customers', '{"title":', {
      'content-type': 'application/json',
    });
    expectRefusal(response, 400, 'badRequest');
  });

  test('a body that is not JSON gets 415', async () => {
    const response = await firm.post('/customers', 'Ege Gıda', {
      'content-type': 'text/plain',
    });
    expectRefusal(response, 415, 'unsupportedMediaType');
  });

  test.each(['[]', 'null', '"Ege Gıda"'])(
    'the JSON body %s gets 422',
    async body => {
      expectRefusal(
        await firm.post('/customers', body, {
          'content-type': 'application/json',
        }),
        422,
        'invalid',
      );
    },
  );
}
