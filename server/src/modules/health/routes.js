import { z } from 'zod';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    isPublic: true,
    response: z.strictObject({ status: z.literal('ok') }),
    handle: async ({ database }) => {
      await database.raw('select 1');
      return { status: 'ok' };
    },
  },
];
