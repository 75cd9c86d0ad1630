// A day in the life of one lorry: its trip, fuel and upkeep.
import {calculateFreightPrice} from '@yolkasa/books/figures/tripProfit';
import {multiplyByQuantity} from '@yolkasa/books/money';
import {EXPENSES} from './demoFirm.js';

const DIESEL_PRICE = 5_850;
const REFUEL_DISTANCE_KM = 350;

// Includes the empty leg to the next load.
const DISTANCE_FACTOR = 1.3;

function refuel({recorder, random, fuelStation, date}, unit) {
  const litres = Math.round(
    (unit.kilometresSinceFuel * random.nextInteger(295, 345)) / 1000,
  );
  const payer = random.pickItem([
    {supplierId: fuelStation.id},
    {supplierId: fuelStation.id},
    {paidCash: true},
    {},
  ]);
  unit.odometer += unit.kilometresSinceFuel;
  unit.kilometresSinceFuel = 0;
  const amount = multiplyByQuantity(
    DIESEL_PRICE + random.nextInteger(-12, 12) * 10,
    litres,
  );
  return recorder.createRecord('fuel', {
    vehicleId: unit.vehicleId,
    date,
    litres,
    amount,
    odometer: unit.odometer,
    ...payer,
  });
}

function createTrip(context, unit) {
  const {recorder, random, customers, date} = context;
  const customer = random.pickItem(customers);
  const {kilometres, ...job} = random.pickItem(customer.jobs);
  const tonnage = random.nextInteger(2300, 2700) / 100;
  unit.kilometresSinceFuel += Math.round(kilometres * DISTANCE_FACTOR);
  const fuelEntry =
    unit.kilometresSinceFuel > REFUEL_DISTANCE_KM && refuel(context, unit);
  const costs = [
    fuelEntry && {
      kind: 'fuel',
      amount: fuelEntry.amount,
      fuelEntryId: fuelEntry.id,
    },
    {
      kind: 'toll',
      amount: kilometres * random.nextInteger(2, 5) * 100,
      paidBy: 'bank',
    },
    random.nextBoolean(0.3) && {
      kind: 'other',
      note: 'Hamaliye',
      amount: random.nextInteger(4, 9) * 10_000,
      paidBy: random.pickItem(['cash', 'driver']),
    },
  ];
  return recorder.createRecord('trips', {
    freightPrice: calculateFreightPrice({
      tonnage,
      ratePerTonne: job.ratePerTonne,
    }),
    ...job,
    date,
    tonnage,
    customerId: customer.id,
    vehicleId: unit.vehicleId,
    driverId: unit.driverId,
    costs: costs.filter(Boolean),
  });
}

function createExpense({recorder, random, garage, date}, {vehicleId}) {
  const {minLira, maxLira, isAtGarage, ...expense} = random.pickItem(EXPENSES);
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
  const {recorder, random, date, isLastDay} = context;
  if (unit.plannedTripId) {
    recorder.runAction('trips', unit.plannedTripId, 'complete');
  }
  unit.plannedTripId = random.nextBoolean(isLastDay ? 0.9 : 0.45)
    ? createTrip(context, unit).id
    : null;
  if (random.nextBoolean(0.08)) {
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
