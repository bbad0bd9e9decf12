import { z } from 'zod';
import {
  allowNull,
  clientRequestIdSchema,
  createPageQuerySchema,
  createTextSchema,
  idSchema,
  phoneSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { emergencyContactSchema } from '../accounts/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { certificationSchema } from '../certifications/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { ineligibilityReasonSchema } from '../offers/schemas.js';
import { opportunitySchema, statusSchema } from '../opportunities/schemas.js';
import { userSummarySchema } from '../users/summary.js';

const offerIdsSchema = z.array(idSchema).min(1).max(200);

export const timePageQuerySchema = createPageQuerySchema(timestampInputSchema);
export const workHistoryQuerySchema = z.object({
  ...timePageQuerySchema.shape,
  companyId: idSchema.optional(),
});
export const onMyWaySchema = z.object({ expectedArrivalAt: timestampInputSchema });
export const checkInSchema = z.object({ offerIds: offerIdsSchema, isCheckedIn: z.boolean() });
export const releaseSchema = z
  .object({ offerIds: offerIdsSchema.optional(), all: z.literal(true).optional() })
  .refine(({ offerIds, all }) => Boolean(offerIds) !== Boolean(all), {
    path: ['offerIds'],
    message: 'exactly one of offerIds and all is required',
  });
export const extensionSchema = z.object({ endsAt: timestampInputSchema });
export const setContactSchema = z.object({ name: createTextSchema(1, 80), phone: phoneSchema });
export const createMessageSchema = z.object({
  text: createTextSchema(1, 1000),
  clientRequestId: clientRequestIdSchema,
});

const stageSchema = z
  .enum(['confirmed', 'on_the_way', 'arrived', 'checked_in', 'released', 'completed', 'cancelled'])
  .meta({ id: 'AssignmentStage' });

const assignmentFields = {
  id: idSchema.describe('The id of the accepted offer'),
  opportunityId: idSchema,
  userId: idSchema,
  positionCode: allowNull(positionCodeSchema),
  stage: stageSchema,
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  expectedArrivalAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  checkedInAt: timestampSchema.nullable(),
};

const contactSchema = z
  .strictObject({ name: z.string(), phone: z.string().nullable() })
  .meta({ id: 'IncidentContact' });

const messageSchema = z
  .strictObject({
    id: idSchema,
    text: z.string(),
    author: userSummarySchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'CrewMessage' });

export const assignmentSummarySchema = z
  .strictObject({
    ...assignmentFields,
    title: z.string().describe('The incident name, or else the title of the opportunity'),
    locationLabel: z.string(),
    timeZone: z.string(),
    reportTimeZone: z.string(),
    company: companySummarySchema,
  })
  .meta({ id: 'AssignmentSummary' });

export const assignmentSchema = z
  .strictObject({
    ...assignmentSummarySchema.shape,
    opportunity: opportunitySchema,
    certifications: z.array(certificationSchema).describe("The worker's own, to show at check-in"),
    contact: allowNull(contactSchema),
    crewMates: z.array(
      z.strictObject({ user: userSummarySchema, positionCode: allowNull(positionCodeSchema) }),
    ),
    messages: z.array(messageSchema),
  })
  .meta({ id: 'Assignment' });

export const incidentSummarySchema = z
  .strictObject({
    id: idSchema.describe('The id of the opportunity'),
    title: z.string(),
    locationLabel: z.string(),
    timeZone: z.string(),
    reportTimeZone: z.string(),
    startsAt: timestampSchema.describe('The report time, or else the start of the opportunity'),
    endsAt: timestampSchema,
    status: statusSchema,
    positionsNeeded: z.int(),
    assignedCount: z.int(),
    checkedInCount: z.int(),
  })
  .meta({ id: 'IncidentSummary' });

const crewMemberSchema = z
  .strictObject({
    ...assignmentFields,
    user: userSummarySchema,
    phone: z.string().nullable(),
    emergencyContact: allowNull(emergencyContactSchema),
  })
  .meta({ id: 'IncidentCrewMember' });

export const incidentSchema = z
  .strictObject({
    ...incidentSummarySchema.shape,
    opportunity: opportunitySchema,
    contact: contactSchema,
    crew: z.array(crewMemberSchema),
    messages: z.array(messageSchema),
  })
  .meta({ id: 'Incident' });

export const extensionPreviewSchema = z
  .strictObject({
    members: z.array(
      z.strictObject({
        offerId: idSchema,
        user: userSummarySchema,
        positionCode: allowNull(positionCodeSchema),
        endsAt: timestampSchema.describe('The end before the extension'),
        canStay: z.boolean(),
        reasons: z.array(ineligibilityReasonSchema),
      }),
    ),
  })
  .meta({ id: 'ExtensionPreview' });
