import {test as base, expect} from '@playwright/test';
import {toDay} from '@yolkasa/books/days';
import {createHttpTransport} from '../../support/httpTransport.js';
import {createSampleFirm} from '../../support/sampleRecords.js';
import {createClientAddress, signUpOwner} from '../../support/testClient.js';
import {createApp} from './app.js';

export {expect};

export const send = request =>
  createHttpTransport(process.env.TEST_API_URL)(request);

export const getToday = () => toDay(Date.now());

export const test = base.extend({
  extraHTTPHeaders: ({browserName}, use) =>
    use({'x-forwarded-for': createClientAddress()}),

  /** The app on one phone. The test fails on any console error, which includes a missing translation. */
  async app({page}, use) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    // Chromium logs every failed request itself, and tests provoke those on purpose.
    page.on(
      'console',
      message =>
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource') &&
        errors.push(message.text()),
    );
    await use(createApp(page));
    expect(errors).toEqual([]);
  },

  /** An API client for the owner of a new, empty business. */
  owner: async ({browserName}, use) => use(await signUpOwner(send)),

  /** The owner's business with one vehicle, driver and customer. */
  firm: async ({owner}, use) => use(await createSampleFirm(owner, getToday())),
});
