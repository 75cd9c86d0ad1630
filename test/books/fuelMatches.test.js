import {
  createFuelLinkChange,
  listDuplicateFuelCosts,
} from '@yolkasa/books/figures/fuelMatches';
import {pickEditableFields} from '@yolkasa/books/records/index';
import {
  resolveFormValues,
  toFormValues,
} from '../../src/screens/fuel/form/fuelFormValues.js';
import {createSampleBooks} from '../support/sampleBooks.js';

const AMOUNT = 740_000;

let firm;

beforeEach(() => {
  firm = createSampleBooks('2027-05-20');
});

const createFill = fields =>
  firm.createRecord('fuel', {amount: AMOUNT, ...fields});
const createTrip = (lineFields, tripFields) =>
  firm.createRecord('trips', {
    costs: [{kind: 'fuel', amount: AMOUNT, ...lineFields}],
    ...tripFields,
  });
const listDuplicates = () => listDuplicateFuelCosts(firm.books, firm.today);

describe('listDuplicateFuelCosts', () => {
  test('pairs a fill with a line of the same amount two days away', () => {
    const fuelEntry = createFill();
    const trip = createTrip({}, {date: '2027-05-18'});
    expect(listDuplicates()).toEqual([{fuelEntry, trip, line: trip.costs[0]}]);
  });

  test.each([
    ['of another amount', {amount: AMOUNT + 1}, {}],
    ['of another kind', {kind: 'toll'}, {}],
    ['three days away', {}, {date: '2027-05-17'}],
  ])('ignores a line %s', (description, lineFields, tripFields) => {
    createFill();
    createTrip(lineFields, tripFields);
    expect(listDuplicates()).toEqual([]);
  });

  test('ignores a fill that is already linked to another trip', () => {
    createTrip({fuelEntryId: createFill().id});
    createTrip();
    expect(listDuplicates()).toEqual([]);
  });

  test('pairs a line only with the closest of two fills', () => {
    createFill({date: '2027-05-18'});
    const closest = createFill();
    createTrip();
    expect(listDuplicates().map(({fuelEntry}) => fuelEntry)).toEqual([closest]);
  });

  test('linking a duplicate leaves one expense and one cash movement', () => {
    const fuelEntry = createFill({paidCash: true});
    createTrip({paidBy: 'cash'});
    firm.applyChange(createFuelLinkChange(listDuplicates()[0], fuelEntry));
    expect(firm.books.getAccount('expense').total).toBe(AMOUNT);
    expect(firm.books.getAccount('cash').total).toBe(-AMOUNT);
  });
});

describe('a new fuel form', () => {
  function resolveNewForm(values) {
    const fields = pickEditableFields('fuel', {
      vehicleId: firm.vehicle.id,
      date: firm.today,
      amount: AMOUNT,
    });
    return resolveFormValues(firm.books, {
      ...toFormValues(fields, {isNew: true}),
      ...values,
    });
  }

  test('selects the line of the same amount and takes over its payer', () => {
    const trip = createTrip({paidBy: 'driver'});
    expect(resolveNewForm()).toMatchObject({
      link: {trip},
      fields: {paidCash: false, driverId: firm.driver.id},
    });
  });

  test('offers a line of another amount without selecting it', () => {
    const trip = createTrip({amount: AMOUNT - 100});
    expect(resolveNewForm()).toMatchObject({
      link: undefined,
      linkOptions: [{trip}],
    });
  });

  test("defaults to the payer of the vehicle's latest fill", () => {
    const supplier = firm.createRecord('suppliers', {
      title: 'Menemen Akaryakıt',
    });
    createFill({supplierId: supplier.id});
    expect(resolveNewForm()).toMatchObject({
      payer: 'supplier',
      fields: {supplierId: supplier.id},
    });
  });

  test('drops the party of a payer that is no longer selected', () => {
    expect(
      resolveNewForm({payer: 'cash', driverId: firm.driver.id}).fields,
    ).toMatchObject({
      paidCash: true,
      driverId: null,
    });
  });
});

test('linking a line to a smaller fuel entry lowers it to that amount', () => {
  const {createRecord, applyChange} = createSampleBooks();
  const trip = createRecord('trips', {
    costs: [{kind: 'fuel', amount: 900_000, paidBy: 'cash'}],
  });
  const smallerEntry = createRecord('fuel', {amount: 500_000});

  const {costs} = applyChange(
    createFuelLinkChange({trip, line: trip.costs[0]}, smallerEntry),
  );

  expect(costs[0].amount).toBe(500_000);
});
