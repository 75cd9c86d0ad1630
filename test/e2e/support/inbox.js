// Reads the mail that the server delivered over SMTP to the development inbox.
import {findMailedCode, signUpStaff} from '../../support/testClient.js';
import {expect, send} from './fixtures.js';

async function fetchCode(email) {
  const response = await fetch(`${process.env.TEST_PREVIEW_URL}/dev/mails`);
  return findMailedCode(await response.json(), email);
}

/** Waits for a mail to `email` and returns its code. */
export async function readCode(email) {
  await expect.poll(() => fetchCode(email)).toBeDefined();
  return fetchCode(email);
}

/** Returns the API client of a new staff member of `owner`'s business. */
export const addStaff = (owner, email) =>
  signUpStaff({send, readCode}, owner, email);
