// Random changes of every record type. Some break a rule on purpose, so callers expect rejections.
import {addDays, addMonths, toMonth} from '@yolkasa/books/days';
import {getUninvoicedTrips} from '@yolkasa/books/figures/uninvoicedTrips';
import {VAT_RATES} from '@yolkasa/books/records/business';
import {
  CASH_DIRECTIONS,
  CASH_REASONS,
} from '@yolkasa/books/records/cashEntries';
import {CHEQUE_STATUSES} from '@yolkasa/books/records/collections';
import {DEBIT_REASONS} from '@yolkasa/books/records/debits';
import {EXPENSE_CATEGORIES} from '@yolkasa/books/records/expenses';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {
  PARTY_RECORD_TYPES,
  PARTY_TYPES,
  PAYMENT_METHODS,
} from '@yolkasa/books/records/parties';
import {DRIVER_PAYMENT_KINDS} from '@yolkasa/books/records/payments';
import {COST_KINDS, COST_PAYERS} from '@yolkasa/books/records/tripCosts';

const REFERENCED_TYPES = ['vehicles', 'drivers', 'customers', 'suppliers'];
const WEIGHTED_TYPES = [
  ...Object.keys(RECORD_TYPES),
  'trips',
  'trips',
  'trips',
  'trips',
  'collections',
  'invoices',
  'fuel',
];
const CUSTOM_ACTIONS = {
  trips: ['complete', 'complete', 'complete', 'complete', 'cancel', 'reopen'],
  invoices: ['void'],
};

