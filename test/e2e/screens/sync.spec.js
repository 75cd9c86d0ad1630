import {MAX_AMOUNT} from '@yolkasa/books/limits';
import {
  buildCreation,
  buildUpdate,
  queueEntries,
  setOffline,
} from '../support/outbox.js';
import {LONG_NAME, test} from '../support/screenAudit.js';

test('first download and the sync status', async ({
  app,
  t,
  auditScreen,
  owner,
  firm,
}) => {
  // The first page claims that more follow, and the second request is never answered.
  await app.page.route(/\/changes/, async route => {
    if (!route.request().url().includes('after=')) {
      const response = await route.fetch();
      const json = {...(await response.json()), more: true, latestRevision: 10};
      await route.fulfill({response, json});
    }
  });
  const opening = app.openAs(owner);
  await app.getText(/40/).waitFor();
  await setOffline(app, true);
  await auditScreen('download-offline');
  await app.page.unrouteAll({behavior: 'ignoreErrors'});
  await setOffline(app, false);
  await opening;
  await app.tap(t('sync.status.synced'));
  await auditScreen('sync-empty');

  const {vehicle, defaults} = firm;
  const lostFields = {
    status: 'rejected',
    error: {code: 'lostOnServer'},
    lostVersion: '9.00000000',
  };
  await setOffline(app, true);
  await queueEntries(app, owner, [
    buildCreation('trips', defaults.trips),
    buildCreation('fuel', defaults.fuel),
    buildUpdate('vehicles', vehicle, {type: 'Kamyon'}),
  ]);
  await app.tap(t('sync.status.offline'));
  await auditScreen('sync-offline');
  await queueEntries(
    app,
    owner,
    ['collections', 'debits'].map(type => ({
      ...buildCreation(type, defaults[type]),
      ...lostFields,
    })),
  );
  await app.tap(t('sync.status.needsAttention'));
  await auditScreen('sync-lost');

  await app.page.addInitScript(() => {
    IDBObjectStore.prototype.getAllKeys = () => {
      throw new Error('The storage is unreadable.');
    };
  });
  await app.open();
  await app.getText(t('sync.storageUnreadable')).waitFor();
  await auditScreen('sync-storage-unreadable');
});

test('rejected changes with extreme values', async ({
  app,
  t,
  auditScreen,
  extremeFirm,
}) => {
  const {owner, trip, vehicle, defaults} = extremeFirm;
  const [toll] = trip.costs;
  const {plate, type, startOdometer} = vehicle;
  const duplicate = buildCreation('vehicles', {plate, type, startOdometer});
  const {id: partyId} = await owner.create('/customers', {title: LONG_NAME});
  await owner.delete(`/customers/${partyId}`);
  await owner.patch(`/trips/${trip.id}`, {
    freightPrice: MAX_AMOUNT - 100,
    costs: [{...toll, amount: 125_000}],
  });
  await app.openAs(owner);
  await queueEntries(app, owner, [
    buildUpdate('trips', trip, {
      freightPrice: 3_800_000,
      costs: [{...toll, amount: 140_000}],
    }),
    duplicate,
    {
      ...buildCreation('fuel', {
        ...defaults.fuel,
        vehicleId: duplicate.record.id,
      }),
      referenceNames: {[duplicate.record.id]: plate},
    },
    {
      ...buildCreation('collections', {
        ...defaults.collections,
        partyId,
        amount: MAX_AMOUNT,
      }),
      referenceNames: {[partyId]: LONG_NAME},
    },
  ]);

  await app.tap(t('sync.status.needsAttention'));
  await auditScreen('sync-conflict');
  await app.tap(t('sync.keepRemote'));
  await app.getText(t('fieldErrors.unknownReference_customers')).waitFor();
  await auditScreen('sync-rejected');
  await app.tap(t('sync.discard'));
  await auditScreen('sync-discard');
  await app.tap(t('common.cancel'));
  await app.tap(t('sync.fix'));
  await auditScreen('sync-fix');
});
