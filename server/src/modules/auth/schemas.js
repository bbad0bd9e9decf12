import { z } from 'zod';
import { emailSchema, languageSchema } from '../../http/schemas.js';
import { accountSchema } from '../accounts/schemas.js';

export const RESET_CODE_LENGTH = 8;

const passwordSchema = z.string().min(8).max(128).meta({ format: 'password' });
const enteredPasswordSchema = z.string().min(1).max(128).meta({ format: 'password' });

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  language: languageSchema.optional(),
});

export const signInSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });

export const changePasswordSchema = z.object({
  currentPassword: enteredPasswordSchema,
  newPassword: passwordSchema,
});

export const requestPasswordResetSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(RESET_CODE_LENGTH),
  password: passwordSchema,
});

export const sessionSchema = z
  .strictObject({ token: z.string(), user: accountSchema })
  .meta({ id: 'Session' });
