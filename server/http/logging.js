import {LogController} from 'fastify';

// The log gets only the properties listed here: no header, query string or body, and no PostgreSQL `detail`,
// which quotes the failing row.
export const LOG_SERIALIZERS = {
  req: ({method, url, ip}) => ({
    method,
    path: url.split('?')[0],
    remoteAddress: ip,
  }),
  err: ({name, code, message, stack}) => ({type: name, code, message, stack}),
};

/** Logs each request once, when it completes. Fastify's default is two lines. */
export class CompletionLogController extends LogController {
  incomingRequest() {}

  requestCompleted(error, request, reply) {
    const entry = {req: request, res: reply, responseTime: reply.elapsedTime};
    if (error) {
      reply.log.error({...entry, err: error}, 'request errored');
    } else {
      reply.log.info(entry, 'request completed');
    }
  }
}
