// A valid request for every registered route. A route that needs an id, a query or a body must have one here.
import {stringify} from 'node:querystring';
import {RECORD_TYPES} from '@yolkasa/books/records/index';
import {validateFields} from '@yolkasa/books/validation';
import {listRoutes} from '../../../dev/apiReference/routeSchemas.js';
import {
  BUSINESS_FIELDS,
  createClientAddress,
  createEmail,
  PASSWORD,
  signUpStaff,
} from '../../support/testClient.js';
import {TODAY} from '../../support/testServer.js';

const TURN_FIELDS = {text: 'cash balance', language: 'en'};
const QUERIES = {'GET /v1/reports': {group: 'day', from: TODAY, to: TODAY}};

/** Adds one of everything to `firm`, and returns the ids by the first segment of their path. */
export async function createResources(testServer, firm) {
  const ids = {
    members: (await signUpStaff(testServer, firm)).user.uid,
    invites: (await firm.create('/invites', {email: createEmail()})).id,
    assistant: (await firm.create('/assistant/turns', TURN_FIELDS)).id,
  };
  for (const type of Object.keys(RECORD_TYPES)) {
    ids[type] = (await firm.createRecord(type)).id;
  }
  await firm.patch(
    `/trips/${ids.trips}`,
    {costs: [{kind: 'toll', amount: 100}]},
    {'idempotency-key': 'add-toll'},
  );
  return ids;
}

function createBodies({user: {email}, validFields}) {
  const password = PASSWORD;
  const bodies = {
    'POST /v1/auth/sign-up': {email: createEmail(), password},
    'POST /v1/auth/sign-in': {email, password},
    'POST /v1/auth/reset-request': {email},
    'POST /v1/auth/reset': {email: createEmail(), password, code: '123456'},
    'PATCH /v1/me': {language: 'en'},
    'DELETE /v1/me': {password},
    'POST /v1/me/password': {password, newPassword: password},
    'POST /v1/business': BUSINESS_FIELDS,
    'PATCH /v1/business': {name: 'Yeni Nakliyat'},
    'DELETE /v1/business': {password},
    'POST /v1/invites': {email: createEmail()},
    'POST /v1/invites/accept': {code: '123456'},
    'POST /v1/trips/:id/complete': {date: TODAY},
    'POST /v1/changes/unknown-versions': {versions: []},
    'POST /v1/assistant/turns': TURN_FIELDS,
  };
  for (const [type, fields] of Object.entries(validFields)) {
    bodies[`POST /v1/${type}`] = fields;
    bodies[`PATCH /v1/${type}/:id`] = fields;
  }
  return bodies;
}

/** Returns the routes of listRoutes, each with the `id`, `query` and `body` of a request about `firm`. */
export async function createSampleRequests(testServer, firm) {
  const ids = await createResources(testServer, firm);
  const bodies = createBodies(firm);
  return listRoutes(testServer.server).map(route => {
    const {name, url, querySchema, bodySchema} = route;
    const sample = {
      ...route,
      id: ids[url.split('/')[2]],
      query: QUERIES[name] ?? {},
      body: bodies[name],
    };
    if (
      (url.includes(':') && !sample.id) ||
      (bodySchema && !sample.body) ||
      (querySchema && validateFields(querySchema, sample.query).errors)
    ) {
      throw new Error(`${name} has no valid sample in sampleRequests.js.`);
    }
    return sample;
  });
}

/** Sends a sample as the holder of `token`. `rawBody` replaces its JSON body. Returns {status, headers, text}. */
export async function sendSample(
  {server},
  {method, url, id, query, body, rawBody, headers},
  token,
) {
  const response = await server.inject({
    method,
    url: `${url.replace(/:\w+/, () => id)}?${stringify(query)}`,
    body: rawBody ?? JSON.stringify(body),
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': createClientAddress(),
      ...(token && {authorization: `Bearer ${token}`}),
      ...headers,
    },
  });
  return {
    status: response.statusCode,
    headers: response.headers,
    text: response.body,
  };
}
