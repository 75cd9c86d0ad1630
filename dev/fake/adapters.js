// Adapters for createApiClient: one that answers from the fake, and one that adds the switches to any other.
import {createFieldError, DomainError} from '@yolkasa/books/errors';
import axios, {AxiosError} from 'axios';
import {createErrorResponse} from './http.js';

// Applied to the request and again to its response.
const SLOW_LATENCY_MS = 1500;

const REFUSALS_BY_STATUS = {
  401: new DomainError('unauthorized'),
  403: new DomainError('forbidden'),
  409: new DomainError('recordInUse'),
  422: createFieldError('amount', 'invalidNumber'),
  429: new DomainError('rateLimited'),
  500: new DomainError('serverError'),
};

const toAxiosResponse = ({status, headers, text}, config) => ({
  status,
  headers,
  data: text,
  config,
});

export const createFakeAdapter = fakeApi => async config => {
  const [, queryString] = axios.getUri(config).split('?');
  const response = await fakeApi.handleRequest({
    method: config.method.toUpperCase(),
    path: config.url.split('?')[0],
    query: Object.fromEntries(new URLSearchParams(queryString)),
    headers: Object.fromEntries(new Headers(config.headers.toJSON())),
    body: config.data,
    signal: config.signal,
  });
  return toAxiosResponse(response, config);
};

// Reading and signing in still work, so that the app stays usable while it shows a refusal.
const isRefusable = ({method, url}) =>
  method !== 'get' && !url.startsWith('/auth/');

/** `readSwitches` returns the current {isSlow, isOffline, refusalStatus}. */
export function addNetworkSwitches(adapter, readSwitches) {
  async function simulateNetwork(config) {
    if (readSwitches().isSlow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_LATENCY_MS));
    }
    if (readSwitches().isOffline) {
      throw new AxiosError(
        'The offline switch is on.',
        AxiosError.ERR_NETWORK,
        config,
      );
    }
  }

  return async config => {
    await simulateNetwork(config);
    const refusal = REFUSALS_BY_STATUS[readSwitches().refusalStatus];
    const response =
      refusal && isRefusable(config)
        ? toAxiosResponse(createErrorResponse(refusal), config)
        : await adapter(config);
    await simulateNetwork(config);
    return response;
  };
}
