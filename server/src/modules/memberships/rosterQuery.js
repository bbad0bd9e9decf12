import { selectPhoneForCompany } from '../users/privacy.js';
import { selectUserSummary } from '../users/summary.js';

// A company sees the address of an active member, and any address that it typed.
export const EMAIL_SQL = `(case when memberships.status = 'active' then users.email
  else memberships.invited_email end)::text`;

const FALLBACK_NAME_SQL = `coalesce(memberships.invited_name, ${EMAIL_SQL}, '')`;
const NAME_SQL = `coalesce(nullif(users.display_name, ''), ${FALLBACK_NAME_SQL})`;

// The limit forces one primary key lookup per member. With a plain join, PostgreSQL scans every
// user for a large roster.
const USER_JOIN_SQL = `left join lateral (
  select * from users where users.id = memberships.user_id limit 1) users on true`;

export function selectWhenActive(database, column) {
  return database.raw(`case when memberships.status = 'active' then ?? end`, [column]);
}

/** Builds a query for the memberships of `companyId`, limited to what that company may see. */
export function queryRosterMembers(database, companyId) {
  return database('memberships')
    .joinRaw(USER_JOIN_SQL)
    .where('memberships.companyId', companyId)
    .select(
      'memberships.id',
      'memberships.companyId',
      'memberships.userId',
      'memberships.status',
      'memberships.positionsOfInterest',
      'memberships.invitedAt',
      selectUserSummary(database),
      selectPhoneForCompany(database, companyId),
      {
        name: database.raw(NAME_SQL),
        email: database.raw(EMAIL_SQL),
        alertsEnabled: selectWhenActive(database, 'users.alertsEnabled'),
        lastOpenedAt: selectWhenActive(database, 'users.lastOpenedAt'),
      },
    );
}

/** The member's name without case, accents or hyphens, for sorting and searching. */
export function buildFoldedName(database) {
  return database.raw(
    `coalesce(nullif(users.search_name, ''), normalize_search_text(${FALLBACK_NAME_SQL}))`,
  );
}

export function getRosterRow({ database }, { id, companyId }) {
  return queryRosterMembers(database, companyId).where('memberships.id', id).first();
}
