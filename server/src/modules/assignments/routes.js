import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { reportArrival, reportOnMyWay } from './arrivals.js';
import { getAssignment, listOwnAssignments } from './assignments.js';
import { incidentRoutes } from './incidentRoutes.js';
import {
  assignmentSchema,
  assignmentSummarySchema,
  onMyWaySchema,
  timePageQuerySchema,
  workHistoryQuerySchema,
} from './schemas.js';
import { listWorkHistory } from './workHistory.js';

export const assignmentRoutes = [
  {
    method: 'get',
    path: '/me/assignments',
    operationId: 'listOwnAssignments',
    summary: 'List the upcoming and running assignments of the signed-in user',
    query: timePageQuerySchema,
    response: createPageSchema(assignmentSummarySchema),
    handle: (context, { user, query }) => listOwnAssignments(context, user.id, query),
  },
  {
    method: 'get',
    path: '/assignments/:id',
    operationId: 'getAssignment',
    summary: 'Get an own assignment by the id of its offer',
    params: idParamsSchema,
    response: assignmentSchema,
    handle: (context, { user, params }) => getAssignment(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/assignments/:id/on-my-way',
    operationId: 'reportOnMyWay',
    summary: 'Report or change the expected arrival time',
    params: idParamsSchema,
    body: onMyWaySchema,
    response: assignmentSchema,
    handle: (context, { user, params, body }) => reportOnMyWay(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/assignments/:id/arrive',
    operationId: 'reportArrival',
    summary: 'Report arrival at the report location',
    params: idParamsSchema,
    response: assignmentSchema,
    handle: (context, { user, params }) => reportArrival(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/users/:id/work-history',
    operationId: 'listWorkHistory',
    summary: "List finished assignments: all for the worker, their companies' for an admin",
    params: idParamsSchema,
    query: workHistoryQuerySchema,
    response: createPageSchema(assignmentSummarySchema),
    handle: (context, { user, params, query }) =>
      listWorkHistory(context, user.id, params.id, query),
  },
  ...incidentRoutes,
];
