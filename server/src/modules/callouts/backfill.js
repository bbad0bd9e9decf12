import { map } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { listCrewMemberIds } from '../crews/access.js';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { listCandidates } from '../offers/candidates.js';
import { countOpenings } from '../offers/filling.js';
import { isPending } from '../offers/offerState.js';
import { sendOffers } from '../offers/sendOffers.js';
import { findOpportunityRow } from '../opportunities/access.js';
import { getSeniority, proposeMembers } from './proposeMembers.js';

// Neither the member nor the admin said no, so the member can be asked again.
const REPEATABLE_CANCEL_REASONS = ['position_filled', 'committed_elsewhere'];
// The offer ended because the company wanted it to, so it leaves nothing to replace.
const INTENDED_CANCEL_REASONS = ['position_filled', 'admin_cancelled'];

function isBackfillActive({ backfill, urgent, status, reportAt, startsAt }, now) {
  return backfill && urgent && status === 'open' && now < (reportAt ?? startsAt);
}

async function listEndedOffers({ database, clock }, opportunityId) {
  const offers = await database('offers').where({ opportunityId }).whereNot({ status: 'accepted' });
  return offers.filter((offer) => !isPending(offer, clock.now()));
}

/**
 * `offerCount` is the number of offers to send for a position. `count`, which the matching fills,
 * also reserves members: for openings that the admin has not offered yet, and one for a senior
 * position that still waits for an answer, so that its last candidate is not spent on a lower one.
 */
function buildDemand({ positionCode, openCount, sentCount }, endedOffers) {
  const uncoveredCount = Math.max(openCount - sentCount, 0);
  const reserveCount = getSeniority(positionCode) > 0 && sentCount > 0 ? 1 : 0;
  const hasLostOffer = endedOffers.some(
    (offer) =>
      offer.positionCode === positionCode && !INTENDED_CANCEL_REASONS.includes(offer.cancelReason),
  );
  return {
    code: positionCode,
    count: uncoveredCount + reserveCount,
    offerCount: hasLostOffer ? uncoveredCount : 0,
  };
}

async function listRemainingCandidates(context, opportunity, endedOffers) {
  const finalOffers = endedOffers.filter(
    ({ cancelReason }) => !REPEATABLE_CANCEL_REASONS.includes(cancelReason),
  );
  const excludedUserIds = new Set(map(finalOffers, 'userId'));
  const candidates = await listCandidates(context, opportunity);
  return candidates.filter(({ userId }) => !excludedUserIds.has(userId));
}

/** Returns the offers to send, and the positions that stay short with no candidate left. */
function planBackfill(candidates, demands, crewMemberIds) {
  const positions = proposeMembers(candidates, demands, crewMemberIds).map((position, index) => ({
    ...position,
    offerCount: demands[index].offerCount,
  }));
  const offers = positions.flatMap(({ code, proposedUserIds, offerCount }) =>
    proposedUserIds.slice(0, offerCount).map((userId) => ({ userId, positionCode: code })),
  );

  const offeredUserIds = new Set(map(offers, 'userId'));
  const exhaustedPositions = positions.filter(
    ({ proposedUserIds, qualifiedUserIds, offerCount }) =>
      proposedUserIds.length < offerCount && qualifiedUserIds.every((id) => offeredUserIds.has(id)),
  );
  return { offers, exhaustedPositionCodes: map(exhaustedPositions, 'code') };
}

function notifyExhaustedPosition(context, { id, companyId, title }, positionCode) {
  return notifyCompanyAdmins(context, companyId, {
    event: positionCode ? 'positionCandidatesExhausted' : 'candidatesExhausted',
    targetId: id,
    params: { title, positionCode },
    deduplicationKey: `candidatesExhausted:${id}:${positionCode}`,
  });
}

/**
 * Offers the uncovered openings of every position that lost an offer to the next members.
 * If a chosen member becomes ineligible meanwhile, sendOffers throws and the job is retried.
 */
export function backfillOpportunity(outerContext, { opportunityId }) {
  return runTransaction(outerContext, async (context) => {
    // The opportunity is missing when its company was deleted after the job was queued.
    const opportunity = await findOpportunityRow(context, opportunityId, { lock: true });
    if (!opportunity || !isBackfillActive(opportunity, context.clock.now())) return;

    const openings = await countOpenings(context, opportunity);
    const endedOffers = await listEndedOffers(context, opportunityId);
    const demands = openings.map((opening) => buildDemand(opening, endedOffers));
    if (demands.every(({ offerCount }) => offerCount === 0)) return;

    const { offers, exhaustedPositionCodes } = planBackfill(
      await listRemainingCandidates(context, opportunity, endedOffers),
      demands,
      await listCrewMemberIds(context, opportunity),
    );
    if (offers.length > 0) await sendOffers(context, opportunity, { offers });
    for (const positionCode of exhaustedPositionCodes) {
      await notifyExhaustedPosition(context, opportunity, positionCode);
    }
  });
}
