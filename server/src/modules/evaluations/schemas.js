import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema } from '../../http/schemas.js';

export const createEvaluationSchema = z.object({
  title: createTextSchema(3, 120),
  evaluatedOn: dateSchema,
  fileKey: idSchema,
});

export const evaluationSchema = z
  .strictObject({
    ...createEvaluationSchema.shape,
    id: idSchema,
    userId: idSchema,
    mimeType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'Evaluation' });
