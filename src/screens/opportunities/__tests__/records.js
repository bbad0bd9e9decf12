import { buildCompany } from '../../../../test/support/records';

export const BEND = { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' };

export function buildBoardItem(overrides) {
  return {
    id: 'opportunity-1',
    companyId: 'company-1',
    company: buildCompany(),
    kind: 'job',
    title: 'Type 6 engine crew',
    region: 'NWCC',
    location: BEND,
    timeZone: 'America/Los_Angeles',
    startsAt: '2150-08-10T15:00:00.000Z',
    endsAt: '2150-08-24T01:00:00.000Z',
    positionsNeeded: 3,
    openingCount: 3,
    positions: [],
    requiredCerts: [],
    pay: null,
    urgent: false,
    status: 'open',
    distanceKm: null,
    qualification: { qualifies: true, missingCerts: [], missingPositions: [] },
    application: null,
    ...overrides,
  };
}

export function buildOpportunityDetail(overrides) {
  return buildBoardItem({
    description: '',
    requirementNames: [],
    isAdmin: false,
    pendingApplicationCount: null,
    offerId: null,
    incidentName: null,
    incidentNumber: null,
    requestNumber: null,
    reportAt: null,
    reportLocation: null,
    reportTimeZone: null,
    ...overrides,
  });
}

export function buildApplication(overrides) {
  return {
    id: 'application-1',
    opportunityId: 'opportunity-1',
    userId: 'user-1',
    type: 'applied',
    status: 'pending',
    note: '',
    sharePhone: true,
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
