import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { emergencyContactSchema } from '../accounts/schemas.js';
import {
  availabilitySummarySchema,
  calendarSchema,
  dateRangeFields,
} from '../availability/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { userSummarySchema } from '../users/summary.js';

export const membershipStatusSchema = z
  .enum(['invited', 'requested', 'active', 'declined', 'removed'])
  .meta({ id: 'MembershipStatus' });

export const inviteSchema = z
  .object({ userId: idSchema.optional(), email: emailSchema.optional() })
  .refine(
    ({ userId, email }) => Boolean(userId) !== Boolean(email),
    'exactly one of userId and email is required',
  );

export const phoneSharingFields = { sharePhone: z.boolean().optional() };

export const acceptInviteSchema = z.object(phoneSharingFields);

export const updateMembershipSchema = z.object({
  ...phoneSharingFields,
  positionsOfInterest: z
    .array(positionCodeSchema)
    .max(positionCodeSchema.options.length)
    .transform((codes) => [...new Set(codes)])
    .optional(),
});

export const membershipPageQuerySchema = createPageQuerySchema(z.string(), { defaultLimit: 50 });

export const rosterQuerySchema = z.object({
  ...membershipPageQuerySchema.shape,
  ...dateRangeFields,
  search: createTextSchema(0, 254).optional(),
  status: z
    .enum([...membershipStatusSchema.options, 'current'])
    .optional()
    .meta({ description: '`current` selects active and invited members' }),
  certification: createTextSchema(1, 120)
    .optional()
    .meta({ description: 'A certification that is valid through `to`' }),
});

const recordFields = {
  id: idSchema,
  companyId: idSchema,
  status: membershipStatusSchema,
  positionsOfInterest: z.array(z.string()),
  invitedAt: timestampSchema,
};

/** A membership as its worker sees it. */
export const membershipSchema = z
  .strictObject({
    ...recordFields,
    userId: idSchema,
    sharePhone: z.boolean(),
    company: companySummarySchema,
  })
  .meta({ id: 'Membership' });

/** A membership as its company sees it. An invite by email has no user until it is accepted. */
export const rosterMemberSchema = z
  .strictObject({
    ...recordFields,
    userId: idSchema.nullable(),
    user: allowNull(userSummarySchema),
    name: z.string().meta({ description: 'The display name, else the name or address on file' }),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    positions: z
      .array(z.strictObject({ code: z.string(), isTrainee: z.boolean() }))
      .meta({ description: 'The position certifications that are valid through the dates' }),
    availability: allowNull(availabilitySummarySchema),
    alertsEnabled: z.boolean().nullable(),
    lastOpenedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'RosterMember' });

export const rosterPageSchema = z
  .strictObject({
    items: z.array(rosterMemberSchema),
    nextCursor: z.string().nullable(),
    joinRequestCount: z.int(),
  })
  .meta({ id: 'RosterPage' });

export const rosterMemberDetailSchema = z
  .strictObject({
    ...rosterMemberSchema.shape,
    joinedAt: timestampSchema.nullable(),
    homeBaseLabel: z.string().nullable(),
    yearsExperience: z.int().nullable(),
    emergencyContact: allowNull(emergencyContactSchema),
    calendar: allowNull(calendarSchema),
    issuedGear: z.array(z.strictObject({ id: idSchema, name: z.string() })),
  })
  .meta({ id: 'RosterMemberDetail' });
