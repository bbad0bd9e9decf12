import { z } from 'zod';
import { membershipStatusSchema } from '../memberships/schemas.js';

export const importQuerySchema = z.object({
  confirm: z.stringbool().default(false).meta({ description: 'Sends the invites when true' }),
});

export const pastedListSchema = z.object({ text: z.string().max(200_000).optional() });

export const importRequestContent = {
  'text/csv': { schema: { type: 'string', format: 'binary' } },
  'application/json': { schema: pastedListSchema },
};

const importRowSchema = z
  .strictObject({
    rowNumber: z.int(),
    email: z.string(),
    name: z.string(),
    status: z.enum(['new', 'existing', 'duplicate', 'invalid']),
    reason: z.enum(['missing_email', 'invalid_email']).optional(),
    firstRowNumber: z.int().optional().meta({ description: 'The row that a duplicate repeats' }),
    membershipStatus: membershipStatusSchema.optional(),
  })
  .meta({ id: 'RosterImportRow' });

export const rosterImportSchema = z
  .strictObject({
    rows: z.array(importRowSchema),
    counts: z.strictObject({
      new: z.int(),
      existing: z.int(),
      duplicate: z.int(),
      invalid: z.int(),
    }),
    invitedCount: z.int().meta({ description: 'The invites sent; 0 for a preview' }),
  })
  .meta({ id: 'RosterImport' });
