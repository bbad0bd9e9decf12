import { clamp } from 'date-fns';

/** Returns the status of an `offers` row at `now`, whether or not its expiry is stored yet. */
export function getOfferStatus(offer, now) {
  return offer.status === 'sent' && offer.expiresAt <= now ? 'expired' : offer.status;
}

export function isPending(offer, now) {
  return getOfferStatus(offer, now) === 'sent';
}

/** True for an accepted offer that is neither finished nor released. */
export function isCurrentAssignment(offer, now) {
  return offer.status === 'accepted' && !offer.releasedAt && offer.endsAt > now;
}

/**
 * Returns the time range of an offer. One sent after the report time starts at `sentAt`, so that
 * an assignment that has already ended does not conflict with it.
 */
export function getOfferRange({ reportAt, startsAt, endsAt }, sentAt) {
  return { startsAt: clamp(reportAt ?? startsAt, { start: sentAt, end: endsAt }), endsAt };
}

/** Builds the SQL condition that the time ranges of two table aliases overlap. */
export function buildOverlapCondition(firstAlias, secondAlias) {
  return `tstzrange(${firstAlias}.starts_at, ${firstAlias}.ends_at)
    && tstzrange(${secondAlias}.starts_at, ${secondAlias}.ends_at)`;
}
