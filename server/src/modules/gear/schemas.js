import { z } from 'zod';
import {
  allowNull,
  clientRequestIdSchema,
  createPageQuerySchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { userSummarySchema } from '../users/summary.js';

const MAX_ISSUE_COUNT = 100;

const conditionSchema = z.enum(['good', 'worn', 'damaged']).meta({ id: 'GearCondition' });

const editableFields = {
  name: createTextSchema(1, 80),
  serial: createTextSchema(0, 60)
    .transform((serial) => serial || null)
    .nullable(),
  condition: conditionSchema,
};

export const createGearItemSchema = z.object({
  name: editableFields.name,
  serial: editableFields.serial.optional(),
  condition: conditionSchema.default('good'),
  clientRequestId: clientRequestIdSchema,
});

export const updateGearItemSchema = z
  .object({ ...editableFields, dueBack: dateSchema.nullable(), retired: z.boolean() })
  .partial();

export const issueGearSchema = z.object({
  gearItemIds: z.array(idSchema).min(1).max(MAX_ISSUE_COUNT),
  userId: idSchema,
  dueBack: dateSchema.nullable().default(null),
});

export const returnGearItemSchema = z.object({ condition: conditionSchema });

export const gearPageQuerySchema = createPageQuerySchema(z.string(), { defaultLimit: 50 });

export const companyGearQuerySchema = z.object({
  ...gearPageQuerySchema.shape,
  search: createTextSchema(0, 100).optional(),
  filter: z.enum(['issued', 'in_stock', 'overdue', 'damaged', 'retired']).optional(),
  assignedTo: idSchema.optional(),
});

export const gearItemSchema = z
  .strictObject({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    serial: z.string().nullable(),
    condition: conditionSchema,
    assignedTo: idSchema.nullable(),
    dueBack: dateSchema.nullable(),
    status: z.enum(['in_stock', 'issued', 'overdue', 'unreturned', 'retired']),
    holder: allowNull(userSummarySchema),
  })
  .meta({ id: 'GearItem' });

export const heldGearItemSchema = z
  .strictObject({ ...gearItemSchema.shape, company: companySummarySchema })
  .meta({ id: 'HeldGearItem' });

const gearEventSchema = z
  .strictObject({
    id: z.int(),
    type: z.enum([
      'added',
      'issued',
      'returned',
      'condition_changed',
      'unreturned',
      'retired',
      'restored',
    ]),
    condition: conditionSchema,
    holder: allowNull(userSummarySchema),
    admin: allowNull(userSummarySchema),
    createdAt: timestampSchema,
  })
  .meta({ id: 'GearEvent' });

export const gearItemDetailSchema = z
  .strictObject({ ...gearItemSchema.shape, history: z.array(gearEventSchema) })
  .meta({ id: 'GearItemDetail' });
