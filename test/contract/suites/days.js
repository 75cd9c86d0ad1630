import {
  DAY_AFTER_TOMORROW,
  expectFieldError,
  setUpFirm,
  TOMORROW,
} from '../firm.js';

const PAST_ONLY_TYPES = [
  'fuel',
  'collections',
  'payments',
  'debits',
  'expenses',
  'salaries',
  'cash-entries',
  'invoices',
];

export function defineDayTests(backend) {
  const firm = setUpFirm(backend);

  test.each(PAST_ONLY_TYPES)(
    '/%s accepts a date up to tomorrow',
    async type => {
      expectFieldError(
        await firm.postRecord(type, {date: DAY_AFTER_TOMORROW}),
        'date',
        'futureDate',
      );
      expect((await firm.postRecord(type, {date: TOMORROW})).status).toBe(201);
    },
  );

  test('an edit cannot move an entry into the future', async () => {
    const {id} = await firm.createRecord('debits');
    expectFieldError(
      await firm.patch(`/debits/${id}`, {date: DAY_AFTER_TOMORROW}),
      'date',
      'futureDate',
    );
  });

  test.each(['2027-02-29', '20.05.2027', '2027-5-1', '2027-05-20T00:00:00Z'])(
    '%s is not a day',
    async date => {
      expectFieldError(
        await firm.postRecord('debits', {date}),
        'date',
        'invalidDate',
      );
    },
  );

  test('an entry dated 1 January is counted in January', async () => {
    await firm.createRecord('debits', {date: '2027-01-01', amount: 100});
    expect(
      (await firm.readStatement('customer', {to: '2026-12-31'})).items,
    ).toEqual([]);
    expect(
      await firm.readStatement('customer', {
        from: '2027-01-01',
        to: '2027-01-31',
      }),
    ).toMatchObject({
      opening: 0,
      items: [{date: '2027-01-01', amount: 100}],
    });
  });

  test.each([
    ['23:30 on 31 May', '2027-05-31T20:30:00Z', 100],
    ['00:30 on 1 June', '2027-05-31T21:30:00Z', 20],
  ])(
    "the dashboard at %s in Istanbul shows that month's income",
    async (label, timestamp, expectedIncome) => {
      backend.setTime(timestamp);
      await firm.createRecord('debits', {date: '2027-05-31', amount: 100});
      await firm.createRecord('debits', {date: '2027-06-01', amount: 20});
      expect((await firm.read('/dashboard')).income).toBe(expectedIncome);
    },
  );
}
