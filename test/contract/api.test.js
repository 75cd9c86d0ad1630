// The HTTP contract. Every test runs against the real server and against the in-memory fake.
// The suites share this file so that the server starts once. Select one with, for example, `-t "fake paging"`.
import {setUpTestServer} from '../support/testServer.js';
import {setUpFakeBackend} from './fakeBackend.js';
import {defineAccessTests} from './suites/access.js';
import {defineAccountTests} from './suites/accounts.js';
import {defineAssistantTests} from './suites/assistant.js';
import {defineChangeFeedTests} from './suites/changeFeed.js';
import {defineChequeTests} from './suites/cheques.js';
import {defineCostLineTests} from './suites/costLines.js';
import {defineCostLineMergeTests} from './suites/costLineMerge.js';
import {defineDayTests} from './suites/days.js';
import {defineDeletionTests} from './suites/deletion.js';
import {defineEditTests} from './suites/edits.js';
import {defineFieldTests} from './suites/fields.js';
import {defineFigureTests} from './suites/figures.js';
import {defineFuelTests} from './suites/fuel.js';
import {defineHistoryTests} from './suites/history.js';
import {defineIdempotencyTests} from './suites/idempotency.js';
import {defineInvoiceTests} from './suites/invoices.js';
import {defineLimitTests} from './suites/limits.js';
import {defineMemberTests} from './suites/members.js';
import {definePagingTests} from './suites/paging.js';
import {defineParityTests} from './suites/parity.js';
import {definePostingTests} from './suites/postings.js';
import {defineRecordTests} from './suites/records.js';
import {defineSalaryTests} from './suites/salaries.js';
import {defineTripTests} from './suites/trips.js';

const BACKENDS = {server: setUpTestServer(), fake: setUpFakeBackend()};

const SUITES = {
  access: defineAccessTests,
  accounts: defineAccountTests,
  members: defineMemberTests,
  records: defineRecordTests,
  fields: defineFieldTests,
  limits: defineLimitTests,
  days: defineDayTests,
  paging: definePagingTests,
  idempotency: defineIdempotencyTests,
  edits: defineEditTests,
  'archiving and deleting': defineDeletionTests,
  postings: definePostingTests,
  trips: defineTripTests,
  'cost lines': defineCostLineTests,
  'cost line merge': defineCostLineMergeTests,
  fuel: defineFuelTests,
  cheques: defineChequeTests,
  invoices: defineInvoiceTests,
  salaries: defineSalaryTests,
  figures: defineFigureTests,
  'change feed': defineChangeFeedTests,
  history: defineHistoryTests,
  assistant: defineAssistantTests,
};

describe.each(Object.entries(BACKENDS))('%s', (backendName, backend) => {
  describe.each(Object.entries(SUITES))('%s', (suiteName, defineTests) => {
    defineTests(backend);
  });
});

describe('the server and the fake', () => {
  defineParityTests(BACKENDS);
});
