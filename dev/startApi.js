// The real server on loopback, with development's stand-ins handed in.
import {buildServer} from '../server/buildServer.js';
import {connectDatabase} from '../server/database/connect.js';
import {migrateDatabase} from '../server/database/migrate.js';
import {createMailer} from '../server/mail/createMailer.js';
import {createDatabase} from './database.js';
import {startInbox} from './mail/startInbox.js';
import {fixedReplyTranscriber} from './speech/fixedReplyTranscriber.js';

/** `options` are passed on to buildServer. Port 0 takes any free port. */
export async function startApi({databaseUrl, port = 0, ...options}) {
  await createDatabase(databaseUrl);
  const db = connectDatabase(databaseUrl);
  await migrateDatabase(db);
  const inbox = await startInbox();
  const server = await buildServer({
    db,
    clock: {now: Date.now},
    mailer: createMailer({
      SMTP_URL: inbox.url,
      MAIL_FROM: 'Yolkasa <noreply@yolkasa.example>',
    }),
    transcriber: fixedReplyTranscriber,
    logger: {level: 'error'},
    ...options,
  });
  const url = await server.listen({host: '127.0.0.1', port});
  return {
    db,
    url,
    server,
    inbox,
    async stop() {
      await server.close();
      await inbox.stop();
      await db.destroy();
    },
  };
}
