import {createEmail, PASSWORD, signInUser} from '../support/testClient.js';
import {expect, getToday, send, test} from './support/fixtures.js';
import {addStaff, readCode} from './support/inbox.js';

async function signOut(app) {
  await app.tap('Settings');
  await app.tap('Sign out');
  await app.getText('Sign out?').waitFor();
  await app.tap('Sign out');
}

test('a mailed code resets a forgotten password', async ({app, owner}) => {
  await app.open();
  await app.fillFields({'E-mail': owner.user.email});
  await app.tap('Forgot your password?');
  await app.tap('Send code');
  const code = await readCode(owner.user.email);
  await app.fillFields({
    Code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    'New password': 'a new password',
  });
  await app.tap('Save password');

  await expect(app.getControl('Home', 'tab')).toBeVisible();
  expect((await owner.get('/me')).status).toBe(401);
});

test('an invited person signs up and joins with the mailed code', async ({
  app,
  owner,
}) => {
  const email = createEmail();
  await app.openAs(await signInUser(send, owner.user.email));
  await app.tapTab('More');
  await app.tap('Members');
  await app.tap('Invite a member');
  await app.fillFields({'E-mail': email});
  await app.tap('Send invite');
  await expect(app.getText('Invite sent')).toBeVisible();
  await expect(app.getTestId('invite-card')).toContainText(email);
  await app.tap('Back');
  await signOut(app);

  await app.tap('Create an account');
  await app.fillFields({'E-mail': email, Password: PASSWORD});
  await app.tap('Sign up');
  await app.tap('Join with a code');
  await app.fillFields({Code: await readCode(email)});
  await app.tap('Join');

  await expect(app.getControl('Home', 'tab')).toBeVisible();
  expect((await owner.read('/members')).items[0]).toMatchObject({
    email,
    role: 'staff',
  });
});

test('the owner resends and withdraws an invite, and removes a member', async ({
  app,
  owner,
}) => {
  const staff = await addStaff(owner);
  await owner.create('/invites', {email: createEmail()});
  await app.openAs(owner);
  await app.tapTab('More');
  await app.tap('Members');
  await app.tap('Resend');
  await expect(app.getText('New code sent')).toBeVisible();
  await app.tap('Withdraw');
  await expect(app.getTestId('invite-card')).toHaveCount(0);
  await app.tap(`Remove ${staff.user.email}`);
  await app.tap('Remove');

  await expect(app.getText('Share the work with your office')).toBeVisible();
  expect((await staff.get('/me')).status).toBe(401);
});

test("staff see none of the owner's screens, and are signed out on removal", async ({
  app,
  owner,
}) => {
  const staff = await addStaff(owner);
  await app.openAs(staff);
  await app.tapTab('More');
  await expect(app.getControl('Members')).toHaveCount(0);
  await app.tap('Settings');
  await expect(app.getControl('Change password')).toBeVisible();
  await expect(
    app.getControl(
      /Business details|Invoice settings|Recent changes|Delete business/,
    ),
  ).toHaveCount(0);

  await owner.delete(`/members/${staff.user.uid}`);

  await expect(app.getControl('Sign in')).toBeVisible();
});

test('invoice settings keep their draft offline and save once online', async ({
  app,
  context,
  owner,
}) => {
  await app.openAs(owner);
  await app.tap('Settings');
  await app.tap(/^Invoice settings/);
  await context.setOffline(true);
  await app.fillFields({'Invoice prefix': 'ylk'});
  await app.tap('Save');
  await expect(app.getText('Needs a connection')).toBeVisible();
  await app.tap('Back');

  await context.setOffline(false);
  await app.tap(/^Invoice settings/);
  await app.fillFields({'Next invoice number': '120'});
  await app.tap('Save');
  await app.tap('Skip and save');

  await expect(app.getControl(/^Invoice settings/)).toContainText(
    `YLK${getToday().slice(0, 4)}000120`,
  );
  expect((await owner.read('/me')).business).toMatchObject({
    invoicePrefix: 'YLK',
    nextInvoiceNo: 120,
  });
});

test('signing out says that an unsent change is kept', async ({
  app,
  context,
  owner,
}) => {
  await app.openAs(owner);
  await context.setOffline(true);
  await app.tapTab('More');
  await app.tap('Suppliers');
  await app.tap('Add a supplier');
  await app.fillFields({Title: 'Usta Oto'});
  await app.tap('Save supplier');
  await app
    .getControl(/^Usta Oto/)
    .first()
    .waitFor();
  await app.tap('Back');
  await app.tap('Settings');
  await app.tap('Sign out');

  await expect(
    app.page.getByText(/^1 change hasn't been sent yet. It is kept/),
  ).toBeVisible();
});

test('recent changes show who edited and deleted a record as it happens', async ({
  app,
  owner,
  firm,
}) => {
  const staff = await addStaff(owner);
  const collection = await firm.createCollection();
  await app.openAs(owner);
  await app.tap('Settings');
  await app.tap(/^Recent changes/);
  await app.getText('Collection added').waitFor();
  await staff.patch(`/collections/${collection.id}`, {amount: 450_000});
  await staff.delete(`/collections/${collection.id}`);
  await app.tap(/^Collection deleted/);

  const rows = app.getTestId('change-row');
  await expect(rows).toContainText(['deleted', 'edited', 'added']);
  await expect(rows.nth(1)).toContainText(
    `${staff.user.email}Amount₺5,000.00₺4,500.00`,
  );
  await expect(rows.nth(2)).toContainText(owner.user.email);
});

test('the language chosen in Settings reaches the server', async ({
  app,
  owner,
}) => {
  await owner.patch('/me', {language: 'en'});
  await app.openAs(owner);
  await app.tap('Settings');
  await app.tapOption('Türkçe');

  await expect(app.getControl('Şifre değiştir')).toBeVisible();
  await expect
    .poll(() => owner.read('/me'))
    .toMatchObject({user: {language: 'tr'}});
});

test('the owner changes the password, then deletes the business and the account with it', async ({
  app,
  owner,
}) => {
  const newPassword = 'a new password';
  await app.openAs(owner);
  await app.tap('Settings');
  await app.tap('Change password');
  await app.fillFields({
    'Current password': PASSWORD,
    'New password': newPassword,
  });
  await app.tap('Save password');

  await app.tap('Delete business');
  await app.fillFields({Password: PASSWORD});
  await app.tap('Delete business for good');
  await expect(app.getText('The password is wrong.')).toBeVisible();
  await app.fillFields({Password: newPassword});
  await app.tap('Delete business for good');
  await app.tap('Delete account');
  await app.fillFields({Password: newPassword});
  await app.tap('Delete account for good');

  await expect(app.getText('Account deleted')).toBeVisible();
  const signIn = await owner.post('/auth/sign-in', {
    email: owner.user.email,
    password: newPassword,
  });
  expect(signIn.status).toBe(401);
});
