import { createForbiddenError } from '../../http/ApiError.js';

/** True for the worker and for admins of a company where the worker's membership is active. */
export async function canViewPrivateRecords({ database }, viewerId, workerId) {
  if (viewerId === workerId) return true;

  const membership = await database('memberships')
    .join('companyAdmins', 'companyAdmins.companyId', 'memberships.companyId')
    .where({
      'memberships.userId': workerId,
      'memberships.status': 'active',
      'companyAdmins.userId': viewerId,
    })
    .first('memberships.id');
  return Boolean(membership);
}

export async function requirePrivateRecordAccess(context, viewerId, workerId) {
  if (!(await canViewPrivateRecords(context, viewerId, workerId))) {
    throw createForbiddenError(`user ${workerId} is not active in a company that you administer`);
  }
}

/** @param {string | import('knex').Knex.QueryBuilder} companyIds One id, or a subquery of ids. */
function selectSharedPhone(database, companyIds) {
  return database.raw(
    `case when users.phone_visible
       or exists (
         select from memberships shared
         where shared.user_id = users.id and shared.company_id in (:companyIds)
           and shared.share_phone and shared.status in ('active', 'requested'))
       or exists (
         select from applications shared
         join opportunities applied on applied.id = shared.opportunity_id
         where shared.user_id = users.id and applied.company_id in (:companyIds)
           and shared.share_phone and shared.status in ('pending', 'accepted'))
     then users.phone end as phone`,
    { companyIds },
  );
}

function selectAdministeredCompanyIds(database, userId) {
  return database('companyAdmins').where({ userId }).select('companyId');
}

/** Selects `phone` of the joined `users` row, or null when `companyId` may not see it. */
export function selectPhoneForCompany(database, companyId) {
  return selectSharedPhone(database, companyId);
}

/** Selects `phone` of the joined `users` row, or null when the other user may not see it. */
export function selectPhoneForViewer(database, viewerId) {
  return selectSharedPhone(database, selectAdministeredCompanyIds(database, viewerId));
}

/** Selects `email` of the joined `users` row, or null when the other user may not see it. */
export function selectEmailForViewer(database, viewerId) {
  return database.raw(
    `case when exists (
         select from memberships
         where memberships.user_id = users.id and memberships.company_id in (:companyIds)
           and (memberships.status = 'active' or memberships.invited_email = users.email))
     then users.email end as email`,
    { companyIds: selectAdministeredCompanyIds(database, viewerId) },
  );
}
