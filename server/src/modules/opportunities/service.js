import { omit } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { getAdministeredOpportunity } from './access.js';
import { notifyRoster } from './notifyRoster.js';
import { buildTermColumns, validateTerms } from './terms.js';
import { updateOpportunity } from './updateOpportunity.js';

/**
 * Returns the new `opportunities` row with `isRetry: false`. When `input.clientRequestId` was used
 * before, it writes nothing and returns that row with `isRetry: true`.
 * A callout passes `notifiesRoster: false`, because its members receive offers instead.
 */
export function createOpportunity(outerContext, userId, input, { notifiesRoster = true } = {}) {
  const { companyId, clientRequestId, status = 'open' } = input;

  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    await requireCompanyAdmin(context, companyId, userId);
    await validateTerms(context, input);

    const [opportunity] = await database('opportunities')
      .insert({
        ...buildTermColumns(input),
        region: input.region ?? database('companies').where({ id: companyId }).select('region'),
        companyId,
        status,
        clientRequestId,
        createdBy: userId,
        createdAt: clock.now(),
      })
      .onConflict(['companyId', 'clientRequestId'])
      .ignore()
      .returning('*');

    if (!opportunity) {
      const existing = await database('opportunities')
        .where({ companyId, clientRequestId })
        .first();
      return { ...existing, isRetry: true };
    }
    if (notifiesRoster) await notifyRoster(context, opportunity, userId);
    return { ...opportunity, isRetry: false };
  });
}

/** Returns the opportunity's id. A retry applies its fields and status to the first record. */
export async function submitOpportunity(context, userId, input) {
  const { id, isRetry } = await createOpportunity(context, userId, input);
  if (isRetry) {
    const changes = omit(input, 'companyId', 'clientRequestId');
    await updateOpportunity(context, userId, id, { status: 'open', ...changes });
  }
  return id;
}

export function deleteDraft(outerContext, userId, opportunityId) {
  return runTransaction(outerContext, async (context) => {
    const { status } = await getAdministeredOpportunity(context, opportunityId, userId, {
      lock: true,
    });
    if (status !== 'draft') {
      throw new ApiError(409, 'opportunity_published', `status must be draft, but is ${status}`);
    }
    await context.database('opportunities').where({ id: opportunityId }).delete();
  });
}
