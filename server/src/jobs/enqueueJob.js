/** Queues a job in the caller's transaction, so that it runs only after the commit. */
export async function enqueueJob({ database }, jobName, payload, { maxAttempts = 10 } = {}) {
  await database.raw('select graphile_worker.add_job(?, ?::json, max_attempts => ?)', [
    jobName,
    JSON.stringify(payload),
    maxAttempts,
  ]);
}
