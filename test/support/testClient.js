// An API client for tests. `send({method, path, body, headers})` returns {status, headers, body}.
import {randomBytes, randomUUID} from 'node:crypto';

export const PASSWORD = 'correct horse battery';
export const BUSINESS_FIELDS = {
  name: 'Test Nakliyat',
  taxNo: '4540536920',
  taxOffice: 'Bornova',
  defaultVat: 20,
};

export const createEmail = () => `${randomUUID()}@test.example`;

/** A forwarded address from the IPv6 documentation range, so that each test has its own rate limit. */
export const createClientAddress = () =>
  `2001:db8:${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}::1`;

export function createClient(send, token) {
  const defaultHeaders = {
    'x-forwarded-for': createClientAddress(),
    ...(token && {authorization: `Bearer ${token}`}),
  };
  const createMethod = method => (path, body, headers) =>
    send({method, path, body, headers: {...defaultHeaders, ...headers}});
  const post = createMethod('POST');
  const get = createMethod('GET');

  const requireSuccess = method => async (path, fields) => {
    const {status, body} = await method(path, fields);
    if (status >= 300) {
      throw new Error(`${path} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  };

  return {
    token,
    get,
    post,
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    /** GET that returns the body and throws on failure. */
    read: requireSuccess(get),
    /** POST that returns the body and throws on failure. */
    create: requireSuccess(post),
  };
}

export async function signUpUser(send, email = createEmail()) {
  const {token, user} = await createClient(send).create('/auth/sign-up', {
    email,
    password: PASSWORD,
  });
  return {...createClient(send, token), user};
}

export async function signUpOwner(send, businessFields) {
  const client = await signUpUser(send);
  return {
    ...client,
    business: await client.create('/business', {
      ...BUSINESS_FIELDS,
      ...businessFields,
    }),
  };
}
