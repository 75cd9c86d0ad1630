import multipart from '@fastify/multipart';
import {idParamsSchema} from '../http/requestValidation.js';
import {createTurn} from './createTurn.js';
import {discardTurn} from './turnRepository.js';
import {readTurnRequest} from './turnRequest.js';

// Its own plugin, so that no other route accepts a multipart body.
async function registerTurnCreation(server) {
  const {services} = server;
  await server.register(multipart);

  server.post('/assistant/turns', async (request, reply) => {
    const turn = await createTurn(
      services,
      request.session,
      await readTurnRequest(request),
    );
    return reply.code(201).send(turn);
  });
}

export async function registerAssistantRoutes(server) {
  const {services} = server;
  await server.register(registerTurnCreation);

  server.post(
    '/assistant/turns/:id/discard',
    {schema: {params: idParamsSchema}},
    ({session, params}) =>
      discardTurn({db: services.db, businessId: session.businessId}, params.id),
  );
}
