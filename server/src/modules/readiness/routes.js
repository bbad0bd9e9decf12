import { idParamsSchema } from '../../http/schemas.js';
import { getCompanyChecklist, getWorkerChecklist } from './checklists.js';
import {
  companyChecklistSchema,
  readinessQuerySchema,
  readinessSchema,
  reminderResultSchema,
  todaySchema,
  verificationParamsSchema,
  workerChecklistSchema,
} from './schemas.js';
import { getReadiness, remindMembers } from './service.js';
import { deleteVerification, verificationSchema, verifyCertification } from './verifications.js';

export const readinessRoutes = [
  {
    method: 'get',
    path: '/companies/:id/readiness',
    operationId: 'getReadiness',
    summary: 'List the members whose annual certifications or availability need attention',
    params: idParamsSchema,
    query: readinessQuerySchema,
    response: readinessSchema,
    handle: (context, { user, params, query }) => getReadiness(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/companies/:id/readiness/reminders',
    operationId: 'remindMembers',
    summary: 'Remind every member who has a readiness issue, at most once a day',
    params: idParamsSchema,
    body: todaySchema,
    response: reminderResultSchema,
    handle: (context, { user, params, body }) => remindMembers(context, user.id, params.id, body),
  },
  {
    method: 'put',
    path: '/companies/:id/verifications/:certificationId',
    operationId: 'verifyCertification',
    summary: "Mark an active member's certification as verified",
    params: verificationParamsSchema,
    response: verificationSchema,
    handle: (context, { user, params: { id, certificationId } }) =>
      verifyCertification(context, user.id, { companyId: id, certificationId }),
  },
  {
    method: 'delete',
    path: '/companies/:id/verifications/:certificationId',
    operationId: 'deleteVerification',
    summary: "Remove the company's verification of a certification",
    params: verificationParamsSchema,
    handle: (context, { user, params: { id, certificationId } }) =>
      deleteVerification(context, user.id, { companyId: id, certificationId }),
  },
  {
    method: 'get',
    path: '/me/checklist',
    operationId: 'getWorkerChecklist',
    summary: 'List the steps that make a worker eligible for offers',
    query: todaySchema,
    response: workerChecklistSchema,
    handle: (context, { user, query }) => getWorkerChecklist(context, user.id, query),
  },
  {
    method: 'get',
    path: '/companies/:id/checklist',
    operationId: 'getCompanyChecklist',
    summary: "List a new company's first steps",
    params: idParamsSchema,
    response: companyChecklistSchema,
    handle: (context, { user, params }) => getCompanyChecklist(context, user.id, params.id),
  },
];
