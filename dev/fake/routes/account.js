// The signed-in user's own account, and creating and deleting their business.
import {
  changePasswordSchema,
  confirmPasswordSchema,
  updateUserSchema,
} from '@yolkasa/books/accounts';
import {business} from '@yolkasa/books/records/business';
import {getProfile} from '../profile.js';
import {deleteEntries} from '../state.js';
import {createTenant} from '../tenants.js';
import {
  assertIsNotOwner,
  confirmPassword,
  leaveBusiness,
  listMembers,
  setPassword,
} from '../users.js';

function updateUser({state, user, body, today}) {
  user.language = body.language;
  return getProfile({state, user, today});
}

function changePassword({state, user, token, body}) {
  confirmPassword(user, body.password);
  setPassword(state, user, {password: body.newPassword, keptToken: token});
}

function deleteUser({state, user, body}) {
  confirmPassword(user, body.password);
  assertIsNotOwner(user);
  leaveBusiness(state, user);
  state.users.delete(user.id);
}

function createBusiness({
  state,
  user,
  body,
  timestamp,
  today,
  responseHeaders,
}) {
  const {changeLog} = createTenant(state, {
    owner: user,
    fields: body,
    timestamp,
  });
  responseHeaders.revision = changeLog.length;
  return getProfile({state, user, today}).business;
}

function deleteBusiness({state, user, tenant, body}) {
  confirmPassword(user, body.password);
  listMembers(state, tenant.id).forEach(member => leaveBusiness(state, member));
  deleteEntries(state.invites, invite => invite.businessId === tenant.id);
  state.tenants.delete(tenant.id);
}

export const accountRoutes = [
  {method: 'GET', path: '/me', access: 'user', handle: getProfile},
  {
    method: 'PATCH',
    path: '/me',
    access: 'user',
    bodySchema: updateUserSchema,
    handle: updateUser,
  },
  {
    method: 'POST',
    path: '/me/password',
    access: 'user',
    status: 204,
    bodySchema: changePasswordSchema,
    handle: changePassword,
  },
  {
    method: 'DELETE',
    path: '/me',
    access: 'user',
    status: 204,
    bodySchema: confirmPasswordSchema,
    handle: deleteUser,
  },
  {
    method: 'POST',
    path: '/business',
    access: 'user',
    status: 201,
    bodySchema: business.schema,
    handle: createBusiness,
  },
  {
    method: 'DELETE',
    path: '/business',
    permission: 'deleteBusiness',
    status: 204,
    bodySchema: confirmPasswordSchema,
    handle: deleteBusiness,
  },
];
