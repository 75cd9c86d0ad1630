// An SMTP server on loopback that keeps every mail in memory and forwards none.
import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/** Returns {url, mails, stop}. `mails` fills with {to, subject, text, html, headerNames}, oldest first. */
export async function startInbox() {
  const mails = [];

  async function storeMail(stream, {rcptTo}) {
    const {subject, text, html, headers} = await simpleParser(stream);
    mails.push({
      to: rcptTo.map(recipient => recipient.address).join(', '),
      subject,
      text,
      html,
      headerNames: [...headers.keys()],
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      storeMail(stream, envelope).then(() => done(), done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    mails,
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
