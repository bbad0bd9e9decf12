import { addDays, addMinutes } from 'date-fns';
import { buildCompany, buildUser } from './records';

const getTimestampIn = (minuteCount) => addMinutes(new Date(), minuteCount).toISOString();

export function buildUrgentOpportunity(overrides) {
  const startsAt = addDays(new Date(), 3);
  return {
    id: 'opportunity-1',
    companyId: buildCompany().id,
    title: 'Cedar Butte Fire',
    description: '',
    urgent: true,
    status: 'open',
    location: { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' },
    timeZone: 'America/Los_Angeles',
    startsAt: startsAt.toISOString(),
    endsAt: addDays(startsAt, 14).toISOString(),
    positionsNeeded: 2,
    backfill: false,
    offerWindowMinutes: 120,
    ...overrides,
  };
}

function buildOfferColumns() {
  const { id, startsAt, endsAt } = buildUrgentOpportunity();
  return {
    id: 'offer-1',
    opportunityId: id,
    userId: buildUser().id,
    positionCode: null,
    status: 'sent',
    cancelReason: null,
    sentAt: getTimestampIn(-3),
    expiresAt: getTimestampIn(27),
    seenAt: null,
    startsAt,
    endsAt,
  };
}

export function buildOffer(overrides) {
  return {
    ...buildOfferColumns(),
    company: buildCompany(),
    opportunity: buildUrgentOpportunity(),
    neededCount: 2,
    openCount: 2,
    overlappingOffers: [],
    ...overrides,
  };
}

export function buildMemberOffer(overrides) {
  return { ...buildOfferColumns(), user: buildUser(), phone: null, ...overrides };
}

export function buildOpening(overrides) {
  return {
    positionCode: null,
    neededCount: 2,
    acceptedCount: 0,
    sentCount: 0,
    openCount: 2,
    ...overrides,
  };
}

export function buildCandidate(displayName, overrides) {
  const userId = `user-${displayName}`;
  return {
    userId,
    user: buildUser({ id: userId, displayName }),
    eligible: true,
    reasons: [],
    qualifiedPositionCodes: [],
    positionReasons: [],
    availability: 'available',
    positionsOfInterest: [],
    yearsExperience: 3,
    isResting: false,
    previousOfferStatus: null,
    ...overrides,
  };
}
