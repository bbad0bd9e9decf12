import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { getProfile, profileSchema } from './profile.js';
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
  {
    method: 'get',
    path: '/users/:id',
    operationId: 'getProfile',
    summary: 'Get a profile with the details that the caller may see',
    params: idParamsSchema,
    response: profileSchema,
    handle: (context, { user, params }) => getProfile(context, user.id, params.id),
  },
];
