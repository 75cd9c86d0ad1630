import {PassThrough} from 'node:stream';
import {MS_PER_DAY, MS_PER_MINUTE} from '@yolkasa/books/durations';
import {
  consumeQuota,
  getSentInviteQuota,
} from '../../../server/accounts/quotas.js';
import {startLongPoll} from '../../support/longPoll.js';
import {
  createEmail,
  signInUser,
  signUpOwner,
  signUpStaff,
  signUpUser,
} from '../../support/testClient.js';
import {setUpTestServer} from '../../support/testServer.js';
import {
  countStatuses,
  createWrongCode,
  repeatConcurrently,
} from '../../support/attempts.js';
import {waitUntil} from '../../support/waitUntil.js';

const testServer = setUpTestServer();
const {send, readCode} = testServer;
const INVALID_CODE = {
  status: 422,
  body: {fields: {code: {code: 'invalidCode'}}},
};

let owner;
beforeEach(async () => {
  owner = await signUpOwner(send);
});

async function inviteNewUser() {
  const invitee = await signUpUser(send);
  const {email} = invitee.user;
  const invite = await owner.create('/invites', {email});
  const acceptInvite = code => invitee.post('/invites/accept', {code});
  return {invitee, email, invite, acceptInvite, code: readCode(email)};
}

describe('invites', () => {
  test('an owner can send 50 a day', async () => {
    await repeatConcurrently(49, () =>
      consumeQuota(
        testServer.server.services,
        getSentInviteQuota(owner.user.uid),
      ),
    );
    await owner.create('/invites', {email: createEmail()});

    expect(await owner.post('/invites', {email: createEmail()})).toMatchObject({
      status: 429,
      body: {fields: {email: {code: 'tooManyInvites'}}},
    });
  });

  test('the invited user joins as staff', async () => {
    const {invitee, acceptInvite, code} = await inviteNewUser();

    expect(await acceptInvite(code)).toMatchObject({
      status: 200,
      body: {user: invitee.user, business: owner.business, role: 'staff'},
    });
    expect((await owner.read('/invites')).items).toEqual([]);
  });

  test('an invite is listed without its code', async () => {
    const {email, invite} = await inviteNewUser();

    expect(invite).toEqual({
      id: expect.any(String),
      email,
      status: 'pending',
      sentAt: '2027-05-20T09:00:00.000Z',
      expiresAt: '2027-05-27T09:00:00.000Z',
    });
    expect(await owner.read('/invites')).toEqual({items: [invite], next: null});
  });

  test('a code works only for its own address', async () => {
    const {code} = await inviteNewUser();
    const otherUser = await signUpUser(send);

    expect(await otherUser.post('/invites/accept', {code})).toMatchObject(
      INVALID_CODE,
    );
  });

  test('the code chooses between two inviting businesses', async () => {
    const {email, acceptInvite} = await inviteNewUser();
    const otherOwner = await signUpOwner(send);
    await otherOwner.create('/invites', {email});

    expect((await acceptInvite(readCode(email))).body.business.id).toBe(
      otherOwner.business.id,
    );
  });

  test('resending replaces the code and keeps one invite', async () => {
    const {email, invite, acceptInvite, code} = await inviteNewUser();
    await owner.create('/invites', {email: ` ${email.toUpperCase()} `});

    expect((await owner.read('/invites')).items).toEqual([invite]);
    expect(await acceptInvite(code)).toMatchObject(INVALID_CODE);
    expect((await acceptInvite(readCode(email))).status).toBe(200);
  });

  test('a withdrawn code is rejected', async () => {
    const {invite, acceptInvite, code} = await inviteNewUser();

    expect((await owner.delete(`/invites/${invite.id}`)).status).toBe(204);
    expect(await acceptInvite(code)).toMatchObject(INVALID_CODE);
  });

  test.each([
    [7 * MS_PER_DAY - 1, 200],
    [7 * MS_PER_DAY, 422],
  ])('a code used after %i ms gets %i', async (delayMs, status) => {
    const {acceptInvite, code} = await inviteNewUser();
    testServer.advanceTime(delayMs);

    expect((await acceptInvite(code)).status).toBe(status);
  });

  test('five wrong codes expire the invite', async () => {
    const {acceptInvite, code} = await inviteNewUser();
    await repeatConcurrently(5, () => acceptInvite(createWrongCode(code)));

    expect(await acceptInvite(code)).toMatchObject(INVALID_CODE);
    expect((await owner.read('/invites')).items).toMatchObject([
      {status: 'expired'},
    ]);
  });

  test('an address gets five of eight concurrent invites', async () => {
    const email = createEmail();
    const responses = await repeatConcurrently(8, () =>
      owner.post('/invites', {email}),
    );

    expect(countStatuses(responses)).toEqual({201: 5, 429: 3});
  });

  test('a member cannot be invited', async () => {
    expect(
      await owner.post('/invites', {email: owner.user.email}),
    ).toMatchObject({status: 409, body: {code: 'memberExists'}});
  });

  test("another business's owner cannot join", async () => {
    const otherOwner = await signUpOwner(send);
    const {email} = otherOwner.user;
    await owner.create('/invites', {email});

    expect(
      await otherOwner.post('/invites/accept', {code: readCode(email)}),
    ).toMatchObject({status: 409, body: {code: 'alreadyMember'}});
  });
});

describe('members', () => {
  let staff;
  const removeStaff = () => owner.delete(`/members/${staff.user.uid}`);
  beforeEach(async () => {
    testServer.advanceTime(MS_PER_DAY);
    staff = await signUpStaff(testServer, owner);
  });

  test('the list pages newest first', async () => {
    const firstPage = await owner.read('/members?limit=1');

    expect(firstPage.items).toEqual([
      {
        uid: staff.user.uid,
        email: staff.user.email,
        role: 'staff',
        joinedAt: '2027-05-21T09:00:00.000Z',
      },
    ]);
    expect(await owner.read(`/members?after=${firstPage.next}`)).toMatchObject({
      items: [{uid: owner.user.uid, role: 'owner'}],
      next: null,
    });
  });

  test('removal ends a waiting long poll with a 401', async () => {
    const poll = await startLongPoll(staff);
    await removeStaff();

    expect(await poll.readResponse()).toMatchObject({status: 401});
  });

  test('removal rejects a write whose body was still arriving', async () => {
    const body = new PassThrough();
    const pendingResponse = staff.post('/suppliers', body, {
      'content-type': 'application/json',
    });
    // The server reads the body only after authenticating.
    body.write('{"title":');
    await waitUntil(() => body.readableLength === 0);
    await removeStaff();
    testServer.advanceTime(MS_PER_MINUTE);
    body.end('"Usta Oto"}');

    expect((await pendingResponse).status).toBe(401);
  });

  test('a removed member signs in without a business', async () => {
    await removeStaff();
    const client = await signInUser(send, staff.user.email);

    expect(await client.read('/me')).toMatchObject({
      business: null,
      role: null,
    });
  });

  test('a removed member cannot rejoin with the used code', async () => {
    await removeStaff();
    const client = await signInUser(send, staff.user.email);

    expect(
      await client.post('/invites/accept', {code: readCode(staff.user.email)}),
    ).toMatchObject(INVALID_CODE);
  });

  test('the owner cannot be removed', async () => {
    expect(await owner.delete(`/members/${owner.user.uid}`)).toMatchObject({
      status: 409,
      body: {code: 'ownsBusiness'},
    });
  });
});
