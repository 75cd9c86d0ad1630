// The wide-window preview, as a developer uses it: the app in its frame, beside the panel.
import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
} from '../../dev/preview/public/demoAccounts.js';
import {createApp} from './support/app.js';
import {expect, test} from './support/fixtures.js';

const START_SCRIPT = fileURLToPath(
  new URL('../../dev/startFake.js', import.meta.url),
);

test.use({viewport: {width: 1280, height: 900}});

async function signInAsDemoOwner(page, previewUrl) {
  await page.goto(previewUrl);
  const framedApp = createApp(page.frameLocator('iframe'));
  await framedApp.fillFields({
    'E-mail': DEMO_ACCOUNTS.owner,
    Password: DEMO_PASSWORD,
  });
  await framedApp.tap('Sign in');
  await framedApp.tapTab('Cash');
  return framedApp;
}

async function countCash(framedApp) {
  await framedApp.tap('Count cash');
  await framedApp.fillFields({'In the box': '9.750'});
  await framedApp.tap('Save count');
  await expect(framedApp.getTestId('cash-on-hand')).toBeVisible();
  await framedApp.tapTab('More');
}

test('the refusing switch works against the real server', async ({page}) => {
  const framedApp = await signInAsDemoOwner(page, process.env.TEST_PREVIEW_URL);
  await page.getByLabel('Refuse writes').check();
  await countCash(framedApp);

  await expect(framedApp.getControl(/Needs attention/)).toBeVisible();
});

test.describe('npm run dev:fake', () => {
  // One worker runs these tests, so that the preview starts once.
  test.describe.configure({mode: 'default'});
  let previewProcess;
  let previewUrl;

  test.beforeAll(async () => {
    previewProcess = spawn(process.execPath, [START_SCRIPT], {
      env: {...process.env, PREVIEW_PORT: '0'},
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    for await (const line of createInterface(previewProcess.stdout)) {
      previewUrl = line.match(/http:\S+/)?.[0];
      if (previewUrl) {
        return;
      }
    }
    throw new Error(`${START_SCRIPT} exited before it printed its URL.`);
  });

  test.afterAll(() => previewProcess.kill());

  test('an entry made offline reaches the fake and survives a reload', async ({
    page,
  }) => {
    const framedApp = await signInAsDemoOwner(page, previewUrl);
    await page.getByLabel('Offline').check();
    await countCash(framedApp);
    await expect(framedApp.getControl(/Offline/)).toBeVisible();
    await page.getByLabel('Offline').uncheck();
    await expect(framedApp.getControl(/Synced/)).toBeVisible();
    await page.reload();

    // The assistant answers from the fake's books, not from the app's cache.
    await framedApp.tapTab('More');
    await framedApp.tap('Assistant');
    await framedApp.getField(/message/i).fill('how much cash do we have');
    await page.keyboard.press('Enter');
    await expect(framedApp.getText('₺9,750.00')).toBeVisible();
  });

  test('resetting discards the session', async ({page}) => {
    const framedApp = await signInAsDemoOwner(page, previewUrl);
    await page.getByRole('button', {name: 'Reset to the demo firm'}).click();

    await expect(framedApp.getField('Password')).toBeVisible();
  });
});
