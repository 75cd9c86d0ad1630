// Every failure leaves the server as {code, message, fields?}.
import {DomainError} from '@yolkasa/books/errors';
import {API_HEADERS} from './responseHeaders.js';

const CODES_BY_STATUS = {
  413: 'payloadTooLarge',
  // A path parameter that is too long to be an id.
  414: 'notFound',
  415: 'unsupportedMediaType',
  429: 'rateLimited',
};

function toDomainError(error) {
  if (error instanceof DomainError) {
    return error;
  }
  const isClientError = error.statusCode >= 400 && error.statusCode < 500;
  return new DomainError(
    isClientError
      ? (CODES_BY_STATUS[error.statusCode] ?? 'badRequest')
      : 'serverError',
  );
}

/** Also handles malformed URLs, which Fastify rejects before any hook has set the headers. */
export function sendError(error, request, reply) {
  const domainError = toDomainError(error);
  if (domainError.code === 'serverError') {
    request.log.error(error);
  }
  if (domainError.retryAfterSeconds) {
    reply.header('Retry-After', domainError.retryAfterSeconds);
  }
  reply
    .code(domainError.status)
    .headers(API_HEADERS)
    .send(domainError.toJSON());
}

export function addErrorHandling(server) {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new DomainError('notFound');
  });
}
