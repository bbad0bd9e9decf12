import { subSeconds } from 'date-fns';

// Longer than any job runs. graphile-worker itself waits four hours for a killed worker.
export const JOB_LOCK_TIMEOUT_SECONDS = 90;

/** Returns the jobs of a killed instance to the queue. */
export async function unlockAbandonedJobs({ database, clock }) {
  await database.raw(
    `select graphile_worker.force_unlock_workers(array_agg(locked_by))
     from graphile_worker.jobs where locked_at < ?`,
    [subSeconds(clock.now(), JOB_LOCK_TIMEOUT_SECONDS)],
  );
}
