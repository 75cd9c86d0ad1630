import {expect, test} from './support/fixtures.js';

const PRICE_LABEL = 'Freight price, VAT excluded';

test.describe('in Turkish', () => {
  test.use({locale: 'tr-TR'});

  test('amounts are understood as they are typed', async ({app, owner}) => {
    await app.openAs(owner);
    await app.tap('Yeni sefer');
    const priceField = app.getField('Navlun, KDV hariç');
    await priceField.pressSequentially('1.234.567');
    await priceField.press('Backspace');
    await expect(app.getTestId('trip-profit')).toHaveText('₺123.456,00');

    await priceField.fill('38.000');
    await app.tap('Otoyol/köprü ekle');
    await app.getField('Otoyol/köprü tutarı').pressSequentially('12,34');
    await expect(priceField).toHaveValue('₺38.000,00');
    await expect(app.getTestId('trip-profit')).toHaveText('₺37.987,66');
  });
});

test('a weight typed in kilograms is offered as tonnes and priced by the rate', async ({
  app,
  owner,
}) => {
  await app.openAs(owner);
  await app.tap('New trip');
  await app.fillFields({Tonnage: '16060', 'Rate per tonne': '912.25'});
  await app.tap(/^Use 16.060/);

  await expect(app.getField(PRICE_LABEL)).toHaveValue('₺14,650.74');
});

test('the form survives adding a customer from its picker and a restart', async ({
  app,
  owner,
}) => {
  await app.openAs(owner);
  await app.tap('New trip');
  await app.fillFields({From: 'izmir', [PRICE_LABEL]: '9000'});
  await app.tap('Customer: Choose');
  await app.tap('Add new');
  await app.fillFields({Title: 'Ege Çimento'});
  await app.tap('Save customer');
  await expect(app.getControl('Customer: Ege Çimento')).toBeVisible();
  await expect
    .poll(async () => (await owner.read('/customers')).items)
    .toHaveLength(1);

  await app.open();
  await app.tap('New trip');
  await expect(app.getField('From')).toHaveValue('İzmir');
  await expect(app.getField(PRICE_LABEL)).toHaveValue('₺9,000.00');
  await expect(app.getControl('Customer: Ege Çimento')).toBeVisible();
});

test('a double tap on Save stores one trip', async ({app, owner, firm}) => {
  await firm.createTrip();
  await app.openAs(owner);
  await app.tapTab('Trips');
  await app.tap('New trip');
  await app.tapOption('İzmir – Bursa');
  await app.getControl('Save trip').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(app.getControl('All 2', 'radio')).toBeVisible();
});
