import { z } from 'zod';
import { createPageSchema, idParamsSchema } from '../../http/schemas.js';
import { createGearItem, updateGearItem } from './inventory.js';
import { issueGear, returnGearItem } from './issuing.js';
import { getGearItem, listCompanyGear, listHeldGear } from './queries.js';
import {
  companyGearQuerySchema,
  createGearItemSchema,
  gearItemDetailSchema,
  gearItemSchema,
  gearPageQuerySchema,
  heldGearItemSchema,
  issueGearSchema,
  returnGearItemSchema,
  updateGearItemSchema,
} from './schemas.js';

export const gearRoutes = [
  {
    method: 'get',
    path: '/me/gear',
    operationId: 'listHeldGear',
    summary: 'List the gear that the signed-in user holds',
    query: gearPageQuerySchema,
    response: createPageSchema(heldGearItemSchema),
    handle: (context, { user, query }) => listHeldGear(context, user.id, query),
  },
  {
    method: 'get',
    path: '/companies/:id/gear',
    operationId: 'listCompanyGear',
    summary: "List a company's gear by name; retired items only with filter=retired",
    params: idParamsSchema,
    query: companyGearQuerySchema,
    response: createPageSchema(gearItemSchema),
    handle: (context, { user, params, query }) =>
      listCompanyGear(context, user.id, params.id, query),
  },
  {
    method: 'post',
    path: '/companies/:id/gear',
    operationId: 'createGearItem',
    summary: 'Add a gear item',
    params: idParamsSchema,
    body: createGearItemSchema,
    status: 201,
    response: gearItemDetailSchema,
    handle: (context, { user, params, body }) => createGearItem(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/companies/:id/gear/issue',
    operationId: 'issueGear',
    summary: 'Issue items to an active member, all or none',
    params: idParamsSchema,
    body: issueGearSchema,
    response: z.strictObject({ items: z.array(gearItemSchema) }),
    handle: (context, { user, params, body }) => issueGear(context, user.id, params.id, body),
  },
  {
    method: 'get',
    path: '/gear/:id',
    operationId: 'getGearItem',
    summary: 'Get a gear item with its history',
    params: idParamsSchema,
    response: gearItemDetailSchema,
    handle: (context, { user, params }) => getGearItem(context, user.id, params.id),
  },
  {
    method: 'patch',
    path: '/gear/:id',
    operationId: 'updateGearItem',
    summary: 'Edit, retire or restore a gear item',
    params: idParamsSchema,
    body: updateGearItemSchema,
    response: gearItemDetailSchema,
    handle: (context, { user, params, body }) => updateGearItem(context, user.id, params.id, body),
  },
  {
    method: 'post',
    path: '/gear/:id/return',
    operationId: 'returnGearItem',
    summary: 'Take an issued item back into stock',
    params: idParamsSchema,
    body: returnGearItemSchema,
    response: gearItemDetailSchema,
    handle: (context, { user, params, body }) => returnGearItem(context, user.id, params.id, body),
  },
];
