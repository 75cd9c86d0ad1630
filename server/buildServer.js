// Assembles the API without listening. Its dependencies are arguments.
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {registerAccountRoutes} from './accounts/routes.js';
import {registerAssistantRoutes} from './assistant/routes.js';
import {registerBusinessRoutes} from './business/routes.js';
import {registerFigureRoutes} from './figures/routes.js';
import {addAccessControl} from './http/accessControl.js';
import {addErrorHandling} from './http/errorHandling.js';
import {registerHealthRoute} from './http/health.js';
import {addRequestValidation} from './http/requestValidation.js';
import {registerRecordRoutes} from './records/routes.js';
import {addSalaryAccrual} from './records/salaryAccrual.js';
import {registerSyncRoutes} from './sync/routes.js';

const FEATURE_PLUGINS = [
  registerAccountRoutes,
  registerBusinessRoutes,
  registerRecordRoutes,
  registerFigureRoutes,
  registerSyncRoutes,
  registerAssistantRoutes,
];

/** `clock.now()` returns epoch milliseconds. */
export async function buildServer({
  db,
  clock,
  mailer,
  transcriber,
  logger = false,
  trustProxy = false,
}) {
  const server = Fastify({logger, trustProxy});
  server.decorate('services', {db, clock, mailer, transcriber});
  // Lets a phone tell our replies from those of a proxy or a captive portal.
  server.addHook('onRequest', async (request, reply) => {
    reply.headers({'Yolkasa-Api': '1', 'Cache-Control': 'no-store'});
  });
  await server.register(helmet);
  await server.register(compress, {
    encodings: ['gzip'],
    threshold: 4096,
    globalDecompression: false,
  });
  addErrorHandling(server);
  addRequestValidation(server);
  addAccessControl(server);
  addSalaryAccrual(server);
  await server.register(registerHealthRoute);
  for (const plugin of FEATURE_PLUGINS) {
    await server.register(plugin, {prefix: '/v1'});
  }
  return server;
}
