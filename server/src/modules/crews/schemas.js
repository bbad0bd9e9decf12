import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { crewPositionsSchema } from '../callouts/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';
import { candidateSchema } from '../offers/schemas.js';

const MAX_MEMBER_COUNT = 300;

export const crewDatesSchema = z.object({
  firstDate: dateSchema.optional().describe('Defaults to the UTC date.'),
  lastDate: dateSchema.optional().describe('Defaults to the end of a standard assignment.'),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'timeZone must be an IANA time zone')
    .default('UTC'),
});

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const crewListQuerySchema = z.object({
  ...createPageQuerySchema(z.string().max(200), { defaultLimit: 50 }).shape,
  ...crewDatesSchema.shape,
});

export const createCrewSchema = z.object({
  name: createTextSchema(1, 60),
  positions: crewPositionsSchema,
  memberIds: z.array(idSchema.toLowerCase()).max(MAX_MEMBER_COUNT).optional(),
});

export const updateCrewSchema = createCrewSchema.partial();

const crewSummarySchema = z
  .strictObject({
    id: idSchema,
    companyId: idSchema,
    name: z.string(),
    createdAt: timestampSchema,
    memberIds: z.array(idSchema),
    positions: z.array(
      z.strictObject({ code: positionCodeSchema, count: z.int(), coveredCount: z.int() }),
    ),
    canGo: z.boolean().describe("True when the crew's own members cover every position."),
  })
  .meta({ id: 'CrewSummary' });

export const crewPageSchema = createPageSchema(crewSummarySchema);

export const crewSchema = z
  .strictObject({
    ...crewSummarySchema.shape,
    members: z.array(
      z.strictObject({ ...candidateSchema.shape, positionCode: allowNull(positionCodeSchema) }),
    ),
  })
  .meta({ id: 'Crew' });
