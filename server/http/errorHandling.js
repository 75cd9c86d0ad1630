// Every failure leaves the server as {code, message, fields?}.
import {DomainError} from '@yolkasa/books/errors';

const CODES_BY_STATUS = {
  413: 'payloadTooLarge',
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

export function addErrorHandling(server) {
  server.setErrorHandler((error, request, reply) => {
    const domainError = toDomainError(error);
    if (domainError.code === 'serverError') {
      request.log.error(error);
    }
    reply.code(domainError.status).send(domainError.toJSON());
  });
  server.setNotFoundHandler(() => {
    throw new DomainError('notFound');
  });
}
