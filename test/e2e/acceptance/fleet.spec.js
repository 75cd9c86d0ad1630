import {toMonth} from '@yolkasa/books/days';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {expect, getToday, test} from '../support/fixtures.js';

test('check 8: a ₺1,500 trip after a ₺1,000 advance leaves the driver owed ₺500', async ({
  app,
  owner,
  firm,
}) => {
  await firm.createTrip();
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Drivers');
  await app.tap(/Hasan Kaya/);
  await app.tap('Advance');
  await app.fillFields({Amount: '1000'});
  await app.tap('Save payment');
  await expect(app.getTestId('statement-balance')).toHaveText('₺1,000.00');
  await expect(app.getText('Owes you')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.tapTab('Trips');
  await app.tap('Complete');
  await app.tapTab('More');
  await app.tap('Drivers');
  await app.tap(/Hasan Kaya/);
  await expect(app.getTestId('statement-balance')).toHaveText('₺500.00');
  await expect(app.getText('You owe')).toBeVisible();
  await expect
    .poll(() => owner.read(`/drivers/${firm.driver.id}/statement`))
    .toMatchObject({closing: 50_000});
});

test("a driver's first salary can start in the month that was stored while there was none", async ({
  app,
  owner,
  firm,
}) => {
  await owner.patch(`/drivers/${firm.driver.id}`, {
    salaryFrom: toMonth(getToday()),
  });
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Drivers');
  await app.tap(/Hasan Kaya/);
  await app.tap('Edit driver');
  await app.fillFields({'Monthly salary': '30.000', 'Pay per trip': ''});
  await app.tap(/^First month to pay/);
  await app.tapOption(format(parseISO(getToday()), 'LLLL yyyy'));
  await expect(app.page.getByText('Saving posts ₺30,000.00 now')).toBeVisible();
  await app.tap('Save driver');

  await expect(app.getTestId('statement-balance')).toHaveText('₺30,000.00');
  await expect
    .poll(() => owner.read('/dashboard'))
    .toMatchObject({payables: 3_000_000});
  expect(await owner.read(`/drivers/${firm.driver.id}`)).toMatchObject({
    perTripPay: 0,
  });
});

test('a payment to a supplier who is owed nothing can be saved as an expense', async ({
  app,
  owner,
}) => {
  await owner.create('/suppliers', {title: 'Usta Servis'});
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Suppliers');
  await app.tap(/Usta Servis/);
  await app.tap('Pay');
  await app.fillFields({Amount: '2500'});
  await app.tap('Save payment');
  await app.tap('New expense');
  await app.tap(/^Category/);
  await app.tapOption('Repair');
  await app.tap('Save expense');

  await expect(app.getTestId('statement-balance')).toHaveText('₺0.00');
  await expect
    .poll(() => owner.read('/dashboard'))
    .toMatchObject({expense: 250_000, cash: -250_000});
});

test('swiping a vehicle archives it, and Undo restores it', async ({
  app,
  owner,
  firm,
}) => {
  const {mouse} = app.page;
  await owner.create('/vehicles', {
    plate: '45 ZZ 99',
    type: 'Kamyon',
    startOdometer: 0,
  });
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Vehicles');
  const rows = app.getTestId('vehicle-row');
  const {x, y, width, height} = await rows.first().boundingBox();
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + 40, y + height / 2, {steps: 10});
  await mouse.up();
  await expect(rows).toHaveText([/45 ZZ 99/]);
  await expect.poll(() => rows.boundingBox()).toMatchObject({x});

  await app.tap('Undo');
  await expect(rows).toHaveCount(2);
  await app.tap(new RegExp(firm.vehicle.plate));
  await expect(app.getTestId('vehicle-profit')).toHaveText('₺0.00');
});
