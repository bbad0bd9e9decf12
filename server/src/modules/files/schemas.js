import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import { UPLOAD_RULES } from './limits.js';

const binarySchema = { type: 'string', format: 'binary' };

export const fileParamsSchema = z.object({ key: idSchema });

export const uploadQuerySchema = z.object({
  purpose: z.enum(Object.keys(UPLOAD_RULES)),
  fileName: createTextSchema(1, 255).optional().describe('Replaces the multipart file name'),
});

export const downloadQuerySchema = z.object({
  size: z.enum(['original', 'thumbnail']).default('original'),
});

export const multipartContent = {
  'multipart/form-data': {
    schema: { type: 'object', properties: { file: binarySchema }, required: ['file'] },
  },
};

export const binaryContent = { '*/*': { schema: binarySchema } };

export const storedFileSchema = z
  .strictObject({
    fileKey: idSchema,
    fileName: z.string(),
    mimeType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'StoredFile' });
