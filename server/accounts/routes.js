import {signInSchema, signUpSchema} from '@yolkasa/books/accounts';
import {toDay} from '@yolkasa/books/days';
import {findBusiness} from '../business/businessRepository.js';
import {createSession, deleteSession} from './sessions.js';
import {createUser, toPublicUser, verifyCredentials} from './users.js';

export async function registerAccountRoutes(server) {
  const {services} = server;
  const {db, clock} = services;

  const signIn = async user => ({
    token: await createSession(services, user.id),
    user: toPublicUser(user),
  });

  server.post(
    '/auth/sign-up',
    {config: {access: 'public'}, schema: {body: signUpSchema}},
    async (request, reply) => {
      const user = await createUser(services, request.body);
      reply.code(201);
      return signIn(user);
    },
  );

  server.post(
    '/auth/sign-in',
    {config: {access: 'public'}, schema: {body: signInSchema}},
    async request => signIn(await verifyCredentials(db, request.body)),
  );

  server.post(
    '/auth/sign-out',
    {config: {access: 'user'}},
    async (request, reply) => {
      await deleteSession(db, request.session.tokenHash);
      return reply.code(204).send();
    },
  );

  server.get('/me', {config: {access: 'user'}}, async ({session}) => ({
    user: toPublicUser({...session, id: session.userId}),
    business:
      session.businessId &&
      (await findBusiness(db, session.businessId, toDay(clock.now()))),
    role: session.role,
  }));
}
