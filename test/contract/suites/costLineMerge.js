import {randomUUID} from 'node:crypto';
import {expectFieldError, expectRefusal, setUpSharedFirm} from '../firm.js';

const listAmounts = response => response.body.costs.map(line => line.amount);

export function defineCostLineMergeTests(backend) {
  const firm = setUpSharedFirm(backend);
  let trip;
  let tollLine;
  let otherLine;

  beforeEach(async () => {
    trip = await firm.createRecord('trips', {
      costs: [
        {kind: 'toll', amount: 100},
        {kind: 'other', amount: 200},
      ],
    });
    [tollLine, otherLine] = trip.costs;
  });

  /** Edits from the trip as it was created, whatever has happened to it since. */
  const editCosts = (costs, baseCosts = trip.costs) =>
    firm.patch(`/trips/${trip.id}`, {costs, base: {costs: baseCosts}});

  test('without `base.costs` the list is replaced', async () => {
    const response = await firm.patch(`/trips/${trip.id}`, {
      costs: [{kind: 'toll', amount: 300}],
    });
    expect(listAmounts(response)).toEqual([300]);
  });

  test('an edit without `costs` keeps the lines', async () => {
    const {body} = await firm.patch(`/trips/${trip.id}`, {
      note: 'Acil',
      base: trip,
    });
    expect(body.costs).toEqual(trip.costs);
  });

  test('lines added on both sides are all kept', async () => {
    await editCosts([
      ...trip.costs,
      {id: randomUUID(), kind: 'toll', amount: 300},
    ]);
    const response = await editCosts([
      ...trip.costs,
      {kind: 'toll', amount: 400},
    ]);
    expect(listAmounts(response)).toEqual([100, 200, 300, 400]);
  });

  test('edits of different lines both apply', async () => {
    await editCosts([{...tollLine, amount: 101}, otherLine]);
    expect(
      listAmounts(await editCosts([tollLine, {...otherLine, amount: 202}])),
    ).toEqual([101, 202]);
  });

  test('edits of different fields of one line both apply', async () => {
    await editCosts([{...tollLine, amount: 101}, otherLine]);
    const {body} = await editCosts([{...tollLine, note: 'Köprü'}, otherLine]);
    expect(body.costs[0]).toMatchObject({amount: 101, note: 'Köprü'});
  });

  test('a line removed meanwhile is not restored', async () => {
    await editCosts([otherLine]);
    expect(
      listAmounts(await editCosts([tollLine, {...otherLine, amount: 202}])),
    ).toEqual([202]);
  });

  test('a line removed on both sides is not a conflict', async () => {
    await editCosts([otherLine]);
    expect(listAmounts(await editCosts([otherLine]))).toEqual([200]);
  });

  test('different amounts for one line are a conflict', async () => {
    await editCosts([{...tollLine, amount: 101}, otherLine]);
    expectRefusal(
      await editCosts([{...tollLine, amount: 102}, otherLine]),
      409,
      'conflict',
    );
  });

  test('editing a line removed meanwhile is a conflict', async () => {
    await editCosts([otherLine]);
    expectRefusal(
      await editCosts([{...tollLine, amount: 101}, otherLine]),
      409,
      'conflict',
    );
  });

  test('removing a line edited meanwhile is a conflict', async () => {
    await editCosts([{...tollLine, amount: 101}, otherLine]);
    expectRefusal(await editCosts([otherLine]), 409, 'conflict');
  });

  test('an upper-case line id names the same line', async () => {
    const baseLine = {...tollLine, id: tollLine.id.toUpperCase()};
    const response = await editCosts(
      [{...baseLine, amount: 101}, otherLine],
      [baseLine, otherLine],
    );
    expect(listAmounts(response)).toEqual([101, 200]);
  });

  test('two lines with one id get 422, so that neither is dropped', async () => {
    const response = await editCosts([
      ...trip.costs,
      {...tollLine, amount: 300},
    ]);
    expectFieldError(response, 'costs.2', 'duplicateItem');
  });

  test("an invalid line is reported at its index in the sender's list", async () => {
    const response = await editCosts([{kind: 'toll', amount: 0}], []);
    expectFieldError(response, 'costs.0.amount', 'notPositive');
  });

  test('a line whose amount is an object gets 422', async () => {
    const line = {...tollLine, amount: {valueOf: 1}};
    expectFieldError(
      await editCosts([line], [line]),
      'costs.0.amount',
      'invalidNumber',
    );
  });

  test('null lines get 422', async () => {
    expectFieldError(
      await editCosts([null, tollLine, null]),
      'costs.0',
      'required',
    );
  });

  test('a `base.costs` that is not a list gets 422', async () => {
    expectFieldError(
      await editCosts([], 'none'),
      'base.costs',
      'invalidFormat',
    );
  });
}
