import { differenceInCalendarDays, parseISO } from 'date-fns';
import { z } from 'zod';
import { createValidationError } from '../../http/ApiError.js';
import { dateSchema, idSchema } from '../../http/schemas.js';

const MAX_DAY_COUNT = 800;

const stateSchema = z.enum(['available', 'unavailable', 'tentative']);

export const dateRangeFields = { from: dateSchema.optional(), to: dateSchema.optional() };

/** Returns the number of dates from `from` through `to`, or throws a 400 for an invalid range. */
export function countRangeDays({ from, to }) {
  const dayCount = differenceInCalendarDays(parseISO(to), parseISO(from)) + 1;
  if (dayCount < 1 || dayCount > MAX_DAY_COUNT) {
    throw createValidationError({ to: `must be 0 to ${MAX_DAY_COUNT - 1} days after ${from}` });
  }
  return dayCount;
}

export const setAvailabilitySchema = z.object({
  days: z
    .array(z.object({ date: dateSchema, state: stateSchema.nullable() }))
    .max(MAX_DAY_COUNT)
    .refine(
      (days) => new Set(days.map(({ date }) => date)).size === days.length,
      'days must not repeat a date',
    ),
});

export const calendarSchema = z
  .strictObject({
    from: dateSchema,
    to: dateSchema,
    days: z.array(
      z.strictObject({ id: idSchema, userId: idSchema, date: dateSchema, state: stateSchema }),
    ),
    assignments: z.array(
      z.strictObject({
        firstDate: dateSchema,
        lastDate: dateSchema,
        isElsewhere: z.boolean().meta({ description: "True for another company's assignment" }),
      }),
    ),
  })
  .meta({ id: 'AvailabilityCalendar' });

export const availabilitySummarySchema = z
  .enum([
    'assigned',
    'committed_elsewhere',
    'unavailable',
    'tentative',
    'available',
    'partly_available',
    'unmarked',
  ])
  .meta({ id: 'AvailabilitySummary' });
