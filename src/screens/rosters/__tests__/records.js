import { buildCompany, buildUser } from '../../../../test/support/records';
import { addDaysToDate, getToday } from '../../../utils/dates';

const RECORD_FIELDS = {
  id: 'membership-1',
  companyId: 'company-1',
  userId: 'user-1',
  status: 'active',
  positionsOfInterest: [],
  invitedAt: '2027-01-01T00:00:00.000Z',
};

export function buildMembership(overrides) {
  return { ...RECORD_FIELDS, sharePhone: false, company: buildCompany(), ...overrides };
}

export function buildCalendar(overrides) {
  return {
    from: addDaysToDate(getToday(), -45),
    to: addDaysToDate(getToday(), 555),
    days: [],
    assignments: [],
    ...overrides,
  };
}

export function buildRosterMember(overrides) {
  return {
    ...RECORD_FIELDS,
    user: buildUser(),
    name: 'Marisol Reyes',
    email: 'marisol@example.com',
    phone: null,
    positions: [],
    availability: 'available',
    alertsEnabled: true,
    lastOpenedAt: null,
    ...overrides,
  };
}
