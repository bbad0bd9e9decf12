const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/**
 * Runs `work` with a copy of `context` whose `database` is a transaction. A call inside a
 * transaction joins it. `work` is repeated after a deadlock, so it must only touch the database.
 */
export async function runTransaction(context, work) {
  if (context.database.isTransaction) return work(context);

  for (let attempt = 1; ; attempt += 1) {
    try {
      return await context.database.transaction((database) => work({ ...context, database }));
    } catch (error) {
      if (error.code !== DEADLOCK_DETECTED || attempt === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
