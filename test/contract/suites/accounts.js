import {
  BUSINESS_FIELDS,
  createClient,
  createEmail,
  PASSWORD,
  signUpUser,
} from '../../support/testClient.js';
import {expectFieldError, expectRefusal} from '../firm.js';

const NEW_PASSWORD = 'another long password';

export function defineAccountTests({send, setTime, readCode}) {
  let client;
  let email;
  const postAuth = (name, body) =>
    createClient(send).post(`/auth/${name}`, {email, ...body});
  const resetPassword = () =>
    postAuth('reset', {code: readCode(email), password: NEW_PASSWORD});

  beforeEach(async () => {
    email = createEmail();
    client = await signUpUser(send, email);
  });

  test('signing up answers 201 with a token and the normalized e-mail address', async () => {
    const response = await postAuth('sign-up', {
      email: ` INFO-${email} `,
      password: PASSWORD,
    });
    expect(response).toMatchObject({
      status: 201,
      body: {token: expect.any(String), user: {email: `info-${email}`}},
    });
  });

  test('an e-mail address in use gets 409', async () => {
    expectRefusal(
      await postAuth('sign-up', {password: PASSWORD}),
      409,
      'emailInUse',
    );
  });

  test('signing in answers 200 with the user', async () => {
    expect(await postAuth('sign-in', {password: PASSWORD})).toMatchObject({
      status: 200,
      body: {user: client.user},
    });
  });

  test.each([
    {password: 'wrong'},
    {email: 'nobody@test.example', password: PASSWORD},
  ])('signing in with %j gets 401', async body => {
    expectRefusal(await postAuth('sign-in', body), 401, 'invalidCredentials');
  });

  test('signing out revokes the token', async () => {
    expect((await client.post('/auth/sign-out')).status).toBe(204);
    expectRefusal(await client.get('/me'), 401, 'unauthorized');
  });

  test('a new user has no business or role', async () => {
    expect(await client.read('/me')).toEqual({
      user: client.user,
      business: null,
      role: null,
    });
  });

  test('the language can be changed', async () => {
    await client.patch('/me', {language: 'en'});
    expect((await client.read('/me')).user.language).toBe('en');
  });

  test('a reset request for an unknown address answers 202', async () => {
    expect(
      (await postAuth('reset-request', {email: createEmail()})).status,
    ).toBe(202);
  });

  test('the mailed reset code sets a new password', async () => {
    await postAuth('reset-request');
    expect(await resetPassword()).toMatchObject({
      status: 200,
      body: {user: client.user},
    });
    expect((await postAuth('sign-in', {password: NEW_PASSWORD})).status).toBe(
      200,
    );
  });

  test('a reset code works once', async () => {
    await postAuth('reset-request');
    await resetPassword();
    expectFieldError(await resetPassword(), 'code', 'invalidCode');
  });

  test('a reset code expires after 15 minutes', async () => {
    await postAuth('reset-request');
    setTime('2027-05-20T09:15:00Z');
    expectFieldError(await resetPassword(), 'code', 'invalidCode');
  });

  test('the password can be changed', async () => {
    expect(
      (
        await client.post('/me/password', {
          password: PASSWORD,
          newPassword: NEW_PASSWORD,
        })
      ).status,
    ).toBe(204);
    expect((await postAuth('sign-in', {password: NEW_PASSWORD})).status).toBe(
      200,
    );
  });

  test('a wrong confirming password gets 422', async () => {
    expectFieldError(
      await client.delete('/me', {password: 'wrong'}),
      'password',
      'wrongPassword',
    );
  });

  test('a deleted account cannot sign in', async () => {
    expect((await client.delete('/me', {password: PASSWORD})).status).toBe(204);
    expect((await postAuth('sign-in', {password: PASSWORD})).status).toBe(401);
  });

  describe('with a business', () => {
    let createResponse;

    beforeEach(async () => {
      createResponse = await client.post('/business', BUSINESS_FIELDS);
    });

    test('its creator is its owner', async () => {
      expect(createResponse).toMatchObject({
        status: 201,
        body: BUSINESS_FIELDS,
      });
      expect(await client.read('/me')).toEqual({
        user: client.user,
        business: createResponse.body,
        role: 'owner',
      });
    });

    test('a second business gets 409', async () => {
      expectRefusal(
        await client.post('/business', BUSINESS_FIELDS),
        409,
        'alreadyMember',
      );
    });

    test('the owner can edit it', async () => {
      const fields = {invoicePrefix: 'NAK', nextInvoiceNo: 40};
      await client.patch('/business', fields);
      expect((await client.read('/me')).business).toMatchObject(fields);
    });

    test("the owner's account cannot be deleted first", async () => {
      expectRefusal(
        await client.delete('/me', {password: PASSWORD}),
        409,
        'ownsBusiness',
      );
    });

    test('deleting it revokes the token', async () => {
      expect(
        (await client.delete('/business', {password: PASSWORD})).status,
      ).toBe(204);
      expectRefusal(await client.get('/me'), 401, 'unauthorized');
    });
  });
}
