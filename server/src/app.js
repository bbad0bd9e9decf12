import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import { ApiError } from './http/ApiError.js';
import { createRouter } from './http/createRouter.js';
import { handleError } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { routes } from './routes.js';

/**
 * @typedef {object} Context The dependencies that routes, services and jobs receive first.
 * @property {import('knex').Knex} database
 * @property {{ now: () => Date }} clock
 * @property {object} fileStorage
 * @property {object} pushSender
 * @property {object | null} mailSender Null when SMTP_URL is not set.
 * @property {object} liveDelivery
 * @property {import('pino').Logger} logger
 * @property {object} config See config.js.
 */

/** @param {Context} context */
export function createApp(context) {
  const { config, logger } = context;
  const app = express();
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);

  app.use(logRequests(logger));
  // The API serves no pages, so helmet's other headers would only add bytes to each response.
  app.use(strictTransportSecurity(), xContentTypeOptions());
  if (config.corsOrigin) {
    app.use(cors({ origin: config.corsOrigin, exposedHeaders: ['ETag'], maxAge: 7200 }));
  }
  app.use(compression());
  app.use(createRouter(context, routes));
  app.use((request) => {
    throw new ApiError(404, 'not_found', `${request.method} ${request.path} is not a route`);
  });
  app.use(handleError(logger));
  return app;
}
