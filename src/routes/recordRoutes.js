// Which screen edits, and which shows, each type of record.
import {PARTY_RECORD_TYPES, PARTY_TYPES} from '@yolkasa/books/records/parties';

export const FORM_ROUTES = {
  vehicles: 'VehicleForm',
  drivers: 'DriverForm',
  customers: 'CustomerForm',
  suppliers: 'SupplierForm',
  trips: 'TripForm',
  fuel: 'FuelForm',
  collections: 'CollectionForm',
  payments: 'PaymentForm',
  debits: 'DebitForm',
  expenses: 'ExpenseForm',
  salaries: 'SalaryForm',
  'cash-entries': 'CashEntryForm',
};

const DETAIL_ROUTES = {
  trips: 'TripDetail',
  invoices: 'InvoiceDetail',
  vehicles: 'VehicleDetail',
};

/** Returns the arguments of navigation.navigate. A record without a screen of its own opens in its form. */
export function getRecordRoute(type, id) {
  const partyType = PARTY_TYPES.find(
    candidate => PARTY_RECORD_TYPES[candidate] === type,
  );
  return partyType
    ? ['Statement', {partyType, partyId: id}]
    : [DETAIL_ROUTES[type] ?? FORM_ROUTES[type], {id}];
}
