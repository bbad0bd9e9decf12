import { z } from 'zod';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { getOpportunityDetail, opportunityDetailSchema } from './detail.js';
import { getTimeZone } from './getTimeZone.js';
import { listBoard } from './listBoard.js';
import { listCompanyOpportunities } from './listCompanyOpportunities.js';
import {
  boardItemSchema,
  boardQuerySchema,
  companyListItemSchema,
  companyListQuerySchema,
  coordinateQuerySchema,
} from './listSchemas.js';
import { createOpportunitySchema, updateOpportunitySchema } from './schemas.js';
import { deleteDraft, submitOpportunity } from './service.js';
import { updateOpportunity } from './updateOpportunity.js';

export const opportunityRoutes = [
  {
    method: 'get',
    path: '/opportunities',
    operationId: 'listOpportunities',
    summary: 'List the open opportunities that have not ended',
    query: boardQuerySchema,
    response: createPageSchema(boardItemSchema),
    handle: (context, { user, query }) => listBoard(context, user.id, query),
  },
  {
    method: 'post',
    path: '/opportunities',
    operationId: 'createOpportunity',
    summary: 'Create an opportunity as a draft or open (admins)',
    body: createOpportunitySchema,
    status: 201,
    response: opportunityDetailSchema,
    handle: async (context, { user, body }) => {
      const id = await submitOpportunity(context, user.id, body);
      return getOpportunityDetail(context, user.id, id);
    },
  },
  {
    method: 'get',
    path: '/opportunities/:id',
    operationId: 'getOpportunity',
    summary: "Get an opportunity with the viewer's qualification and application",
    params: idParamsSchema,
    response: opportunityDetailSchema,
    handle: (context, { user, params }) => getOpportunityDetail(context, user.id, params.id),
  },
  {
    method: 'patch',
    path: '/opportunities/:id',
    operationId: 'updateOpportunity',
    summary: 'Edit, publish or close an opportunity (admins)',
    params: idParamsSchema,
    body: updateOpportunitySchema,
    response: opportunityDetailSchema,
    handle: async (context, { user, params, body }) => {
      await updateOpportunity(context, user.id, params.id, body);
      return getOpportunityDetail(context, user.id, params.id);
    },
  },
  {
    method: 'delete',
    path: '/opportunities/:id',
    operationId: 'deleteOpportunity',
    summary: 'Delete a draft (admins)',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteDraft(context, user.id, params.id),
  },
  {
    method: 'get',
    path: '/companies/:id/opportunities',
    operationId: 'listCompanyOpportunities',
    summary: "List a company's opportunities of any status (admins)",
    params: idParamsSchema,
    query: companyListQuerySchema,
    response: createPageSchema(companyListItemSchema),
    handle: (context, { user, params, query }) =>
      listCompanyOpportunities(context, user.id, params.id, query),
  },
  {
    method: 'get',
    path: '/time-zone',
    operationId: 'getTimeZone',
    summary: 'Get the IANA time zone at a coordinate',
    query: coordinateQuerySchema,
    response: z.strictObject({ timeZone: z.string() }),
    handle: (context, { query }) => ({ timeZone: getTimeZone(query) }),
  },
];
