import {addDays} from '@yolkasa/books/days';
import {
  createTripLine,
  createTypedLine,
  getInvoiceFields,
} from '../../support/sampleInvoices.js';
import {getToday} from '../support/fixtures.js';
import {LONG_NAME, test} from '../support/screenAudit.js';

async function openInvoiceList(app, t, client) {
  await app.openAs(client);
  await app.tapTab(t('navigation.More'));
  await app.tap(new RegExp(`^${t('navigation.Invoices')}`));
}

const openUninvoicedTrips = (app, t) =>
  app.tap(
    new RegExp(
      [1, 2].map(count => t('trips.notInvoiced', {count}).slice(1)).join('|'),
    ),
  );

test('invoices', async ({app, t, auditScreen, demoOwner}) => {
  await openInvoiceList(app, t, demoOwner);
  await auditScreen('invoices');
  await app.tap(t('common.filter'));
  await auditScreen('invoices-filter');
  await app.tap(t('invoices.showInvoices'));
  await app.getTestId('invoice-card').first().click();
  await auditScreen('invoice');
  await app.tap(t('common.share'));
  await auditScreen('invoice-document');
  await app.tap(t('common.back'));
  await app.tap(t('common.back'));
  await openUninvoicedTrips(app, t);
  await auditScreen('invoices-uninvoiced');
  await app.tap(t('trips.actions.invoice'));
  await auditScreen('invoice-form');
});

test('invoices of a new business', async ({app, t, auditScreen, owner}) => {
  await openInvoiceList(app, t, owner);
  await auditScreen('invoices-empty');
  await app.tap(t('invoices.new'));
  await app.tap(t('invoices.addLine'));
  await app.fillFields({[t('invoices.unitPrice')]: '1500'});
  await app.page.context().setOffline(true);
  await app.tap(t('invoices.issue'));
  await auditScreen('invoice-form-errors');
});

test('invoices with extreme values', async ({
  app,
  t,
  auditScreen,
  extremeFirm,
}) => {
  const {owner} = extremeFirm;
  const date = addDays(getToday(), -45);
  const {body: trip} = await owner.patch(`/trips/${extremeFirm.trip.id}`, {
    date,
    freightPrice: 80_000_000_099,
    onAccount: true,
  });
  const lines = [
    createTripLine(trip),
    createTypedLine({description: LONG_NAME, qty: 1234.567}),
  ];
  await owner.create(
    '/invoices',
    getInvoiceFields(extremeFirm, date, {lines, stopajRate: 12.25}),
  );
  await openInvoiceList(app, t, owner);
  await auditScreen('invoices-extreme');
  await app.getTestId('invoice-card').click();
  await auditScreen('invoice-extreme');
  await app.tap(t('invoices.void'));
  await auditScreen('invoice-void-dialog');
  await app.tap(t('invoices.void'));
  await app.getText(t('invoices.isVoid')).scrollIntoViewIfNeeded();
  await auditScreen('invoice-void');
  await app.tap(t('common.share'));
  await auditScreen('invoice-document-void');
  await app.tap(t('common.back'));
  await owner.patch(`/trips/${trip.id}`, {freightPrice: 79_000_000_099});
  await app.tap(t('invoices.copy'));
  await auditScreen('invoice-form-extreme');
  await app.tap(t('common.back'));
  await app.tap(t('common.back'));
  await openUninvoicedTrips(app, t);
  await auditScreen('invoices-uninvoiced-extreme');
});
