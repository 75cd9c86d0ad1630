import {decodeRow, encodeRow} from '../../src/services/storageFormats.js';
import storedRows from './fixtures/storageVersion1.json';
import {createPhone} from './support/phone.js';

// Phones in the field hold these rows. Never edit the fixture: add a migration until this passes.
test('the app opens rows stored in version 1', async () => {
  const {session, rows} = storedRows;
  const phone = createPhone({
    rows: new Map(
      Object.entries(rows).map(([key, row]) => [key, JSON.stringify(row)]),
    ),
  });
  phone.session = session;

  await phone.restart();

  expect(phone.getBooks().list('collections')).toMatchObject([
    {amount: 500_000},
    {amount: 250_000},
  ]);
  expect(phone.listEntries().map(entry => entry.status)).toEqual([
    'rejected',
    'pending',
  ]);
  expect(phone.replica.store.getState().drafts.items).toMatchObject([
    {values: {title: 'Ege'}},
  ]);
});

describe('a format with two migrations', () => {
  const format = {
    migrations: [
      ({lira}) => ({amount: lira * 100}),
      data => ({...data, currency: 'TRY'}),
    ],
  };
  const currentData = {amount: 500, currency: 'TRY'};

  test.each([
    [1, {lira: 5}],
    [2, {amount: 500}],
    [3, currentData],
  ])('a row of version %i is read as the current version', (version, data) => {
    expect(decodeRow(format, JSON.stringify({version, data}))).toEqual(
      currentData,
    );
  });

  test('a row is written in the current version', () => {
    expect(JSON.parse(encodeRow(format, currentData)).version).toBe(3);
  });

  test('a row from a newer app is unreadable', () => {
    expect(decodeRow(format, '{"version":4,"data":{}}')).toBeUndefined();
  });
});
