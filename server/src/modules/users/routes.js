import { createPageSchema } from '../../http/schemas.js';
import { searchUsers, userSearchQuerySchema, userSearchResultSchema } from './searchUsers.js';

export const userRoutes = [
  {
    method: 'get',
    path: '/users',
    operationId: 'searchUsers',
    summary: 'Search users by name or by a whole email address',
    query: userSearchQuerySchema,
    response: createPageSchema(userSearchResultSchema),
    handle: (context, { query }) => searchUsers(context, query),
  },
];
