// An in-memory fake of the API that runs in Node and in a browser. test/contract holds it to the real server.
// It has no rate limits or session expiry, and does not inspect recordings.
import {toDay} from '@yolkasa/books/days';
import {DomainError} from '@yolkasa/books/errors';
import {assertPermission} from '@yolkasa/books/roles';
import {parseFields} from '@yolkasa/books/validation';
import {
  createErrorResponse,
  createResponse,
  matchRoute,
  parseBody,
} from './http.js';
import {accountRoutes} from './routes/account.js';
import {assistantRoutes} from './routes/assistant.js';
import {authRoutes} from './routes/auth.js';
import {figureRoutes} from './routes/figures.js';
import {historyRoutes} from './routes/history.js';
import {memberRoutes} from './routes/members.js';
import {recordRoutes} from './routes/records.js';
import {syncRoutes} from './routes/sync.js';
import {createEmptyState} from './state.js';
import {accrueDueSalaries, getBooks} from './tenants.js';
import {authenticateToken} from './users.js';

// A route is {method, path, handle, status?, access?, permission?, querySchema?, bodySchema?, acceptsMultipart?}.
// `handle` returns the response's body. `access` and `permission` mean what they do on the server.
const ROUTES = [
  ...authRoutes,
  ...accountRoutes,
  ...memberRoutes,
  ...recordRoutes,
  ...figureRoutes,
  ...historyRoutes,
  ...syncRoutes,
  ...assistantRoutes,
];

/** Returns the caller's {token, user, tenant}, or throws a 401 or a 403. */
function authorizeRequest(state, {access = 'member', permission}, headers) {
  if (access === 'public') {
    return {};
  }
  const token = headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const user = authenticateToken(state, token);
  if (access === 'member' && !user.businessId) {
    throw new DomainError('businessRequired');
  }
  if (permission) {
    assertPermission(user.role, permission);
  }
  return {token, user, tenant: state.tenants.get(user.businessId)};
}

/** `clock`, `mailer` and `transcriber` are as for buildServer. `saveState` is awaited before a write is answered. */
export function createFakeApi({
  clock,
  mailer,
  transcriber,
  state = createEmptyState(),
  saveState,
}) {
  const writeListeners = new Set();

  async function publishWrite() {
    await saveState?.(state);
    writeListeners.forEach(listener => listener());
  }

  async function runRoute(request) {
    const {route, id} = matchRoute(ROUTES, request);
    const caller = authorizeRequest(state, route, request.headers);
    const body = parseBody(route, request);
    const timestamp = clock.now();
    const today = toDay(timestamp);
    const context = {
      ...request,
      ...caller,
      state,
      mailer,
      transcriber,
      writeListeners,
      timestamp,
      today,
      id,
      books: caller.tenant && getBooks(caller.tenant, today),
      body: route.bodySchema ? parseFields(route.bodySchema, body) : body,
      query: route.querySchema && parseFields(route.querySchema, request.query),
      responseHeaders: {},
    };
    if (caller.tenant && accrueDueSalaries(context)) {
      await publishWrite();
    }
    try {
      return createResponse(
        route.status ?? 200,
        await route.handle(context),
        context.responseHeaders,
      );
    } finally {
      // A refused request may also have written: it counts an attempt at a code.
      if (request.method !== 'GET') {
        await publishWrite();
      }
    }
  }

  return {
    /**
     * `request` is {method, path, query, headers, body?, signal?}, with lower-case header names and a body
     * that is a string or FormData. Returns {status, headers, text}.
     */
    handleRequest: request =>
      runRoute(request).catch(error => {
        if (error instanceof DomainError) {
          return createErrorResponse(error);
        }
        console.error(error);
        return createErrorResponse(new DomainError('serverError'));
      }),
  };
}
