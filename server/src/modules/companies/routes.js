import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { addAdmin, listAdmins, removeAdmin, transferOwnership } from './admins.js';
import { deleteCompany } from './deleteCompany.js';
import { addCompanyMedia, removeCompanyMedia } from './gallery.js';
import {
  addAdminSchema,
  addMediaSchema,
  adminPageQuerySchema,
  adminParamsSchema,
  companyAdminSchema,
  companySchema,
  createCompanySchema,
  mediaParamsSchema,
  transferOwnershipSchema,
  updateCompanySchema,
} from './schemas.js';
import { createCompany, getCompany, updateCompany } from './service.js';

export const companyRoutes = [
  {
    method: 'post',
    path: '/companies',
    operationId: 'createCompany',
    summary: 'Create a company or agency and become its owner',
    body: createCompanySchema,
    status: 201,
    response: companySchema,
    handle: (context, { user, body }) => createCompany(context, user.id, body),
  },
  {
    method: 'get',
    path: '/companies/:id',
    operationId: 'getCompany',
    summary: 'Get a company with its gallery',
    params: idParamsSchema,
    response: companySchema,
    handle: (context, { user, params }) => getCompany(context, user.id, params.id),
  },
  {
    method: 'patch',
    path: '/companies/:id',
    operationId: 'updateCompany',
    summary: "Update a company's details and logo",
    params: idParamsSchema,
    body: updateCompanySchema,
    response: companySchema,
    handle: (context, { user, params, body }) => updateCompany(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/companies/:id',
    operationId: 'deleteCompany',
    summary: 'Delete a company with its roster, opportunities, posts and files',
    params: idParamsSchema,
    handle: (context, { user, params }) => deleteCompany(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/companies/:id/media',
    operationId: 'addCompanyMedia',
    summary: 'Add an uploaded photo or video to the gallery',
    params: idParamsSchema,
    body: addMediaSchema,
    status: 201,
    response: companySchema,
    handle: (context, { user, params, body }) =>
      addCompanyMedia(context, user.id, params.id, body.fileKey),
  },
  {
    method: 'delete',
    path: '/companies/:id/media/:mediaId',
    operationId: 'removeCompanyMedia',
    summary: 'Remove a gallery item and its file',
    params: mediaParamsSchema,
    response: companySchema,
    handle: (context, { user, params }) =>
      removeCompanyMedia(context, user.id, params.id, params.mediaId),
  },
  {
    method: 'get',
    path: '/companies/:id/admins',
    operationId: 'listCompanyAdmins',
    summary: 'List the owner and the admins',
    params: idParamsSchema,
    query: adminPageQuerySchema,
    response: createPageSchema(companyAdminSchema),
    handle: (context, { user, params, query }) => listAdmins(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/companies/:id/admins',
    operationId: 'addCompanyAdmin',
    summary: 'Make an existing account an admin',
    params: idParamsSchema,
    body: addAdminSchema,
    status: 201,
    response: companyAdminSchema,
    handle: (context, { user, params, body }) => addAdmin(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/companies/:id/admins/:userId',
    operationId: 'removeCompanyAdmin',
    summary: 'Remove an admin, or step down as one',
    params: adminParamsSchema,
    handle: (context, { user, params }) => removeAdmin(context, user.id, params.id, params.userId),
  },
  {
    method: 'put',
    path: '/companies/:id/owner',
    operationId: 'transferOwnership',
    summary: 'Transfer ownership to another admin',
    params: idParamsSchema,
    body: transferOwnershipSchema,
    response: companySchema,
    handle: (context, { user, params, body }) =>
      transferOwnership(context, user.id, params.id, body.userId),
  },
];
