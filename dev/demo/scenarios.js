// The rare events that screens need, placed at fixed distances from today.
import {addDays} from '@yolkasa/books/days';
import {
  createCollection,
  createCustomer,
  issueInvoice,
} from './customerActivity.js';
import {SPOT_CUSTOMER_PROFILES} from './demoFirm.js';
import {createFuelEntry, planTrip, startTrip} from './fleetActivity.js';

/** Assigns the customer's first job to the unit at `unitIndex`, which wraps around in a smaller fleet. */
const assignJob = ({units}, customer, unitIndex) => ({
  unit: units[unitIndex % units.length],
  customer,
  job: customer.jobs[0],
});

function createCompletedTrip(context, customer, unitIndex) {
  const {id} = startTrip(context, assignJob(context, customer, unitIndex));
  return context.recorder.runAction('trips', id, 'complete');
}

function invoiceSpotCustomer(context, profile) {
  const customer = createCustomer(context.recorder, profile);
  createCompletedTrip(context, customer, 1);
  return issueInvoice(context, customer.id);
}

const collectCheque = (context, customerId, {amount, termDays}) =>
  createCollection(context, customerId, {
    amount,
    method: 'cheque',
    dueDate: addDays(context.date, termDays),
  });

function recordArchivedCustomer(context, scheduleEvent) {
  const {customerId, payable} = invoiceSpotCustomer(
    context,
    SPOT_CUSTOMER_PROFILES.archived,
  );
  scheduleEvent(addDays(context.date, 28), laterContext => {
    createCollection(laterContext, customerId, {
      amount: payable,
      method: 'bank',
    });
    laterContext.recorder.updateRecord('customers', customerId, {
      archived: true,
    });
  });
}

function recordBouncedCheque(context, scheduleEvent) {
  const {customerId, payable} = invoiceSpotCustomer(
    context,
    SPOT_CUSTOMER_PROFILES.bouncedCheque,
  );
  const {id, dueDate} = collectCheque(context, customerId, {
    amount: payable,
    termDays: 45,
  });
  scheduleEvent(dueDate, ({recorder}) =>
    recorder.updateRecord('collections', id, {chequeStatus: 'bounced'}),
  );
}

// The cheque covers part of the invoice, and falls due tomorrow.
function recordPartPaidInvoice(context) {
  const {customerId} = invoiceSpotCustomer(
    context,
    SPOT_CUSTOMER_PROFILES.partPaid,
  );
  collectCheque(context, customerId, {amount: 2_500_000, termDays: 21});
}

// The first invoice omits the withholding, so it is voided and issued again.
function recordVoidInvoice(context) {
  const [customer] = context.customers;
  createCompletedTrip(context, customer, 0);
  const {id} = issueInvoice(context, customer.id, {withholdingNum: 0});
  context.recorder.runAction('invoices', id, 'void');
  issueInvoice(context, customer.id);
}

const recordWaitingCharge = ({recorder, customers, date}) =>
  recorder.createRecord('debits', {
    customerId: customers[0].id,
    date,
    amount: 350_000,
    reason: 'charge',
    note: 'Bekleme ücreti',
  });

function recordPartialFill(context) {
  const [unit] = context.units;
  unit.partialFillLitres = 40;
  createFuelEntry(context, unit, {
    litres: unit.partialFillLitres,
    odometer: unit.odometer + 180,
    partial: true,
    driverId: unit.driverId,
  });
}

function recordCancelledTrip(context) {
  const {id} = planTrip(
    context,
    assignJob(context, context.customers.at(-1), 2),
    {note: 'Yük hazır değildi'},
  );
  context.recorder.runAction('trips', id, 'cancel');
}

function recordDuplicateFuelCost(context) {
  const {id, costs} = createCompletedTrip(context, context.customers.at(-1), 2);
  context.recorder.updateRecord('trips', id, {
    costs: costs.map(line => ({...line, fuelEntryId: null})),
  });
}

function recordLatestTrips(context) {
  const [customer] = context.customers;
  createCompletedTrip(context, customer, 0);
  planTrip(context, assignJob(context, customer, 0), {
    date: addDays(context.date, 2),
  });
}

const SCENARIOS = [
  {daysAgo: 150, recordEvent: recordArchivedCustomer},
  {daysAgo: 57, recordEvent: recordBouncedCheque},
  {daysAgo: 20, recordEvent: recordPartPaidInvoice},
  {daysAgo: 9, recordEvent: recordVoidInvoice},
  {daysAgo: 6, recordEvent: recordWaitingCharge},
  {daysAgo: 5, recordEvent: recordPartialFill},
  {daysAgo: 4, recordEvent: recordCancelledTrip},
  {daysAgo: 2, recordEvent: recordDuplicateFuelCost},
  {daysAgo: 0, recordEvent: recordLatestTrips},
];

/** Returns a function that takes a day's context and records that day's events. An event may schedule later ones. */
export function createScenarioRunner(today) {
  const events = [];
  const scheduleEvent = (date, recordEvent) => events.push({date, recordEvent});
  SCENARIOS.forEach(({daysAgo, recordEvent}) =>
    scheduleEvent(addDays(today, -daysAgo), recordEvent),
  );
  return context =>
    events
      .filter(({date}) => date === context.date)
      .forEach(({recordEvent}) => recordEvent(context, scheduleEvent));
}
