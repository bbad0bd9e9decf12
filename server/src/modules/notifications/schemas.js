import { z } from 'zod';
import {
  allowNull,
  createPageQuerySchema,
  createPageSchema,
  createTextSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { offerSchema } from '../offers/schemas.js';
import { NOTIFICATION_TYPES, TARGET_TYPES } from './types.js';

// Below the 30 s idle timeout that is common in proxies and mobile networks.
const MAX_WAIT_SECONDS = 25;

const notificationSchema = z
  .strictObject({
    id: idSchema,
    userId: idSchema,
    type: z.enum(NOTIFICATION_TYPES),
    event: z.string(),
    title: z.string(),
    body: z.string(),
    targetType: z.enum(TARGET_TYPES),
    targetId: idSchema,
    companyId: idSchema.nullable(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });

export const notificationQuerySchema = createPageQuerySchema(timestampInputSchema);
export const notificationPageSchema = createPageSchema(notificationSchema);
export const unreadCountSchema = z.strictObject({ unreadCount: z.int() });

const alertSchema = z
  .strictObject({ ...notificationSchema.shape, offer: allowNull(offerSchema) })
  .meta({ id: 'Alert' });

export const alertQuerySchema = z.object({
  cursor: z
    .string()
    .max(8000)
    .regex(/^\d{1,19}:\d{1,19}:[\d,]*$/, 'cursor must be a nextCursor of this route')
    .optional(),
  waitSeconds: z.coerce.number().int().min(0).max(MAX_WAIT_SECONDS).default(MAX_WAIT_SECONDS),
});
export const alertPageSchema = z.strictObject({
  items: z.array(alertSchema),
  nextCursor: z.string(),
});

export const pushTokenSchema = z.object({
  // PostgreSQL cannot index a value above about 2,700 bytes.
  token: createTextSchema(1, 800).nullable(),
  platform: createTextSchema(1, 20),
  alertsEnabled: z.boolean().default(true),
});

export const joinLinkParamsSchema = z.object({ code: z.string().regex(/^[A-Za-z0-9-]{4,32}$/) });
