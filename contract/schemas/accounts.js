import { z } from 'zod';
import { EMAIL_CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { quotaSchema, timestampSchema } from './common.js';

export const SIGN_IN_PROVIDERS = ['google', 'apple'];

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const emailCodeSchema = z.string().trim().length(EMAIL_CODE_LENGTH);

export const userSchema = z.object({
  id: z.uuid(),
  isAnonymous: z.boolean(),
  email: z.string().nullable(),
  createdAt: timestampSchema,
});

export const profileSchema = z.object({ user: userSchema, quota: quotaSchema });

export const sessionSchema = profileSchema.extend({
  userId: z.uuid(),
  token: z.string(),
  refreshToken: z.string(),
});

export const serverConfigSchema = z.object({
  providers: z.array(z.string()),
  mailAvailable: z.boolean(),
});

export const nonceSchema = z.object({ nonce: z.string() });
