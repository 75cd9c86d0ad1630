import {randomUUID} from 'node:crypto';
import {
  signUpOwner,
  signUpStaff,
  signUpUser,
} from '../../support/testClient.js';
import {expectFieldError, expectRefusal} from '../firm.js';

export function defineMemberTests(backend) {
  const {send, readCode, setTime} = backend;
  let owner;

  beforeEach(async () => {
    owner = await signUpOwner(send);
  });

  describe('an invite', () => {
    let invitee;
    let invite;
    const acceptInvite = (client = invitee, code = readCode(invite.email)) =>
      client.post('/invites/accept', {code});

    beforeEach(async () => {
      invitee = await signUpUser(send);
      invite = await owner.create('/invites', {email: invitee.user.email});
    });

    test('is listed without its code', async () => {
      expect((await owner.read('/invites')).items).toEqual([
        {
          id: invite.id,
          email: invitee.user.email,
          status: 'pending',
          sentAt: '2027-05-20T09:00:00.000Z',
          expiresAt: '2027-05-27T09:00:00.000Z',
        },
      ]);
    });

    test('makes its recipient staff', async () => {
      expect((await acceptInvite()).body).toEqual({
        user: invitee.user,
        business: owner.business,
        role: 'staff',
      });
    });

    test('cannot be accepted from another address', async () => {
      expectFieldError(
        await acceptInvite(await signUpUser(send)),
        'code',
        'invalidCode',
      );
    });

    test('cannot be accepted once withdrawn', async () => {
      expect((await owner.delete(`/invites/${invite.id}`)).status).toBe(204);
      expectFieldError(await acceptInvite(), 'code', 'invalidCode');
    });

    test('cannot be accepted after five wrong codes', async () => {
      const wrongCode =
        readCode(invite.email) === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt++) {
        await acceptInvite(invitee, wrongCode);
      }
      expectFieldError(await acceptInvite(), 'code', 'invalidCode');
    });
  });

  describe('a staff member', () => {
    let staff;

    beforeEach(async () => {
      setTime('2027-05-20T10:00:00Z');
      staff = await signUpStaff(backend, owner);
    });

    test('is listed before the owner, who joined earlier', async () => {
      const {uid, email} = staff.user;
      expect((await owner.read('/members')).items).toEqual([
        {uid, email, role: 'staff', joinedAt: '2027-05-20T10:00:00.000Z'},
        expect.objectContaining({uid: owner.user.uid, role: 'owner'}),
      ]);
    });

    test("writes to the owner's books", async () => {
      const customer = await staff.create('/customers', {title: 'Ege Gıda'});
      expect((await owner.read('/customers')).items).toEqual([customer]);
    });

    test("gets 403 from each of the owner's routes", async () => {
      const id = randomUUID();
      const responses = await Promise.all([
        staff.post(`/invoices/${id}/void`),
        staff.get('/members'),
        staff.delete(`/members/${id}`),
        staff.get('/invites'),
        staff.post('/invites'),
        staff.delete(`/invites/${id}`),
        staff.patch('/business'),
        staff.delete('/business'),
        staff.get('/history'),
      ]);
      expect(responses).toMatchObject(
        Array(9).fill({status: 403, body: {code: 'forbidden'}}),
      );
    });

    test('gets 401 once removed', async () => {
      expect((await owner.delete(`/members/${staff.user.uid}`)).status).toBe(
        204,
      );
      expectRefusal(await staff.get('/customers'), 401, 'unauthorized');
    });

    test('cannot be removed by another business', async () => {
      const otherOwner = await signUpOwner(send);
      expectRefusal(
        await otherOwner.delete(`/members/${staff.user.uid}`),
        404,
        'notFound',
      );
    });
  });
}
