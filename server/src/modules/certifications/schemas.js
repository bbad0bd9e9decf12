import { z } from 'zod';
import {
  clientRequestIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../http/schemas.js';
import { verificationSchema } from '../readiness/verifications.js';

const editableFields = {
  name: createTextSchema(2, 120),
  issuer: createTextSchema(0, 120),
  issuedOn: dateSchema,
  expiresOn: dateSchema.nullable(),
  fileKey: idSchema.nullable(),
};

export const createCertificationSchema = z.object({
  ...editableFields,
  issuer: editableFields.issuer.default(''),
  expiresOn: editableFields.expiresOn.default(null),
  fileKey: editableFields.fileKey.default(null),
  clientRequestId: clientRequestIdSchema,
  lowerCodes: z
    .array(z.string().max(40))
    .max(10)
    .default([])
    .meta({ description: 'Catalog entries below this one to add with the same issuer and dates' }),
});

export const updateCertificationSchema = z.object(editableFields).partial();

export const certificationSchema = z
  .strictObject({
    ...editableFields,
    id: idSchema,
    userId: idSchema,
    code: z.string().nullable().meta({ description: 'The catalog code that name matches' }),
    isTrainee: z.boolean(),
    mimeType: z.string().nullable(),
    verifications: z.array(verificationSchema),
  })
  .meta({ id: 'Certification' });
