import { getCurrentStatus } from '../offerTime';

const offer = { status: 'sent', expiresAt: '2027-08-09T21:30:00.000Z' };
const parseTime = (time) => new Date(`2027-08-09T${time}:00.000Z`);

function getStatusAt(now, fetchTime) {
  const dataUpdatedAt = parseTime(fetchTime).getTime();
  return getCurrentStatus(offer, { now: parseTime(now), dataUpdatedAt });
}

it('keeps a cached offer pending before expiresAt', () => {
  expect(getStatusAt('21:29', '21:00')).toBe('sent');
});

it('expires a cached offer without a server response', () => {
  expect(getStatusAt('21:31', '21:00')).toBe('expired');
});

it('trusts the server when the clock of the phone is ahead', () => {
  expect(getStatusAt('21:45', '21:44')).toBe('sent');
});
