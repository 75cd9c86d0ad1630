import {acceptInviteSchema, codeRequestSchema} from '@yolkasa/books/accounts';
import {DomainError} from '@yolkasa/books/errors';
import {idField} from '@yolkasa/books/validation';
import Joi from 'joi';
import {readProfile} from '../accounts/profile.js';
import {fetchPage, pageQuerySchema} from '../http/pagination.js';
import {idParamsSchema} from '../http/requestValidation.js';
import {acceptInvite, sendInvite, toPublicInvite} from './invites.js';
import {queryMembers, removeMember} from './members.js';

const config = {permission: 'manageMembers'};
const listOptions = {config, schema: {querystring: pageQuerySchema}};
const uidParamsSchema = Joi.object({uid: idField.required()});

const toPublicMember = ({id, email, role, joinedAt}) => ({
  uid: id,
  email,
  role,
  joinedAt,
});

export async function registerMemberRoutes(server) {
  const {services} = server;
  const {db, clock} = services;

  /** `rowsQuery` must select `enteredAt` and `id`. */
  const fetchNewestFirst = (rowsQuery, pageQuery) =>
    fetchPage(db.from(rowsQuery.as('listed')), ['enteredAt', 'id'], pageQuery);

  server.get('/members', listOptions, async ({session, query}) => {
    const {rows, next} = await fetchNewestFirst(
      queryMembers(db, session.businessId).select(
        'id',
        'email',
        'role',
        'joinedAt',
        {enteredAt: 'joinedAt'},
      ),
      query,
    );
    return {items: rows.map(toPublicMember), next};
  });

  server.delete(
    '/members/:uid',
    {config, schema: {params: uidParamsSchema}},
    async ({session, params}, reply) => {
      await removeMember(db, {
        businessId: session.businessId,
        userId: params.uid,
      });
      return reply.code(204).send();
    },
  );

  server.get('/invites', listOptions, async ({session, query}) => {
    const {rows, next} = await fetchNewestFirst(
      db('invites')
        .where({businessId: session.businessId})
        .select('*', {enteredAt: 'sentAt'}),
      query,
    );
    return {items: rows.map(row => toPublicInvite(row, clock.now())), next};
  });

  server.post(
    '/invites',
    {config, schema: {body: codeRequestSchema}},
    async (request, reply) => {
      const invite = await sendInvite(services, request);
      reply.code(201);
      return toPublicInvite(invite, clock.now());
    },
  );

  server.delete(
    '/invites/:id',
    {config, schema: {params: idParamsSchema}},
    async ({session, params}, reply) => {
      const deletedCount = await db('invites')
        .where({businessId: session.businessId, id: params.id})
        .delete();
      if (deletedCount === 0) {
        throw new DomainError('notFound');
      }
      return reply.code(204).send();
    },
  );

  server.post(
    '/invites/accept',
    {config: {access: 'user'}, schema: {body: acceptInviteSchema}},
    async ({session, body}) => {
      const member = await acceptInvite(services, session, body.code);
      return readProfile(services, {...session, ...member});
    },
  );
}
