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

async function authenticateUser(send, path, email) {
  const {token, user} = await createClient(send).create(path, {
    email,
    password: PASSWORD,
  });
  return {...createClient(send, token), user};
}

export const signUpUser = (send, email = createEmail()) =>
  authenticateUser(send, '/auth/sign-up', email);

/** Returns a client with another session of an existing user. */
export const signInUser = (send, email) =>
  authenticateUser(send, '/auth/sign-in', email);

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

/** Returns the code in the latest of `mails` that went to `email`, if any. */
export const findMailedCode = (mails, email) =>
  mails.findLast(mail => mail.to === email)?.text.match(/^\d{6}$/m)[0];

/** Invites a new user into `owner`'s business and returns their client. Pass a testServer, or {send, readCode}. */
export async function signUpStaff({send, readCode}, owner, email) {
  const client = await signUpUser(send, email);
  await owner.create('/invites', {email: client.user.email});
  const {business} = await client.create('/invites/accept', {
    code: await readCode(client.user.email),
  });
  return {...client, business};
}
