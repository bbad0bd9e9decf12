import { z } from 'zod';

export const MAX_PAGE_SIZE = 200;

const isInSupportedYears = (value) => value >= '1900' && value < '2200';
const YEAR_MESSAGE = 'year must be between 1900 and 2199';

export const idSchema = z.uuid();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date().refine(isInSupportedYears, YEAR_MESSAGE);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const languageSchema = z.enum(['en', 'es']);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A timestamp in a response. */
export const timestampSchema = z.iso.datetime({ offset: true });
/** A timestamp in a request; parses to a Date. */
export const timestampInputSchema = timestampSchema
  .refine(isInSupportedYears, YEAR_MESSAGE)
  .transform((value) => new Date(value));

export const phoneSchema = z
  .string()
  .trim()
  .max(30)
  .regex(/^\+?(?:[ ().-]*\d){7,15}$/, 'phone must have 7 to 15 digits');

/** Identifies one create attempt, so that a retry returns the record instead of a duplicate. */
export const clientRequestIdSchema = z.string().min(8).max(64).optional();

/** Use this on a schema with a `meta` id: `.nullable()` there generates a wrong OpenAPI schema. */
export function allowNull(schema) {
  return z.union([schema, z.null()]);
}

export function createTextSchema(minLength, maxLength) {
  return z.string().trim().min(minLength).max(maxLength);
}

export const locationSchema = z
  .object({ lat: latitudeSchema, lng: longitudeSchema, label: createTextSchema(1, 120) })
  .meta({ id: 'Location' });

export function createPageSchema(itemSchema) {
  return z.strictObject({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The `limit` and `cursor` query parameters of a list sorted by a `sortValueSchema` value. */
export function createPageQuerySchema(sortValueSchema, { defaultLimit = 30 } = {}) {
  const cursorValueSchema = z.tuple([sortValueSchema, idSchema]);

  function decodeCursor(cursor, context) {
    try {
      return cursorValueSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
      context.addIssue({ code: 'custom', message: 'cursor must be a nextCursor of this list' });
      return z.NEVER;
    }
  }

  return z.object({
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(defaultLimit),
    cursor: z.string().max(1000).transform(decodeCursor).optional(),
  });
}

export const errorSchema = z
  .strictObject({
    error: z.strictObject({
      code: z.string(),
      message: z.string(),
      params: z.record(z.string(), z.unknown()).optional(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Error' });
