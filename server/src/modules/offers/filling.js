import { ApiError } from '../../http/ApiError.js';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { ACCEPTED_COUNT_SQL, buildFillsOpeningCondition } from '../opportunities/acceptedCount.js';
import { cancelOffers } from './cancelOffers.js';
import { lockOffers } from './lockOffers.js';
import { notifyOfferHolders } from './notifyOfferHolders.js';
import { isPending } from './offerState.js';

export function createPositionFilledError() {
  return new ApiError(409, 'position_filled', 'Position already filled.');
}

/** Lists the positions that offers fill. Without positions there is one, with a null code. */
export function listOfferPositions({ positions, positionsNeeded }) {
  return positions.length > 0 ? positions : [{ code: null, count: positionsNeeded }];
}

function buildOpening({ code, count }, { acceptedCount = 0, sentCount = 0 } = {}) {
  const openCount = Math.max(count - acceptedCount, 0);
  return { positionCode: code, neededCount: count, acceptedCount, sentCount, openCount };
}

/**
 * Returns `{ positionCode, neededCount, acceptedCount, sentCount, openCount }` per position.
 * An urgent opportunity counts offers. Any other counts accepted applications, in one entry.
 */
export async function countOpenings({ database, clock }, opportunity) {
  const opportunityId = opportunity.id;
  if (!opportunity.urgent) {
    const counts = await database('opportunities')
      .where({ id: opportunityId })
      .first(database.raw(`${ACCEPTED_COUNT_SQL} as accepted_count`));
    return [buildOpening({ code: null, count: opportunity.positionsNeeded }, counts)];
  }

  const { rows } = await database.raw(
    `select position_code,
       count(*) filter (where ${buildFillsOpeningCondition('offers')}) as accepted_count,
      count(*) filter (where offers.status = 'sent' and expires_at > :now) as sent_count
    from offers join opportunities on opportunities.id = offers.opportunity_id
    where opportunity_id = :opportunityId group by position_code`,
    { opportunityId, now: clock.now() },
  );
  const countsByCode = new Map(rows.map((row) => [row.positionCode, row]));
  return listOfferPositions(opportunity).map((position) =>
    buildOpening(position, countsByCode.get(position.code)),
  );
}

export function hasOpening(openings, positionCode) {
  return openings.some((opening) => opening.positionCode === positionCode && opening.openCount > 0);
}

async function cancelOffersWithoutOpening(context, opportunity, openings) {
  const now = context.clock.now();
  const offers = await lockOffers(context, { opportunityIds: [opportunity.id] });
  const surplusOffers = offers.filter(
    (offer) => isPending(offer, now) && !hasOpening(openings, offer.positionCode),
  );
  await cancelOffers(context, surplusOffers, 'position_filled');
  await notifyOfferHolders(context, 'offerPositionFilled', surplusOffers);
}

/**
 * Applies the filling rule to a locked `opportunities` row and returns the updated row: cancels
 * the pending offers of filled positions and moves the status between open and filled.
 */
export async function updateFillStatus(context, opportunity) {
  const { id, companyId, title, positionsNeeded } = opportunity;
  const hasEnded = opportunity.endsAt <= context.clock.now();
  if (!['open', 'filled'].includes(opportunity.status)) return opportunity;
  if (opportunity.status === 'filled' && hasEnded) return opportunity;

  const openings = await countOpenings(context, opportunity);
  await cancelOffersWithoutOpening(context, opportunity, openings);

  const status = openings.some(({ openCount }) => openCount > 0) ? 'open' : 'filled';
  if (status === opportunity.status) return opportunity;

  await context.database('opportunities').where({ id }).update({ status });
  if (status === 'filled' && opportunity.urgent) {
    await notifyCompanyAdmins(context, companyId, {
      event: 'crewFilled',
      targetId: id,
      params: { title, positionsNeeded },
    });
  }
  return { ...opportunity, status };
}
