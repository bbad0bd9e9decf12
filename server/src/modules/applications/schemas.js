import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { qualificationSchema } from '../opportunities/qualification.js';
import { opportunitySummarySchema } from '../opportunities/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const applicationTypeSchema = z.enum(['interested', 'applied']);
const applicationStatusSchema = z.enum(['pending', 'accepted', 'declined', 'withdrawn']);

export const submitApplicationSchema = z.object({
  type: applicationTypeSchema,
  note: createTextSchema(0, 500).default(''),
  sharePhone: z.boolean().default(false),
});

export const updateApplicationSchema = z.object({ sharePhone: z.boolean() });

export const applicationPageQuerySchema = z.object({
  ...createPageQuerySchema(timestampInputSchema).shape,
  status: applicationStatusSchema.optional(),
});

export const applicationSchema = z
  .strictObject({
    id: idSchema,
    opportunityId: idSchema,
    userId: idSchema,
    type: applicationTypeSchema,
    status: applicationStatusSchema,
    note: z.string(),
    sharePhone: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Application' });

export const ownApplicationSchema = z
  .strictObject({
    ...applicationSchema.shape,
    opportunity: opportunitySummarySchema,
    company: companySummarySchema,
  })
  .meta({ id: 'OwnApplication' });

export const applicantSchema = z
  .strictObject({
    ...applicationSchema.shape,
    user: userSummarySchema,
    yearsExperience: z.int(),
    homeBaseLabel: z.string().nullable(),
    phone: z.string().nullable(),
    qualification: qualificationSchema,
    // The applicant's membership in the company of the opportunity.
    membershipStatus: allowNull(z.enum(['invited', 'requested', 'active', 'declined', 'removed'])),
  })
  .meta({ id: 'Applicant' });
