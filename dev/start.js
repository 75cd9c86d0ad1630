// `npm run dev`: the server, its mail inbox, the demo firm and the browser preview.
import closeWithGrace from 'close-with-grace';
import {createTranscriber} from '../server/assistant/transcriber.js';
import {DEVELOPMENT_DATABASE_URL} from './database.js';
import {loadDemoFirm} from './demo/loadDemoFirm.js';
import {createInboxPlugin} from './mail/inboxPlugin.js';
import {startPreview} from './preview/startPreview.js';
import {startApi} from './startApi.js';

const {PORT = 3000, PREVIEW_PORT = 8080} = process.env;

async function startDevelopment() {
  const api = await startApi({
    databaseUrl: DEVELOPMENT_DATABASE_URL,
    port: Number(PORT),
    ...(process.env.SPEECH_URL && {
      transcriber: createTranscriber(process.env),
    }),
  });
  console.log(
    'Loading the demo firm and building the preview. The first build takes about a minute.',
  );
  const [preview] = await Promise.all([
    startPreview({
      port: Number(PREVIEW_PORT),
      apiUrl: api.url,
      watch: true,
      plugins: [createInboxPlugin(api.inbox.mails)],
    }),
    loadDemoFirm(api.db),
  ]);
  closeWithGrace(async ({err}) => {
    if (err) {
      console.error(err);
    }
    await api.stop();
    await preview.stop();
  });
  console.log(
    `\nYolkasa is running at ${preview.url}\nAPI: ${api.url}\nDemo logins: dev/README.md`,
  );
}

startDevelopment().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PORT or PREVIEW_PORT.`
      : error.message,
  );
  process.exit(1);
});
