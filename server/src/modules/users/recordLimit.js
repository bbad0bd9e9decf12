import { ApiError } from '../../http/ApiError.js';

// A profile response holds all of a user's certifications and evaluations, so both are bounded.
export const MAX_PROFILE_RECORD_COUNT = 150;

/** Makes the transactions that add records to one profile run one at a time. */
export async function lockProfile({ database }, userId) {
  await database('users').where({ id: userId }).forNoKeyUpdate().first('id');
}

/** Throws a 409 when `userId` has too many rows in `table`. Call it after lockProfile and the insert. */
export async function enforceRecordLimit({ database }, table, userId) {
  const { count } = await database(table).where({ userId }).count().first();
  if (count > MAX_PROFILE_RECORD_COUNT) {
    throw new ApiError(
      409,
      'profile_record_limit',
      `a user can have at most ${MAX_PROFILE_RECORD_COUNT} ${table}`,
      { params: { limit: MAX_PROFILE_RECORD_COUNT } },
    );
  }
}
