import {expectFieldError, expectRefusal, setUpFirm} from '../firm.js';

// Written out, not imported, so that a change to books/limits.js fails these tests.
const MAX_AMOUNT = 99_999_999_999;

const repeatText = length => 'ş'.repeat(length);
const repeatCostLine = length =>
  Array(length).fill({kind: 'toll', amount: 100});
const repeatInvoiceLine = length =>
  Array(length).fill({description: 'Nakliye', qty: 1, unitPrice: 100});

// [type, field, the last accepted value, the first rejected value, its field code]
const LIMITS = [
  ['collections', 'amount', MAX_AMOUNT, MAX_AMOUNT + 1, 'amountTooLarge'],
  ['trips', 'freightPrice', MAX_AMOUNT, MAX_AMOUNT + 1, 'amountTooLarge'],
  ['drivers', 'monthlySalary', MAX_AMOUNT, MAX_AMOUNT + 1, 'amountTooLarge'],
  [
    'customers',
    'openingBalance',
    -MAX_AMOUNT,
    -MAX_AMOUNT - 1,
    'amountTooLarge',
  ],
  ['trips', 'tonnage', 200, 200.001, 'tooLarge'],
  ['fuel', 'litres', 5000, 5000.001, 'tooLarge'],
  ['fuel', 'odometer', 9_999_999, 10_000_000, 'tooLarge'],
  ['vehicles', 'startOdometer', 9_999_999, 10_000_000, 'tooLarge'],
  ['customers', 'title', repeatText(200), repeatText(201), 'tooLong'],
  ['trips', 'origin', repeatText(200), repeatText(201), 'tooLong'],
  ['debits', 'note', repeatText(1000), repeatText(1001), 'tooLong'],
  ['trips', 'costs', repeatCostLine(50), repeatCostLine(51), 'tooManyItems'],
  [
    'invoices',
    'lines',
    repeatInvoiceLine(500),
    repeatInvoiceLine(501),
    'tooManyItems',
  ],
  ['debits', 'date', '2000-01-01', '1999-12-31', 'dateOutOfRange'],
  ['trips', 'date', '2099-12-31', '2100-01-01', 'dateOutOfRange'],
];

export function defineLimitTests(backend) {
  const firm = setUpFirm(backend);

  test.each(LIMITS)(
    '%s.%s is stored at its limit and rejected past it',
    async (type, field, acceptedValue, rejectedValue, code) => {
      expectFieldError(
        await firm.postRecord(type, {[field]: rejectedValue}),
        field,
        code,
      );
      const {id} = await firm.createRecord(type, {[field]: acceptedValue});
      expect(await firm.read(`/${type}/${id}`)).toMatchObject({
        [field]: acceptedValue,
      });
    },
  );

  test('an invoice whose total passes the limit gets 422', async () => {
    const lines = [{description: 'Nakliye', qty: 2, unitPrice: MAX_AMOUNT}];
    expectFieldError(
      await firm.postRecord('invoices', {lines}),
      'lines',
      'amountTooLarge',
    );
  });

  test('a balance may exceed the limit of one amount', async () => {
    await firm.createRecord('debits', {amount: MAX_AMOUNT});
    await firm.createRecord('debits', {amount: MAX_AMOUNT});
    expect((await firm.readStatement('customer')).closing).toBe(
      199_999_999_998,
    );
  });

  test('a merge that would pass the cost line limit gets 422', async () => {
    const {id} = await firm.createRecord('trips', {costs: repeatCostLine(50)});
    const response = await firm.patch(`/trips/${id}`, {
      costs: repeatCostLine(1),
      base: {costs: []},
    });
    expectFieldError(response, 'costs', 'tooManyItems');
  });

  test('a JSON body over 1 MB gets 413', async () => {
    // Each character takes two bytes.
    const response = await firm.postRecord('debits', {
      note: repeatText(530_000),
    });
    expectRefusal(response, 413, 'payloadTooLarge');
  });
}
