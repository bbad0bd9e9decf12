import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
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
  app.set('trust proxy', config.trustedProxyCount);

  app.use(logRequests(logger));
  app.use(helmet());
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
