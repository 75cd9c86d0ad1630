// Accounts, their sessions and their membership of a business.
import {
  createFieldError,
  createStateError,
  DomainError,
} from '@yolkasa/books/errors';
import {v4 as createId, v5 as createNameBasedId} from 'uuid';
import {deleteEntries, filterValues} from './state.js';

const NO_MEMBERSHIP = {businessId: null, role: null, joinedAt: null};

// Not a password hash fit for a server. It only keeps the typed text out of the browser's storage.
const hashPassword = (userId, password) =>
  createNameBasedId(password.normalize(), userId);

export const toPublicUser = ({id, email, language}) => ({
  uid: id,
  email,
  language,
});

export const findUserByEmail = (state, email) =>
  filterValues(state.users, user => user.email === email)[0];

export const listMembers = (state, businessId) =>
  filterValues(state.users, user => user.businessId === businessId);

export function createUser(state, {email, password, language = 'tr'}) {
  if (findUserByEmail(state, email)) {
    throw createStateError('email', 'emailInUse');
  }
  const id = createId();
  const user = {
    id,
    email,
    passwordHash: hashPassword(id, password),
    language,
    resetCode: null,
    ...NO_MEMBERSHIP,
  };
  state.users.set(id, user);
  return user;
}

export const isPasswordCorrect = (user, password) =>
  user.passwordHash === hashPassword(user.id, password);

export function confirmPassword(user, password) {
  if (!isPasswordCorrect(user, password)) {
    throw createFieldError('password', 'wrongPassword');
  }
}

/** Returns {token, user}. */
export function startSession(state, user, language = user.language) {
  const token = createId();
  user.language = language;
  state.sessions.set(token, user.id);
  return {token, user: toPublicUser(user)};
}

/** Returns the user of `token`, or throws a 401. */
export function authenticateToken(state, token) {
  if (!state.sessions.has(token)) {
    throw new DomainError('unauthorized');
  }
  return state.users.get(state.sessions.get(token));
}

const revokeSessions = (state, user, keptToken) =>
  deleteEntries(
    state.sessions,
    (userId, token) => userId === user.id && token !== keptToken,
  );

/** Replaces the password, and ends any reset code and every session except `keptToken`. */
export function setPassword(state, user, {password, keptToken}) {
  user.passwordHash = hashPassword(user.id, password);
  user.resetCode = null;
  revokeSessions(state, user, keptToken);
}

export function assertHasNoBusiness(user) {
  if (user.businessId) {
    throw new DomainError('alreadyMember');
  }
}

/** `membership` is {businessId, role, joinedAt}. */
export function joinBusiness(user, membership) {
  assertHasNoBusiness(user);
  Object.assign(user, membership);
}

/** Also signs the user out everywhere. */
export function leaveBusiness(state, user) {
  Object.assign(user, NO_MEMBERSHIP);
  revokeSessions(state, user);
}

export function assertIsNotOwner(user) {
  if (user.role === 'owner') {
    throw new DomainError('ownsBusiness');
  }
}
