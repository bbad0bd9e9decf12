import { isEqual, pick, sumBy } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { enqueueJob } from '../../jobs/enqueueJob.js';
import { notifyApplicantsByStatus } from '../applications/notifyApplicants.js';
import { endOffers } from '../offers/endOffers.js';
import { countOpenings, listOfferPositions, updateFillStatus } from '../offers/filling.js';
import { rescheduleOffers } from '../offers/rescheduleOffers.js';
import { getAdministeredOpportunity } from './access.js';
import { notifyRoster } from './notifyRoster.js';
import { serializeOpportunity } from './serializeOpportunity.js';
import { buildTermColumns, validateTerms } from './terms.js';

const PUBLIC_SCHEDULE_FIELDS = ['startsAt', 'endsAt', 'lat', 'lng', 'locationLabel'];

/** Throws a 409 when `terms` leave no opening for an accepted worker or a pending offer. */
async function requireHeldOpeningsKept(context, previous, terms) {
  const openings = await countOpenings(context, previous);
  const acceptedCount = sumBy(openings, 'acceptedCount');

  if (terms.positionsNeeded < acceptedCount) {
    throw new ApiError(
      409,
      'below_accepted_count',
      `positionsNeeded must be at least ${acceptedCount}, received ${terms.positionsNeeded}`,
      { params: { count: acceptedCount } },
    );
  }
  if (terms.urgent !== previous.urgent && acceptedCount + sumBy(openings, 'sentCount') > 0) {
    throw new ApiError(409, 'urgency_locked', 'urgent cannot change while openings are held');
  }
  if (!previous.urgent) return;

  const countByCode = new Map(listOfferPositions(terms).map(({ code, count }) => [code, count]));
  const lostOpening = openings.find((opening) => {
    const minCount = Math.max(opening.acceptedCount, opening.sentCount > 0 ? 1 : 0);
    return (countByCode.get(opening.positionCode) ?? 0) < minCount;
  });
  if (lostOpening) {
    throw new ApiError(
      409,
      'position_in_use',
      `positions must keep an opening for the offers with positionCode ${lostOpening.positionCode}`,
    );
  }
}

async function saveColumns({ database }, opportunityId, columns) {
  const [updated] = await database('opportunities')
    .where({ id: opportunityId })
    .update(columns)
    .returning('*');
  return updated;
}

async function editTerms(context, previous, changes) {
  const terms = { ...serializeOpportunity(previous, { includeReportDetails: true }), ...changes };
  await validateTerms(context, terms);
  await requireHeldOpeningsKept(context, previous, terms);

  const updated = await saveColumns(context, previous.id, buildTermColumns(terms));
  await rescheduleOffers(context, previous, updated);
  if (!isEqual(pick(previous, PUBLIC_SCHEDULE_FIELDS), pick(updated, PUBLIC_SCHEDULE_FIELDS))) {
    await notifyApplicantsByStatus(context, updated, 'appliedOpportunityChanged', ['accepted']);
  }
  if (updated.backfill && !previous.backfill) {
    await enqueueJob(context, 'backfillOpportunity', { opportunityId: updated.id });
  }
  return updateFillStatus(context, updated);
}

async function publishDraft(context, draft, userId) {
  await notifyRoster(context, await saveColumns(context, draft.id, { status: 'open' }), userId);
}

async function closeOpportunity(context, opportunity) {
  await saveColumns(context, opportunity.id, { status: 'closed' });
  await endOffers(context, { opportunityId: opportunity.id, cancelReason: 'opportunity_closed' });
  if (opportunity.endsAt > context.clock.now()) {
    const statuses = ['pending', 'accepted'];
    await notifyApplicantsByStatus(context, opportunity, 'appliedOpportunityClosed', statuses);
  }
}

function requireAllowedChange(previous, status, hasTermChanges) {
  if (previous.status === 'closed' && (hasTermChanges || status !== 'closed')) {
    throw new ApiError(409, 'opportunity_closed', 'a closed opportunity cannot change');
  }
  if (status === 'draft' && previous.status !== 'draft') {
    throw new ApiError(409, 'opportunity_published', 'status cannot return to draft');
  }
  if (status === 'closed' && previous.status === 'draft') {
    throw new ApiError(409, 'opportunity_draft', 'a draft is deleted, not closed');
  }
}

/** Edits the given fields. `status` 'open' publishes a draft and 'closed' closes for good. */
export function updateOpportunity(outerContext, userId, opportunityId, { status, ...changes }) {
  const hasTermChanges = Object.keys(changes).length > 0;

  return runTransaction(outerContext, async (context) => {
    const previous = await getAdministeredOpportunity(context, opportunityId, userId, {
      lock: true,
    });
    requireAllowedChange(previous, status, hasTermChanges);

    const updated = hasTermChanges ? await editTerms(context, previous, changes) : previous;
    if (status === 'open' && previous.status === 'draft') {
      await publishDraft(context, updated, userId);
    }
    if (status === 'closed' && previous.status !== 'closed') {
      await closeOpportunity(context, updated);
    }
  });
}
