import {randomUUID} from 'node:crypto';
import {createClient, signUpUser} from '../../support/testClient.js';
import {
  expectFieldError,
  expectRefusal,
  listIds,
  setUpFirm,
  setUpSharedFirm,
  ZERO_TOTALS,
} from '../firm.js';

const ID = '00000000-0000-4000-8000-000000000000';
const MEMBER_ROUTES = [
  ['get', '/trips'],
  ['post', '/trips'],
  ['get', `/trips/${ID}`],
  ['patch', `/trips/${ID}`],
  ['delete', `/trips/${ID}`],
  ['post', `/trips/${ID}/complete`],
  ['patch', '/business'],
  ['get', '/dashboard'],
  ['get', '/cash-book'],
  ['get', `/customers/${ID}/statement`],
  ['get', '/changes'],
];

export function defineAccessTests(backend) {
  const {send} = backend;

  test.each(MEMBER_ROUTES)(
    '%s %s answers 401 without a token',
    async (method, path) => {
      expectRefusal(
        await createClient(send)[method](path),
        401,
        'unauthorized',
      );
    },
  );

  test.each(MEMBER_ROUTES)(
    '%s %s answers 403 without a business',
    async (method, path) => {
      const user = await signUpUser(send);
      expectRefusal(await user[method](path), 403, 'businessRequired');
    },
  );

  test('an unknown token gets 401', async () => {
    expectRefusal(
      await createClient(send, 'unknown').get('/trips'),
      401,
      'unauthorized',
    );
  });

  test('an unknown path gets 404', async () => {
    expectRefusal(await createClient(send).get('/lorries'), 404, 'notFound');
  });

  test('a refusal carries the header that identifies the API', async () => {
    const {headers} = await createClient(send).get('/trips');
    expect(headers['yolkasa-api']).toBe('1');
  });

  describe("naming another business's record", () => {
    const firm = setUpSharedFirm(backend);
    const otherFirm = setUpSharedFirm(backend);

    test.each([
      ['get', ''],
      ['patch', ''],
      ['delete', ''],
      ['post', '/complete'],
      ['post', '/cancel'],
      ['post', '/reopen'],
    ])(
      "%s /trips/:id%s answers 404 for the other's trip",
      async (method, suffix) => {
        const trip = await otherFirm.createRecord('trips');
        expectRefusal(
          await firm[method](`/trips/${trip.id}${suffix}`),
          404,
          'notFound',
        );
        expect(await otherFirm.read(`/trips/${trip.id}`)).toEqual(trip);
      },
    );

    test("the other's statement gets 404", async () => {
      expectRefusal(
        await firm.get(`/customers/${otherFirm.customer.id}/statement`),
        404,
        'notFound',
      );
    });

    test.each([
      ['trips', 'customerId', 'customer'],
      ['trips', 'vehicleId', 'vehicle'],
      ['trips', 'driverId', 'driver'],
      ['fuel', 'vehicleId', 'vehicle'],
      ['fuel', 'supplierId', 'supplier'],
      ['fuel', 'driverId', 'driver'],
      ['collections', 'partyId', 'customer'],
      ['payments', 'partyId', 'supplier'],
      ['debits', 'customerId', 'customer'],
      ['expenses', 'vehicleId', 'vehicle'],
      ['salaries', 'driverId', 'driver'],
      ['invoices', 'customerId', 'customer'],
    ])(
      "%s.%s cannot reference the other's %s",
      async (type, field, recordName) => {
        const response = await firm.postRecord(type, {
          [field]: otherFirm[recordName].id,
        });
        expectFieldError(response, field, 'unknownReference');
      },
    );

    test("a cost line cannot reference the other's fuel entry", async () => {
      const {id: fuelEntryId} = await otherFirm.createRecord('fuel');
      const response = await firm.postRecord('trips', {
        costs: [{kind: 'fuel', amount: 100, fuelEntryId}],
      });
      expectFieldError(response, 'costs.0.fuelEntryId', 'unknownReference');
    });
  });

  describe('beside another business', () => {
    const firm = setUpFirm(backend);
    const otherFirm = setUpFirm(backend);

    test("a list omits the other's records", async () => {
      expect(await firm.listRecords('customers')).toEqual([firm.customer]);
    });

    test("the figures omit the other's entries", async () => {
      await otherFirm.createCompletedTrip({onAccount: true});
      await otherFirm.createRecord('collections');
      expect(await firm.readTotals()).toEqual(ZERO_TOTALS);
    });

    test("the change feed omits the other's records", async () => {
      const {items} = await firm.read('/changes');
      const {business, vehicle, driver, customer, supplier} = firm;
      expect(listIds(items)).toEqual(
        listIds([business, vehicle, driver, customer, supplier]),
      );
    });

    test("the other's change cursor gets 410", async () => {
      const {cursor} = await otherFirm.read('/changes');
      expectRefusal(
        await firm.get(`/changes?after=${cursor}`),
        410,
        'cursorExpired',
      );
    });

    test("deleting a record leaves the other's record of the same id", async () => {
      const {id} = await otherFirm.createRecord('cash-entries', {amount: 700});
      await firm.createRecord('cash-entries', {id});
      await firm.delete(`/cash-entries/${id}`);
      expect(listIds(await otherFirm.listRecords('cash-entries'))).toEqual([
        id,
      ]);
      expect((await otherFirm.read('/cash-book')).closing).toBe(700);
    });

    test("the other's Idempotency-Key does not replay its reply", async () => {
      const headers = {'idempotency-key': randomUUID()};
      const otherResponse = await otherFirm.postRecord(
        'customers',
        {},
        headers,
      );
      const response = await firm.postRecord('customers', {}, headers);
      expect(response.status).toBe(201);
      expect(response.body.id).not.toBe(otherResponse.body.id);
    });
  });
}
