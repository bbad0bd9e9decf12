import { ApiError, createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';

/** Returns a knex condition for the memberships of `userId` and the invites to their address. */
export function matchOwnMemberships(database, userId) {
  return database.raw(
    `(memberships.user_id = :userId or (memberships.user_id is null
       and memberships.invited_email = (select email from users where id = :userId)))`,
    { userId },
  );
}

/** Makes the roster changes of one company run one at a time, until the transaction ends. */
export async function lockRoster({ database }, companyId) {
  await database.raw('select pg_advisory_xact_lock(hashtextextended(?::uuid::text, 0))', [
    companyId,
  ]);
}

/** Returns the `memberships` row, with `isOwn` set when it belongs to `userId`. */
export async function getMembershipRow({ database }, membershipId, userId) {
  const membership = await database('memberships')
    .where({ id: membershipId })
    .first('*', { isOwn: matchOwnMemberships(database, userId) });
  if (!membership) throw createNotFoundError('membership', membershipId);
  return membership;
}

/** Locks the membership's roster and returns the row as it is under that lock. */
export async function lockMembership(context, membershipId, userId) {
  const { companyId } = await getMembershipRow(context, membershipId, userId);
  await lockRoster(context, companyId);
  return getMembershipRow(context, membershipId, userId);
}

export async function lockOwnMembership(context, membershipId, userId) {
  const membership = await lockMembership(context, membershipId, userId);
  if (!membership.isOwn) throw createForbiddenError(`membership ${membershipId} is not yours`);
  return membership;
}

export async function lockAdministeredMembership(context, membershipId, adminId) {
  const membership = await lockMembership(context, membershipId, adminId);
  await requireCompanyAdmin(context, membership.companyId, adminId);
  return membership;
}

export function requireStatus({ id, status }, expectedStatus) {
  if (status === expectedStatus) return;
  throw new ApiError(
    409,
    'membership_changed',
    `membership ${id} must be ${expectedStatus}, but is ${status}`,
    { params: { status } },
  );
}

export function createAlreadyOnRosterError({ id }) {
  return new ApiError(409, 'already_on_roster', `membership ${id} is already active`);
}
