import {randomBytes} from 'node:crypto';
import {DomainError} from '@yolkasa/books/errors';
import {API_HEADERS} from '../../../server/http/responseHeaders.js';
import {PASSWORD} from '../../support/testClient.js';
import {addStaff} from '../support/inbox.js';
import {LONG_NAME, test} from '../support/screenAudit.js';

const createLongEmail = () =>
  `muhasebe.${randomBytes(3).toString('hex')}@karadenizliogullari.example`;

function failNextRequest(page, url, code) {
  const error = new DomainError(code);
  return page.route(
    url,
    route =>
      route.fulfill({status: error.status, headers: API_HEADERS, json: error}),
    {times: 1},
  );
}

test('signing in, resetting and joining', async ({app, t, auditScreen}) => {
  const email = createLongEmail();
  await app.open();
  await app.fillFields({[t('auth.email')]: email});
  await auditScreen('sign-in');
  await app.tap(t('auth.forgotPassword'));
  await auditScreen('forgot-password');
  await app.tap(t('auth.sendCode'));
  await app.fillFields({
    [t('auth.code')]: '482915',
    [t('auth.newPassword')]: PASSWORD,
  });
  await app.tap(t('auth.savePassword'));
  await app.getText(t('fieldErrors.invalidCode')).waitFor();
  await auditScreen('reset-password');

  await app.tap(t('auth.changeEmail'));
  await app.tap(t('auth.signIn'));
  await app.tap(t('auth.createAccount'));
  await app.fillFields({
    [t('auth.email')]: email,
    [t('auth.password')]: PASSWORD,
  });
  await auditScreen('sign-up');
  await app.tap(t('auth.signUp'));
  await app.getField(t('auth.businessName')).waitFor();
  await auditScreen('create-business');
  await app.tap(t('auth.joinWithCode'));
  await app.fillFields({[t('auth.code')]: '482'});
  await auditScreen('join-business');
  await app.tap(t('auth.businessTitle'));
  await app.tap(t('settings.deleteAccount.title'));
  await auditScreen('delete-account');
});

test('settings', async ({app, t, auditScreen, demoOwner}) => {
  async function auditSubscreen(titleKey, name) {
    await app.tap(new RegExp(`^${t(titleKey)}`));
    await auditScreen(name);
    await app.tap(t('common.back'));
  }

  await app.openAs(demoOwner);
  await app.tap(t('navigation.Settings'));
  await auditScreen('settings');
  await auditSubscreen('settings.businessDetails', 'business-details');
  await auditSubscreen('settings.invoiceSettings', 'invoice-settings');
  await auditSubscreen('settings.changePassword', 'change-password');
  await auditSubscreen('settings.deleteBusiness.title', 'delete-business');
  await app.tap(t('auth.signOut'));
  await auditScreen('sign-out');
  await app.tap(t('common.cancel'));
  await failNextRequest(app.page, '**/v1/history*', 'serverError');
  await app.tap(new RegExp(`^${t('history.recentChanges')}`));
  await app.getText(t('errors.loadFailed')).waitFor();
  await auditScreen('recent-changes-error');
  await app.tap(t('common.retry'));
  await app.getTestId('change-row').first().waitFor();
  await auditScreen('recent-changes');
});

test('members and history with extreme values', async ({
  app,
  t,
  auditScreen,
  context,
  extremeFirm: {owner, trip},
}) => {
  await owner.patch(`/trips/${trip.id}`, {
    freightPrice: 100,
    note: LONG_NAME,
    costs: [],
  });
  await app.openAs(owner);
  await app.tapTab(t('navigation.More'));
  await app.tap(t('navigation.Members'));
  await app.getText(t('members.emptyTitle')).waitFor();
  await auditScreen('members-empty');
  await context.setOffline(true);
  await auditScreen('members-offline');

  const {user} = await addStaff(owner, createLongEmail());
  await owner.create('/invites', {email: createLongEmail()});
  await context.setOffline(false);
  await app.getTestId('invite-card').waitFor();
  await auditScreen('members');
  await app.tap(t('members.removeLabel', {email: user.email}));
  await auditScreen('member-remove');
  await app.tap(t('common.cancel'));
  await app.tap(t('members.invite'));
  await failNextRequest(app.page, '**/v1/invites', 'mailUnavailable');
  await app.fillFields({[t('auth.email')]: createLongEmail()});
  await app.tap(t('members.sendInvite'));
  await app.getText(t('errors.mailUnavailable')).waitFor();
  await auditScreen('member-invite');
  await app.tap(t('common.close'));

  await app.tap(t('common.back'));
  await app.tap(t('navigation.Settings'));
  await app.tap(new RegExp(`^${t('history.recentChanges')}`));
  await app.getTestId('change-row').first().waitFor();
  await auditScreen('recent-changes-extreme');
  await app.getTestId('change-row').first().click();
  await app.tap(t('common.history'));
  await app.getText(t('history.actions.complete')).waitFor();
  await auditScreen('record-history');
});
