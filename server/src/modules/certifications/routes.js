import { idParamsSchema } from '../../http/schemas.js';
import {
  certificationSchema,
  createCertificationSchema,
  updateCertificationSchema,
} from './schemas.js';
import { createCertification, deleteCertification, updateCertification } from './service.js';

export const certificationRoutes = [
  {
    method: 'post',
    path: '/me/certifications',
    operationId: 'createCertification',
    summary: 'Add a certification and, optionally, the catalog entries below it',
    body: createCertificationSchema,
    status: 201,
    response: certificationSchema,
    handle: (context, { user, body }) => createCertification(context, user.id, body),
  },
  {
    method: 'patch',
    path: '/me/certifications/:id',
    operationId: 'updateCertification',
    summary: 'Edit a certification, which clears its verifications',
    params: idParamsSchema,
    body: updateCertificationSchema,
    response: certificationSchema,
    handle: (context, { user, params, body }) =>
      updateCertification(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/me/certifications/:id',
    operationId: 'deleteCertification',
    summary: 'Delete a certification and its card file',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteCertification(context, user.id, params.id),
  },
];
