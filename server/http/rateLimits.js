// Request rates, counted in the memory of each process. accounts/quotas.js has the limits that PostgreSQL counts.
import rateLimit from '@fastify/rate-limit';
import {MAX_AUTH_REQUESTS_PER_MINUTE} from '@yolkasa/books/accounts';
import {DomainError} from '@yolkasa/books/errors';

/** An IPv6 client counts as its /64 network, since it can use any address in it. */
export const getClientAddress = request => rateLimit.normalizeIP(request.ip);

function addRateLimit(server, {max, keyGenerator, appliesTo}) {
  const countRequest = server.createRateLimit({
    max,
    keyGenerator,
    timeWindow: '1 minute',
  });
  server.addHook('onRequest', async request => {
    if (appliesTo(request)) {
      const {isExceeded, ttlInSeconds} = await countRequest(request);
      if (isExceeded) {
        throw new DomainError('rateLimited', {retryAfterSeconds: ttlInSeconds});
      }
    }
  });
}

export const addAuthRateLimit = server =>
  addRateLimit(server, {
    max: MAX_AUTH_REQUESTS_PER_MINUTE,
    keyGenerator: getClientAddress,
    appliesTo: request => request.routeOptions.url?.startsWith('/v1/auth/'),
  });

/** Add it after the access control, which sets `request.session`. */
export const addUserRateLimit = (server, requestsPerMinute) =>
  addRateLimit(server, {
    max: requestsPerMinute,
    keyGenerator: request => request.session.userId,
    appliesTo: request => request.session !== null,
  });
