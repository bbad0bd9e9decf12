import { partition } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { addCalendarDays, getCurrentDate } from '../readiness/calendarDates.js';
import { queryAssignedRanges } from './assignedRanges.js';
import { countRangeDays } from './schemas.js';

const DEFAULT_PAST_DAY_COUNT = 45;
const DEFAULT_DAY_COUNT = 600;

/**
 * Returns the marked and assigned dates of a user. With `companyId`, the assignments of other
 * companies are flagged `isElsewhere`, and omitted once they are work history.
 */
export async function getCalendar({ database, clock }, userId, { companyId, ...range } = {}) {
  const from = range.from ?? addCalendarDays(getCurrentDate({ clock }), -DEFAULT_PAST_DAY_COUNT);
  const to = range.to ?? addCalendarDays(from, DEFAULT_DAY_COUNT);
  countRangeDays({ from, to });

  const days = await database('availability')
    .where({ userId })
    .whereBetween('date', [from, to])
    .orderBy('date')
    .select('id', 'userId', 'date', 'state');
  const rangeQuery = queryAssignedRanges(database, [userId], { from, to });
  if (companyId) {
    rangeQuery.whereRaw('(opportunities.company_id = ? or offers.ends_at > ?)', [
      companyId,
      clock.now(),
    ]);
  }
  const assignedRanges = await rangeQuery;
  const assignments = assignedRanges.map((assignment) => ({
    firstDate: assignment.firstDate,
    lastDate: assignment.lastDate,
    isElsewhere: Boolean(companyId) && assignment.companyId !== companyId,
  }));
  return { from, to, days, assignments };
}

export async function setAvailability(context, userId, days) {
  const [markedDays, clearedDays] = partition(days, 'state');
  const clearedDates = clearedDays.map(({ date }) => date);

  await runTransaction(context, async ({ database }) => {
    await database('availability').where({ userId }).whereIn('date', clearedDates).delete();
    if (markedDays.length === 0) return;
    await database('availability')
      .insert(markedDays.map((day) => ({ ...day, userId })))
      .onConflict(['userId', 'date'])
      .merge(['state']);
  });
  return getCalendar(context, userId);
}
