// Which of a customer's debts are still open, and how late they are.
import {addDays, countDaysBetween, toDay} from '../days.js';
import {getPartyBalance} from './statement.js';

export const AGEING_BUCKETS = [
  {name: 'notDue', maxDaysOverdue: 0},
  {name: 'days1To30', maxDaysOverdue: 30},
  {name: 'days31To60', maxDaysOverdue: 60},
  {name: 'days61To90', maxDaysOverdue: 90},
  {name: 'over90', maxDaysOverdue: Infinity},
];

const getDueDate = (entry, customer) =>
  entry.dueDate ?? addDays(entry.date, customer.termDays);

/**
 * Returns [{entry, dueDate, outstanding}], newest first. `entry` is null for the opening balance.
 * Credits settle the oldest debt first, so the open debts are the newest ones that add up to the balance.
 * `entries` are the customer's ledger entries, oldest first.
 */
export function allocateBalance({customer, entries, balance}) {
  const debts = [];
  let unallocated = balance;
  for (let index = entries.length - 1; index >= 0 && unallocated > 0; index--) {
    const entry = entries[index];
    if (entry.effect > 0 && entry.category !== 'voidInvoice') {
      const outstanding = Math.min(entry.effect, unallocated);
      debts.push({entry, dueDate: getDueDate(entry, customer), outstanding});
      unallocated -= outstanding;
    }
  }
  if (unallocated > 0) {
    debts.push({
      entry: null,
      dueDate: toDay(customer.enteredAt),
      outstanding: unallocated,
    });
  }
  return debts;
}

export function listOpenDebts(books, customerId) {
  const customer = books.get('customers', customerId);
  return allocateBalance({
    customer,
    entries: books.getPartyAccount('customer', customerId).entries,
    balance: customer ? getPartyBalance(books, 'customer', customerId) : 0,
  });
}

/** Returns {notDue, overdue, buckets}, where `buckets` maps each AGEING_BUCKETS name to its amount. */
export function sumByAge(debts, today) {
  const buckets = Object.fromEntries(AGEING_BUCKETS.map(({name}) => [name, 0]));
  let overdue = 0;
  for (const {dueDate, outstanding} of debts) {
    const daysOverdue = countDaysBetween(dueDate, today);
    buckets[
      AGEING_BUCKETS.find(bucket => daysOverdue <= bucket.maxDaysOverdue).name
    ] += outstanding;
    overdue += daysOverdue > 0 ? outstanding : 0;
  }
  return {notDue: buckets.notDue, overdue, buckets};
}

export const getAgeing = (books, customerId, today) =>
  sumByAge(listOpenDebts(books, customerId), today);
