import { createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';

/**
 * Returns the `opportunities` row. Every transaction that changes an opportunity, its offers or
 * its applications first calls this with `lock: true`, so that such changes run one at a time.
 */
export async function getOpportunityRow({ database }, opportunityId, { lock = false } = {}) {
  const query = database('opportunities').where({ id: opportunityId }).first();
  const opportunity = await (lock ? query.forNoKeyUpdate() : query);
  if (!opportunity) throw createNotFoundError('opportunity', opportunityId);
  return opportunity;
}

/** Returns the `opportunities` row when `userId` administers its company. */
export async function getAdministeredOpportunity(context, opportunityId, userId, options) {
  const opportunity = await getOpportunityRow(context, opportunityId, options);
  await requireCompanyAdmin(context, opportunity.companyId, userId);
  return opportunity;
}
