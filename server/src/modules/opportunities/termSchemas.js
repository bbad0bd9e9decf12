import { z } from 'zod';
import { allowNull } from '../../http/schemas.js';
import { positionCodeSchema } from '../catalog/schemas.js';

export const windowMinutesSchema = z.int().min(30).max(720);

export const paySchema = z
  .object({
    amount: z.number().min(0).max(1_000_000),
    unit: z.enum(['hour', 'day', 'total']),
  })
  .meta({ id: 'Pay' });

export const positionSchema = z
  .object({
    code: positionCodeSchema,
    count: z.int().min(1).max(200),
    pay: allowNull(paySchema).optional(),
  })
  .meta({ id: 'Position' });

export const positionListSchema = z
  .array(positionSchema)
  .max(25)
  .refine(
    (positions) => new Set(positions.map(({ code }) => code)).size === positions.length,
    'positions must not repeat a code',
  );
