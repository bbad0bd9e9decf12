import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampInputSchema,
} from '../../http/schemas.js';
import { applicationSchema } from '../applications/schemas.js';
import { regionSchema } from '../catalog/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { MAX_DISTANCE_KM } from './distance.js';
import { qualificationSchema } from './qualification.js';
import { kindSchema, opportunitySummarySchema, statusSchema } from './schemas.js';

const DEFAULT_RADIUS_KM = 250;
const PAGE_OPTIONS = { defaultLimit: 20 };

// Unlike z.coerce, this does not read an empty parameter as 0.
function createNumberParameter(numberSchema) {
  const parseNumber = (value) =>
    typeof value === 'string' && value.trim() ? Number(value) : value;
  return z.preprocess(parseNumber, numberSchema);
}

export const coordinateQuerySchema = z.object({
  lat: createNumberParameter(latitudeSchema),
  lng: createNumberParameter(longitudeSchema),
});

function hasCursorOfSort({ cursor, sort }) {
  return !cursor || (typeof cursor[0] === 'number') === (sort === 'nearest');
}

export const boardQuerySchema = z
  .object({
    ...createPageQuerySchema(z.union([timestampInputSchema, z.number()]), PAGE_OPTIONS).shape,
    ...coordinateQuerySchema.partial().shape,
    radiusKm: createNumberParameter(z.number().positive().max(MAX_DISTANCE_KM)).default(
      DEFAULT_RADIUS_KM,
    ),
    kind: kindSchema.optional(),
    region: regionSchema.optional(),
    companyId: idSchema.optional(),
    search: createTextSchema(0, 100).optional(),
    sort: z.enum(['soonest', 'nearest']).default('soonest'),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lng'],
    message: 'lat and lng must be given together',
  })
  .refine(({ sort, lat }) => sort !== 'nearest' || lat !== undefined, {
    path: ['sort'],
    message: 'nearest requires lat and lng',
  })
  .refine(hasCursorOfSort, {
    path: ['cursor'],
    message: 'cursor must be a nextCursor of the same sort',
  });

export const companyListQuerySchema = z.object({
  ...createPageQuerySchema(timestampInputSchema, PAGE_OPTIONS).shape,
  status: statusSchema.optional(),
});

export const boardItemSchema = z
  .strictObject({
    ...opportunitySummarySchema.shape,
    description: z.string(),
    company: companySummarySchema,
    openingCount: z.int(),
    distanceKm: z.number().nullable(),
    qualification: qualificationSchema,
    application: allowNull(
      z.strictObject({
        type: applicationSchema.shape.type,
        status: applicationSchema.shape.status,
      }),
    ),
  })
  .meta({ id: 'BoardItem' });

export const companyListItemSchema = z
  .strictObject({
    ...opportunitySummarySchema.shape,
    company: companySummarySchema,
    openingCount: z.int(),
    pendingApplicationCount: z.int(),
  })
  .meta({ id: 'CompanyOpportunity' });
