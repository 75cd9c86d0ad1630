import axios from 'axios';

const DEFAULT_TIMEOUT_MS = 15_000;

/** `status` is undefined when no reply of ours arrived; `code` is then "network". */
class ApiError extends Error {
  constructor({status, code, message, fields, current}) {
    super(message);
    Object.assign(this, {name: 'ApiError', status, code, fields, current});
  }
}

export const createNetworkError = message =>
  new ApiError({code: 'network', message});

/** `adapter` replaces axios's transport, for an entry point that has no HTTP server. */
export function createApiClient({baseURL = '', adapter}) {
  const http = axios.create({
    baseURL: `${baseURL}/v1`,
    timeout: DEFAULT_TIMEOUT_MS,
    validateStatus: null,
    adapter,
  });

  /** Returns {data, revision}, or throws an ApiError. */
  async function request({
    method = 'GET',
    path,
    query,
    body,
    token,
    headers,
    timeout,
    signal,
  }) {
    const authorization = token && {Authorization: `Bearer ${token}`};
    const response = await http
      .request({
        method,
        url: path,
        params: query,
        data: body,
        headers: {...authorization, ...headers},
        timeout,
        signal,
      })
      .catch(error => {
        throw createNetworkError(`${method} ${path} failed: ${error.message}`);
      });
    const {status, data} = response;
    const hasValidBody =
      status === 204 || (typeof data === 'object' && data !== null);
    if (!response.headers['yolkasa-api'] || !hasValidBody) {
      throw createNetworkError(
        `${method} ${path} got a ${status} response that is not from the API.`,
      );
    }
    if (status >= 400) {
      throw new ApiError({...data, status});
    }
    return {data, revision: Number(response.headers.revision)};
  }

  return {request};
}
