// Authenticates every request. A route is for members only unless its `config.access` says otherwise.
import {DomainError} from '@yolkasa/books/errors';
import {assertPermission} from '@yolkasa/books/roles';
import {createSessionFinder} from '../accounts/sessions.js';

const REAUTHENTICATION_DELAY_MS = 1000;

/** Returns the session of the request's bearer token, or throws a 401. */
export async function authenticateRequest(request) {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const session = token && (await request.server.findSession(token));
  if (!session) {
    throw new DomainError('unauthorized');
  }
  return session;
}

/** Route config: `access` is "public", "user" or "member"; `permission` is a key of the roles table. */
export function addAccessControl(server) {
  const {clock} = server.services;
  server.decorate('findSession', createSessionFinder(server.services));
  server.decorateRequest('session', null);
  server.decorateRequest('authenticatedAt', 0);

  server.addHook('onRequest', async request => {
    const {access = 'member', permission} = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    request.session = await authenticateRequest(request);
    request.authenticatedAt = clock.now();
    if (access === 'member' && !request.session.businessId) {
      throw new DomainError('businessRequired');
    }
    if (permission) {
      assertPermission(request.session.role, permission);
    }
  });

  // The token may have been revoked while a slow body was arriving.
  server.addHook('preValidation', async request => {
    if (
      request.session &&
      clock.now() - request.authenticatedAt > REAUTHENTICATION_DELAY_MS
    ) {
      await authenticateRequest(request);
    }
  });
}
