import {startApi} from '../../dev/startApi.js';
import {createHttpTransport} from '../support/httpTransport.js';
import {createClient} from '../support/testClient.js';
import {expect, test} from './support/fixtures.js';

async function enterFirstRecords(app) {
  await app.tap(/Add your first vehicle/);
  await app.fillFields({Plate: '34abc123', 'Starting odometer': '100.000'});
  await app.tap('Save vehicle');
  await app.tap(/Add a driver/);
  await app.fillFields({Name: 'Hasan Kaya'});
  await app.tap('Save driver');
  await app.tap(/Add a customer/);
  await app.fillFields({Title: 'Akın Lojistik', 'Opening balance': '11.600'});
  await app.tap('Save customer');
  await app.tap('New trip');
  await app.fillFields({
    From: 'İzmir',
    To: 'Bursa',
    'Freight price, VAT excluded': '10.000',
  });
  await app.tap('Save trip');
  await app.tap('Collection');
  await app.fillFields({Amount: '5.000'});
  await app.tap('Save collection');
}

test('what a new user enters is still there after the app and the server restart', async ({
  app,
  owner,
}) => {
  // A server of its own, because the shared one must stay up for the other tests.
  const startServer = () =>
    startApi({databaseUrl: process.env.TEST_DATABASE_URL});
  let api = await startServer();
  const readDashboard = () =>
    createClient(createHttpTransport(api.url), owner.token).read('/dashboard');
  await app.page.route('**/v1/**', route =>
    route.continue({
      url: route.request().url().replace(process.env.TEST_PREVIEW_URL, api.url),
    }),
  );

  await app.openAs(owner);
  await enterFirstRecords(app);
  await expect.poll(readDashboard).toMatchObject({cash: 500_000});
  await api.stop();

  await app.open();
  await expect(app.getTestId('home-receivables')).toHaveText('₺6,600.00');
  await app.tapTab('Trips');
  await expect(app.getTestId('trip-card')).toContainText('34 ABC 123');

  api = await startServer();
  expect(await readDashboard()).toMatchObject({
    receivables: 660_000,
    cash: 500_000,
  });
  await api.stop();
});
