import { createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';

/**
 * Returns the `opportunities` row, or undefined. Every transaction that changes an opportunity, its
 * offers or its applications first passes `lock: true`, so that such changes run one at a time.
 */
export function findOpportunityRow({ database }, opportunityId, { lock = false } = {}) {
  const query = database('opportunities').where({ id: opportunityId }).first();
  return lock ? query.forNoKeyUpdate() : query;
}

/** Like findOpportunityRow, but throws a 404 for a missing row. */
export async function getOpportunityRow(context, opportunityId, options) {
  const opportunity = await findOpportunityRow(context, opportunityId, options);
  if (!opportunity) throw createNotFoundError('opportunity', opportunityId);
  return opportunity;
}

/** Returns the `opportunities` row when `userId` administers its company. */
export async function getAdministeredOpportunity(context, opportunityId, userId, options) {
  const opportunity = await getOpportunityRow(context, opportunityId, options);
  await requireCompanyAdmin(context, opportunity.companyId, userId);
  return opportunity;
}
