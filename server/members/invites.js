import {randomUUID} from 'node:crypto';
import {INVITE_LIFETIME_DAYS, MAX_CODE_ATTEMPTS} from '@yolkasa/books/accounts';
import {toDay} from '@yolkasa/books/days';
import {createStateError, DomainError} from '@yolkasa/books/errors';
import {MS_PER_DAY} from '@yolkasa/books/durations';
import {consumeCode, createCode, verifyCode} from '../accounts/codes.js';
import {
  consumeQuota,
  getMailedCodeQuota,
  getSentInviteQuota,
  refundQuota,
} from '../accounts/quotas.js';
import {findUserByEmail, lockUser} from '../accounts/users.js';
import {lockBusiness} from '../business/businessRepository.js';
import {createInviteMail} from '../mail/codeMails.js';
import {deliverMail} from '../mail/deliverMail.js';
import {insertMember, queryMembers} from './members.js';

export const toPublicInvite = (
  {id, email, sentAt, expiresAt, attemptCount},
  now,
) => ({
  id,
  email,
  sentAt,
  expiresAt,
  status:
    Date.parse(expiresAt) > now && attemptCount < MAX_CODE_ATTEMPTS
      ? 'pending'
      : 'expired',
});

const saveInvite = ({db, clock}, {businessId, email, ...codeColumns}) =>
  db.transaction(async transaction => {
    await lockBusiness(transaction, businessId, toDay(clock.now()));
    const columns = {...codeColumns, sentAt: new Date(clock.now())};
    const [invite] = await transaction('invites')
      .insert({id: randomUUID(), businessId, email, ...columns}, '*')
      .onConflict(['businessId', 'email'])
      .merge(columns);
    return invite;
  });

/** Mails a new code, which replaces any earlier one. When the mail fails, the earlier code keeps working. */
export async function sendInvite(services, {session, body, log}) {
  const {db, clock, mailer} = services;
  const {businessId, businessName} = session;
  const {email} = body;
  if (await queryMembers(db, businessId).where({email}).first('userId')) {
    throw createStateError('email', 'memberExists');
  }
  const senderUseId = await consumeQuota(
    services,
    getSentInviteQuota(session.userId),
  );
  const recipientUseId = await consumeQuota(
    services,
    getMailedCodeQuota(email),
  );
  const {code, columns} = await createCode(
    clock,
    INVITE_LIFETIME_DAYS * MS_PER_DAY,
  );
  const invitee = await findUserByEmail(db, email);
  const mail = createInviteMail({
    email,
    code,
    language: invitee?.language ?? body.language ?? session.language,
    businessName,
    inviterEmail: session.email,
  });
  if (!(await deliverMail(mailer, mail, log))) {
    await refundQuota(db, senderUseId);
    await refundQuota(db, recipientUseId);
    throw new DomainError('mailUnavailable');
  }
  return saveInvite(services, {businessId, email, ...columns});
}

/** Makes the user a staff member of the business that mailed `code` to their address. Returns the membership. */
export async function acceptInvite(services, session, code) {
  if (session.businessId) {
    throw new DomainError('alreadyMember');
  }
  const invite = await verifyCode(services, 'invites', {
    email: session.email,
    code,
  });
  const member = {
    businessId: invite.businessId,
    userId: session.userId,
    role: 'staff',
    joinedAt: new Date(services.clock.now()),
  };
  await services.db.transaction(async transaction => {
    await lockUser(transaction, {id: member.userId});
    // Waits for a concurrent deletion of the business, which also deletes the invite.
    await transaction('businesses').where({id: member.businessId}).forShare();
    await consumeCode(transaction, 'invites', invite);
    await insertMember(transaction, member);
  });
  return member;
}
