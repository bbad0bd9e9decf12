import { z } from 'zod';
import { getCalendar, setAvailability } from './calendar.js';
import { calendarSchema, dateRangeFields, setAvailabilitySchema } from './schemas.js';

export const availabilityRoutes = [
  {
    method: 'get',
    path: '/me/availability',
    operationId: 'getAvailability',
    summary: 'Get your marked and assigned dates, by default 600 days from 45 days ago',
    query: z.object(dateRangeFields),
    response: calendarSchema,
    handle: (context, { user, query }) => getCalendar(context, user.id, query),
  },
  {
    method: 'put',
    path: '/me/availability',
    operationId: 'setAvailability',
    summary: 'Mark dates; a null state clears a date',
    body: setAvailabilitySchema,
    response: calendarSchema,
    handle: (context, { user, body }) => setAvailability(context, user.id, body.days),
  },
];
