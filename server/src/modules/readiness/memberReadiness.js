import { groupBy, map } from 'lodash-es';
import { summarizeAvailability } from '../availability/summarizeAvailability.js';
import { findUnmetRequirements } from '../catalog/matching.js';
import { selectUserSummary } from '../users/summary.js';
import { addCalendarDays } from './calendarDates.js';

export const RED_CARD_CODE = 'RED-CARD';
export const EXPIRY_WARNING_DAYS = 30;
const REFRESHER_CODE = 'RT-130';
const BASIC_TRAINING_CODE = 'S-130';
const ANNUAL_CODES = [RED_CARD_CODE, REFRESHER_CODE, 'WCT-ARDUOUS'];
const AVAILABILITY_PERIOD_DAYS = 14;
const COMMITTED_STATES = ['assigned', 'committed_elsewhere'];

/** A subquery of the marks of the joined `users` row in the period that a callout would cover. */
export function queryUpcomingAvailability(database, today) {
  return database('availability')
    .where('availability.userId', database.ref('users.id'))
    .whereBetween('date', [today, addCalendarDays(today, AVAILABILITY_PERIOD_DAYS - 1)]);
}

function listActiveMembers({ database }, companyId, today) {
  return database('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .where({ 'memberships.companyId': companyId, 'memberships.status': 'active' })
    .select(
      'memberships.id as membershipId',
      'memberships.userId',
      selectUserSummary(database),
      database.raw('exists ? as has_marks', [queryUpcomingAvailability(database, today)]),
    );
}

/** Basic training stands in for the refresher during the first year. */
function isInFirstYear(certifications, today) {
  return certifications.some(
    ({ matchKeys, issuedOn }) =>
      matchKeys.includes(BASIC_TRAINING_CODE) && issuedOn > addCalendarDays(today, -365),
  );
}

function getIssueType(expiresOn, today) {
  if (expiresOn === null) return 'missing';
  return expiresOn < today ? 'expired' : 'expiring';
}

function findCertificationIssues(certifications, today) {
  const codes = isInFirstYear(certifications, today)
    ? ANNUAL_CODES.filter((code) => code !== REFRESHER_CODE)
    : ANNUAL_CODES;
  const firstDateAfterWarning = addCalendarDays(today, EXPIRY_WARNING_DAYS + 1);

  return findUnmetRequirements(certifications, codes, firstDateAfterWarning).map(
    ({ name, expiresOn }) => ({
      type: getIssueType(expiresOn, today),
      certificationCode: name,
      expiresOn,
    }),
  );
}

/** Lists every active member with `issues`, and `availability` on `today`. */
export async function listMemberReadiness(context, companyId, today) {
  const members = await listActiveMembers(context, companyId, today);
  const certifications = await context
    .database('certifications')
    .join('memberships', 'memberships.userId', 'certifications.userId')
    .where({ companyId, status: 'active' })
    .whereRaw('match_keys && ?', [[...ANNUAL_CODES, BASIC_TRAINING_CODE]])
    .select('certifications.userId', 'matchKeys', 'issuedOn', 'expiresOn');
  const certificationsByUserId = groupBy(certifications, 'userId');
  const availabilityByUserId = await summarizeAvailability(
    context,
    companyId,
    map(members, 'userId'),
    { from: today, to: today },
  );

  return members.map(({ hasMarks, ...member }) => {
    const availability = availabilityByUserId.get(member.userId);
    const issues = findCertificationIssues(certificationsByUserId[member.userId] ?? [], today);
    if (!hasMarks && !COMMITTED_STATES.includes(availability)) {
      issues.push({ type: 'unmarked', certificationCode: null, expiresOn: null });
    }
    return { ...member, availability, issues };
  });
}
