import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { endMembership } from './endMembership.js';
import { inviteWorker } from './invites.js';
import {
  acceptInvite,
  declineInvite,
  listOwnMemberships,
  updateOwnMembership,
} from './ownMemberships.js';
import { getRosterMemberDetail, listRoster } from './roster.js';
import {
  acceptInviteSchema,
  inviteSchema,
  membershipPageQuerySchema,
  membershipSchema,
  rosterMemberDetailSchema,
  rosterMemberSchema,
  rosterPageSchema,
  rosterQuerySchema,
  updateMembershipSchema,
} from './schemas.js';

export const membershipRoutes = [
  {
    method: 'get',
    path: '/me/memberships',
    operationId: 'listMemberships',
    summary: 'List your active memberships, invites and join requests',
    query: membershipPageQuerySchema,
    response: createPageSchema(membershipSchema),
    handle: (context, { user, query }) => listOwnMemberships(context, user.id, query),
  },
  {
    method: 'post',
    path: '/memberships/:id/accept',
    operationId: 'acceptInvite',
    summary: 'Accept an invite',
    params: idParamsSchema,
    body: acceptInviteSchema,
    response: membershipSchema,
    handle: (context, { user, params, body }) => acceptInvite(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/memberships/:id/decline',
    operationId: 'declineInvite',
    summary: 'Decline an invite',
    params: idParamsSchema,
    response: membershipSchema,
    handle: (context, { user, params }) => declineInvite(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/memberships/:id',
    operationId: 'getRosterMember',
    summary: 'Get a member of a roster that you administer',
    params: idParamsSchema,
    response: rosterMemberDetailSchema,
    handle: (context, { user, params }) => getRosterMemberDetail(context, user.id, params.id),
  },
  {
    method: 'patch',
    path: '/memberships/:id',
    operationId: 'updateMembership',
    summary: 'Set your positions of interest and phone sharing',
    params: idParamsSchema,
    body: updateMembershipSchema,
    response: membershipSchema,
    handle: (context, { user, params, body }) =>
      updateOwnMembership(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/memberships/:id',
    operationId: 'endMembership',
    summary: 'Leave a roster or, as an admin, remove a member, an invite or a join request',
    params: idParamsSchema,
    handle: (context, { user, params }) => endMembership(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/companies/:id/invites',
    operationId: 'inviteWorker',
    summary: 'Invite or re-invite a user or an email address',
    params: idParamsSchema,
    body: inviteSchema,
    status: 201,
    response: rosterMemberSchema,
    handle: (context, { user, params, body }) => inviteWorker(context, user.id, params.id, body),
  },
  {
    method: 'get',
    path: '/companies/:id/roster',
    operationId: 'listRoster',
    summary: 'List members by name, with their availability on the given dates (default today)',
    params: idParamsSchema,
    query: rosterQuerySchema,
    response: rosterPageSchema,
    handle: (context, { user, params, query }) => listRoster(context, user.id, params.id, query),
  },
];
