// Replays random histories through the API and compares the server's figures with the phone's.
import {addDays, PERIOD_GROUPS} from '@yolkasa/books/days';
import {toRequest} from '@yolkasa/books/changes/requests';
import {getCashBook, toCashBookItem} from '@yolkasa/books/figures/cashBook';
import {getDashboard} from '@yolkasa/books/figures/dashboard';
import {getReport} from '@yolkasa/books/figures/report';
import {getStatement, toStatementItem} from '@yolkasa/books/figures/statement';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {PARTY_RECORD_TYPES} from '@yolkasa/books/records/parties';
import {createRandomBooks} from '../support/randomBooks.js';
import {signUpOwner} from '../support/testClient.js';
import {setUpTestServer, TODAY} from '../support/testServer.js';

const {send} = setUpTestServer();

const RANGES = [{}, {from: addDays(TODAY, -40), to: addDays(TODAY, -10)}];

describe.each([1, 2, 3, 4])('the history of seed %i', seed => {
  const {books, steps} = createRandomBooks({
    seed,
    today: TODAY,
    changeCount: 160,
  });
  let owner;

  async function readAllPages(path, range, after) {
    const {next, ...page} = await owner.read(
      `${path}?${new URLSearchParams({...range, limit: 7, ...(after && {after})})}`,
    );
    return next
      ? {
          ...page,
          items: [
            ...page.items,
            ...(await readAllPages(path, range, next)).items,
          ],
        }
      : page;
  }

  beforeAll(async () => {
    owner = await signUpOwner(send);
    for (const {change} of steps) {
      const {method, path, body} = toRequest(change);
      const response = await owner[method.toLowerCase()](path, body);
      expect(response.body?.code).toBeUndefined();
    }
  });

  test('gives the same records', async () => {
    const removeMetadata = ({
      enteredAt,
      costEnteredAt,
      createdBy,
      createdRevision,
      ...record
    }) => record;
    const indexById = records =>
      Object.fromEntries(
        records.map(record => [record.id, removeMetadata(record)]),
      );
    for (const type of Object.keys(RECORD_TYPES)) {
      expect(indexById((await readAllPages(`/${type}`)).items)).toEqual(
        indexById(books.list(type)),
      );
    }
  });

  test('gives the same dashboard', async () => {
    expect(await owner.read('/dashboard')).toEqual(getDashboard(books, TODAY));
  });

  test.each(PERIOD_GROUPS)('gives the same report by %s', async group => {
    const query = {group, from: addDays(TODAY, -70), to: addDays(TODAY, -3)};
    expect(await owner.read(`/reports?${new URLSearchParams(query)}`)).toEqual(
      getReport(books, query),
    );
  });

  test.each(RANGES)('gives the same cash book for %j', async range => {
    const {rows, ...totals} = getCashBook(books, range);
    expect(await readAllPages('/cash-book', range)).toEqual({
      ...totals,
      items: rows.map(toCashBookItem),
    });
  });

  test.each(RANGES)('gives the same statements for %j', async range => {
    for (const [partyType, type] of Object.entries(PARTY_RECORD_TYPES)) {
      for (const {id} of books.list(type)) {
        const {rows, ...totals} = getStatement(books, {
          partyType,
          partyId: id,
          ...range,
        });
        expect(await readAllPages(`/${type}/${id}/statement`, range)).toEqual({
          ...totals,
          items: rows.map(toStatementItem),
        });
      }
    }
  });
});
