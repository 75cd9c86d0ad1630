// A signed-in owner with one vehicle and one party of each type, and the assertions that the suites share.
import {createSampleFirm} from '../support/sampleRecords.js';
import {signUpOwner} from '../support/testClient.js';
import {TODAY} from '../support/testServer.js';

export const TOMORROW = '2027-05-21';
export const DAY_AFTER_TOMORROW = '2027-05-22';

export const ZERO_TOTALS = {
  income: 0,
  expense: 0,
  cash: 0,
  customer: 0,
  driver: 0,
  supplier: 0,
};

/** Valid fields for a new record of each type. Amounts are in kuruş. */
const getValidFields = ({defaults, customer, driver}, supplier) => ({
  ...defaults,
  vehicles: {plate: '06 DEF 456', type: 'Kamyon', startOdometer: 0},
  drivers: {name: 'Ali Demir', monthlySalary: 0, perTripPay: 90_000},
  customers: {title: 'Ege Gıda'},
  suppliers: {title: 'Usta Oto'},
  payments: {
    date: TODAY,
    partyType: 'supplier',
    partyId: supplier.id,
    amount: 100_000,
    method: 'cash',
  },
  expenses: {date: TODAY, amount: 100_000, category: 'repair'},
  salaries: {date: TODAY, driverId: driver.id, amount: 3_000_000},
  invoices: {
    date: TODAY,
    customerId: customer.id,
    lines: [{description: 'Nakliye', qty: 1, unitPrice: 1_000_000}],
  },
});

export const appendQuery = (path, query) =>
  `${path}?${new URLSearchParams(query)}`;

async function createFirm(send) {
  const owner = await signUpOwner(send);
  const sample = await createSampleFirm(owner, TODAY);
  const supplier = await owner.create('/suppliers', {title: 'Yol Petrol'});
  const parties = {customer: sample.customer, driver: sample.driver, supplier};
  const validFields = getValidFields(sample, supplier);

  const createRecord = (type, fields) =>
    owner.create(`/${type}`, {...validFields[type], ...fields});
  const readStatement = (partyType, query) =>
    owner.read(
      appendQuery(`/${partyType}s/${parties[partyType].id}/statement`, query),
    );

  return {
    ...owner,
    ...parties,
    vehicle: sample.vehicle,
    validFields,
    createRecord,
    createCompletedTrip: sample.createCompletedTrip,
    readStatement,
    getPartyFields: partyType => ({partyType, partyId: parties[partyType].id}),
    /** As createRecord, but returns the response, whatever its status. */
    postRecord: (type, fields, headers) =>
      owner.post(`/${type}`, {...validFields[type], ...fields}, headers),
    listRecords: async type => (await owner.read(`/${type}`)).items,
    invoiceTrip: trip =>
      createRecord('invoices', {
        lines: [
          {
            description: 'Sefer',
            qty: 1,
            unitPrice: trip.freightPrice,
            tripId: trip.id,
          },
        ],
      }),
    /** Returns the keys of ZERO_TOTALS: this month's income and expense, the cash and each party's balance. */
    async readTotals() {
      const {income, expense, cash} = await owner.read('/dashboard');
      const totals = {income, expense, cash};
      for (const partyType of Object.keys(parties)) {
        totals[partyType] = (await readStatement(partyType)).closing;
      }
      return totals;
    },
  };
}

/** Returns an object that holds a new firm during each test of the enclosing `describe`. */
export function setUpFirm({send}) {
  const firm = {};
  beforeEach(async () => {
    Object.assign(firm, await createFirm(send));
  });
  return firm;
}

/** As setUpFirm, with one firm for all the tests. For tests that depend on no total and on no list. */
export function setUpSharedFirm({send, setTime}) {
  const firm = {};
  beforeAll(async () => {
    setTime(`${TODAY}T00:00:00Z`);
    Object.assign(firm, await createFirm(send));
  });
  return firm;
}

export const listIds = records => records.map(record => record.id);

export const expectRefusal = (response, status, code) =>
  expect(response).toMatchObject({
    status,
    body: {code, message: expect.any(String)},
  });

export const expectFieldError = (response, path, code) =>
  expect(response).toMatchObject({
    status: 422,
    body: {code: 'invalid', fields: {[path]: {code}}},
  });
