// `npm run dev:fake`: the browser preview on the in-memory fake of the API, with no server or database.
import closeWithGrace from 'close-with-grace';
import {createInboxPlugin} from './mail/inboxPlugin.js';
import {startPreview} from './preview/startPreview.js';

const {PREVIEW_PORT = 8080} = process.env;

/** The fake runs in the browser, so it posts its mails here for the panel's inbox. */
async function registerFakeInbox(server) {
  const mails = [];
  server.post('/dev/mails', async (request, reply) => {
    mails.push(request.body);
    return reply.code(204).send();
  });
  await server.register(createInboxPlugin(mails));
}

async function startFakePreview() {
  console.log('Building the preview. The first build takes about a minute.');
  const preview = await startPreview({
    port: Number(PREVIEW_PORT),
    entry: 'dev/preview/fake',
    watch: true,
    plugins: [registerFakeInbox],
  });
  closeWithGrace(async ({err}) => {
    if (err) {
      console.error(err);
    }
    await preview.stop();
  });
  console.log(
    `\nYolkasa is running on the fake API at ${preview.url}\nDemo logins: dev/README.md`,
  );
}

startFakePreview().catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is in use. Set PREVIEW_PORT.`
      : error.message,
  );
  process.exit(1);
});
