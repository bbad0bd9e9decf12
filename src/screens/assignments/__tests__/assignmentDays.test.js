import { countAssignmentDays, getAssignmentDay } from '../assignmentDays';

const SCHEDULE = {
  startsAt: '2027-08-09T23:00:00-07:00',
  endsAt: '2027-08-23T23:00:00-07:00',
  timeZone: 'America/Los_Angeles',
};

describe('countAssignmentDays', () => {
  it.each([
    ['2027-08-09T23:00:00-07:00', '2027-08-23T23:00:00-07:00', 14],
    ['2027-11-01T08:00:00-07:00', '2027-11-15T08:00:00-08:00', 14],
    ['2027-08-09T08:00:00-07:00', '2027-08-11T18:00:00-07:00', 3],
    ['2027-08-09T08:00:00-07:00', '2027-08-09T08:30:00-07:00', 1],
  ])('counts %s to %s as %i', (startsAt, endsAt, expectedCount) => {
    expect(countAssignmentDays({ startsAt, endsAt })).toBe(expectedCount);
  });
});

describe('getAssignmentDay', () => {
  it.each([
    ['2027-08-09T23:30:00-07:00', 1],
    ['2027-08-10T00:30:00-07:00', 2],
    ['2027-08-23T12:00:00-07:00', 14],
  ])('puts %s on day %i', (now, expectedDay) => {
    expect(getAssignmentDay(SCHEDULE, new Date(now))).toBe(expectedDay);
  });
});
