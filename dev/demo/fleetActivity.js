// Generates one vehicle's records for one day: its trip, fuel and maintenance.
import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {multiplyByQuantity} from '@yolkasa/books/money';
import {VEHICLE_EXPENSES} from './demoFirm.js';

const DIESEL_PRICE = 5_850;

// Includes the empty leg to the next load.
const DISTANCE_FACTOR = 1.6;

// Salaries post on the 1st. These days have more trips and no maintenance, so the month's net soon turns positive.
const BUSY_DAY_COUNT = 6;

export const createFuelEntry = ({recorder, random, date}, unit, fields) =>
  recorder.createRecord('fuel', {
    vehicleId: unit.vehicleId,
    date,
    amount: multiplyByQuantity(
      DIESEL_PRICE + random.nextInteger(-12, 12) * 10,
      fields.litres,
    ),
    ...fields,
  });

function fillTank(context, unit, kilometres) {
  const {random, fuelStation} = context;
  const consumedLitres = Math.round(
    (kilometres * random.nextInteger(295, 345)) / 1000,
  );
  const payer = random.pickItem([
    {supplierId: fuelStation.id},
    {supplierId: fuelStation.id},
    {paidCash: true},
    {},
  ]);
  const litres = consumedLitres - unit.partialFillLitres;
  unit.odometer += kilometres;
  unit.partialFillLitres = 0;
  return createFuelEntry(context, unit, {
    litres,
    odometer: unit.odometer,
    ...payer,
  });
}

/** Saves a planned trip. `fields` add to or replace those of the job. */
export function planTrip(context, {unit, customer, job}, fields) {
  const {recorder, random, date} = context;
  const {kilometres, ...jobFields} = job;
  const tonnage = random.nextInteger(230, 270) / 10;
  return recorder.createRecord('trips', {
    freightPrice: calculateFreightPrice({...jobFields, tonnage}),
    ...jobFields,
    date,
    tonnage,
    customerId: customer.id,
    vehicleId: unit.vehicleId,
    driverId: unit.driverId,
    ...fields,
  });
}

/** Saves a planned trip with its costs. The first cost line points to the trip's fuel entry. */
export function startTrip(context, assignment) {
  const {random} = context;
  const {unit, job} = assignment;
  const fuelEntry = fillTank(
    context,
    unit,
    Math.round(job.kilometres * DISTANCE_FACTOR) + random.nextInteger(0, 20),
  );
  const costs = [
    {kind: 'fuel', amount: fuelEntry.amount, fuelEntryId: fuelEntry.id},
    {
      kind: 'toll',
      amount: job.kilometres * random.nextInteger(2, 5) * 100,
      paidBy: 'bank',
    },
    random.nextBoolean(0.5) && {
      kind: 'other',
      note: random.pickItem(['Hamaliye', 'Kantar', 'Tır parkı']),
      amount: random.nextInteger(3, 9) * 10_000,
      paidBy: random.pickItem(['cash', 'cash', 'driver']),
    },
  ];
  return planTrip(context, assignment, {costs: costs.filter(Boolean)});
}

function startRandomTrip(context, unit) {
  const customer = context.random.pickItem(context.customers);
  const job = context.random.pickItem(customer.jobs);
  return startTrip(context, {unit, customer, job});
}

function createExpense({recorder, random, garage, date}, {vehicleId}) {
  const {minLira, maxLira, isAtGarage, ...expense} =
    random.pickItem(VEHICLE_EXPENSES);
  const party = isAtGarage && {partyType: 'supplier', partyId: garage.id};
  recorder.createRecord('expenses', {
    ...expense,
    ...party,
    date,
    vehicleId,
    amount: random.nextInteger(minLira / 50, maxLira / 50) * 5_000,
  });
}

/** `unit` is a vehicle with its driver, and carries its state from day to day. */
export function recordFleetDay(context, unit) {
  const {recorder, random, date} = context;
  const isBusyDay = Number(date.slice(8)) <= BUSY_DAY_COUNT;
  const returnLoadProbability = isBusyDay ? 0.6 : 0;
  const tripProbability = unit.plannedTripId ? returnLoadProbability : 0.75;
  if (unit.plannedTripId) {
    recorder.runAction('trips', unit.plannedTripId, 'complete');
  }
  unit.plannedTripId = random.nextBoolean(tripProbability)
    ? startRandomTrip(context, unit).id
    : null;
  if (!isBusyDay && random.nextBoolean(0.18)) {
    createExpense(context, unit);
  }
  if (random.nextBoolean(0.08)) {
    const amount = random.nextInteger(2, 5) * 100_000;
    recorder.createRecord('payments', {
      partyType: 'driver',
      partyId: unit.driverId,
      kind: 'advance',
      method: 'cash',
      date,
      amount,
    });
  }
}
