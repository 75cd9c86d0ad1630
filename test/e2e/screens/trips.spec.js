import {test} from '../support/screenAudit.js';

test('trips', async ({app, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await app.tapTab(t('navigation.Trips'));
  await auditScreen('trips');
  await app.tap(t('common.filter'));
  await auditScreen('trips-filter');
  await app.tap(t('trips.showTrips'));
  await app.tap(new RegExp(t('trips.statuses.completed')));
  await auditScreen('trip');
  await app.tap(t('trips.actions.delete'));
  await auditScreen('trip-delete');
});

test('trip form', async ({app, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await app.tap(t('home.actions.trips'));
  await app.tapOption(/İzmir – Bursa/);
  await auditScreen('trip-form');
  await app.tap(new RegExp(`^${t('fields.customerId')}:`));
  await auditScreen('picker');
  await app.tap(t('common.close'));
  await app.tap(t('trips.addCost.toll'));
  await app.page.keyboard.type('1250');
  await app.tap(t('trips.costDetails', {kind: t('costKinds.toll')}));
  await app.tapOption(t('trips.payers.cash'));
  await auditScreen('trip-form-cost');
});

test('trips of a new business', async ({app, t, auditScreen, owner}) => {
  await app.openAs(owner);
  await app.tapTab(t('navigation.Trips'));
  await auditScreen('trips-empty');
  await app.tap(t('trips.add'));
  await app.tap(t('trips.save'));
  await auditScreen('trip-form-errors');
});

test('trips with extreme values', async ({
  app,
  t,
  auditScreen,
  extremeFirm,
}) => {
  await app.openAs(extremeFirm.owner);
  await app.tapTab(t('navigation.Trips'));
  await auditScreen('trips-extreme');
  await app.tap(/Afyonkarahisar/);
  await auditScreen('trip-extreme');
  await app.tap(t('common.edit'));
  await app.getField(t('fields.note')).scrollIntoViewIfNeeded();
  await auditScreen('trip-form-extreme');
});
