import { tz } from '@date-fns/tz';
import { endOfDay, parseISO } from 'date-fns';
import { groupBy, map, uniqBy } from 'lodash-es';
import { createValidationError } from '../../http/ApiError.js';
import { STANDARD_TERMS } from '../callouts/defaults.js';
import { proposeMembers } from '../callouts/proposeMembers.js';
import { listCandidates, serializeCandidate } from '../offers/candidates.js';
import { addCalendarDays, getCurrentDate } from '../readiness/calendarDates.js';

function buildTimeRange(context, dates) {
  const {
    firstDate = getCurrentDate(context),
    lastDate = addCalendarDays(firstDate, STANDARD_TERMS.durationDays),
    timeZone = 'UTC',
  } = dates;
  if (lastDate < firstDate)
    throw createValidationError({ lastDate: 'must not be before firstDate' });

  const parseDate = (date) => parseISO(date, { in: tz(timeZone) });
  return {
    timeZone,
    startsAt: new Date(parseDate(firstDate)),
    endsAt: new Date(endOfDay(parseDate(lastDate))),
  };
}

function buildCrewStatus({ id, companyId, name, createdAt, positions }, candidates) {
  const proposal = proposeMembers(candidates, positions);
  const findPositionCode = (userId) =>
    proposal.find(({ proposedUserIds }) => proposedUserIds.includes(userId))?.code ?? null;

  return {
    id,
    companyId,
    name,
    createdAt,
    memberIds: map(candidates, 'userId'),
    positions: proposal.map(({ code, count, proposedUserIds }) => ({
      code,
      count,
      coveredCount: proposedUserIds.length,
    })),
    canGo: proposal.every(({ count, proposedUserIds }) => proposedUserIds.length === count),
    members: candidates.map((candidate) => ({
      ...serializeCandidate(candidate),
      positionCode: findPositionCode(candidate.userId),
    })),
  };
}

/**
 * Tells whether each of a company's `crews` rows can take a standard callout on `dates`, in two
 * statements. Members who are no longer active are left out.
 */
export async function listCrewStatuses(context, companyId, crews, dates = {}) {
  const timeRange = buildTimeRange(context, dates);
  const crewMembers = await context.database('crewMembers').whereIn('crewId', map(crews, 'id'));
  const terms = {
    ...timeRange,
    companyId,
    requiredCerts: STANDARD_TERMS.requiredCerts,
    positions: uniqBy(
      crews.flatMap(({ positions }) => positions),
      'code',
    ),
  };
  const candidates = await listCandidates(context, terms, {
    userIds: [...new Set(map(crewMembers, 'userId'))],
  });

  const membersByCrewId = groupBy(crewMembers, 'crewId');
  return crews.map((crew) => {
    const memberIds = new Set(map(membersByCrewId[crew.id], 'userId'));
    return buildCrewStatus(
      crew,
      candidates.filter(({ userId }) => memberIds.has(userId)),
    );
  });
}
