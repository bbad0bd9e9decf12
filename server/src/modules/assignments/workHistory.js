import { fetchPage } from '../../database/fetchPage.js';
import { createForbiddenError } from '../../http/ApiError.js';
import { selectAssignmentSummaries } from './assignments.js';

/** Returns the ids of the viewer's companies that have or had `workerId` on their roster. */
async function listSharedCompanyIds({ database }, viewerId, workerId) {
  const companyIds = await database('companyAdmins')
    .join('memberships', 'memberships.companyId', 'companyAdmins.companyId')
    .where({ 'companyAdmins.userId': viewerId, 'memberships.userId': workerId })
    .pluck('company_admins.company_id');
  if (companyIds.length === 0) {
    throw createForbiddenError(`user ${workerId} is not on a roster that you administer`);
  }
  return companyIds;
}

/** Lists finished assignments, latest first. An admin sees only those of their own companies. */
export async function listWorkHistory(context, viewerId, workerId, options) {
  const query = context
    .database('offers')
    .where({ 'offers.userId': workerId, 'offers.status': 'accepted' })
    .where('offers.endsAt', '<=', context.clock.now());
  if (options.companyId) query.where('companies.id', options.companyId);
  if (viewerId !== workerId) {
    query.whereIn('companies.id', await listSharedCompanyIds(context, viewerId, workerId));
  }
  return fetchPage(selectAssignmentSummaries(context, query), options, {
    sortColumn: 'offers.endsAt',
    idColumn: 'offers.id',
    sortField: 'endsAt',
    direction: 'desc',
  });
}
