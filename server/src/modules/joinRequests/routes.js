import { idParamsSchema } from '../../http/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { membershipSchema, rosterMemberSchema } from '../memberships/schemas.js';
import { disableJoinCode, getCompanyByJoinCode, getJoinCode, rotateJoinCode } from './joinCodes.js';
import { joinCodeParamsSchema, joinCodeSchema, joinRequestSchema } from './schemas.js';
import { approveJoinRequest, createJoinRequest } from './service.js';

export const joinRequestRoutes = [
  {
    method: 'get',
    path: '/companies/:id/join-code',
    operationId: 'getJoinCode',
    summary: "Get the company's join code and link; both are null while switched off",
    params: idParamsSchema,
    response: joinCodeSchema,
    handle: (context, { user, params }) => getJoinCode(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/companies/:id/join-code',
    operationId: 'rotateJoinCode',
    summary: 'Create a join code that replaces the previous one',
    params: idParamsSchema,
    status: 201,
    response: joinCodeSchema,
    handle: (context, { user, params }) => rotateJoinCode(context, user.id, params.id),
  },
  {
    method: 'delete',
    path: '/companies/:id/join-code',
    operationId: 'disableJoinCode',
    summary: 'Switch the join code off',
    params: idParamsSchema,
    response: joinCodeSchema,
    handle: (context, { user, params }) => disableJoinCode(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/join-codes/:code',
    operationId: 'getCompanyByJoinCode',
    summary: 'Get the company that a join code belongs to',
    params: joinCodeParamsSchema,
    response: companySummarySchema,
    handle: (context, { user, params }) => getCompanyByJoinCode(context, user.id, params.code),
  },
  {
    method: 'post',
    path: '/join-requests',
    operationId: 'createJoinRequest',
    summary: 'Ask to join a roster with its join code',
    body: joinRequestSchema,
    status: 201,
    response: membershipSchema,
    handle: (context, { user, body }) => createJoinRequest(context, user.id, body),
  },
  {
    method: 'post',
    path: '/memberships/:id/approve',
    operationId: 'approveJoinRequest',
    summary: 'Approve a join request',
    params: idParamsSchema,
    response: rosterMemberSchema,
    handle: (context, { user, params }) => approveJoinRequest(context, user.id, params.id),
  },
];
