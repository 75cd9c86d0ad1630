import {DomainError} from '@yolkasa/books/errors';

const QUERY_TIMEOUT_MS = 3000;

export async function registerHealthRoute(server) {
  // Phones and load balancers poll it, so only its failures are logged.
  server.get(
    '/health',
    {config: {access: 'public'}, logLevel: 'warn'},
    async request => {
      try {
        await server.services.db.raw('select 1').timeout(QUERY_TIMEOUT_MS);
        return {status: 'ok'};
      } catch (error) {
        request.log.warn(error);
        throw new DomainError('databaseUnavailable');
      }
    },
  );
}
