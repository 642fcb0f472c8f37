import { z } from 'zod';
import { convertToAsciiDigits } from '../digits.js';
import { EMAIL_CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { quotaSchema, timestampSchema } from './common.js';

export const SIGN_IN_PROVIDERS = ['google', 'apple'];

// Text copied from a right-to-left message carries invisible direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const CODE_SEPARATORS = /[\s\p{Pd}]/gu;

function normalizeTypedText(text) {
  return text.replace(FORMAT_CHARACTERS, '').normalize('NFKC').trim();
}

function normalizeCode(text) {
  return convertToAsciiDigits(normalizeTypedText(text).replace(CODE_SEPARATORS, ''));
}

export const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .toLowerCase()
  .max(254)
  .pipe(z.email());
export const passwordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const emailCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`));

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

// `password` and `code` are plain strings in requests because a bad one has its own error code.
export const codeRequestSchema = z.object({ email: emailSchema });
export const credentialsRequestSchema = codeRequestSchema.extend({ password: z.string() });
export const resetRequestSchema = credentialsRequestSchema.extend({ code: z.string() });
export const refreshRequestSchema = z.object({ refreshToken: z.string() });
export const platformRequestSchema = z.object({
  provider: z.enum(SIGN_IN_PROVIDERS),
  idToken: z.string(),
});
