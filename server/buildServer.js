// Assembles the API without listening. Its dependencies are arguments.
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import {registerAuthRoutes} from './accounts/authRoutes.js';
import {registerAccountRoutes} from './accounts/routes.js';
import {registerAssistantRoutes} from './assistant/routes.js';
import {registerBusinessRoutes} from './business/routes.js';
import {registerFigureRoutes} from './figures/routes.js';
import {registerHistoryRoutes} from './history/routes.js';
import {addAccessControl} from './http/accessControl.js';
import {addErrorHandling, sendError} from './http/errorHandling.js';
import {registerHealthRoute} from './http/health.js';
import {CompletionLogController, LOG_SERIALIZERS} from './http/logging.js';
import {addAuthRateLimit, addUserRateLimit} from './http/rateLimits.js';
import {addRequestValidation} from './http/requestValidation.js';
import {addResponseHeaders} from './http/responseHeaders.js';
import {registerMemberRoutes} from './members/routes.js';
import {registerRecordRoutes} from './records/routes.js';
import {addSalaryAccrual} from './records/salaryAccrual.js';
import {registerSyncRoutes} from './sync/routes.js';

const FEATURE_PLUGINS = [
  registerAuthRoutes,
  registerAccountRoutes,
  registerBusinessRoutes,
  registerMemberRoutes,
  registerRecordRoutes,
  registerHistoryRoutes,
  registerFigureRoutes,
  registerSyncRoutes,
  registerAssistantRoutes,
];

// Limits receiving a request, not answering it, so long polls are unaffected.
const REQUEST_TIMEOUT_MS = 120_000;

/**
 * `clock.now()` returns epoch milliseconds, `mailer` has nodemailer's `sendMail`, and `logger` holds pino's
 * options. Without `requestsPerMinute`, signed-in users have no rate limit.
 */
export async function buildServer({
  db,
  clock,
  mailer,
  transcriber,
  requestsPerMinute,
  logger = false,
  trustProxy = false,
}) {
  const server = Fastify({
    logger: logger && {...logger, serializers: LOG_SERIALIZERS},
    logController: new CompletionLogController(),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  server.decorate('services', {db, clock, mailer, transcriber});
  // The API reference and the access tests are driven by this list.
  server.decorate('registeredRoutes', []);
  server.addHook('onRoute', route => server.registeredRoutes.push(route));
  addResponseHeaders(server);
  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  await server.register(rateLimit, {global: false});
  addErrorHandling(server);
  addRequestValidation(server);
  addAuthRateLimit(server);
  addAccessControl(server);
  if (requestsPerMinute) {
    addUserRateLimit(server, requestsPerMinute);
  }
  addSalaryAccrual(server);
  await server.register(registerHealthRoute);
  for (const plugin of FEATURE_PLUGINS) {
    await server.register(plugin, {prefix: '/v1'});
  }
  return server;
}
