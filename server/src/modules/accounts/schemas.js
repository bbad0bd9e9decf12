import { z } from 'zod';
import {
  allowNull,
  createTextSchema,
  idSchema,
  languageSchema,
  locationSchema,
  phoneSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { NOTIFICATION_TYPES } from '../notifications/types.js';

export const emergencyContactSchema = z
  .object({
    name: createTextSchema(1, 80),
    phone: phoneSchema,
    relationship: createTextSchema(0, 40).default(''),
  })
  .meta({ id: 'EmergencyContact' });

const editableFields = {
  displayName: createTextSchema(1, 80),
  photoKey: idSchema.nullable(),
  homeBase: allowNull(locationSchema),
  phone: phoneSchema.nullable(),
  phoneVisible: z.boolean(),
  bio: createTextSchema(0, 1000),
  yearsExperience: z.int().min(0).max(70),
  languages: z.array(createTextSchema(1, 40)).max(10),
  language: languageSchema,
  isWorker: z.boolean(),
  emergencyContact: allowNull(emergencyContactSchema),
  mutedNotificationTypes: z.array(z.enum(NOTIFICATION_TYPES)).max(NOTIFICATION_TYPES.length),
};

export const updateAccountSchema = z.object(editableFields).partial();

export const accountSchema = z
  .strictObject({
    ...editableFields,
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    createdAt: timestampSchema,
    companies: z.array(
      z.strictObject({ ...companySummarySchema.shape, role: z.enum(['owner', 'admin']) }),
    ),
  })
  .meta({ id: 'Account' });
