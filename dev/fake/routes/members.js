import {
  acceptInviteSchema,
  codeRequestSchema,
  INVITE_LIFETIME_DAYS,
} from '@yolkasa/books/accounts';
import {createStateError, DomainError} from '@yolkasa/books/errors';
import {MS_PER_DAY} from '@yolkasa/books/durations';
import {v4 as createId} from 'uuid';
import {pageQuerySchema} from '../../../server/http/pagination.js';
import {createInviteMail} from '../../../server/mail/codeMails.js';
import {createCode, isCodeUsable, verifyCode} from '../codes.js';
import {getPage} from '../pagination.js';
import {getProfile} from '../profile.js';
import {filterValues} from '../state.js';
import {
  assertHasNoBusiness,
  assertIsNotOwner,
  findUserByEmail,
  joinBusiness,
  leaveBusiness,
  listMembers,
} from '../users.js';

const SORT_COLUMNS = ['enteredAt', 'id'];

const listInvites = (state, businessId) =>
  filterValues(state.invites, invite => invite.businessId === businessId);

function toPublicInvite(invite, timestamp) {
  const {id, email, sentAt, expiresAt} = invite;
  const status = isCodeUsable(invite, timestamp) ? 'pending' : 'expired';
  return {id, email, sentAt, expiresAt, status};
}

/** Returns the user or invite with `id`, or throws a 404 unless it belongs to `tenant`. */
function getOwnedEntry(map, {tenant, id}) {
  const entry = map.get(id);
  if (entry?.businessId !== tenant.id) {
    throw new DomainError('notFound');
  }
  return entry;
}

function getMemberPage({state, tenant, query}) {
  const members = listMembers(state, tenant.id).map(
    ({id, email, role, joinedAt}) => ({uid: id, email, role, joinedAt}),
  );
  return getPage(members, query, {
    sortColumns: SORT_COLUMNS,
    getSortKey: ({joinedAt, uid}) => ({enteredAt: joinedAt, id: uid}),
  });
}

function removeMember({state, tenant, id}) {
  const member = getOwnedEntry(state.users, {tenant, id});
  assertIsNotOwner(member);
  leaveBusiness(state, member);
}

function getInvitePage({state, tenant, query, timestamp}) {
  const invites = listInvites(state, tenant.id).map(invite =>
    toPublicInvite(invite, timestamp),
  );
  return getPage(invites, query, {
    sortColumns: SORT_COLUMNS,
    getSortKey: ({sentAt, id}) => ({enteredAt: sentAt, id}),
  });
}

async function sendInvite({
  state,
  mailer,
  tenant,
  books,
  user,
  body,
  timestamp,
}) {
  const {email} = body;
  const invitee = findUserByEmail(state, email);
  if (invitee?.businessId === tenant.id) {
    throw createStateError('email', 'memberExists');
  }
  const earlierInvite = listInvites(state, tenant.id).find(
    other => other.email === email,
  );
  const invite = {
    id: earlierInvite?.id ?? createId(),
    businessId: tenant.id,
    email,
    sentAt: new Date(timestamp).toISOString(),
    ...createCode(timestamp, INVITE_LIFETIME_DAYS * MS_PER_DAY),
  };
  await mailer.sendMail(
    createInviteMail({
      email,
      code: invite.code,
      language: invitee?.language ?? body.language ?? user.language,
      businessName: books.get('business').name,
      inviterEmail: user.email,
    }),
  );
  state.invites.set(invite.id, invite);
  return toPublicInvite(invite, timestamp);
}

function withdrawInvite({state, tenant, id}) {
  const invite = getOwnedEntry(state.invites, {tenant, id});
  state.invites.delete(invite.id);
}

function acceptInvite({state, user, body, timestamp, today}) {
  assertHasNoBusiness(user);
  const {id, businessId} = verifyCode(
    filterValues(state.invites, invite => invite.email === user.email),
    body.code,
    timestamp,
  );
  state.invites.delete(id);
  joinBusiness(user, {
    businessId,
    role: 'staff',
    joinedAt: new Date(timestamp).toISOString(),
  });
  return getProfile({state, user, today});
}

const ownerRoutes = [
  {
    method: 'GET',
    path: '/members',
    querySchema: pageQuerySchema,
    handle: getMemberPage,
  },
  {method: 'DELETE', path: '/members/:id', status: 204, handle: removeMember},
  {
    method: 'GET',
    path: '/invites',
    querySchema: pageQuerySchema,
    handle: getInvitePage,
  },
  {
    method: 'POST',
    path: '/invites',
    status: 201,
    bodySchema: codeRequestSchema,
    handle: sendInvite,
  },
  {method: 'DELETE', path: '/invites/:id', status: 204, handle: withdrawInvite},
];

export const memberRoutes = [
  ...ownerRoutes.map(route => ({...route, permission: 'manageMembers'})),
  {
    method: 'POST',
    path: '/invites/accept',
    access: 'user',
    bodySchema: acceptInviteSchema,
    handle: acceptInvite,
  },
];
