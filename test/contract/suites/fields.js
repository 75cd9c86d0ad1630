import {expectFieldError, expectRefusal, setUpSharedFirm} from '../firm.js';

const REQUIRED_FIELDS_BY_TYPE = {
  vehicles: ['plate', 'type', 'startOdometer'],
  drivers: ['name', 'monthlySalary', 'perTripPay'],
  customers: ['title'],
  suppliers: ['title'],
  trips: [
    'date',
    'origin',
    'destination',
    'vehicleId',
    'driverId',
    'customerId',
    'freightPrice',
  ],
  fuel: ['vehicleId', 'date', 'litres', 'amount', 'odometer'],
  collections: ['partyType', 'partyId', 'date', 'amount', 'method'],
  payments: ['partyType', 'partyId', 'date', 'amount', 'method'],
  debits: ['customerId', 'date', 'amount', 'reason'],
  expenses: ['date', 'amount', 'category'],
  salaries: ['driverId', 'date', 'amount'],
  'cash-entries': ['date', 'direction', 'amount', 'reason'],
  invoices: ['customerId', 'date', 'lines'],
};

const INVALID_VALUES = [
  ['debits', 'amount', 0, 'notPositive'],
  ['debits', 'amount', -100, 'notPositive'],
  ['debits', 'amount', 12.5, 'notInteger'],
  ['debits', 'amount', '38.000', 'invalidNumber'],
  ['debits', 'reason', 'refund', 'invalidChoice'],
  ['drivers', 'perTripPay', -1, 'tooSmall'],
  ['drivers', 'salaryFrom', '2027-13', 'invalidDate'],
  ['trips', 'tonnage', 24.5005, 'tooManyDecimals'],
  ['trips', 'tonnage', 0, 'notPositive'],
  ['fuel', 'time', '24:00', 'invalidFormat'],
  ['collections', 'method', 'card', 'invalidChoice'],
  ['expenses', 'category', 'fuel', 'invalidChoice'],
  ['vehicles', 'plate', ' - ', 'invalidFormat'],
  ['customers', 'title', '   ', 'required'],
  ['customers', 'title', 'Ege\0Gıda', 'invalidCharacter'],
  ['customers', 'archived', 'yes', 'invalidFormat'],
  ['customers', 'balance', 100, 'notAllowed'],
];

export function defineFieldTests(backend) {
  const firm = setUpSharedFirm(backend);

  test.each(Object.keys(REQUIRED_FIELDS_BY_TYPE))(
    'an empty create of /%s names each required field',
    async type => {
      const {status, body} = await firm.post(`/${type}`, {});
      expect(status).toBe(422);
      expect(body.fields).toEqual(
        Object.fromEntries(
          REQUIRED_FIELDS_BY_TYPE[type].map(name => [name, {code: 'required'}]),
        ),
      );
    },
  );

  test.each(INVALID_VALUES)(
    '%s.%s rejects %j as %s',
    async (type, field, value, code) => {
      expectFieldError(
        await firm.postRecord(type, {[field]: value}),
        field,
        code,
      );
    },
  );

  test('text is stored as it was typed', async () => {
    const title = `IŞIK'ın "Nakliyat" <b>%_?\\ $1 🚚`;
    const {id} = await firm.createRecord('customers', {title});
    expect((await firm.read(`/customers/${id}`)).title).toBe(title);
  });

  test('a tax number keeps its leading zeros', async () => {
    const {id} = await firm.createRecord('customers', {taxNo: '0010000001'});
    expect((await firm.read(`/customers/${id}`)).taxNo).toBe('0010000001');
  });

  test.each([
    ['34abc123', '34 ABC 123'],
    [' 16-k-4321 ', '16 K 4321'],
    ['b-mw 1234', 'B-MW 1234'],
  ])('the plate %j is stored as %j', async (plate, expected) => {
    expect((await firm.createRecord('vehicles', {plate})).plate).toBe(expected);
  });

  test('a plate in use gets 409, whatever its case, spaces or hyphens', async () => {
    const response = await firm.postRecord('vehicles', {plate: '35-abc123'});
    expectRefusal(response, 409, 'plateInUse');
    expect(response.body.fields.plate.code).toBe('plateInUse');
  });

  test('an edit to a plate in use gets 409', async () => {
    const {id} = await firm.createRecord('vehicles');
    expectRefusal(
      await firm.patch(`/vehicles/${id}`, {plate: firm.vehicle.plate}),
      409,
      'plateInUse',
    );
  });

  test('a partyId of another partyType gets 422', async () => {
    expectFieldError(
      await firm.postRecord('collections', {partyId: firm.driver.id}),
      'partyId',
      'unknownReference',
    );
  });

  test('a payment to a driver requires its kind', async () => {
    expectFieldError(
      await firm.postRecord('payments', firm.getPartyFields('driver')),
      'kind',
      'required',
    );
  });

  test('an expense with a partyType requires the partyId', async () => {
    expectFieldError(
      await firm.postRecord('expenses', {partyType: 'supplier'}),
      'partyId',
      'required',
    );
  });

  test('an expense with a partyId requires the partyType', async () => {
    expectFieldError(
      await firm.postRecord('expenses', {partyId: firm.supplier.id}),
      'partyType',
      'required',
    );
  });
}
