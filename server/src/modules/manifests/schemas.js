import { z } from 'zod';
import {
  allowNull,
  clientRequestIdSchema,
  createTextSchema,
  idSchema,
  phoneSchema,
} from '../../http/schemas.js';
import { emergencyContactSchema } from '../accounts/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { opportunitySchema } from '../opportunities/schemas.js';

export const manifestQuerySchema = z.object({ format: z.enum(['csv', 'pdf']).default('csv') });

export const guestSchema = z.object({
  name: createTextSchema(1, 80),
  positionCode: allowNull(positionCodeSchema).default(null),
  phone: phoneSchema.nullable().default(null),
  emergencyContact: allowNull(emergencyContactSchema).default(null),
});

export const createGuestSchema = z.object({
  ...guestSchema.shape,
  clientRequestId: clientRequestIdSchema,
});

const manifestRowSchema = z
  .strictObject({
    id: idSchema.describe('The id of the guest, or of the accepted offer'),
    isGuest: z.boolean(),
    name: z.string(),
    positionCode: allowNull(positionCodeSchema),
    phone: z.string().nullable(),
    emergencyContact: allowNull(emergencyContactSchema),
  })
  .meta({ id: 'ManifestRow' });

export const manifestSchema = z
  .strictObject({
    title: z.string(),
    companyName: z.string(),
    opportunity: opportunitySchema,
    rows: z.array(manifestRowSchema),
  })
  .meta({ id: 'Manifest' });
