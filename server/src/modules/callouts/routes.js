import { idParamsSchema } from '../../http/schemas.js';
import { getCalloutDefaults } from './defaults.js';
import {
  calloutDefaultsSchema,
  calloutSchema,
  createCalloutSchema,
  proposalInputSchema,
  proposalSchema,
} from './schemas.js';
import { createCallout, createProposal } from './service.js';

export const calloutRoutes = [
  {
    method: 'get',
    path: '/companies/:id/callout-defaults',
    operationId: 'getCalloutDefaults',
    summary: 'Get the terms that a new callout starts with',
    params: idParamsSchema,
    response: calloutDefaultsSchema,
    handle: (context, { user, params }) => getCalloutDefaults(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/companies/:id/callout-proposals',
    operationId: 'createProposal',
    summary: 'Propose members and alternatives for each position, without storing anything',
    params: idParamsSchema,
    body: proposalInputSchema,
    response: proposalSchema,
    handle: (context, { user, params, body }) => createProposal(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/callouts',
    operationId: 'createCallout',
    summary: 'Create an urgent opportunity and send its offers in one transaction',
    body: createCalloutSchema,
    status: 201,
    response: calloutSchema,
    handle: (context, { user, body }) => createCallout(context, user.id, body),
  },
];
