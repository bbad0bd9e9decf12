import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  MAX_PAGE_SIZE,
  timestampSchema,
} from '../../http/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { opportunitySchema } from '../opportunities/schemas.js';
import { paySchema, windowMinutesSchema } from '../opportunities/termSchemas.js';
import { userSummarySchema } from '../users/summary.js';

export const MAX_OFFERS_PER_REQUEST = 500;

const offerStatusSchema = z.enum(['sent', 'accepted', 'declined', 'expired', 'cancelled']);

const cancelReasonSchema = z.enum([
  'position_filled',
  'committed_elsewhere',
  'withdrawn',
  'admin_cancelled',
  'opportunity_closed',
  'member_removed',
  'member_left',
  'account_deleted',
  'company_deleted',
]);

export const offerColumnFields = {
  id: idSchema,
  opportunityId: idSchema,
  userId: idSchema,
  positionCode: allowNull(positionCodeSchema),
  status: offerStatusSchema,
  cancelReason: cancelReasonSchema.nullable(),
  withdrawalNote: z.string().nullable(),
  sentAt: timestampSchema,
  expiresAt: timestampSchema,
  seenAt: timestampSchema.nullable(),
  answeredAt: timestampSchema.nullable(),
  recordedBy: idSchema.nullable(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  expectedArrivalAt: timestampSchema.nullable(),
  arrivedAt: timestampSchema.nullable(),
  checkedInAt: timestampSchema.nullable(),
  releasedAt: timestampSchema.nullable(),
};

export const offerSchema = z
  .strictObject({
    ...offerColumnFields,
    recorder: allowNull(userSummarySchema),
    company: companySummarySchema,
    opportunity: opportunitySchema,
    pay: allowNull(paySchema),
    neededCount: z.int(),
    openCount: z.int(),
    overlappingOffers: z
      .array(z.strictObject({ id: idSchema, title: z.string(), companyName: z.string() }))
      .describe('The pending offers that accepting would cancel. Empty for an admin.'),
  })
  .meta({ id: 'Offer' });

export const memberOfferSchema = z
  .strictObject({
    ...offerColumnFields,
    recorder: allowNull(userSummarySchema),
    user: userSummarySchema,
    phone: z.string().nullable(),
  })
  .meta({ id: 'MemberOffer' });

const openingSchema = z
  .strictObject({
    positionCode: allowNull(positionCodeSchema),
    neededCount: z.int(),
    acceptedCount: z.int(),
    sentCount: z.int(),
    openCount: z.int(),
  })
  .meta({ id: 'Opening' });

export const opportunityOfferPageSchema = z.strictObject({
  ...createPageSchema(memberOfferSchema).shape,
  opportunity: opportunitySchema,
  openings: z.array(openingSchema),
});

export const ineligibilityReasonSchema = z
  .strictObject({
    code: z.enum([
      'not_active_member',
      'unavailable',
      'certification_missing',
      'certification_expiring',
      'committed_elsewhere',
      'already_assigned',
      'already_offered',
      'already_accepted',
      'already_released',
    ]),
    dates: z.array(dateSchema).optional(),
    name: z
      .string()
      .optional()
      .describe('The certification, or for already_assigned the incident.'),
    expiresOn: dateSchema.optional(),
  })
  .meta({ id: 'IneligibilityReason' });

export const candidateSchema = z
  .strictObject({
    userId: idSchema,
    user: userSummarySchema,
    eligible: z.boolean(),
    reasons: z.array(ineligibilityReasonSchema),
    qualifiedPositionCodes: z.array(positionCodeSchema),
    positionReasons: z
      .array(ineligibilityReasonSchema)
      .describe('One reason per position that the member cannot fill; name is its code.'),
    availability: z.enum(['available', 'unmarked', 'tentative', 'unavailable']),
    positionsOfInterest: z.array(z.string()),
    yearsExperience: z.int(),
    isResting: z.boolean(),
    previousOfferStatus: offerStatusSchema.nullable(),
  })
  .meta({ id: 'Candidate' });

export const candidateQuerySchema = createPageQuerySchema(z.string().max(200), {
  defaultLimit: MAX_PAGE_SIZE,
});
export const offerQuerySchema = createPageQuerySchema(timestampSchema, {
  defaultLimit: MAX_PAGE_SIZE,
});

export const newOfferListSchema = z
  .array(z.object({ userId: idSchema, positionCode: allowNull(positionCodeSchema).optional() }))
  .min(1)
  .max(MAX_OFFERS_PER_REQUEST);

export const sendOffersSchema = z
  .object({
    userIds: z.array(idSchema).min(1).max(MAX_OFFERS_PER_REQUEST).optional(),
    positionCode: allowNull(positionCodeSchema).optional(),
    offers: newOfferListSchema.optional().describe('Replaces userIds for several positions.'),
    windowMinutes: windowMinutesSchema.optional(),
    backfill: z.boolean().optional().describe('Sets the backfill switch of the opportunity.'),
  })
  .refine(({ userIds, offers }) => Boolean(userIds) !== Boolean(offers), {
    path: ['userIds'],
    message: 'exactly one of userIds and offers is required',
  });

export const withdrawOfferSchema = z.object({ reason: createTextSchema(0, 300).optional() });
export const recordAnswerSchema = z.object({ status: z.enum(['accepted', 'declined']) });
