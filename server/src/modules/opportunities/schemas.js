import { z } from 'zod';
import {
  allowNull,
  clientRequestIdSchema,
  createTextSchema,
  idSchema,
  locationSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { regionSchema } from '../catalog/schemas.js';
import {
  paySchema,
  positionListSchema,
  positionSchema,
  windowMinutesSchema,
} from './termSchemas.js';

export const kindSchema = z.enum(['job', 'training', 'event']);
export const statusSchema = z.enum(['draft', 'open', 'filled', 'closed']);

/** The fields that an admin sets. The service checks the rules that span several of them. */
export const opportunityFields = {
  kind: kindSchema,
  title: createTextSchema(3, 120),
  description: createTextSchema(0, 5000).optional(),
  region: regionSchema.optional(),
  location: locationSchema,
  startsAt: timestampInputSchema,
  endsAt: timestampInputSchema,
  positionsNeeded: z.int().min(1).max(200),
  positions: positionListSchema.optional(),
  requiredCerts: z.array(createTextSchema(1, 120)).max(30).optional(),
  pay: allowNull(paySchema).optional(),
  urgent: z.boolean().optional(),
  incidentName: createTextSchema(0, 120).nullish(),
  incidentNumber: createTextSchema(0, 40).nullish(),
  requestNumber: createTextSchema(0, 40).nullish(),
  reportAt: timestampInputSchema.nullish(),
  reportLocation: allowNull(locationSchema).optional(),
  crewId: idSchema.nullish(),
  backfill: z.boolean().optional(),
  offerWindowMinutes: windowMinutesSchema.optional(),
};

export const createOpportunitySchema = z.object({
  ...opportunityFields,
  companyId: idSchema,
  status: z.enum(['draft', 'open']).optional(),
  clientRequestId: clientRequestIdSchema,
});

export const updateOpportunitySchema = z
  .object({ ...opportunityFields, status: z.enum(['draft', 'open', 'closed']) })
  .partial();

/** The public fields that a list item and the full record share. */
export const opportunitySummarySchema = z
  .strictObject({
    id: idSchema,
    companyId: idSchema,
    kind: kindSchema,
    title: z.string(),
    region: regionSchema,
    location: locationSchema,
    timeZone: z.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    positionsNeeded: z.int(),
    positions: z.array(positionSchema),
    requiredCerts: z.array(z.string()),
    pay: allowNull(paySchema),
    urgent: z.boolean(),
    status: statusSchema,
  })
  .meta({ id: 'OpportunitySummary' });

export const opportunitySchema = z
  .strictObject({
    ...opportunitySummarySchema.shape,
    description: z.string(),
    createdAt: timestampSchema,
    // Null unless the viewer is an admin of the company or has been sent an offer.
    incidentName: z.string().nullable(),
    incidentNumber: z.string().nullable(),
    requestNumber: z.string().nullable(),
    reportAt: timestampSchema.nullable(),
    reportLocation: allowNull(locationSchema),
    reportTimeZone: z.string().nullable(),
    crewId: idSchema.nullable(),
    backfill: z.boolean().nullable(),
    offerWindowMinutes: z.int().nullable(),
  })
  .meta({ id: 'Opportunity' });
