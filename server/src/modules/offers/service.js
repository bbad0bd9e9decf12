import { uniq } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { getAdministeredOpportunity, getOpportunityRow } from '../opportunities/access.js';
import { fetchCandidatePage } from './candidates.js';
import { lockOffers } from './lockOffers.js';
import { fetchMemberOfferPage, listMemberOffers } from './memberOffers.js';
import { getOffer } from './offerDetails.js';
import { sendOffers } from './sendOffers.js';
import { acceptOffer, declineOffer, revokeOffer, withdrawOffer } from './transitions.js';

const TRANSITION_BY_ANSWER = { accepted: acceptOffer, declined: declineOffer };

async function getOfferRow({ database }, offerId) {
  const offer = await database('offers').where({ id: offerId }).first();
  if (!offer) throw createNotFoundError('offer', offerId);
  return offer;
}

async function getOwnOfferRow(context, offerId, userId) {
  const offer = await getOfferRow(context, offerId);
  if (offer.userId !== userId) {
    throw createForbiddenError(`offer ${offerId} was sent to another user`);
  }
  return offer;
}

/** Runs a function of transitions.js in one transaction, on rows read after the locks. */
function runTransition(outerContext, { id, opportunityId, userId }, transition, input) {
  return runTransaction(outerContext, async (context) => {
    const opportunity = await getOpportunityRow(context, opportunityId, { lock: true });
    await lockOffers(context, { opportunityIds: [opportunityId], userIds: [userId] });
    const offer = await getOfferRow(context, id);
    await transition(context, { ...input, opportunity, offer });
  });
}

async function runWorkerTransition(context, { offerId, userId }, transition, input) {
  await runTransition(context, await getOwnOfferRow(context, offerId, userId), transition, input);
  return getOffer(context, offerId, userId);
}

async function runAdminTransition(context, { offerId, adminId }, transition, input) {
  const offer = await getOfferRow(context, offerId);
  const opportunity = await getAdministeredOpportunity(context, offer.opportunityId, adminId);
  await runTransition(context, offer, transition, input);
  const [memberOffer] = await listMemberOffers(context, opportunity, [offer]);
  return memberOffer;
}

export function answerOwnOffer(context, offerId, userId, status) {
  return runWorkerTransition(context, { offerId, userId }, TRANSITION_BY_ANSWER[status]);
}

export function withdrawOwnOffer(context, offerId, userId, { reason }) {
  return runWorkerTransition(context, { offerId, userId }, withdrawOffer, { reason });
}

export async function markOfferSeen(context, offerId, userId) {
  const { database, clock } = context;
  await getOwnOfferRow(context, offerId, userId);
  await database('offers').where({ id: offerId, seenAt: null }).update({ seenAt: clock.now() });
}

export function recordAnswer(context, offerId, adminId, { status }) {
  const transition = TRANSITION_BY_ANSWER[status];
  return runAdminTransition(context, { offerId, adminId }, transition, { recordedBy: adminId });
}

export function cancelMemberOffer(context, offerId, adminId) {
  return runAdminTransition(context, { offerId, adminId }, revokeOffer);
}

export async function listOpportunityCandidates(context, opportunityId, adminId, page) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId);
  return fetchCandidatePage(context, opportunity, page);
}

export async function listOpportunityOffers(context, opportunityId, adminId, page) {
  const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId);
  return fetchMemberOfferPage(context, opportunity, page);
}

export function sendOpportunityOffers(outerContext, opportunityId, adminId, body) {
  const { userIds, positionCode, windowMinutes, backfill } = body;
  const offers = body.offers ?? uniq(userIds).map((userId) => ({ userId, positionCode }));

  return runTransaction(outerContext, async (context) => {
    const opportunity = await getAdministeredOpportunity(context, opportunityId, adminId, {
      lock: true,
    });
    const sentOffers = await sendOffers(context, opportunity, { offers, windowMinutes });
    if (backfill !== undefined) {
      const { database } = context;
      await database('opportunities').where({ id: opportunityId }).update({ backfill });
    }
    return { items: await listMemberOffers(context, opportunity, sentOffers) };
  });
}
