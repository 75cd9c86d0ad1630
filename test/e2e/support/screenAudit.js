// Fixtures for the screen tours, which visit every screen in each language, theme and width.
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';
import {MAX_AMOUNT} from '@yolkasa/books/limits';
import {
  DEMO_ACCOUNTS,
  DEMO_PASSWORD,
} from '../../../dev/preview/public/demoAccounts.js';
import {createSampleFirm} from '../../support/sampleRecords.js';
import {createClient, signUpOwner} from '../../support/testClient.js';
import {findAccessibilityProblems} from './accessibilityProblems.js';
import {test as base, expect, getToday, send} from './fixtures.js';
import {findLayoutProblems} from './layoutProblems.js';

// src is not an ES module package, so Playwright compiles it to CommonJS.
const {createTranslator} = createRequire(import.meta.url)(
  '../../../src/translations',
);

const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../../output/screenshots', import.meta.url),
);
const SETTLE_TIME_MS = 200;

export const LONG_NAME =
  'Karadenizlioğulları Uluslararası Taşımacılık ve Ticaret A.Ş.';

export const test = base.extend({
  /** Translates into the language of the variant. */
  t: ({locale}, use) => use(createTranslator(locale.slice(0, 2)).t),

  /** Checks what is on screen, and saves it as `name` when SAVE_SCREENSHOTS is set. */
  auditScreen: ({page}, use, testInfo) =>
    use(async name => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      if (process.env.SAVE_SCREENSHOTS) {
        await page.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${testInfo.project.name.replace('screens-', '')}/${name}.png`,
        });
      }
      const problems = [
        ...(await page.evaluate(findLayoutProblems)),
        ...(await findAccessibilityProblems(page)),
      ];
      expect.soft(problems, name).toEqual([]);
    }),

  /** The demo firm's owner. Every tour shares that firm, so none may change it. */
  async demoOwner({browserName}, use) {
    const {token} = await createClient(send).create('/auth/sign-in', {
      email: DEMO_ACCOUNTS.owner,
      password: DEMO_PASSWORD,
    });
    await use(createClient(send, token));
  },

  /** {owner, ...sample firm} with the longest names and the largest amounts. */
  async extremeFirm({browserName}, use) {
    const owner = await signUpOwner(send, {name: LONG_NAME});
    const firm = await createSampleFirm(owner, getToday());
    await owner.patch(`/customers/${firm.customer.id}`, {
      title: LONG_NAME,
      phone: '0500 000 00 00',
      openingBalance: MAX_AMOUNT,
    });
    await owner.patch(`/drivers/${firm.driver.id}`, {
      name: 'Muhammed Abdurrahman Büyükkaraosmanoğlu',
    });
    const costs = [{kind: 'toll', amount: MAX_AMOUNT, paidBy: 'driver'}];
    const trip = await firm.createCompletedTrip({
      origin: 'Kahramanmaraş Organize Sanayi',
      destination: 'Afyonkarahisar',
      freightPrice: MAX_AMOUNT,
      costs,
    });
    await firm.createDebit({amount: MAX_AMOUNT});
    await firm.createCollection({amount: MAX_AMOUNT});
    await use({...firm, owner, trip});
  },
});
