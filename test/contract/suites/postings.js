import {setUpFirm, ZERO_TOTALS} from '../firm.js';

// [type, fields, the totals after a record of 100 kuruş, the kind of its statement row]
// A `partyType` stands for the firm's party of that type.
const POSTINGS = [
  ['debits', {reason: 'charge'}, {customer: 100, income: 100}, 'debit'],
  ['debits', {reason: 'correction'}, {customer: 100}, 'debit'],
  ['collections', {method: 'cash'}, {customer: -100, cash: 100}, 'collection'],
  ['collections', {method: 'bank'}, {customer: -100}, 'collection'],
  [
    'collections',
    {partyType: 'driver'},
    {driver: 100, cash: 100},
    'collection',
  ],
  [
    'collections',
    {partyType: 'supplier', method: 'cheque'},
    {supplier: 100},
    'collection',
  ],
  [
    'payments',
    {partyType: 'driver', kind: 'advance'},
    {driver: -100, cash: -100},
    'advance',
  ],
  [
    'payments',
    {partyType: 'driver', kind: 'payout', method: 'bank'},
    {driver: -100},
    'payout',
  ],
  ['payments', {partyType: 'supplier'}, {supplier: -100, cash: -100}, 'payout'],
  [
    'payments',
    {partyType: 'supplier', kind: 'advance', method: 'cheque'},
    {supplier: -100},
    'payout',
  ],
  ['payments', {partyType: 'customer'}, {customer: 100, cash: -100}, 'debit'],
  ['expenses', {method: 'cash'}, {expense: 100, cash: -100}, null],
  ['expenses', {method: 'bank'}, {expense: 100}, null],
  [
    'expenses',
    {partyType: 'supplier', method: 'cash'},
    {expense: 100, cash: -100},
    null,
  ],
  [
    'expenses',
    {partyType: 'supplier'},
    {expense: 100, supplier: 100},
    'expense',
  ],
  ['expenses', {partyType: 'driver'}, {expense: 100, driver: 100}, 'earning'],
  [
    'expenses',
    {partyType: 'customer', category: 'writeOff'},
    {expense: 100, customer: -100},
    'collection',
  ],
  ['cash-entries', {direction: 'in', reason: 'opening'}, {cash: 100}, null],
  ['cash-entries', {direction: 'out', reason: 'bank'}, {cash: -100}, null],
  ['cash-entries', {direction: 'out', reason: 'owner'}, {cash: -100}, null],
  [
    'cash-entries',
    {direction: 'in', reason: 'other'},
    {cash: 100, income: 100},
    null,
  ],
  [
    'cash-entries',
    {direction: 'out', reason: 'other'},
    {cash: -100, expense: 100},
    null,
  ],
];

export function definePostingTests(backend) {
  const firm = setUpFirm(backend);

  test.each(POSTINGS)(
    '/%s with %j posts %j',
    async (type, fields, expectedTotals, expectedKind) => {
      const partyFields =
        fields.partyType && firm.getPartyFields(fields.partyType);
      await firm.createRecord(type, {...fields, ...partyFields, amount: 100});
      const {items} = await firm.readStatement(fields.partyType ?? 'customer');
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        ...expectedTotals,
      });
      expect(items.map(item => item.kind)).toEqual(
        expectedKind ? [expectedKind] : [],
      );
    },
  );

  test('a write-off is a collection with no method', async () => {
    await firm.createRecord('expenses', {
      ...firm.getPartyFields('customer'),
      category: 'writeOff',
    });
    expect((await firm.readStatement('customer')).items).toMatchObject([
      {kind: 'collection', method: null},
    ]);
  });

  test('a refund is a debit with a method', async () => {
    await firm.createRecord('payments', {
      ...firm.getPartyFields('customer'),
      method: 'bank',
    });
    expect((await firm.readStatement('customer')).items).toMatchObject([
      {kind: 'debit', method: 'bank'},
    ]);
  });

  describe('of a cash collection of 100 kuruş', () => {
    let path;

    beforeEach(async () => {
      path = `/collections/${(await firm.createRecord('collections', {amount: 100})).id}`;
    });

    test('are replaced when the amount is edited', async () => {
      await firm.patch(path, {amount: 70});
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        customer: -70,
        cash: 70,
      });
    });

    test('lose the cash entry when the method becomes bank', async () => {
      await firm.patch(path, {method: 'bank'});
      expect(await firm.readTotals()).toEqual({...ZERO_TOTALS, customer: -100});
    });

    test('move to the new party when the party is edited', async () => {
      await firm.patch(path, firm.getPartyFields('driver'));
      expect(await firm.readTotals()).toEqual({
        ...ZERO_TOTALS,
        driver: 100,
        cash: 100,
      });
    });

    test('are removed with the record', async () => {
      await firm.delete(path);
      expect(await firm.readTotals()).toEqual(ZERO_TOTALS);
      expect((await firm.read('/cash-book')).items).toEqual([]);
    });
  });
}
