import {addDays} from '@yolkasa/books/days';
import {MAX_AMOUNT, MAX_LITRES, MAX_ODOMETER} from '@yolkasa/books/limits';
import {expect, getToday} from '../support/fixtures.js';
import {LONG_NAME, test as base} from '../support/screenAudit.js';

const test = base.extend({
  /** Goes back to the tabs and opens a list from More. */
  openList: ({app, t}, use) =>
    use(async route => {
      const tabBar = app.page.getByRole('tablist');
      while (!(await tabBar.isVisible())) {
        await app.tap(t('common.back'));
      }
      await app.tapTab(t('navigation.More'));
      await app.tap(t(`navigation.${route}`));
    }),
});

async function createExtremeRecords({owner, vehicle, ...firm}) {
  const today = getToday();
  const supplier = await owner.create('/suppliers', {title: LONG_NAME});
  await owner.patch(`/vehicles/${vehicle.id}`, {
    inspectionDue: addDays(today, -3),
    insuranceDue: addDays(today, 12),
  });
  await firm.createFuelEntry();
  await firm.createFuelEntry({
    amount: MAX_AMOUNT,
    litres: MAX_LITRES,
    odometer: MAX_ODOMETER,
    supplierId: supplier.id,
  });
  await firm.createTrip({
    costs: [{kind: 'fuel', amount: MAX_AMOUNT, paidBy: 'driver'}],
  });
  await owner.create('/expenses', {
    date: today,
    amount: MAX_AMOUNT,
    category: 'repair',
    note: LONG_NAME,
    vehicleId: vehicle.id,
    partyType: 'supplier',
    partyId: supplier.id,
  });
}

test('fleet', async ({app, t, auditScreen, openList, demoOwner}) => {
  await app.openAs(demoOwner);
  await openList('Vehicles');
  await auditScreen('vehicles');
  await app.tap(/35 ABC 123/);
  await app.tapOption(t('dates.lastMonth'));
  await auditScreen('vehicle');
  await openList('Fuel');
  await auditScreen('fuel');
  await app.getTestId('fuel-row').nth(1).click();
  await auditScreen('fuel-form');
  await openList('Expenses');
  await auditScreen('expenses');
  await openList('Suppliers');
  await app.tap(/Menemen/);
  await app.tapOption(t('dates.lastMonth'));
  await auditScreen('supplier-statement');
  await openList('Drivers');
  await auditScreen('drivers');
  await app.tap(/Hasan Kaya/);
  await auditScreen('driver-ledger');
  await app.tap(t('parties.actions.pay'));
  await auditScreen('driver-payment');
  await app.tap(t('common.back'));
  await app.tap(t('salaries.new'));
  await auditScreen('salary-form');
  await app.tap(t('common.back'));
  await app.tap(new RegExp(t('parties.settlement.title')));
  await app.tap(t('parties.settlement.previousMonth'));
  await auditScreen('driver-settlement');
  const download = app.page.waitForEvent('download');
  await app.tap(new RegExp(t('common.share'), 'i'));
  expect((await download).suggestedFilename()).toMatch(/^hasan-kaya-.*\.png$/);
});

test('fleet of a new business', async ({
  app,
  t,
  auditScreen,
  openList,
  owner,
}) => {
  await owner.create('/suppliers', {title: 'Usta Servis'});
  await owner.create('/customers', {
    title: 'Demir Yapı',
    openingBalance: -150_000,
  });
  await app.openAs(owner);
  await app.tapTab(t('navigation.Customers'));
  await app.tap(/Demir Yapı/);
  await auditScreen('statement-overpaid');
  await openList('Vehicles');
  await auditScreen('vehicles-empty');
  await app.tap(t('vehicles.add'));
  await app.fillFields({
    [t('fields.plate')]: '34abc123',
    [t('fields.startOdometer')]: '412300',
  });
  await auditScreen('vehicle-form');
  await app.tap(t('vehicles.save'));
  await app.tap(/34 ABC 123/);
  await auditScreen('vehicle-empty');
  await openList('Fuel');
  await auditScreen('fuel-empty');
  await app.tap(t('fuel.add'));
  await app.fillFields({[t('fields.time')]: '25'});
  await app.tap(t('fuel.save'));
  await auditScreen('fuel-form-errors');
  await openList('Expenses');
  await auditScreen('expenses-empty');
  await openList('Suppliers');
  await app.tap(/Usta Servis/);
  await app.tap(t('parties.actions.pay'));
  await app.fillFields({[t('fields.amount')]: '2500'});
  await app.tap(t('transfers.payments.save'));
  await auditScreen('supplier-prepayment');
  await app.tap(t('transfers.newExpense'));
  await auditScreen('expense-form');
});

test('fleet with extreme values', async ({
  app,
  t,
  auditScreen,
  openList,
  extremeFirm,
}) => {
  await createExtremeRecords(extremeFirm);
  await app.openAs(extremeFirm.owner);
  await openList('Fuel');
  await auditScreen('fuel-extreme');
  await app.tap(t('fuel.duplicates.review'));
  await auditScreen('fuel-duplicates');
  await app.tap(t('fuel.duplicates.link'));
  await auditScreen('fuel-duplicate-payment');
  await app.tap(t('common.cancel'));
  await app.tap(/35 ABC 123/);
  await app.tap(/İzmir/, 'checkbox');
  await app.getControl(t('common.delete')).scrollIntoViewIfNeeded();
  await auditScreen('fuel-form-extreme');
  await openList('Expenses');
  await auditScreen('expenses-extreme');
  await app.getTestId('expense-row').click();
  await app.getControl(t('common.delete')).scrollIntoViewIfNeeded();
  await auditScreen('expense-form-extreme');
  await openList('Drivers');
  await app.tap(/Muhammed/);
  await app.tap(new RegExp(t('parties.settlement.title')));
  await auditScreen('driver-settlement-extreme');
  await app.tap(t('common.back'));
  await app.tap(t('parties.driver.edit'));
  await app.fillFields({[t('fields.monthlySalary')]: '999999999'});
  await app.tap(new RegExp(`^${t('fields.salaryFrom')}`));
  await app.page.getByRole('radio').nth(5).click();
  await auditScreen('driver-form-extreme');
  await openList('Vehicles');
  await auditScreen('vehicles-extreme');
  await app.tap(/35 ABC 123/);
  await auditScreen('vehicle-extreme');
  await app.tapOption(new RegExp(t('vehicles.logs.trips')));
  await app.getTestId('vehicle-trip-row').last().scrollIntoViewIfNeeded();
  await auditScreen('vehicle-trips-extreme');
  await app.tap(t('vehicles.edit'));
  await app.tap(t('common.archive'));
  await app.getTestId('vehicle-profit').waitFor();
  await app.tap(t('common.back'));
  await app.tapOption(new RegExp(t('common.archivedFilter')));
  await auditScreen('vehicles-archived');
});
