// The signed-in user's own account. None of these routes needs a business.
import {
  changePasswordSchema,
  confirmPasswordSchema,
  updateUserSchema,
} from '@yolkasa/books/accounts';
import {confirmPassword} from './credentials.js';
import {readProfile} from './profile.js';
import {changePassword, deleteUser, setLanguage} from './users.js';

const config = {access: 'user'};

export async function registerAccountRoutes(server) {
  const {services} = server;
  const {db} = services;

  server.get('/me', {config}, ({session}) => readProfile(services, session));

  server.patch(
    '/me',
    {config, schema: {body: updateUserSchema}},
    async ({session, body}) => {
      await setLanguage(db, session.userId, body.language);
      return readProfile(services, {...session, language: body.language});
    },
  );

  server.delete(
    '/me',
    {config, schema: {body: confirmPasswordSchema}},
    async (request, reply) => {
      await deleteUser(db, await confirmPassword(request));
      return reply.code(204).send();
    },
  );

  server.post(
    '/me/password',
    {config, schema: {body: changePasswordSchema}},
    async (request, reply) => {
      await changePassword(db, await confirmPassword(request), {
        newPassword: request.body.newPassword,
        keptTokenHash: request.session.tokenHash,
      });
      return reply.code(204).send();
    },
  );
}
