import { z } from 'zod';
import { emailSchema, languageSchema } from '../../http/schemas.js';
import { accountSchema } from '../accounts/schemas.js';

export const passwordSchema = z.string().min(8).max(128);

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema.optional(),
});

export const signInSchema = z.object({ email: emailSchema, password: z.string().min(1).max(128) });

export const sessionSchema = z
  .strictObject({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
