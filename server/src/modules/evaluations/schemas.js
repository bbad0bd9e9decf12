import { z } from 'zod';
import {
  clientRequestIdSchema,
  createTextSchema,
  dateSchema,
  idSchema,
} from '../../http/schemas.js';

const editableFields = {
  title: createTextSchema(3, 120),
  evaluatedOn: dateSchema,
  fileKey: idSchema,
};

export const createEvaluationSchema = z.object({
  ...editableFields,
  clientRequestId: clientRequestIdSchema,
});

export const evaluationSchema = z
  .strictObject({
    ...editableFields,
    id: idSchema,
    userId: idSchema,
    mimeType: z.string(),
    sizeBytes: z.int(),
  })
  .meta({ id: 'Evaluation' });
