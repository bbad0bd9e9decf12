import { differenceInMinutes } from 'date-fns';

export function countMinutesUntil(timestamp, now) {
  return Math.max(differenceInMinutes(timestamp, now, { roundingMethod: 'ceil' }), 0);
}

/**
 * Returns the status of a cached offer at `now`. A server response after `expiresAt` that still
 * says sent is trusted, because the phone's clock can be ahead.
 */
export function getCurrentStatus(offer, { now, dataUpdatedAt }) {
  const expiryTime = Date.parse(offer.expiresAt);
  const hasExpired = dataUpdatedAt < expiryTime && expiryTime <= now.getTime();
  return offer.status === 'sent' && hasExpired ? 'expired' : offer.status;
}

export function getReportTimeZone(opportunity) {
  return opportunity.reportTimeZone ?? opportunity.timeZone;
}

export function hasEnded({ endsAt }) {
  return Date.parse(endsAt) <= Date.now();
}
