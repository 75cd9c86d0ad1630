import {business} from '@yolkasa/books/records/business';
import {addChangeRoute} from '../records/changeRoute.js';
import {createBusiness} from './createBusiness.js';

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
}
