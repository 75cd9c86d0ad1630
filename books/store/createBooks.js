// One business's books in memory: its records and the ledger derived from them.
import {listLedgerEntries} from '../postings.js';
import {RECORD_TYPES} from '../records/index.js';
import {createLedger} from './ledger.js';
import {compareRecords} from './ordering.js';
import {createRecordTable} from './recordTable.js';

/** Every returned array is sorted oldest first and is owned by the books: copy it before changing or keeping it. */
export function createBooks() {
  const tables = Object.fromEntries(
    Object.values(RECORD_TYPES).map(({type, compare}) => [
      type,
      createRecordTable(compare ?? compareRecords),
    ]),
  );
  const ledger = createLedger();
  let business;
  let latestEnteredAt = '1970-01-01T00:00:00.000Z';

  const get = (type, id) =>
    type === 'business' ? business : tables[type].get(id);

  function put({type, id, record}) {
    if (type === 'business') {
      business = record ?? undefined;
      return;
    }
    const previous = get(type, id);
    if (previous) {
      tables[type].remove(previous);
      listLedgerEntries(type, previous).forEach(ledger.removeEntry);
    }
    if (record) {
      tables[type].add(record);
      listLedgerEntries(type, record).forEach(ledger.addEntry);
      if (record.enteredAt > latestEnteredAt) {
        latestEnteredAt = record.enteredAt;
      }
    }
  }

  return {
    get,
    /** Stores a write: {type, id, record}, where a null record deletes. */
    put,
    /** Returns the latest `enteredAt` of any record that was ever put. */
    getLatestEnteredAt: () => latestEnteredAt,
    list: type => tables[type].list(),
    listBy: (type, field, value) => tables[type].listBy(field, value),
    /** Returns the distinct values of a field. */
    listValues: (type, field) => tables[type].listValues(field),
    /** Returns the totals of `aggregate`, a constant, over every record of a type. The books keep them up to date. */
    getTotals: (type, aggregate) => tables[type].getTotals(aggregate),
    /** Returns {entries, total}, without the party's opening balance. */
    getPartyAccount: ledger.getPartyAccount,
    /** Returns {entries, total} of "cash", "income" or "expense". */
    getAccount: ledger.getAccount,
    /** Returns [{date, income, expense}]. */
    listDailyTotals: ledger.listDailyTotals,
  };
}
