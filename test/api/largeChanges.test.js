import {MAX_COST_LINES} from '@yolkasa/books/limits';
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

// Each trip takes about 2,400 parameters, and one query can hold 65,535.
const TRIP_COUNT = 30;

const testServer = setUpTestServer();

test('an invoice whose writes exceed the parameters of one query is stored whole', async () => {
  const owner = await signUpOwner(testServer.send);
  const firm = await createSampleFirm(owner, TODAY);
  const costs = Array(MAX_COST_LINES).fill({
    kind: 'toll',
    amount: 100,
    paidBy: 'driver',
  });
  const trips = await Promise.all(
    Array.from({length: TRIP_COUNT}, () => firm.createCompletedTrip({costs})),
  );

  const invoice = await owner.create('/invoices', {
    customerId: firm.customer.id,
    date: TODAY,
    lines: trips.map(({id, freightPrice}) => ({
      tripId: id,
      description: 'Nakliye',
      qty: 1,
      unitPrice: freightPrice,
    })),
  });

  const {items} = await owner.read('/trips');
  expect(items.map(trip => [trip.invoiceId, trip.costs.length])).toEqual(
    trips.map(() => [invoice.id, MAX_COST_LINES]),
  );
  expect(
    await owner.read(`/drivers/${firm.driver.id}/statement`),
  ).toMatchObject({
    closing: TRIP_COUNT * (firm.driver.perTripPay + MAX_COST_LINES * 100),
  });
});
