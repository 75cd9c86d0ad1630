import {
  codeRequestSchema,
  resetPasswordSchema,
  signInSchema,
  signUpSchema,
} from '@yolkasa/books/accounts';
import {deliverMail} from '../mail/deliverMail.js';
import {verifyCredentials} from './credentials.js';
import {issueResetCode, resetPassword} from './passwordReset.js';
import {deleteSession} from './sessions.js';
import {createUser, signIn} from './users.js';

const createPublicOptions = body => ({
  config: {access: 'public'},
  schema: {body},
});

export async function registerAuthRoutes(server) {
  const {services} = server;
  const pendingDeliveries = new Set();
  server.addHook('onClose', () => Promise.all(pendingDeliveries));

  server.post(
    '/auth/sign-up',
    createPublicOptions(signUpSchema),
    async (request, reply) => {
      const user = await createUser(services, request.body);
      reply.code(201);
      return signIn(services, user);
    },
  );

  server.post(
    '/auth/sign-in',
    createPublicOptions(signInSchema),
    async request =>
      signIn(services, await verifyCredentials(request), request.body.language),
  );

  server.post(
    '/auth/sign-out',
    {config: {access: 'user'}},
    async (request, reply) => {
      await deleteSession(services.db, request.session.tokenHash);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/reset-request',
    createPublicOptions(codeRequestSchema),
    async (request, reply) => {
      const mail = await issueResetCode(services, request.body);
      if (mail) {
        // Not awaited: the SMTP server's response time would reveal that the account exists.
        const delivery = deliverMail(services.mailer, mail, request.log);
        pendingDeliveries.add(delivery);
        delivery.then(() => pendingDeliveries.delete(delivery));
      }
      return reply.code(202).send({});
    },
  );

  server.post(
    '/auth/reset',
    createPublicOptions(resetPasswordSchema),
    async ({body}) =>
      signIn(services, await resetPassword(services, body), body.language),
  );
}
