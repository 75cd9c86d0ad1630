// The registry of record types. docs/architecture.md lists what a definition may declare.
import {business} from './business.js';
import {cashEntries} from './cashEntries.js';
import {collections} from './collections.js';
import {customers} from './customers.js';
import {debits} from './debits.js';
import {drivers} from './drivers.js';
import {expenses} from './expenses.js';
import {fuel} from './fuel.js';
import {invoices} from './invoices.js';
import {payments} from './payments.js';
import {salaries} from './salaries.js';
import {suppliers} from './suppliers.js';
import {trips} from './trips.js';
import {vehicles} from './vehicles.js';

const DEFINITIONS = [
  vehicles,
  drivers,
  customers,
  suppliers,
  fuel,
  trips,
  invoices,
  collections,
  payments,
  debits,
  expenses,
  salaries,
  cashEntries,
];

/** Definitions by type. The business is a singleton, so it is not among them. */
export const RECORD_TYPES = Object.fromEntries(
  DEFINITIONS.map(definition => [definition.type, definition]),
);

export const getDefinition = type =>
  type === 'business' ? business : RECORD_TYPES[type];

/** Returns the fields that a client may set. Those that `source` lacks are null. */
export const pickEditableFields = (type, source) =>
  Object.fromEntries(
    Object.keys(getDefinition(type).fields).map(name => [
      name,
      source[name] ?? null,
    ]),
  );
