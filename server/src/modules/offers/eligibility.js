import { differenceInCalendarDays, parseISO } from 'date-fns';
import { isEqual, uniqWith } from 'lodash-es';
import { findUnmetRequirements } from '../catalog/matching.js';
import { buildCommitmentReason } from './commitments.js';

const LIVE_OFFER_REASON_CODES = { sent: 'already_offered', accepted: 'already_accepted' };

function listCertificationReasons(certifications, requirements, lastDate) {
  return findUnmetRequirements(certifications, requirements, lastDate).map(({ name, expiresOn }) =>
    expiresOn
      ? { code: 'certification_expiring', name, expiresOn }
      : { code: 'certification_missing', name },
  );
}

/** Returns the least favorable state of the dates from `firstDate` to `lastDate`. */
function summarizeAvailability(member, { firstDate, lastDate }) {
  if (member.unavailableDates) return 'unavailable';
  if (member.tentativeDateCount > 0) return 'tentative';

  const dateCount = differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate)) + 1;
  return member.availableDateCount === dateCount ? 'available' : 'unmarked';
}

/**
 * Applies the eligibility rules to one row of the member query in candidates.js.
 * `reasons` exclude the member from every position, and each of `positionReasons` from one.
 */
export function evaluateEligibility(member, { requiredCerts, positionCodes, firstDate, lastDate }) {
  const { certifications, unavailableDates, previousOfferStatus } = member;
  const positionReasons = listCertificationReasons(certifications, positionCodes, lastDate);
  const qualifiedPositionCodes = positionCodes.filter(
    (code) => !positionReasons.some(({ name }) => name === code),
  );

  const reasons = listCertificationReasons(certifications, requiredCerts, lastDate);
  if (qualifiedPositionCodes.length === 0) reasons.push(...positionReasons);
  if (unavailableDates) reasons.push({ code: 'unavailable', dates: unavailableDates });
  reasons.push(...member.commitments.map(buildCommitmentReason));
  if (member.isReleased) {
    reasons.push({ code: 'already_released' });
  } else if (previousOfferStatus in LIVE_OFFER_REASON_CODES) {
    reasons.push({ code: LIVE_OFFER_REASON_CODES[previousOfferStatus] });
  }

  return {
    eligible: reasons.length === 0,
    reasons: uniqWith(reasons, isEqual),
    qualifiedPositionCodes,
    positionReasons,
    availability: summarizeAvailability(member, { firstDate, lastDate }),
  };
}

/** Lists why `candidate` cannot fill `positionCode`. A missing candidate is not an active member. */
export function listReasonsForPosition(candidate, positionCode) {
  if (!candidate) return [{ code: 'not_active_member' }];

  const positionReasons = candidate.positionReasons.filter(({ name }) => name === positionCode);
  return uniqWith([...candidate.reasons, ...positionReasons], isEqual);
}
