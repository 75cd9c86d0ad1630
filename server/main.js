// The production entry point: applies the migrations and listens.
import closeWithGrace from 'close-with-grace';
import {createTranscriber} from './assistant/transcriber.js';
import {buildServer} from './buildServer.js';
import {connectDatabase} from './database/connect.js';
import {migrateDatabase} from './database/migrate.js';
import {readSettings} from './settings.js';

async function startServer() {
  const settings = readSettings(process.env);
  const db = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  const server = await buildServer({
    db,
    clock: {now: Date.now},
    transcriber: settings.SPEECH_URL && createTranscriber(settings),
    logger: true,
    trustProxy: settings.TRUST_PROXY,
  });
  closeWithGrace(async () => {
    await server.close();
    await db.destroy();
  });
  await server.listen({host: settings.HOST, port: settings.PORT});
}

startServer().catch(error => {
  console.error(`Yolkasa server cannot start. ${error.message || error.code}`);
  process.exit(1);
});
