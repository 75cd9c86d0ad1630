// The production entry point: applies the migrations and listens.
import closeWithGrace from 'close-with-grace';
import pino from 'pino';
import {scheduleCleanup} from './accounts/cleanup.js';
import {createTranscriber} from './assistant/transcriber.js';
import {buildServer} from './buildServer.js';
import {assertDatabaseReachable, connectDatabase} from './database/connect.js';
import {migrateDatabase} from './database/migrate.js';
import {createMailer} from './mail/createMailer.js';
import {readSettings} from './settings.js';

async function startServer() {
  const settings = readSettings(process.env);
  await assertDatabaseReachable(settings.DATABASE_URL);
  const db = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const server = await buildServer({
    db,
    clock: {now: Date.now},
    mailer: createMailer(settings),
    transcriber: settings.SPEECH_URL && createTranscriber(settings),
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    // Buffered, because a synchronous write for each line blocks the event loop.
    logger: {level: 'info', stream: pino.destination({sync: false})},
    trustProxy: settings.TRUST_PROXY,
  });
  scheduleCleanup(server);
  closeWithGrace({logger: server.log}, async ({err}) => {
    if (err) {
      server.log.fatal(err);
    }
    await server.close();
    await db.destroy();
  });
  await server.listen({host: settings.HOST, port: settings.PORT});
}

startServer().catch(error => {
  console.error(`Yolkasa server cannot start. ${error.message || error.code}`);
  process.exit(1);
});
