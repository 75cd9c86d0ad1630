import {
  getFillFigures,
  getFuelAverages,
} from '@yolkasa/books/figures/fuelConsumption';
import {captureError, createSampleBooks} from '../support/sampleBooks.js';

let firm;

beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

const createFill = (dayOfMonth, odometer, fields) =>
  firm.createRecord('fuel', {
    date: `2027-05-${dayOfMonth}`,
    odometer,
    ...fields,
  });
const getFigures = entry => getFillFigures(firm.books, entry);
const getAverages = range =>
  getFuelAverages(firm.books, firm.vehicle.id, range);

describe('odometer', () => {
  test('a late receipt is saved, and shortens the distance of the next fill', () => {
    createFill('01', 100_000);
    const latest = createFill('10', 101_000);
    expect(getFigures(latest).distance).toBe(1_000);

    createFill('05', 100_500);
    expect(getFigures(latest).distance).toBe(500);
  });

  test.each([
    [
      99_900,
      {code: 'odometerBelowPrevious', odometer: 100_000, date: '2027-05-01'},
    ],
    [
      101_001,
      {code: 'odometerAboveNext', odometer: 101_000, date: '2027-05-10'},
    ],
  ])(
    'a reading of %d is rejected with the conflicting reading',
    (odometer, expected) => {
      createFill('01', 100_000);
      createFill('10', 101_000);
      expect(
        captureError(() => createFill('05', odometer)).fields.odometer,
      ).toEqual(expected);
    },
  );

  test('the first reading cannot be below the starting odometer', () => {
    expect(
      captureError(() => createFill('01', 89_999)).fields.odometer,
    ).toEqual({
      code: 'odometerBelowStart',
      odometer: 90_000,
    });
  });

  test('a fill with a time precedes one without on the same day', () => {
    const untimed = createFill('10', 100_600);
    createFill('10', 100_000, {time: '07:30'});
    expect(getFigures(untimed).distance).toBe(600);
  });
});

describe('consumption of a fill', () => {
  test('the first fill has neither distance nor consumption', () => {
    expect(getFigures(createFill('01', 100_000))).toMatchObject({
      distance: null,
      consumption: null,
    });
  });

  test('a partial fill has none, and joins the next full one', () => {
    createFill('01', 100_000);
    const partial = createFill('05', 100_500, {litres: 20, partial: true});
    const full = createFill('10', 101_000, {litres: 280});
    expect(getFigures(partial).consumption).toBeNull();
    expect(getFigures(full).consumption).toBe(30);
  });

  test('a fill with no earlier full tank has none', () => {
    createFill('01', 100_000, {partial: true});
    expect(getFigures(createFill('05', 100_500))).toMatchObject({
      distance: 500,
      consumption: null,
    });
  });

  test('a second fill at the same reading has none', () => {
    createFill('01', 100_000);
    expect(getFigures(createFill('01', 100_000))).toMatchObject({
      distance: 0,
      consumption: null,
    });
  });

  test('a draft follows the saved fills of its day', () => {
    const {vehicleId, date} = createFill('20', 100_000);
    const draft = {
      vehicleId,
      date,
      odometer: 100_500,
      litres: 60,
      amount: 351_000,
    };
    expect(getFigures(draft)).toMatchObject({
      distance: 500,
      consumption: 12,
      pricePerLitre: 5_850,
    });
  });

  test('a draft with unparsable numbers has no figures', () => {
    const previous = createFill('01', 100_000);
    const draft = {
      vehicleId: previous.vehicleId,
      date: firm.today,
      odometer: '1x',
      litres: '6,,',
      amount: null,
    };
    expect(getFigures(draft)).toEqual({
      previous,
      distance: null,
      consumption: null,
      pricePerLitre: null,
    });
  });

  test('an edit to a later date is not compared with its own saved version', () => {
    createFill('01', 100_000);
    const saved = createFill('05', 100_500);
    expect(getFigures({...saved, date: '2027-05-06'}).distance).toBe(500);
  });
});

describe('averages', () => {
  test('consumption is total litres over total distance', () => {
    createFill('01', 100_000);
    createFill('05', 101_000, {litres: 300, amount: 1_800_000});
    createFill('06', 101_020, {litres: 20, amount: 120_000});
    expect(getAverages({})).toEqual({
      distance: 1_020,
      consumption: 31.4,
      costPerKilometre: 1_882,
      pricePerLitre: 6_000,
    });
  });

  test('a period starts at the last full tank before it and ends at its own last one', () => {
    createFill('01', 99_000);
    createFill('02', 100_000, {litres: 500});
    createFill('05', 100_500, {litres: 20, partial: true});
    createFill('10', 101_000, {litres: 280});
    createFill('12', 101_400, {litres: 10, partial: true});
    expect(getAverages({from: '2027-05-08'})).toMatchObject({
      distance: 1_000,
      consumption: 30,
    });
  });

  test('one full tank gives no average', () => {
    createFill('01', 100_000);
    createFill('05', 100_500, {partial: true});
    expect(getAverages({})).toBeNull();
  });
});
