import { ApiError } from '../../http/ApiError.js';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { cancelConflictingOffers, cancelOffers } from './cancelOffers.js';
import { listCandidates } from './candidates.js';
import { listReasonsForPosition } from './eligibility.js';
import {
  countOpenings,
  createPositionFilledError,
  hasOpening,
  updateFillStatus,
} from './filling.js';
import { notifyOfferHolders } from './notifyOfferHolders.js';
import { getOfferStatus, isCurrentAssignment } from './offerState.js';
import { requestBackfill } from './requestBackfill.js';

// Each transition takes a locked offer and its locked opportunity. Repeating one changes nothing.

// Accepting overrides the worker's own calendar, and the offer itself is the one already sent.
const REASON_CODES_IGNORED_ON_ACCEPT = ['unavailable', 'already_offered'];

function createCommittedError(offer) {
  return new ApiError(409, 'committed_elsewhere', `offer ${offer.id} overlaps an accepted offer`);
}

/** The code is offer_sent, offer_accepted, offer_declined, offer_expired or offer_cancelled. */
function createStatusError(offer, status) {
  if (offer.cancelReason === 'position_filled') return createPositionFilledError();
  if (offer.cancelReason === 'committed_elsewhere') return createCommittedError(offer);
  return new ApiError(409, `offer_${status}`, `offer ${offer.id} has status ${status}`);
}

function requireStatus({ clock }, offer, expectedStatus) {
  const status = getOfferStatus(offer, clock.now());
  if (status !== expectedStatus) throw createStatusError(offer, status);
}

function requireCancellableAssignment(context, offer) {
  requireStatus(context, offer, 'accepted');
  if (offer.checkedInAt || !isCurrentAssignment(offer, context.clock.now())) {
    throw new ApiError(409, 'assignment_started', `offer ${offer.id} is checked in or has ended`);
  }
}

async function requireStillEligible(context, opportunity, offer) {
  const [candidate] = await listCandidates(context, opportunity, {
    userIds: [offer.userId],
    offerRange: { startsAt: offer.startsAt, endsAt: offer.endsAt },
  });
  const reasons = listReasonsForPosition(candidate, offer.positionCode).filter(
    ({ code }) => !REASON_CODES_IGNORED_ON_ACCEPT.includes(code),
  );
  if (reasons.length === 0) return;

  const codes = reasons.map(({ code }) => code);
  if (candidate?.isCommitted) throw createCommittedError(offer);
  throw new ApiError(409, 'no_longer_eligible', `worker is not eligible: ${codes.join(', ')}`, {
    params: { reasons },
  });
}

async function storeAnswer({ database, clock }, offer, { status, recordedBy }) {
  const answeredAt = clock.now();
  const seenAt = offer.seenAt ?? (recordedBy ? null : answeredAt);
  await database('offers')
    .where({ id: offer.id })
    .update({ status, answeredAt, seenAt, recordedBy });
}

/** `recordedBy` is the admin who enters an answer given by phone. */
export async function acceptOffer(context, { opportunity, offer, recordedBy = null }) {
  if (offer.status === 'accepted') return;
  requireStatus(context, offer, 'sent');
  const openings = await countOpenings(context, opportunity);
  if (!hasOpening(openings, offer.positionCode)) throw createPositionFilledError();
  await requireStillEligible(context, opportunity, offer);

  await storeAnswer(context, offer, { status: 'accepted', recordedBy });
  await cancelConflictingOffers(context, { userIds: [offer.userId] });
  await updateFillStatus(context, opportunity);
  // Backfill reserves spare members for positions that are still unconfirmed.
  await requestBackfill(context, [offer]);
  if (recordedBy) await notifyOfferHolders(context, 'offerAcceptanceRecorded', [offer]);
}

export async function declineOffer(context, { offer, recordedBy = null }) {
  if (offer.status === 'declined') return;
  requireStatus(context, offer, 'sent');

  await storeAnswer(context, offer, { status: 'declined', recordedBy });
  await requestBackfill(context, [offer]);
  if (recordedBy) await notifyOfferHolders(context, 'offerDeclineRecorded', [offer]);
}

export async function withdrawOffer(context, { opportunity, offer, reason }) {
  if (offer.cancelReason === 'withdrawn') return;
  requireCancellableAssignment(context, offer);

  const { database } = context;
  await database('offers')
    .where({ id: offer.id })
    .update({ status: 'cancelled', cancelReason: 'withdrawn', withdrawalNote: reason || null });
  await updateFillStatus(context, opportunity);
  await requestBackfill(context, [offer]);

  const worker = await database('users').where({ id: offer.userId }).first('displayName');
  await notifyCompanyAdmins(context, opportunity.companyId, {
    event: 'offerWithdrawn',
    targetId: opportunity.id,
    actorId: offer.userId,
    params: { title: opportunity.title, workerName: worker.displayName },
  });
}

/** Cancels a pending offer, or an accepted one before check-in, on behalf of an admin. */
export async function revokeOffer(context, { opportunity, offer }) {
  if (offer.status === 'cancelled') return;
  const isAccepted = offer.status === 'accepted';
  if (isAccepted) requireCancellableAssignment(context, offer);
  else requireStatus(context, offer, 'sent');

  await cancelOffers(context, [offer], 'admin_cancelled');
  await updateFillStatus(context, opportunity);
  const event = isAccepted ? 'acceptedOfferCancelled' : 'offerCancelled';
  await notifyOfferHolders(context, event, [offer]);
}
