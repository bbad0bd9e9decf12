import { z } from 'zod';
import { phoneSharingFields } from '../memberships/schemas.js';

const typedCodeSchema = z
  .string()
  .trim()
  .min(1)
  .max(32)
  .transform((code) => code.replace(/[\s\p{Pd}]/gu, '').toUpperCase());

export const joinCodeParamsSchema = z.object({ code: typedCodeSchema });

export const joinRequestSchema = z.object({ code: typedCodeSchema, ...phoneSharingFields });

export const joinCodeSchema = z
  .strictObject({ code: z.string().nullable(), link: z.string().nullable() })
  .meta({ id: 'JoinCode' });
