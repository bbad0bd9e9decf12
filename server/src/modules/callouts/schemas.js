import { sumBy } from 'lodash-es';
import { z } from 'zod';
import {
  allowNull,
  idSchema,
  latitudeSchema,
  locationSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { candidateSchema, newOfferListSchema, offerColumnFields } from '../offers/schemas.js';
import {
  createOpportunitySchema,
  opportunityFields,
  opportunitySchema,
} from '../opportunities/schemas.js';
import { positionListSchema, windowMinutesSchema } from '../opportunities/termSchemas.js';
import { STANDARD_TERMS } from './defaults.js';

const MAX_CREW_SIZE = opportunityFields.positionsNeeded.maxValue;

export const crewPositionsSchema = positionListSchema
  .min(1)
  .refine(
    (positions) => sumBy(positions, 'count') <= MAX_CREW_SIZE,
    `counts must sum to at most ${MAX_CREW_SIZE}`,
  );

export const calloutDefaultsSchema = z
  .strictObject({
    durationDays: z.int(),
    reportLeadMinutes: z.int(),
    requiredCerts: z.array(z.string()),
    windowMinutes: z.int(),
    backfill: z.boolean(),
    reportLocation: allowNull(locationSchema),
    reportTimeZone: z.string().nullable(),
  })
  .meta({ id: 'CalloutDefaults' });

export const proposalInputSchema = z
  .object({
    positions: crewPositionsSchema,
    location: z.object({ lat: latitudeSchema, lng: longitudeSchema }),
    startsAt: opportunityFields.startsAt,
    endsAt: opportunityFields.endsAt,
    reportAt: opportunityFields.reportAt,
    requiredCerts: opportunityFields.requiredCerts.default([]),
    crewId: opportunityFields.crewId,
  })
  .meta({ id: 'ProposalInput' });

export const proposalSchema = z
  .strictObject({
    timeZone: z.string(),
    positions: z.array(
      z.strictObject({
        code: positionCodeSchema,
        count: z.int(),
        proposedUserIds: z.array(idSchema),
        qualifiedUserIds: z
          .array(idSchema)
          .describe('Every member who can fill the position, most preferred first.'),
      }),
    ),
    candidates: z.array(candidateSchema).describe('Every active member.'),
    crewMemberIds: z.array(idSchema),
  })
  .meta({ id: 'Proposal' });

export const createCalloutSchema = z
  .object({
    ...createOpportunitySchema.omit({ status: true, urgent: true, offerWindowMinutes: true }).shape,
    kind: opportunityFields.kind.default('job'),
    offers: newOfferListSchema,
    windowMinutes: windowMinutesSchema.default(STANDARD_TERMS.windowMinutes),
  })
  .meta({ id: 'CalloutInput' });

export const calloutSchema = z
  .strictObject({ ...opportunitySchema.shape, offers: z.array(z.strictObject(offerColumnFields)) })
  .meta({ id: 'Callout' });
