import {MAX_AMOUNT} from '@yolkasa/books/limits';
import {VEHICLE_FIELDS} from '../../support/sampleRecords.js';
import {test} from '../support/screenAudit.js';

const scrollToHeading = (app, name) =>
  app.getControl(name, 'heading').evaluate(heading => heading.scrollIntoView());

test('home and reports', async ({app, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await auditScreen('home');
  for (const figure of ['receivables', 'payables', 'expense']) {
    await app.getTestId(`home-${figure}`).click();
    await auditScreen(`home-${figure}`);
    await app.tap(t('common.back'));
  }
  await scrollToHeading(app, t('home.toDo.title'));
  await auditScreen('home-to-do');
  await scrollToHeading(app, t('home.allLists'));
  await auditScreen('home-links');
  await app.tapTab(t('navigation.More'));
  await auditScreen('more');

  await app.tap(t('navigation.Reports'));
  await app.tap(t('reports.previous.month'));
  await auditScreen('reports');
  await scrollToHeading(app, t('reports.vehicleProfit'));
  await auditScreen('reports-vehicles');
  await scrollToHeading(app, t('reports.topCustomers'));
  await auditScreen('reports-taxes');
  await app.tap(t('common.share'));
  await auditScreen('reports-document');
  await app.tap(t('common.back'));
  await app.tapOption(t('reports.groups.week'));
  await auditScreen('reports-week');
  await app.tapOption(t('reports.groups.day'));
  await app.tap(t('reports.showTable'));
  await auditScreen('reports-day-table');
});

test('home and reports of a new business', async ({
  app,
  t,
  auditScreen,
  owner,
}) => {
  await app.openAs(owner);
  await auditScreen('home-empty');
  for (const figure of ['receivables', 'income']) {
    await app.getTestId(`home-${figure}`).click();
    await auditScreen(`home-${figure}-empty`);
    await app.tap(t('common.back'));
  }
  await app.getTestId('home-net').click();
  await auditScreen('reports-empty');
});

test('home and reports with an extreme loss', async ({
  app,
  t,
  auditScreen,
  extremeFirm,
}) => {
  const {owner, createFuelEntry} = extremeFirm;
  await createFuelEntry({amount: MAX_AMOUNT});
  for (let index = 0; index < 9; index++) {
    const {id} = await owner.create('/vehicles', {
      ...VEHICLE_FIELDS,
      plate: `34 YK 10${index}`,
    });
    await createFuelEntry({vehicleId: id, amount: MAX_AMOUNT});
  }
  await app.openAs(owner);
  await auditScreen('home-extreme');
  for (const figure of ['receivables', 'income']) {
    await app.getTestId(`home-${figure}`).click();
    await auditScreen(`home-${figure}-extreme`);
    await app.tap(t('common.back'));
  }
  await app.getTestId('home-net').click();
  await auditScreen('reports-extreme');
  await app.tap(t('reports.showAllVehicles', {count: 10}));
  await auditScreen('reports-all-vehicles');
  await app.tap(t('common.back'));
  await app.tap(t('common.share'));
  await auditScreen('reports-document-extreme');
});
