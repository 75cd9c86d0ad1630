import {importBooks} from '../../dev/importBooks.js';
import {connectDatabase} from '../../server/database/connect.js';
import {createSampleBooks} from '../support/sampleBooks.js';
import {expect, getToday, test} from './support/fixtures.js';

const ROW_COUNT = 5000;
const MAX_MOUNTED_ROWS = 100;

async function scrollToOldestRow(app, testId) {
  await app.page.mouse.move(200, 500);
  await expect(async () => {
    await app.page.mouse.wheel(0, 1_000_000);
    await expect(app.getTestId(testId).filter({hasText: 'oldest'})).toBeVisible(
      {timeout: 500},
    );
  }).toPass();
}

test('a statement and a cash book of 5,000 rows scroll to their end with few rows mounted', async ({
  app,
  owner,
}) => {
  const {books, createRecord} = createSampleBooks(getToday());
  for (let index = 0; index < ROW_COUNT; index++) {
    createRecord('collections', {
      amount: 100,
      note: index === 0 ? 'oldest' : null,
    });
  }
  const db = connectDatabase(process.env.TEST_DATABASE_URL);
  await importBooks(db, owner.business.id, books);
  await db.destroy();
  await app.openAs(owner);

  await app.tapTab('Cash');
  await expect(app.getTestId('cash-on-hand')).toHaveText('₺5,000.00');
  await scrollToOldestRow(app, 'cash-row');
  await app.tapTab('Customers');
  await app.tap(/Akın Lojistik/);
  await scrollToOldestRow(app, 'statement-row');

  expect(await app.page.getByTestId('cash-row').count()).toBeLessThan(
    MAX_MOUNTED_ROWS,
  );
  expect(await app.page.getByTestId('statement-row').count()).toBeLessThan(
    MAX_MOUNTED_ROWS,
  );
});
