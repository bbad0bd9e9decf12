import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { setCheckIns } from './arrivals.js';
import { setContact } from './contacts.js';
import { extendIncident, previewExtension } from './extension.js';
import { getIncident, listActiveIncidents, runIncidentAction } from './incidents.js';
import { sendMessage } from './messages.js';
import { releaseAssignments } from './release.js';
import {
  checkInSchema,
  createMessageSchema,
  extensionPreviewSchema,
  extensionSchema,
  incidentSchema,
  incidentSummarySchema,
  releaseSchema,
  setContactSchema,
  timePageQuerySchema,
} from './schemas.js';

/** Completes a route whose handler applies `action` to an incident and returns that incident. */
function createActionRoute({ action, ...route }) {
  return {
    ...route,
    params: idParamsSchema,
    response: incidentSchema,
    handle: (context, { user, params, body }) =>
      runIncidentAction(
        context,
        { adminId: user.id, opportunityId: params.id, input: body },
        action,
      ),
  };
}

export const incidentRoutes = [
  {
    method: 'get',
    path: '/companies/:id/incidents',
    operationId: 'listActiveIncidents',
    summary: 'List the callouts that are filling and the crews that are out or about to report',
    params: idParamsSchema,
    query: timePageQuerySchema,
    response: createPageSchema(incidentSummarySchema),
    handle: (context, { user, params, query }) =>
      listActiveIncidents(context, user.id, params.id, query),
  },
  {
    method: 'get',
    path: '/opportunities/:id/incident',
    operationId: 'getIncident',
    summary: 'Get the crew of an opportunity with its arrivals and messages',
    params: idParamsSchema,
    response: incidentSchema,
    handle: (context, { user, params }) => getIncident(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/opportunities/:id/incident/extension',
    operationId: 'previewExtension',
    summary: 'List who can and cannot stay until endsAt',
    params: idParamsSchema,
    query: extensionSchema,
    response: extensionPreviewSchema,
    handle: (context, { user, params, query }) =>
      previewExtension(context, user.id, params.id, query),
  },
  createActionRoute({
    method: 'post',
    path: '/opportunities/:id/incident/extension',
    operationId: 'extendIncident',
    summary: 'Extend the opportunity and everyone who can stay until endsAt',
    body: extensionSchema,
    action: extendIncident,
  }),
  createActionRoute({
    method: 'put',
    path: '/opportunities/:id/incident/check-ins',
    operationId: 'setCheckIns',
    summary: 'Check members in, or undo their check-in',
    body: checkInSchema,
    action: setCheckIns,
  }),
  createActionRoute({
    method: 'put',
    path: '/opportunities/:id/incident/contact',
    operationId: 'setIncidentContact',
    summary: 'Set whom the crew calls',
    body: setContactSchema,
    action: setContact,
  }),
  createActionRoute({
    method: 'post',
    path: '/opportunities/:id/incident/messages',
    operationId: 'sendCrewMessage',
    summary: 'Send a message to the active crew',
    body: createMessageSchema,
    status: 201,
    action: sendMessage,
  }),
  createActionRoute({
    method: 'post',
    path: '/opportunities/:id/incident/release',
    operationId: 'releaseAssignments',
    summary: 'Release the members in offerIds, or with all: true everyone',
    body: releaseSchema,
    action: releaseAssignments,
  }),
];
