import {
  codeRequestSchema,
  RESET_CODE_LIFETIME_MINUTES,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@yolkasa/books/accounts';
import {DomainError} from '@yolkasa/books/errors';
import {MS_PER_MINUTE} from '@yolkasa/books/durations';
import {createResetMail} from '../../../server/mail/codeMails.js';
import {createCode, verifyCode} from '../codes.js';
import {
  createUser,
  findUserByEmail,
  isPasswordCorrect,
  setPassword,
  startSession,
} from '../users.js';

function signIn({state, body: {email, password, language}}) {
  const user = findUserByEmail(state, email);
  if (!user || !isPasswordCorrect(user, password)) {
    throw new DomainError('invalidCredentials');
  }
  return startSession(state, user, language);
}

async function requestReset({
  state,
  mailer,
  timestamp,
  body: {email, language},
}) {
  const user = findUserByEmail(state, email);
  if (user) {
    user.resetCode = createCode(
      timestamp,
      RESET_CODE_LIFETIME_MINUTES * MS_PER_MINUTE,
    );
    await mailer.sendMail(
      createResetMail({
        email,
        code: user.resetCode.code,
        language: language ?? user.language,
      }),
    );
  }
  return {};
}

function resetPassword({
  state,
  timestamp,
  body: {email, code, password, language},
}) {
  const user = findUserByEmail(state, email);
  verifyCode(user?.resetCode ? [user.resetCode] : [], code, timestamp);
  setPassword(state, user, {password});
  return startSession(state, user, language);
}

const PUBLIC_POST = {method: 'POST', access: 'public'};

export const authRoutes = [
  {
    ...PUBLIC_POST,
    path: '/auth/sign-up',
    status: 201,
    bodySchema: signUpSchema,
    handle: ({state, body}) => startSession(state, createUser(state, body)),
  },
  {
    ...PUBLIC_POST,
    path: '/auth/sign-in',
    bodySchema: signInSchema,
    handle: signIn,
  },
  {
    ...PUBLIC_POST,
    path: '/auth/reset-request',
    status: 202,
    bodySchema: codeRequestSchema,
    handle: requestReset,
  },
  {
    ...PUBLIC_POST,
    path: '/auth/reset',
    bodySchema: resetPasswordSchema,
    handle: resetPassword,
  },
  {
    method: 'POST',
    path: '/auth/sign-out',
    access: 'user',
    status: 204,
    handle: ({state, token}) => state.sessions.delete(token),
  },
];
