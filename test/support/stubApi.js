import { AxiosError } from 'axios';
import { apiClient } from '../../src/services/apiClient';

class StubResponse {
  constructor(status, data, headers = {}) {
    Object.assign(this, { status, data, headers });
  }
}

export const NO_RESPONSE = Symbol('no response');

export function createResponse(status, data, headers) {
  return new StubResponse(status, data, headers);
}

export function createErrorResponse(status, code, details) {
  return createResponse(status, { error: { code, message: code, ...details } });
}

export function createPage(items) {
  return { items, nextCursor: null };
}

/**
 * Answers the API client from `responses`, keyed by 'METHOD /path'. A value is a 200 body, a
 * `createResponse` result, NO_RESPONSE, or a function of the request that returns one of those.
 * A request without a key stays pending. Returns the requests: `{ route, params, body, headers }`.
 */
export function stubApi(responses) {
  const requests = [];

  apiClient.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = config.data && JSON.parse(config.data);
    const request = { route, params: config.params, body, headers: config.headers };
    requests.push(request);
    if (!(route in responses)) return new Promise(() => {});

    const stub = responses[route];
    const result = typeof stub === 'function' ? await stub(request) : stub;
    if (result === NO_RESPONSE) throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);

    const response = {
      ...(result instanceof StubResponse ? result : createResponse(200, result)),
      config,
    };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`status ${response.status}`, undefined, config, undefined, response);
  };

  return requests;
}
