import { idParamsSchema } from '../../http/schemas.js';
import {
  createCrewSchema,
  crewDatesSchema,
  crewListQuerySchema,
  crewPageSchema,
  crewSchema,
  updateCrewSchema,
} from './schemas.js';
import { createCrew, deleteCrew, getCrew, listCrews, updateCrew } from './service.js';

export const crewRoutes = [
  {
    method: 'get',
    path: '/companies/:id/crews',
    operationId: 'listCrews',
    summary: 'List the named crews and whether each can go on the given dates',
    params: idParamsSchema,
    query: crewListQuerySchema,
    response: crewPageSchema,
    handle: (context, { user, params, query }) => listCrews(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/companies/:id/crews',
    operationId: 'createCrew',
    summary: 'Create a named crew',
    params: idParamsSchema,
    body: createCrewSchema,
    status: 201,
    response: crewSchema,
    handle: (context, { user, params, body }) => createCrew(context, user.id, params.id, body),
  },
  {
    method: 'get',
    path: '/crews/:id',
    operationId: 'getCrew',
    summary: "Get a crew with each member's position and eligibility on the given dates",
    params: idParamsSchema,
    query: crewDatesSchema,
    response: crewSchema,
    handle: (context, { user, params, query }) => getCrew(context, user.id, params.id, query),
  },
  {
    method: 'patch',
    path: '/crews/:id',
    operationId: 'updateCrew',
    summary: "Change a crew's name, positions or members",
    params: idParamsSchema,
    body: updateCrewSchema,
    response: crewSchema,
    handle: (context, { user, params, body }) => updateCrew(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/crews/:id',
    operationId: 'deleteCrew',
    summary: 'Delete a crew; its members stay on the roster',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteCrew(context, user.id, params.id),
  },
];
