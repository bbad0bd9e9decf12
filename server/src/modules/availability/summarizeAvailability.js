import { groupBy } from 'lodash-es';
import { queryAssignedRanges } from './assignedRanges.js';
import { countRangeDays } from './schemas.js';

function selectSummary({ assignments = [], stateCounts = [], companyId, dayCount }) {
  const countDays = (state) => stateCounts.find((row) => row.state === state)?.count ?? 0;

  if (assignments.some((assignment) => assignment.companyId === companyId)) return 'assigned';
  if (assignments.length > 0) return 'committed_elsewhere';
  if (countDays('unavailable') > 0) return 'unavailable';
  if (countDays('tentative') > 0) return 'tentative';
  if (countDays('available') === dayCount) return 'available';
  return countDays('available') > 0 ? 'partly_available' : 'unmarked';
}

/** Maps each of `userIds` to the most restrictive state in `range`, as `companyId` may see it. */
export async function summarizeAvailability({ database, clock }, companyId, userIds, range) {
  const dayCount = countRangeDays(range);
  const stateCounts = await database('availability')
    .whereIn('userId', userIds)
    .whereBetween('date', [range.from, range.to])
    .groupBy('userId', 'state')
    .select('userId', 'state')
    .count();
  // A member who was released this morning is free for the rest of today.
  const assignments = await queryAssignedRanges(database, userIds, range).where(
    'offers.endsAt',
    '>',
    clock.now(),
  );

  const stateCountsByUserId = groupBy(stateCounts, 'userId');
  const assignmentsByUserId = groupBy(assignments, 'userId');
  return new Map(
    userIds.map((userId) => [
      userId,
      selectSummary({
        assignments: assignmentsByUserId[userId],
        stateCounts: stateCountsByUserId[userId],
        companyId,
        dayCount,
      }),
    ]),
  );
}
