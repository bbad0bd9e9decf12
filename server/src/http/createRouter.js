import express from 'express';
import { authenticateRequest } from '../middleware/authenticateRequest.js';
import { parseInput } from './parseInput.js';

const MAX_BODY_SIZE = '256kb';

/**
 * @typedef {object} Route One operation: it is served and written to openapi.json.
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path An Express path, such as '/offers/:id'.
 * @property {string} operationId
 * @property {string} summary
 * @property {boolean} [isPublic] True when no bearer token is required.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body] The JSON body.
 * @property {object} [requestContent] OpenAPI content of a body that the handler reads itself.
 * @property {number} [status] Defaults to 200, or to 204 without a response.
 * @property {import('zod').ZodType} [response] The JSON response.
 * @property {Record<number, object>} [rawResponses] OpenAPI responses that the handler writes.
 * @property {(context: object, input: object) => Promise<unknown>} handle `input` holds `user`,
 *   `params`, `query`, `body`, `request` and `response`.
 */

export function getSuccessStatus(route) {
  return route.status ?? (route.response ? 200 : 204);
}

function createHandler(context, route) {
  return async (request, response) => {
    const result = await route.handle(context, {
      user: request.user,
      params: route.params && parseInput(route.params, request.params, 'params'),
      query: route.query && parseInput(route.query, request.query, 'query'),
      body: route.body && parseInput(route.body, request.body ?? {}, 'body'),
      request,
      response,
    });
    if (route.rawResponses) return;

    // The app revalidates by ETag itself; a system cache would keep the body after sign-out.
    response.status(getSuccessStatus(route)).set('Cache-Control', 'no-store');
    if (route.response) response.json(result);
    else response.end();
  };
}

/** @param {Route[]} routes */
export function createRouter(context, routes) {
  const router = express.Router();
  const authenticate = authenticateRequest(context);
  const parseJson = express.json({ limit: MAX_BODY_SIZE });

  for (const route of routes) {
    const middleware = [!route.isPublic && authenticate, route.body && parseJson].filter(Boolean);
    router[route.method](route.path, ...middleware, createHandler(context, route));
  }
  return router;
}