function createFieldGenerators({books, random, today}) {
  const {nextInteger, nextBoolean, pickItem, nextId} = random;
  const pickId = type => pickItem(books.list(type)).id;
  const nextAmount = () => nextInteger(1, 5_000_000);
  const nextDate = () => addDays(today, -nextInteger(0, 70));
  const nextOpeningBalance = () =>
    pickItem([0, 0, nextAmount(), -nextAmount()]);
  const nextEntry = () => ({date: nextDate(), amount: nextAmount()});

  function nextParty() {
    const partyType = pickItem(PARTY_TYPES);
    return {partyType, partyId: pickId(PARTY_RECORD_TYPES[partyType])};
  }

  function nextCostLine(vehicleId) {
    const kind = pickItem(COST_KINDS);
    const fuelEntry =
      kind === 'fuel' && nextBoolean(0.5)
        ? books.listBy('fuel', 'vehicleId', vehicleId).at(-1)
        : undefined;
    return {
      id: nextId(),
      kind,
      amount: nextAmount(),
      paidBy: kind === 'driverPay' ? null : pickItem([null, ...COST_PAYERS]),
      fuelEntryId: fuelEntry?.id ?? null,
    };
  }

  return {
    vehicles: () => ({
      plate: `35 AB ${nextInteger(10, 14)}`,
      type: 'Tır',
      startOdometer: nextInteger(0, 1000),
    }),
    drivers: () => ({
      name: `Driver ${nextInteger(1, 99)}`,
      monthlySalary: pickItem([0, nextAmount()]),
      perTripPay: pickItem([0, nextAmount()]),
      salaryFrom: addMonths(toMonth(today), nextInteger(-2, 1)),
      openingBalance: nextOpeningBalance(),
    }),
    customers: () => ({
      title: `Customer ${nextInteger(1, 99)}`,
      openingBalance: nextOpeningBalance(),
      archived: nextBoolean(0.2),
    }),
    suppliers: () => ({
      title: `Supplier ${nextInteger(1, 99)}`,
      openingBalance: nextOpeningBalance(),
    }),
    trips(vehicleId = pickId('vehicles')) {
      return {
        date: addDays(nextDate(), 3),
        origin: pickItem(['İzmir', 'Afyon']),
        destination: pickItem(['Bursa', 'Konya']),
        vehicleId,
        driverId: pickId('drivers'),
        customerId: pickId('customers'),
        tonnage: nextInteger(1, 40_000) / 1000,
        freightPrice: nextAmount(),
        onAccount: nextBoolean(0.3),
        costs: Array.from({length: nextInteger(0, 3)}, () =>
          nextCostLine(vehicleId),
        ),
      };
    },
    fuel(daysAgo = nextInteger(0, 70)) {
      return {
        vehicleId: pickId('vehicles'),
        date: addDays(today, -daysAgo),
        time: pickItem([null, '08:30']),
        litres: nextInteger(1, 400_000) / 1000,
        amount: nextAmount(),
        odometer: 100_000 - daysAgo * 300 + nextInteger(0, 3000),
        ...pickItem([
          {paidCash: true},
          {paidCash: false},
          {supplierId: pickId('suppliers')},
          {driverId: pickId('drivers')},
        ]),
      };
    },
    invoices(
      customerId = getUninvoicedTrips(books).trips[0]?.customerId ??
        pickId('customers'),
    ) {
      const tripLines = getUninvoicedTrips(books, customerId).trips.map(
        trip => ({
          description: 'Trip',
          qty: 1,
          unitPrice: trip.freightPrice,
          tripId: trip.id,
        }),
      );
      const typedLine = {
        description: 'Waiting',
        qty: nextInteger(1, 30_000) / 1000,
        unitPrice: nextAmount(),
      };
      return {
        customerId,
        date: nextDate(),
        lines:
          tripLines.length > 0 && nextBoolean(0.5)
            ? tripLines
            : [...tripLines, typedLine],
        vatRate: pickItem(VAT_RATES),
        withholdingNum: nextInteger(0, 10),
        stopajRate: pickItem([0, nextInteger(1, 2000) / 100]),
      };
    },
    collections: () => ({
      ...nextEntry(),
      ...nextParty(),
      method: pickItem(PAYMENT_METHODS),
      chequeStatus: pickItem(CHEQUE_STATUSES),
    }),
    payments: () => ({
      ...nextEntry(),
      ...nextParty(),
      method: pickItem(PAYMENT_METHODS),
      kind: pickItem(DRIVER_PAYMENT_KINDS),
    }),
    debits: () => ({
      ...nextEntry(),
      customerId: pickId('customers'),
      reason: pickItem(DEBIT_REASONS),
    }),
    expenses: () => ({
      ...nextEntry(),
      ...(nextBoolean(0.6) && nextParty()),
      category: pickItem(EXPENSE_CATEGORIES),
      vehicleId: pickItem([null, pickId('vehicles')]),
      method: pickItem([null, null, ...PAYMENT_METHODS]),
    }),
    salaries: () => ({...nextEntry(), driverId: pickId('drivers')}),
    'cash-entries': () => ({
      ...nextEntry(),
      direction: pickItem(CASH_DIRECTIONS),
      reason: pickItem(CASH_REASONS),
    }),
  };
}

/** Returns a plausible change to `books`. `random` comes from createRandom. */
export function createRandomChange({books, random, today}) {
  const type =
    REFERENCED_TYPES.find(name => books.list(name).length === 0) ??
    random.pickItem(WEIGHTED_TYPES);
  const createFields = createFieldGenerators({books, random, today})[type];
  const records = books.list(type);
  if (records.length === 0 || random.nextBoolean(0.5)) {
    return {
      type,
      id: random.nextId(),
      action: 'create',
      fields: createFields(),
    };
  }
  const {id} = random.pickItem(records);
  const action = random.pickItem([
    ...(RECORD_TYPES[type].isImmutable ? [] : ['update', 'update', 'delete']),
    ...(CUSTOM_ACTIONS[type] ?? []),
  ]);
  if (action !== 'update') {
    return {type, id, action};
  }
  return {
    type,
    id,
    action,
    fields: Object.fromEntries(
      Object.entries(createFields()).filter(() => random.nextBoolean(0.35)),
    ),
  };
}
