// Mail through nodemailer and a real SMTP connection.
import {startInbox} from '../../../dev/mail/startInbox.js';
import {createMailer} from '../../../server/mail/createMailer.js';
import {repeatConcurrently} from '../../support/attempts.js';
import {
  createEmail,
  findMailedCode,
  signUpOwner,
  signUpUser,
} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';
import {waitUntil} from '../../support/waitUntil.js';

const MAIL_FROM = 'Yolkasa <noreply@test.example>';

let inbox;
let mailer;
let owner;
const {send} = setUpTestServer({
  mailer: {sendMail: mail => mailer.sendMail(mail)},
});

beforeEach(async () => {
  inbox = await startInbox();
  mailer = createMailer({SMTP_URL: inbox.url, MAIL_FROM});
  owner = await signUpOwner(send);
});
afterEach(() => inbox.stop());

/** Runs `action` while the mailer's SMTP server refuses connections. */
async function runWithMailDown(action) {
  const workingMailer = mailer;
  const stoppedInbox = await startInbox();
  await stoppedInbox.stop();
  mailer = createMailer({SMTP_URL: stoppedInbox.url, MAIL_FROM});
  const result = await action();
  mailer = workingMailer;
  return result;
}

async function sendInviteFrom(businessName) {
  const email = createEmail();
  await owner.patch('/business', {name: businessName});
  await owner.create('/invites', {email, language: 'en'});
  return {email, mail: inbox.mails[0]};
}

describe("a business's name", () => {
  test('HTML stays text', async () => {
    const {mail} = await sendInviteFrom('<a href="x">Işık & Oğlu</a>');

    expect(mail.text).toContain('<a href="x">Işık & Oğlu</a>');
    expect(mail.html).toContain(
      '&lt;a href=&quot;x&quot;&gt;Işık &amp; Oğlu&lt;/a&gt;',
    );
    expect(mail.html).not.toContain('<a ');
  });

  test('a line break adds no header or recipient', async () => {
    const {email, mail} = await sendInviteFrom('Ak\r\nBcc: other@test.example');

    expect(mail).toMatchObject({
      to: email,
      subject: 'Yolkasa invite: Ak Bcc: other@test.example',
    });
    expect(mail.headerNames).not.toContain('bcc');
  });

  test('a line break adds no line that looks like a code', async () => {
    const {mail} = await sendInviteFrom('Ak\n\n123456\u2028Nakliyat');

    expect(mail.text).toContain('"Ak 123456 Nakliyat"');
  });
});

describe('language', () => {
  test("a reset is in the user's latest language", async () => {
    await owner.patch('/me', {language: 'en'});
    await owner.create('/auth/reset-request', {email: owner.user.email});

    expect((await waitUntil(() => inbox.mails[0])).subject).toBe(
      'Your Yolkasa password reset code',
    );
  });

  test("an invite to an account is in that user's language", async () => {
    const {user} = await signUpUser(send);
    await owner.create('/invites', {email: user.email, language: 'en'});

    expect(inbox.mails[0].subject).toBe('Yolkasa daveti: Test Nakliyat');
  });
});

describe('while the SMTP server is down', () => {
  test('an invite gets a 503 and is not listed', async () => {
    const response = await runWithMailDown(() =>
      owner.post('/invites', {email: createEmail()}),
    );

    expect(response).toMatchObject({
      status: 503,
      body: {code: 'mailUnavailable'},
    });
    expect((await owner.read('/invites')).items).toEqual([]);
  });

  test('a failed resend leaves the earlier code working', async () => {
    const invitee = await signUpUser(send);
    const {email} = invitee.user;
    await owner.create('/invites', {email});
    await runWithMailDown(() => owner.post('/invites', {email}));

    expect(
      (
        await invitee.post('/invites/accept', {
          code: findMailedCode(inbox.mails, email),
        })
      ).status,
    ).toBe(200);
  });

  test('failed invites do not count against the daily limit', async () => {
    const email = createEmail();
    await runWithMailDown(() =>
      repeatConcurrently(5, () => owner.post('/invites', {email})),
    );

    expect((await owner.post('/invites', {email})).status).toBe(201);
  });

  test('a reset request still gets a 202', async () => {
    const response = await runWithMailDown(() =>
      owner.post('/auth/reset-request', {email: owner.user.email}),
    );

    expect(response.status).toBe(202);
  });
});
