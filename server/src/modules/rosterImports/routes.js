import { idParamsSchema } from '../../http/schemas.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { exportRoster } from './exportRoster.js';
import { parseAddressList } from './parseAddressList.js';
import { parseRosterCsv } from './parseRosterCsv.js';
import { receiveCsvText } from './receiveCsvText.js';
import {
  importQuerySchema,
  importRequestContent,
  pastedListSchema,
  rosterImportSchema,
} from './schemas.js';
import { confirmImport, previewImport } from './service.js';

export const rosterImportRoutes = [
  {
    method: 'post',
    path: '/companies/:id/roster-imports',
    operationId: 'importRoster',
    summary: 'Preview a CSV file or a pasted list of addresses, or invite its new rows',
    params: idParamsSchema,
    query: importQuerySchema,
    body: pastedListSchema,
    requestContent: importRequestContent,
    response: rosterImportSchema,
    handle: async (context, { user, params, query, body, request, response }) => {
      await requireCompanyAdmin(context, params.id, user.id);
      const entries =
        body.text === undefined
          ? parseRosterCsv(await receiveCsvText({ request, response }))
          : parseAddressList(body.text);
      return query.confirm
        ? confirmImport(context, user.id, params.id, entries)
        : previewImport(context, params.id, entries);
    },
  },
  {
    method: 'get',
    path: '/companies/:id/roster-export',
    operationId: 'exportRoster',
    summary: 'Download the roster with certification expiry dates as CSV',
    params: idParamsSchema,
    rawResponses: {
      200: { description: 'Success', content: { 'text/csv': { schema: { type: 'string' } } } },
    },
    handle: async (context, { user, params, response }) => {
      const csvText = await exportRoster(context, user.id, params.id);
      response.attachment('roster.csv').send(csvText);
    },
  },
];
