import { addMinutes, min } from 'date-fns';
import { keyBy } from 'lodash-es';
import { ApiError, createValidationError } from '../../http/ApiError.js';
import { listCandidates } from './candidates.js';
import { listReasonsForPosition } from './eligibility.js';
import { expireOffers } from './expireOffers.js';
import {
  countOpenings,
  createPositionFilledError,
  hasOpening,
  listOfferPositions,
} from './filling.js';
import { lockOffers } from './lockOffers.js';
import { notifyOfferHolders } from './notifyOfferHolders.js';
import { getOfferRange } from './offerState.js';

function requireOpenForOffers({ id, urgent, status, endsAt }, now) {
  if (!urgent) throw new ApiError(409, 'not_urgent', `opportunity ${id} is not urgent`);
  if (status === 'filled') throw createPositionFilledError();
  if (status !== 'open' || endsAt <= now) {
    throw new ApiError(409, 'not_open_for_offers', `opportunity ${id} is a draft, closed or ended`);
  }
}

/** `positionCode` may be omitted when the opportunity has at most one position. */
function resolvePositionCode(opportunity, positionCode) {
  const codes = listOfferPositions(opportunity).map(({ code }) => code);
  if (!positionCode && codes.length === 1) return codes[0];
  if (codes.includes(positionCode)) return positionCode;

  throw createValidationError({
    positionCode: `must be a position of the opportunity (${codes.join(', ') || 'it has none'})`,
  });
}

async function createIneligibleError({ database }, exclusions) {
  const userIds = exclusions.map(({ userId }) => userId);
  const users = await database('users').whereIn('id', userIds).select('id', 'displayName');
  const userById = keyBy(users, 'id');
  const members = exclusions.map((exclusion) => ({
    ...exclusion,
    displayName: userById[exclusion.userId]?.displayName ?? null,
  }));

  const descriptions = members.map(
    ({ userId, reasons }) => `${userId} (${reasons.map(({ code }) => code).join(', ')})`,
  );
  const names = members.map(({ displayName }) => displayName).filter(Boolean);
  return new ApiError(409, 'members_ineligible', `not eligible: ${descriptions.join('; ')}`, {
    params: { members, names: names.join(', '), count: members.length },
  });
}

async function requireEligibleMembers(context, opportunity, offers) {
  const userIds = offers.map(({ userId }) => userId);
  const candidates = keyBy(await listCandidates(context, opportunity, { userIds }), 'userId');
  const exclusions = offers
    .map(({ userId, positionCode }) => ({
      userId,
      reasons: listReasonsForPosition(candidates[userId], positionCode),
    }))
    .filter(({ reasons }) => reasons.length > 0);
  if (exclusions.length > 0) throw await createIneligibleError(context, exclusions);
}

/**
 * Sends all of `offers` or none, for a locked `opportunities` row, and returns the `offers` rows.
 * The statement count does not depend on the number of offers.
 *
 * @param {{ offers: { userId: string, positionCode?: string }[], windowMinutes?: number }} input
 */
export async function sendOffers(context, opportunity, input) {
  const { database, clock } = context;
  const { windowMinutes = opportunity.offerWindowMinutes } = input;
  requireOpenForOffers(opportunity, clock.now());

  const offers = input.offers.map(({ userId, positionCode }) => ({
    userId: userId.toLowerCase(),
    positionCode: resolvePositionCode(opportunity, positionCode),
  }));
  const userIds = offers.map(({ userId }) => userId);
  if (new Set(userIds).size < userIds.length) {
    throw createValidationError({ offers: 'must not repeat a userId' });
  }
  const openings = await countOpenings(context, opportunity);
  if (!offers.every(({ positionCode }) => hasOpening(openings, positionCode))) {
    throw createPositionFilledError();
  }

  await lockOffers(context, { opportunityIds: [opportunity.id], userIds });
  await requireEligibleMembers(context, opportunity, offers);
  // An expired offer that is still stored as sent would violate offers_one_live.
  await expireOffers(context, { opportunityId: opportunity.id });

  const sentAt = clock.now();
  const sharedColumns = {
    ...getOfferRange(opportunity, sentAt),
    opportunityId: opportunity.id,
    status: 'sent',
    sentAt,
    expiresAt: min([addMinutes(sentAt, windowMinutes), opportunity.endsAt]),
  };
  const sentOffers = await database('offers')
    .insert(offers.map((offer) => ({ ...offer, ...sharedColumns })))
    .returning('*');
  await notifyOfferHolders(context, 'offerSent', sentOffers);
  return sentOffers;
}
