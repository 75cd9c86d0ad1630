// The figures behind each of the assistant's report metrics, from in-memory books.
import {getAgeing} from '@yolkasa/books/figures/ageing';
import {getCashBook} from '@yolkasa/books/figures/cashBook';
import {getIncomeAndExpense} from '@yolkasa/books/figures/dashboard';
import {
  getPartyBalance,
  listPartyBalances,
} from '@yolkasa/books/figures/statement';
import {listVehicleProfits} from '@yolkasa/books/figures/vehicleProfit';
import {sumAmounts} from '@yolkasa/books/money';
import {PARTY_TYPES} from '@yolkasa/books/records/parties';
import {sliceByDate} from '@yolkasa/books/store/sortedArray';
import {getReportRange} from '../../server/assistant/answers/formatAnswer.js';

/** Sums the rows in the report's range that belong to its customer and vehicle, if it names them. */
const createTotalReader =
  listRows =>
  (books, {range, customerId, vehicleId}) => ({
    total: sumAmounts(
      sliceByDate(listRows(books), range).filter(
        row =>
          (!customerId || row.partyId === customerId) &&
          (!vehicleId || row.vehicleId === vehicleId),
      ),
    ),
  });

const readBalances = books => ({
  partyBalances: PARTY_TYPES.flatMap(partyType =>
    listPartyBalances(books, partyType),
  ),
});

function readCash(books, {from, to}) {
  const cashBook = getCashBook(books, {from, to});
  return {
    balance: cashBook.closing,
    ...(from && {cashIn: cashBook.in, cashOut: cashBook.out}),
  };
}

/** `customerId` is absent when the question names no known customer. */
const readCustomerBalance = (books, {customerId, today}) =>
  customerId
    ? {
        balance: getPartyBalance(books, 'customer', customerId),
        overdue: getAgeing(books, customerId, today).overdue,
      }
    : {};

const READERS = {
  income: createTotalReader(books => books.getAccount('income').entries),
  expense: createTotalReader(books => books.getAccount('expense').entries),
  fuel: createTotalReader(books =>
    books
      .getAccount('expense')
      .entries.filter(entry => entry.category === 'fuel'),
  ),
  collections: createTotalReader(books =>
    books
      .listBy('collections', 'partyType', 'customer')
      .filter(collection => collection.chequeStatus !== 'bounced'),
  ),
  net: (books, {range}) => getIncomeAndExpense(books, range),
  cash: readCash,
  receivables: readBalances,
  payables: readBalances,
  driverBalance: readBalances,
  customerBalance: readCustomerBalance,
  vehicleProfit: (books, {range}) => ({
    vehicleProfits: listVehicleProfits(books, range),
  }),
};

/** Returns the `figures` that formatAnswer needs for a report's `payload`. */
export const getReportFigures = (books, payload, today) =>
  READERS[payload.metric](books, {
    ...payload,
    today,
    range: getReportRange(payload, today),
  });
