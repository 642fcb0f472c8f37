import { z } from 'zod';

export const timestampSchema = z.iso.datetime();

export const quotaSchema = z.object({
  limit: z.int().nonnegative(),
  remaining: z.int().nonnegative(),
  resetsAt: timestampSchema,
});

// `code` and `reason` stay open strings so that an installed app accepts a newer server's replies.
export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    reason: z.string().optional(),
    retryAfterSec: z.int().nonnegative().optional(),
  }),
  quota: quotaSchema.optional(),
});
