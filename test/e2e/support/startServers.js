// Playwright's global setup: a new database with the demo firm, the real server and the preview, on free ports.
import {dropDatabase, getSiblingDatabaseUrl} from '../../../dev/database.js';
import {loadDemoFirm} from '../../../dev/demo/loadDemoFirm.js';
import {createInboxPlugin} from '../../../dev/mail/inboxPlugin.js';
import {startPreview} from '../../../dev/preview/startPreview.js';
import {startApi} from '../../../dev/startApi.js';

export default async function startServers() {
  const databaseUrl = getSiblingDatabaseUrl(`yolkasa_e2e_${process.pid}`);
  const api = await startApi({databaseUrl, trustProxy: true});
  const [preview] = await Promise.all([
    startPreview({
      apiUrl: api.url,
      plugins: [createInboxPlugin(api.inbox.mails)],
    }),
    loadDemoFirm(api.db),
  ]);
  Object.assign(process.env, {
    TEST_DATABASE_URL: databaseUrl,
    TEST_API_URL: api.url,
    TEST_PREVIEW_URL: preview.url,
  });

  return async function stopServers() {
    await api.stop();
    await preview.stop();
    await dropDatabase(databaseUrl);
  };
}
