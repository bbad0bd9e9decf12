import { i18n } from '../../i18n';
import { createDateFormatters } from '../dateFormatters';
import { joinTimestamp, splitTimestamp } from '../dates';

const createFormatters = (language) => createDateFormatters(language, i18n.getFixedT(language));
const year = new Date().getFullYear();

it("reads a wall-clock time in the location's time zone", () => {
  expect(joinTimestamp({ date: '2027-08-09', time: '23:00' }, 'America/Anchorage')).toBe(
    '2027-08-10T07:00:00.000Z',
  );
});

it("splits a timestamp into the location's date and time", () => {
  expect(splitTimestamp('2027-08-10T06:00:00Z', 'America/Los_Angeles')).toEqual({
    date: '2027-08-09',
    time: '23:00',
  });
});

it("splits a time that the phone's own zone skips", () => {
  expect(splitTimestamp('2027-03-14T09:30:00Z', 'America/Phoenix').time).toBe('02:30');
});

it('shows a time with its zone name, on one line', () => {
  expect(createFormatters('en').formatTime('2027-08-10T06:00:00Z', 'America/Los_Angeles')).toBe(
    '11:00\u00A0PM\u00A0PDT',
  );
});

it('names a zone without an abbreviation by its offset', () => {
  expect(createFormatters('en').formatTime('2027-08-10T06:00:00Z', 'Australia/Sydney')).toBe(
    '4:00\u00A0PM\u00A0GMT+10',
  );
});

it.each([
  ['en', `${year}-08-09`, `${year}-08-23`, 'Aug 9 – 23'],
  ['es', `${year}-08-09`, `${year}-08-23`, '9 – 23 ago'],
  ['en', `${year}-08-28`, `${year}-09-03`, 'Aug 28 – Sep 3'],
  ['en', '2020-12-28', '2021-01-03', 'Dec 28, 2020 – Jan 3, 2021'],
])('formats a range in %s from %s to %s', (language, firstDate, lastDate, expectedText) => {
  expect(createFormatters(language).formatDateRange(firstDate, lastDate)).toBe(expectedText);
});

it.each([
  [27, '27 min'],
  [106, '1 hr 46 min'],
  [120, '2 hours'],
  [4320, '3 days'],
])('formats %i minutes as %s', (minuteCount, expectedText) => {
  expect(createFormatters('en').formatDuration(minuteCount)).toBe(expectedText);
});
