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

/** Selects `phone` of the joined `users` row, or null when `companyId` may not see it. */
export function selectPhoneForCompany(database, companyId) {
  return database.raw(
    `case when users.phone_visible
       or exists (
         select from memberships shared
         where shared.user_id = users.id and shared.company_id = :companyId
           and shared.share_phone and shared.status in ('active', 'requested'))
       or exists (
         select from applications shared
         join opportunities applied on applied.id = shared.opportunity_id
         where shared.user_id = users.id and applied.company_id = :companyId
           and shared.share_phone and shared.status in ('pending', 'accepted'))
     then users.phone end as phone`,
    { companyId },
  );
}
