import { addDays, addHours } from 'date-fns';
import { buildCompany, buildUser } from './records';

const TIME_ZONE = 'America/Los_Angeles';

function buildOrder() {
  const startsAt = addHours(new Date(), 2);
  const schedule = {
    startsAt: startsAt.toISOString(),
    endsAt: addDays(startsAt, 14).toISOString(),
    timeZone: TIME_ZONE,
    reportTimeZone: TIME_ZONE,
  };
  return {
    ...schedule,
    title: 'Cedar Butte Fire',
    locationLabel: 'Sisters, OR',
    contact: { name: 'Dale Whitaker', phone: '541-555-0100' },
    messages: [],
    opportunity: {
      ...schedule,
      id: 'opportunity-1',
      description: '',
      positions: [],
      pay: null,
      location: { lat: 44.29, lng: -121.55, label: 'Sisters, OR' },
      reportLocation: { lat: 44.05, lng: -121.31, label: 'The shop' },
    },
  };
}

export function buildAssignment(overrides) {
  return {
    ...buildOrder(),
    id: 'offer-1',
    opportunityId: 'opportunity-1',
    positionCode: 'FFT1',
    stage: 'confirmed',
    company: buildCompany(),
    crewMates: [],
    certifications: [],
    ...overrides,
  };
}

export function buildCrewMember(displayName, overrides) {
  return {
    id: `offer-${displayName}`,
    opportunityId: 'opportunity-1',
    user: buildUser({ id: `user-${displayName}`, displayName }),
    positionCode: 'FFT2',
    stage: 'confirmed',
    endsAt: buildOrder().endsAt,
    phone: null,
    emergencyContact: null,
    ...overrides,
  };
}

export function buildIncident(overrides) {
  const crew = overrides?.crew ?? [];
  return {
    ...buildOrder(),
    id: 'opportunity-1',
    status: 'filled',
    positionsNeeded: 20,
    assignedCount: crew.length,
    checkedInCount: 0,
    crew,
    ...overrides,
  };
}

export function buildManifest(rows) {
  const { title, opportunity } = buildOrder();
  return { title, companyName: 'Juniper Ridge Fire', opportunity, rows };
}
