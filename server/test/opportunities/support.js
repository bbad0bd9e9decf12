import { addDays } from 'date-fns';

export const BEND = { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' };
export const FAIRBANKS = { lat: 64.84052, lng: -147.60437, label: 'Fairbanks, AK' };

export function getFutureTimestamp(dayCount) {
  return addDays(new Date(), dayCount).toISOString();
}

/** Builds a valid body for POST /opportunities. */
export function buildOpportunityInput(company, overrides) {
  return {
    companyId: company.id,
    kind: 'job',
    title: 'Type 6 engine crew',
    location: BEND,
    startsAt: getFutureTimestamp(1),
    endsAt: getFutureTimestamp(15),
    positionsNeeded: 3,
    ...overrides,
  };
}

/** Returns a factory for `applications` rows. */
export function createApplicationFactory(insertRow) {
  return (opportunity, user, overrides) =>
    insertRow('applications', {
      opportunityId: opportunity.id,
      userId: user.id,
      type: 'applied',
      status: 'pending',
      createdAt: new Date(),
      ...overrides,
    });
}
