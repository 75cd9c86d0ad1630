// The books build an index on first use, in time proportional to the history. The app runs these builders once the
// books have loaded, so that no screen waits for one. An index that is missing here still works.
import {getTripTotals} from './tripList.js';

const INDEXED_FIELDS = {
  trips: ['origin', 'destination', 'vehicleId', 'costs.fuelEntryId'],
  fuel: ['vehicleId'],
  collections: ['partyId'],
  payments: ['partyId'],
  invoices: ['customerId'],
  expenses: ['category'],
};

/** Functions of the books, each of which builds one index. */
export const INDEX_BUILDERS = [
  getTripTotals,
  ...Object.entries(INDEXED_FIELDS).flatMap(([type, fields]) =>
    fields.map(field => books => books.listValues(type, field)),
  ),
];
