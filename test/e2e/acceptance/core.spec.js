import {createEmail, PASSWORD} from '../../support/testClient.js';
import {expect, test} from '../support/fixtures.js';

test('check 1: a new business starts with zero totals and the first-vehicle prompt', async ({
  app,
}) => {
  await app.open();
  await app.tap('Create an account');
  await app.fillFields({'E-mail': createEmail(), Password: PASSWORD});
  await app.tap('Sign up');
  await app.fillFields({
    'Business name': 'Yeni Nakliyat',
    'Tax number': '4540536920',
    'Tax office': 'Konak',
  });
  await app.tap('Create business');

  for (const figure of [
    'net',
    'income',
    'expense',
    'receivables',
    'payables',
    'cash',
  ]) {
    await expect(app.getTestId(`home-${figure}`)).toHaveText('₺0.00');
  }
  await expect(app.getText('Add your first vehicle')).toBeVisible();
});

test('check 2: a ₺10,000 trip with ₺2,000 tolls is planned with ₺8,000 profit', async ({
  app,
  owner,
  firm,
}) => {
  await app.openAs(owner);
  await app.tap('New trip');
  await app.fillFields({
    From: 'İstanbul',
    To: 'Ankara',
    'Freight price, VAT excluded': '10000',
  });
  await app.tap('Add toll');
  await app.fillFields({'Toll amount': '2000'});
  await expect(app.getTestId('trip-profit')).toHaveText('₺8,000.00');
  await app.tap('Save trip');
  await app.tapTab('Trips');

  await expect(app.getTestId('trip-card')).toContainText('Planned');
  await expect(app.getTestId('trip-card')).toContainText('Profit ₺8,000.00');
  await expect
    .poll(async () => (await owner.read('/trips')).items)
    .toMatchObject([
      {
        status: 'planned',
        customerId: firm.customer.id,
        costs: [{amount: 200_000}],
      },
    ]);
});

test('check 5: collecting ₺5,000 in cash leaves ₺6,600 and shows in the cash book', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createDebit({amount: 1_160_000});
  await app.openAs(owner);
  await app.tapTab('Customers');
  await app.tap(/Akın Lojistik/);
  await app.tap('Collect');
  await app.fillFields({Amount: '5000'});
  await app.tapOption('Cash');
  await app.tap('Save collection');
  await expect(app.getTestId('statement-balance')).toHaveText('₺6,600.00');

  await app.tap('Back');
  await app.tapTab('Cash');
  await expect(app.getTestId('cash-row')).toContainText('+₺5,000.00');
  await expect
    .poll(() => owner.read('/dashboard'))
    .toMatchObject({receivables: 660_000, cash: 500_000});
});
