import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { groupBy } from 'lodash-es';
import pg from 'pg';
import { jobs } from './jobs.js';

const JOBS_PER_WORKER_POOL = 4;

function buildRunnerOptions(context, jobEntries) {
  const logJobMessage = (level, message) =>
    context.logger[level === 'error' ? 'error' : 'debug'](message);
  const tasks = jobEntries.map(([name, job]) => [name, (payload) => job.run(context, payload)]);

  return {
    noHandleSignals: true,
    logger: new Logger(() => logJobMessage),
    taskList: Object.fromEntries(tasks),
  };
}

function startWorkerPool(context, pgPool, jobEntries) {
  const cronItems = jobEntries
    .filter(([, job]) => job.schedule)
    .map(([task, job]) => ({ task, match: job.schedule, options: { maxAttempts: 1 } }));

  return run({
    ...buildRunnerOptions(context, jobEntries),
    pgPool,
    concurrency: JOBS_PER_WORKER_POOL,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Starts one runner per `workerPool`, so that a hanging mail or push sender delays no other job. */
export async function startJobRunner(context) {
  const jobGroups = Object.values(groupBy(Object.entries(jobs), ([, job]) => job.workerPool));
  // Each runner holds one connection for LISTEN; the rest fetch and complete jobs.
  const pgPool = new pg.Pool({
    connectionString: context.config.databaseUrl,
    max: jobGroups.length + 2,
  });
  const logError = (error) => context.logger.warn({ err: error }, 'job connection failed');
  pgPool.on('error', logError);
  pgPool.on('connect', (client) => client.on('error', logError));

  const runners = await Promise.all(
    jobGroups.map((jobEntries) => startWorkerPool(context, pgPool, jobEntries)),
  );
  return {
    stop: async () => {
      await Promise.all(runners.map((runner) => runner.stop()));
      await pgPool.end();
    },
  };
}

/** Runs the queued jobs until none is due. */
export function runQueuedJobs(context) {
  return runOnce({
    ...buildRunnerOptions(context, Object.entries(jobs)),
    connectionString: context.config.databaseUrl,
    maxPoolSize: 2,
  });
}
