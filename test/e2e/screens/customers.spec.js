import {test} from '../support/screenAudit.js';

test('customers', async ({app, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await app.tapTab(t('navigation.Customers'));
  await auditScreen('customers');
  await app.tap(/Akın Lojistik/);
  await auditScreen('statement');
  await app.tap(new RegExp(t('parties.sides.owesYou')));
  await auditScreen('statement-ageing');
  await app.tap(t('common.close'));

  const screensByButton = {
    'parties.actions.collect': 'collection-form',
    'parties.actions.debit': 'debit-form',
    'parties.customer.edit': 'customer-form',
    'common.share': 'statement-document',
  };
  for (const [labelKey, name] of Object.entries(screensByButton)) {
    await app.tap(t(labelKey));
    await auditScreen(name);
    await app.tap(t('common.back'));
  }

  await app.tap(t('common.back'));
  await app.tapTab(t('navigation.More'));
  await app.tap(t('navigation.Cheques'));
  await auditScreen('cheques');
});

test('cash book', async ({app, t, auditScreen, demoOwner}) => {
  await app.openAs(demoOwner);
  await app.tapTab(t('navigation.Cash'));
  await auditScreen('cash-book');

  const screensByButton = {
    'cash.addEntry': 'cash-entry-form',
    'cash.count.title': 'cash-count',
    'common.share': 'cash-book-document',
  };
  for (const [labelKey, name] of Object.entries(screensByButton)) {
    await app.tap(t(labelKey));
    await auditScreen(name);
    await app.tap(t('common.back'));
  }

  await app.tapOption(t('dates.custom'));
  await auditScreen('date-range');
  await app.tap(new RegExp(t('dates.startDate')));
  await auditScreen('date-picker');
});

test('customers and cash of a new business', async ({
  app,
  t,
  auditScreen,
  owner,
}) => {
  await app.openAs(owner);
  await app.tapTab(t('navigation.Customers'));
  await auditScreen('customers-empty');
  await app.tapTab(t('navigation.Cash'));
  await auditScreen('cash-book-empty');
  await app.tapTab(t('navigation.More'));
  await app.tap(t('navigation.Cheques'));
  await auditScreen('cheques-empty');
});

test('customers and cash with extreme values', async ({
  app,
  t,
  auditScreen,
  extremeFirm,
}) => {
  await app.openAs(extremeFirm.owner);
  await app.tapTab(t('navigation.Cash'));
  await auditScreen('cash-book-extreme');
  await app.tapTab(t('navigation.Customers'));
  await auditScreen('customers-extreme');
  await app.tap(/Karadenizli/);
  await auditScreen('statement-extreme');
});
