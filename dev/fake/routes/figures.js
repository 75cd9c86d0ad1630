import {getCashBook, toCashBookItem} from '@yolkasa/books/figures/cashBook';
import {getDashboard} from '@yolkasa/books/figures/dashboard';
import {getReport, reportQuerySchema} from '@yolkasa/books/figures/report';
import {getStatement, toStatementItem} from '@yolkasa/books/figures/statement';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {compareLedgerEntries} from '@yolkasa/books/store/ordering';
import {dateRangeFields} from '@yolkasa/books/validation';
import {pageQuerySchema} from '../../../server/http/pagination.js';
import {getPage} from '../pagination.js';
import {getExistingRecord} from '../tenants.js';

const LEDGER_ORDER = {
  sortColumns: ['date', 'enteredAt', 'sourceId', 'position'],
  compare: compareLedgerEntries,
  getSortKey: row => row.entry,
};

/** A route that pages the rows of a statement or of the cash book. */
const createActivityRoute = ({path, getActivity, toItem}) => ({
  method: 'GET',
  path,
  querySchema: pageQuerySchema.keys(dateRangeFields),
  handle({books, id, query}) {
    const {rows, ...totals} = getActivity(
      books,
      {from: query.from, to: query.to},
      id,
    );
    const {items, next} = getPage(rows, query, LEDGER_ORDER);
    return {...totals, items: items.map(toItem), next};
  },
});

const createStatementRoute = ([partyType, type]) =>
  createActivityRoute({
    path: `/${type}/:id/statement`,
    getActivity: (books, range, id) =>
      getStatement(books, {
        partyType,
        partyId: getExistingRecord(books, type, id).id,
        ...range,
      }),
    toItem: toStatementItem,
  });

export const figureRoutes = [
  {
    method: 'GET',
    path: '/dashboard',
    handle: ({books, today}) => getDashboard(books, today),
  },
  {
    method: 'GET',
    path: '/reports',
    querySchema: reportQuerySchema,
    handle: ({books, query}) => getReport(books, query),
  },
  createActivityRoute({
    path: '/cash-book',
    getActivity: getCashBook,
    toItem: toCashBookItem,
  }),
  ...Object.entries(PARTY_RECORD_TYPES).map(createStatementRoute),
];
