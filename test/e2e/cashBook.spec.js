import {expect, test} from './support/fixtures.js';

test("editing a row's source changes the row", async ({app, owner, firm}) => {
  await firm.createCollection({amount: 500_000});
  await app.openAs(owner);
  await app.tapTab('Cash');
  await app.tap(/Akın Lojistik/);
  await app.fillFields({Amount: '4.500'});
  await app.tap('Save collection');

  await expect(app.getTestId('cash-row')).toContainText('+₺4,500.00');
  await expect(app.getTestId('cash-on-hand')).toHaveText('₺4,500.00');
});

test('counting cash records the difference as an entry', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createCashEntry({amount: 1_000_000});
  await app.openAs(owner);
  await app.tapTab('Cash');
  await app.tap('Count cash');
  await app.fillFields({'In the box': '9.750'});
  await app.tap('Save count');

  await expect(app.getControl(/Cash count: ₺9,750.00/)).toContainText(
    '−₺250.00',
  );
  await expect(app.getTestId('cash-on-hand')).toHaveText('₺9,750.00');
});
