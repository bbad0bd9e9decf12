import { kebabCase } from 'lodash-es';
import { idParamsSchema } from '../../http/schemas.js';
import { addGuest, deleteGuest, updateGuest } from './guests.js';
import { getManifest } from './manifest.js';
import { renderManifestCsv } from './renderManifestCsv.js';
import { renderManifestPdf } from './renderManifestPdf.js';
import { createGuestSchema, guestSchema, manifestQuerySchema, manifestSchema } from './schemas.js';

const RENDERER_BY_FORMAT = { csv: renderManifestCsv, pdf: renderManifestPdf };

async function sendManifestFile(context, { user, params, query: { format }, response }) {
  const manifest = await getManifest(context, user.id, params.id);
  const content = await RENDERER_BY_FORMAT[format](manifest, context.clock.now());
  response
    .attachment(`${kebabCase(`${manifest.title} manifest`)}.${format}`)
    .set('Cache-Control', 'no-store')
    .send(content);
}

export const manifestRoutes = [
  {
    method: 'get',
    path: '/opportunities/:id/manifest',
    operationId: 'downloadManifest',
    summary: 'Download the crew manifest as CSV or PDF',
    params: idParamsSchema,
    query: manifestQuerySchema,
    rawResponses: {
      200: {
        description: 'The manifest file',
        content: {
          'text/csv': { schema: { type: 'string' } },
          'application/pdf': { schema: { type: 'string', format: 'binary' } },
        },
      },
    },
    handle: sendManifestFile,
  },
  {
    method: 'get',
    path: '/opportunities/:id/manifest/preview',
    operationId: 'getManifest',
    summary: 'Get the content of the crew manifest',
    params: idParamsSchema,
    response: manifestSchema,
    handle: (context, { user, params }) => getManifest(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/opportunities/:id/manifest/guests',
    operationId: 'addManifestGuest',
    summary: 'Add a row for a person without an account',
    params: idParamsSchema,
    body: createGuestSchema,
    status: 201,
    response: manifestSchema,
    handle: (context, { user, params, body }) => addGuest(context, user.id, params.id, body),
  },
  {
    method: 'put',
    path: '/manifest-guests/:id',
    operationId: 'updateManifestGuest',
    summary: 'Replace the details of a guest',
    params: idParamsSchema,
    body: guestSchema,
    response: manifestSchema,
    handle: (context, { user, params, body }) => updateGuest(context, user.id, params.id, body),
  },
  {
    method: 'delete',
    path: '/manifest-guests/:id',
    operationId: 'deleteManifestGuest',
    summary: 'Remove a guest from the manifest',
    params: idParamsSchema,
    response: manifestSchema,
    handle: (context, { user, params }) => deleteGuest(context, user.id, params.id),
  },
];
