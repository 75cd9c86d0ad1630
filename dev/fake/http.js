// What Fastify does for the real server: matching a route, parsing a body and shaping a response.
import {DomainError} from '@yolkasa/books/errors';
import {API_HEADERS} from '../../server/http/responseHeaders.js';

const MAX_JSON_BODY_BYTES = 1024 * 1024;

/** Returns {route, id}, where `id` is the value of the route's `:id` segment, or throws a 404. */
export function matchRoute(routes, {method, path}) {
  for (const route of routes) {
    const match =
      route.method === method &&
      new RegExp(`^${route.path.replace(':id', '([^/]+)')}$`).exec(path);
    if (match) {
      return {route, id: match[1]?.toLowerCase()};
    }
  }
  throw new DomainError('notFound');
}

export function parseBody(route, {body, headers}) {
  if (!body) {
    return undefined;
  }
  if (route.acceptsMultipart && body instanceof FormData) {
    return Object.fromEntries(body);
  }
  if (!headers['content-type']?.startsWith('application/json')) {
    throw new DomainError('unsupportedMediaType');
  }
  if (new TextEncoder().encode(body).length > MAX_JSON_BODY_BYTES) {
    throw new DomainError('payloadTooLarge');
  }
  try {
    return JSON.parse(body);
  } catch {
    throw new DomainError('badRequest');
  }
}

/** The body is serialized, so that a client never shares an object with the fake's state. */
export const createResponse = (status, body, headers) => ({
  status,
  headers: Object.fromEntries(new Headers({...API_HEADERS, ...headers})),
  text: status === 204 ? '' : JSON.stringify(body),
});

export const createErrorResponse = error => createResponse(error.status, error);
