import supertest from 'supertest';
import { checkResponse } from './checkResponse.js';

/** Returns `{ get, post, put, patch, delete }`, each `(path, body?)` → a supertest request. */
export function createApiClient(baseUrl, token) {
  const createMethod = (method) => (path, body) => {
    const request = supertest(baseUrl)[method](path).expect(checkResponse);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.send(body);
  };
  return Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, createMethod(method)]),
  );
}
