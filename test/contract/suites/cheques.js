import {TODAY} from '../../support/testServer.js';
import {
  DAY_AFTER_TOMORROW,
  expectFieldError,
  setUpFirm,
  ZERO_TOTALS,
} from '../firm.js';

const RECEIVED_ON = '2027-05-03';

export function defineChequeTests(backend) {
  const firm = setUpFirm(backend);
  let cheque;
  const editCheque = fields => firm.patch(`/collections/${cheque.id}`, fields);

  beforeEach(async () => {
    cheque = await firm.createRecord('collections', {
      method: 'cheque',
      amount: 100,
      date: RECEIVED_ON,
      dueDate: '2027-08-01',
    });
  });

  test('a new cheque is held', () => {
    expect(cheque).toMatchObject({
      chequeStatus: 'held',
      dueDate: '2027-08-01',
      settledOn: null,
    });
  });

  test.each([
    ['held', -100],
    ['cleared', -100],
    ['bounced', 0],
  ])(
    'a %s cheque leaves a balance of %i and no cash',
    async (chequeStatus, customer) => {
      expect((await editCheque({chequeStatus})).status).toBe(200);
      expect(await firm.readTotals()).toEqual({...ZERO_TOTALS, customer});
    },
  );

  test('a bounced cheque is credited when received and debited when it bounced', async () => {
    await editCheque({chequeStatus: 'bounced', settledOn: '2027-05-18'});
    expect((await firm.readStatement('customer')).items).toMatchObject([
      {date: '2027-05-18', kind: 'debit', amount: 100, balance: 0},
      {date: RECEIVED_ON, kind: 'collection', amount: -100, balance: -100},
    ]);
  });

  test('settledOn defaults to today', async () => {
    expect((await editCheque({chequeStatus: 'bounced'})).body.settledOn).toBe(
      TODAY,
    );
  });

  test('marking a bounced cheque as held removes its debit', async () => {
    await editCheque({chequeStatus: 'bounced'});
    expect(
      (await editCheque({chequeStatus: 'held'})).body.settledOn,
    ).toBeNull();
    expect((await firm.readStatement('customer')).closing).toBe(-100);
  });

  test.each([
    ['2027-05-02', 'settledBeforeReceived'],
    [DAY_AFTER_TOMORROW, 'futureDate'],
  ])('settledOn %s is rejected as %s', async (settledOn, code) => {
    expectFieldError(
      await editCheque({chequeStatus: 'bounced', settledOn}),
      'settledOn',
      code,
    );
  });

  test('changing the method clears the cheque fields', async () => {
    await editCheque({chequeStatus: 'bounced'});
    const {body} = await editCheque({method: 'bank'});
    expect(body).toMatchObject({
      chequeStatus: null,
      dueDate: null,
      settledOn: null,
    });
  });
}
