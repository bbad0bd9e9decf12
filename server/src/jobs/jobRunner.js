import { Logger, parseCronItems, run, runOnce } from 'graphile-worker';
import { mapValues } from 'lodash-es';
import { jobs } from './jobs.js';

const JOB_CONCURRENCY = 4;

function buildRunnerOptions(context) {
  const logJobMessage = (level, message) =>
    context.logger[level === 'error' ? 'error' : 'debug'](message);

  return {
    connectionString: context.config.databaseUrl,
    maxPoolSize: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => logJobMessage),
    taskList: mapValues(jobs, (job) => (payload) => job.run(context, payload)),
  };
}

export function startJobRunner(context) {
  const cronItems = Object.entries(jobs)
    .filter(([, job]) => job.schedule)
    .map(([task, job]) => ({ task, match: job.schedule, options: { maxAttempts: 1 } }));

  return run({
    ...buildRunnerOptions(context),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}

/** Runs the queued jobs until none is due. */
export function runQueuedJobs(context) {
  return runOnce(buildRunnerOptions(context));
}
