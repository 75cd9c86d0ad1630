import {expectFieldError, expectRefusal, setUpFirm} from '../firm.js';

const TRIP_TEXT = 'Izmir to Bursa, 24 tons at 900 lira a ton.';

export function defineAssistantTests(backend) {
  const firm = setUpFirm(backend);
  const postTurn = text =>
    firm.post('/assistant/turns', {text, language: 'en'});
  const proposeTrip = async () => (await postTurn(TRIP_TEXT)).body.id;

  test('a sentence becomes a proposal and no record', async () => {
    expect(await postTurn(TRIP_TEXT)).toMatchObject({
      status: 201,
      body: {
        transcript: TRIP_TEXT,
        action: 'addTrip',
        state: 'proposed',
        payload: {tonnage: 24, freightPrice: 2_160_000},
      },
    });
    expect(await firm.listRecords('trips')).toEqual([]);
  });

  test('a sentence over 1,000 characters gets 422', async () => {
    expectFieldError(await postTurn('a'.repeat(1001)), 'text', 'tooLong');
  });

  test('the amount collected omits bounced cheques and write-offs', async () => {
    await firm.createRecord('collections', {amount: 70_000});
    await firm.createRecord('collections', {
      method: 'cheque',
      chequeStatus: 'bounced',
    });
    await firm.createRecord('expenses', {
      ...firm.getPartyFields('customer'),
      category: 'writeOff',
    });
    const {body} = await postTurn('how much did we collect this month');
    expect(body.payload.answer).toContain('₺700.00');
  });

  test('a turn creates at most one record', async () => {
    const turnId = await proposeTrip();
    await firm.createRecord('trips', {turnId});
    expectRefusal(await firm.postRecord('trips', {turnId}), 409, 'turnClosed');
    expect(await firm.listRecords('trips')).toHaveLength(1);
  });

  test('a discarded turn cannot be confirmed', async () => {
    const turnId = await proposeTrip();
    await firm.create(`/assistant/turns/${turnId}/discard`);
    expectRefusal(await firm.postRecord('trips', {turnId}), 409, 'turnClosed');
  });
}
