import { once } from 'node:events';
import { createApp } from './app.js';
import { startJobRunner } from './jobs/jobRunner.js';

// Node's default of five minutes would abort a 100 MB video on an uplink below 2.7 Mbit/s.
const REQUEST_TIMEOUT_MS = 45 * 60_000;

/** Starts the HTTP listener and the job runner. `stop` finishes the requests in flight. */
export async function startServer(context) {
  const { config, database, liveDelivery } = context;
  const jobRunner = await startJobRunner(context);
  await liveDelivery.start();
  const httpServer = createApp(context).listen(config.port, config.host);
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  await once(httpServer, 'listening');

  async function stop() {
    // A client that keeps polling on an open connection would otherwise hold the server open.
    httpServer.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const closed = once(httpServer.close(), 'close');
    await liveDelivery.stop();
    await closed;
    await jobRunner.stop();
    await database.destroy();
  }

  return { port: httpServer.address().port, stop };
}
