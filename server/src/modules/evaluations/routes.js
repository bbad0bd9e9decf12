import {
  createPageQuerySchema,
  createPageSchema,
  dateSchema,
  idParamsSchema,
} from '../../http/schemas.js';
import { createEvaluationSchema, evaluationSchema } from './schemas.js';
import { createEvaluation, deleteEvaluation, listEvaluations } from './service.js';

export const evaluationRoutes = [
  {
    method: 'get',
    path: '/users/:id/evaluations',
    operationId: 'listEvaluations',
    summary: "List a worker's evaluations, as that worker or an admin of an active roster",
    params: idParamsSchema,
    query: createPageQuerySchema(dateSchema),
    response: createPageSchema(evaluationSchema),
    handle: (context, { user, params, query }) =>
      listEvaluations(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/me/evaluations',
    operationId: 'createEvaluation',
    summary: 'Add an uploaded document as an evaluation',
    body: createEvaluationSchema,
    status: 201,
    response: evaluationSchema,
    handle: (context, { user, body }) => createEvaluation(context, user.id, body),
  },
  {
    method: 'delete',
    path: '/me/evaluations/:id',
    operationId: 'deleteEvaluation',
    summary: 'Delete an evaluation and its file',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteEvaluation(context, user.id, params.id),
  },
];
