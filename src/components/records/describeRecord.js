// Display text for a record of any type, for lists that mix types.
import {joinDetails} from '~translations/formatter';
import {RECORD_ICONS} from '../recordIcons';
import {describeFieldValue} from './describeFieldValue';

export {describeFieldValue, getFieldLabel} from './describeFieldValue';

// The fields that identify a record. The first is its title.
const SUMMARY_FIELDS = {
  business: ['name'],
  vehicles: ['plate', 'type'],
  drivers: ['name', 'phone'],
  customers: ['title', 'phone'],
  suppliers: ['title', 'phone'],
  trips: ['origin', 'customerId', 'date', 'freightPrice'],
  fuel: ['vehicleId', 'date', 'litres', 'amount'],
  invoices: ['customerId', 'number', 'date', 'payable'],
  collections: ['partyId', 'date', 'amount'],
  payments: ['partyId', 'date', 'amount'],
  debits: ['customerId', 'date', 'amount'],
  expenses: ['category', 'vehicleId', 'date', 'amount'],
  salaries: ['driverId', 'date', 'amount'],
  'cash-entries': ['reason', 'date', 'amount'],
};

/** Returns {icon, title, subtitle}. Neither text names the record's type: see `recordTypes` in the translations. */
export function describeRecord(type, record, {books, t, format}) {
  const describeField = name =>
    describeFieldValue(type, name, record[name], {books, t, format, record});
  const [titleField, ...detailFields] = SUMMARY_FIELDS[type];
  return {
    icon: RECORD_ICONS[type === 'business' ? 'customers' : type],
    title: type === 'trips' ? format.route(record) : describeField(titleField),
    subtitle: joinDetails(
      ...detailFields.filter(name => record[name]).map(describeField),
    ),
  };
}
