import { z } from 'zod';
import {
  createPageQuerySchema,
  createPageSchema,
  dateSchema,
  idSchema,
} from '../../http/schemas.js';
import { userSummarySchema } from '../users/summary.js';

export const ISSUE_TYPES = ['expired', 'expiring', 'missing', 'unmarked'];

export const verificationParamsSchema = z.object({ id: idSchema, certificationId: idSchema });

export const todaySchema = z.object({
  today: dateSchema.optional().describe("The caller's calendar date. Defaults to the UTC date."),
});

export const readinessQuerySchema = z.object({
  ...createPageQuerySchema(z.string(), { defaultLimit: 100 }).shape,
  ...todaySchema.shape,
  issueType: z.enum(ISSUE_TYPES).optional(),
});

const issueSchema = z
  .strictObject({
    type: z.enum(ISSUE_TYPES).describe('`unmarked` concerns availability and has no code.'),
    certificationCode: z.string().nullable(),
    expiresOn: dateSchema.nullable(),
  })
  .meta({ id: 'ReadinessIssue' });

const memberReadinessSchema = z
  .strictObject({
    membershipId: idSchema,
    userId: idSchema,
    user: userSummarySchema,
    issues: z.array(issueSchema),
  })
  .meta({ id: 'MemberReadiness' });

export const readinessSchema = z
  .strictObject({
    ...createPageSchema(memberReadinessSchema).shape,
    counts: z
      .strictObject({
        active: z.int(),
        ready: z.int(),
        available: z.int(),
        assigned: z.int(),
        ...Object.fromEntries(ISSUE_TYPES.map((type) => [type, z.int()])),
      })
      .describe('Numbers of members on the whole roster, whatever the page and the filter.'),
  })
  .meta({ id: 'Readiness' });

export const reminderResultSchema = z.strictObject({
  remindedCount: z.int().describe('Excludes members who were already reminded today.'),
});

const createChecklistSchema = (steps) =>
  z.strictObject({ steps: z.array(z.strictObject({ code: z.enum(steps), isDone: z.boolean() })) });

export const workerChecklistSchema = createChecklistSchema([
  'position',
  'redCard',
  'roster',
  'availability',
  'alerts',
]).meta({ id: 'WorkerChecklist' });

export const companyChecklistSchema = createChecklistSchema([
  'members',
  'crew',
  'opportunity',
  'page',
]).meta({ id: 'CompanyChecklist' });
