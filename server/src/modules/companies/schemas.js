import { z } from 'zod';
import {
  clientRequestIdSchema,
  createPageQuerySchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { regionSchema } from '../catalog/schemas.js';
import { mediaSchema } from '../files/mediaItems.js';
import { userSummarySchema } from '../users/summary.js';
import { companySummarySchema, companyTypeSchema } from './summary.js';

const roleSchema = z.enum(['owner', 'admin']);

const editableFields = {
  name: createTextSchema(2, 120),
  type: companyTypeSchema,
  region: regionSchema,
  description: createTextSchema(0, 2000),
  logoKey: idSchema.nullable(),
};

export const createCompanySchema = z
  .object({ ...editableFields, clientRequestId: clientRequestIdSchema })
  .partial({ description: true, logoKey: true });

export const updateCompanySchema = z.object(editableFields).partial();

export const companySchema = z
  .strictObject({
    ...companySummarySchema.shape,
    description: z.string(),
    createdBy: idSchema.nullable(),
    createdAt: timestampSchema,
    media: z.array(mediaSchema),
    role: roleSchema.nullable().describe("The viewer's role; null when they are not an admin"),
  })
  .meta({ id: 'Company' });

export const addMediaSchema = z.object({ fileKey: idSchema });
export const mediaParamsSchema = z.object({ id: idSchema, mediaId: idSchema });

export const companyAdminSchema = z
  .strictObject({
    companyId: idSchema,
    userId: idSchema,
    role: roleSchema,
    user: userSummarySchema,
  })
  .meta({ id: 'CompanyAdmin' });

export const adminPageQuerySchema = createPageQuerySchema(z.string(), { defaultLimit: 100 });
export const adminParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const addAdminSchema = z
  .object({ userId: idSchema.optional(), email: emailSchema.optional() })
  .refine(
    ({ userId, email }) => Boolean(userId) !== Boolean(email),
    'exactly one of userId and email is required',
  );

export const transferOwnershipSchema = z.object({ userId: idSchema });
