// Damages one part of each route's valid request at a time.
import {createRandom} from '../../../dev/demo/random.js';
import {setUpFirm} from '../../contract/firm.js';
import {readBusinessRows} from '../../support/businessRows.js';
import {setUpTestServer} from '../../support/testServer.js';
import {createSampleRequests, sendSample} from './sampleRequests.js';

const SEED = Number(process.env.TEST_SEED ?? 624);

const VALID_LINES = {
  costs: {
    id: '00000000-0000-4000-8000-000000000000',
    kind: 'toll',
    amount: 100,
  },
  lines: {description: 'Nakliye', qty: 1, unitPrice: 100},
};

// Comparing it or converting it to a string throws a TypeError.
const SHADOWING_OBJECT = {toString: 1, valueOf: 1};

// No field accepts any of these.
const INVALID_VALUES = [
  '\ud800',
  'x'.repeat(5000),
  '9'.repeat(5000),
  1e308,
  -1e15,
  1e-7,
  [[]],
  [null],
  [{id: {}}],
  {},
  {toString: 1, valueOf: 1},
  {length: 1e9},
];
const INVALID_QUERY_VALUES = [
  'x'.repeat(5000),
  '-1',
  '1e400',
  '2027-02-30',
  "' or 1=1 --",
  ['1', '2'],
];
const INVALID_IDS = ['%00', '%E0%A4%A', 'x'.repeat(200), "1'%20or%201=1"];
const UNREADABLE_BODIES = {
  truncated: {rawBody: '{"note":'},
  'raw NUL': {rawBody: '{"note":"\0"}'},
  'deep arrays': {rawBody: '['.repeat(20_000) + ']'.repeat(20_000)},
  'deep objects': {
    rawBody: `${'{"base":'.repeat(20_000)}1${'}'.repeat(20_000)}`,
  },
  'prototype key': {rawBody: '{"__proto__":{"role":"owner"}}'},
  'too many values': {rawBody: JSON.stringify({lines: Array(10_000).fill(0)})},
  'over 1 MB': {rawBody: JSON.stringify({note: 'x'.repeat(2 ** 20)})},
  XML: {rawBody: '<a/>', headers: {'content-type': 'text/xml'}},
  'broken multipart': {
    rawBody: '--a',
    headers: {'content-type': 'multipart/form-data'},
  },
};

const listKeys = schema => Object.keys(schema?.describe().keys ?? {});

const listLineFields = schema =>
  Object.entries(schema?.describe().keys ?? {}).flatMap(([listName, {items}]) =>
    Object.keys(items?.[0].keys ?? {}).map(key => ({listName, key})),
  );

// Each returns the overrides of a sample that make it malformed.
const MUTATIONS = {
  'path ids': ({url}) =>
    url.includes(':') ? INVALID_IDS.map(id => ({id})) : [],

  'query values': ({query, querySchema}, random) =>
    listKeys(querySchema).flatMap(key =>
      ['a\0b', random.pickItem(INVALID_QUERY_VALUES)].map(value => ({
        query: {...query, [key]: value},
      })),
    ),

  'unreadable bodies': ({method}) =>
    method === 'GET' ? [] : Object.values(UNREADABLE_BODIES),

  'bodies of the wrong shape': ({body}) =>
    body ? [{body: [body]}, {body: 'text'}, {body: {...body, 'a\0b': 1}}] : [],

  'line values': ({method, body, bodySchema}) =>
    listLineFields(bodySchema).flatMap(({listName, key}) =>
      ['a\0b', SHADOWING_OBJECT].map(value => {
        const lines = {[listName]: [{...VALID_LINES[listName], [key]: value}]};
        return {
          body: {
            ...body,
            ...lines,
            base: method === 'PATCH' ? lines : undefined,
          },
        };
      }),
    ),

  'field values': ({body, bodySchema}, random) =>
    listKeys(bodySchema).flatMap(key =>
      ['a\0b', random.pickItem(INVALID_VALUES)].map(value => ({
        body: {...body, [key]: value},
      })),
    ),

  'field values with a base': ({method, bodySchema}, random) =>
    listKeys(method === 'PATCH' ? bodySchema : undefined).map(key => ({
      body: {
        [key]: random.pickItem(INVALID_VALUES),
        base: {[key]: random.pickItem(INVALID_VALUES)},
      },
    })),
};

const testServer = setUpTestServer();
const firm = setUpFirm(testServer);

async function readStoredRows() {
  const {db} = testServer;
  const {uid, email} = firm.user;
  return {
    ...(await readBusinessRows(db, firm.business.id)),
    users: await db('users').where({email}),
    resetCodes: await db('resetCodes').where({email}),
    sessions: await db('sessions').where({userId: uid}),
  };
}

// A 401, 403 or 429 would mean that the input was never examined.
const isClearRejection = ({status, headers, text}) =>
  [400, 404, 410, 413, 415, 422].includes(status) &&
  headers['yolkasa-api'] === '1' &&
  /^\{"code":"\w+","message":"/.test(text);

test.each(Object.keys(MUTATIONS))(
  'every route rejects malformed input and saves nothing: %s',
  async kind => {
    const random = createRandom(SEED);
    const samples = await createSampleRequests(testServer, firm);
    const requests = samples.flatMap(sample =>
      MUTATIONS[kind](sample, random).map(mutation => ({sample, mutation})),
    );
    const rows = await readStoredRows();
    const failures = [];

    for (const {sample, mutation} of requests) {
      const response = await sendSample(
        testServer,
        {...sample, ...mutation},
        firm.token,
      );
      if (!isClearRejection(response)) {
        failures.push(
          `${sample.name} ${JSON.stringify(mutation).slice(0, 300)} got ${response.status}`,
        );
      }
    }

    expect(requests.length).toBeGreaterThan(30);
    expect(failures).toEqual([]);
    expect(await readStoredRows()).toEqual(rows);
  },
);

test.each(['not an address', 'fe80::1%eth0', '::ffff:192.0.2.1', ','])(
  'X-Forwarded-For %j does not break signing in',
  async address => {
    const response = await firm.post(
      '/auth/sign-in',
      {email: firm.user.email, password: 'wrong'},
      {'x-forwarded-for': address},
    );

    expect(response.status).toBe(401);
  },
);
