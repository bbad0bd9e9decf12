import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { listApplicants, listOwnApplications } from './lists.js';
import {
  applicantSchema,
  applicationPageQuerySchema,
  applicationSchema,
  ownApplicationSchema,
  submitApplicationSchema,
  updateApplicationSchema,
} from './schemas.js';
import {
  answerApplication,
  submitApplication,
  updateApplication,
  withdrawApplication,
} from './service.js';

export const applicationRoutes = [
  {
    method: 'get',
    path: '/me/applications',
    operationId: 'listOwnApplications',
    summary: "List the signed-in user's applications, newest first",
    query: applicationPageQuerySchema,
    response: createPageSchema(ownApplicationSchema),
    handle: (context, { user, query }) => listOwnApplications(context, user.id, query),
  },
  {
    method: 'get',
    path: '/opportunities/:id/applications',
    operationId: 'listApplicants',
    summary: 'List the applicants of an opportunity, newest first (admins)',
    params: idParamsSchema,
    query: applicationPageQuerySchema,
    response: createPageSchema(applicantSchema),
    handle: (context, { user, params, query }) =>
      listApplicants(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/opportunities/:id/applications',
    operationId: 'submitApplication',
    summary: 'Mark interest in an opportunity or apply to it',
    params: idParamsSchema,
    body: submitApplicationSchema,
    status: 201,
    response: applicationSchema,
    handle: (context, { user, params, body }) =>
      submitApplication(context, user.id, params.id, body),
  },
  {
    method: 'patch',
    path: '/applications/:id',
    operationId: 'updateApplication',
    summary: 'Change whether an application shares the phone number',
    params: idParamsSchema,
    body: updateApplicationSchema,
    response: applicationSchema,
    handle: (context, { user, params, body }) =>
      updateApplication(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/applications/:id/withdraw',
    operationId: 'withdrawApplication',
    summary: 'Withdraw an application',
    params: idParamsSchema,
    response: applicationSchema,
    handle: (context, { user, params }) => withdrawApplication(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/applications/:id/accept',
    operationId: 'acceptApplication',
    summary: 'Accept an applicant of a non-urgent opportunity (admins)',
    params: idParamsSchema,
    response: applicantSchema,
    handle: (context, { user, params }) =>
      answerApplication(context, user.id, params.id, 'accepted'),
  },
  {
    method: 'post',
    path: '/applications/:id/decline',
    operationId: 'declineApplication',
    summary: 'Decline an applicant (admins)',
    params: idParamsSchema,
    response: applicantSchema,
    handle: (context, { user, params }) =>
      answerApplication(context, user.id, params.id, 'declined'),
  },
];
