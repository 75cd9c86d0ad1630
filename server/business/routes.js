import {confirmPasswordSchema} from '@yolkasa/books/accounts';
import {business} from '@yolkasa/books/records/business';
import {confirmPassword} from '../accounts/credentials.js';
import {addChangeRoute} from '../records/changeRoute.js';
import {createBusiness} from './createBusiness.js';
import {deleteBusiness} from './deleteBusiness.js';

export async function registerBusinessRoutes(server) {
  server.post(
    '/business',
    {config: {access: 'user'}, schema: {body: business.schema}},
    async (request, reply) => {
      const record = await createBusiness(
        server.services,
        request.session.userId,
        request.body,
      );
      reply.code(201).header('Revision', 1);
      return record;
    },
  );

  addChangeRoute(server, business, 'update');

  server.delete(
    '/business',
    {
      config: {permission: 'deleteBusiness'},
      schema: {body: confirmPasswordSchema},
    },
    async (request, reply) => {
      await confirmPassword(request);
      await deleteBusiness(server.services, request.session.businessId);
      return reply.code(204).send();
    },
  );
}
