import { z } from 'zod';
import { MAX_PAGE_ITEMS, MAX_TITLE_LENGTH } from '../limits.js';
import { quotaSchema, timestampSchema } from './common.js';

export const QUALITIES = ['best', '720p', '480p'];

export const qualitySchema = z.enum(QUALITIES);
export const titleSchema = z.string().max(MAX_TITLE_LENGTH);
export const itemSchema = z
  .int()
  .min(1)
  .max(MAX_PAGE_ITEMS)
  .describe('Which video of a page, counted from 1');

const durationSchema = z.int().nonnegative().describe('0 when unknown');

export const optionSchema = z.object({
  quality: qualitySchema,
  height: z.int().nonnegative().describe('The shorter side as shown; 0 when not available'),
  sizeBytes: z.int().nonnegative().describe('An estimate; 0 when unknown'),
  available: z.boolean(),
  needsConversion: z.boolean(),
});

export const pageItemSchema = z.object({
  item: itemSchema,
  title: titleSchema,
  thumbnailUrl: z.string(),
  durationSec: durationSchema,
});

export const videoInfoSchema = z.object({
  jobToken: z.string(),
  sourceUrl: z.string(),
  site: z.string(),
  item: itemSchema.nullable(),
  videoKey: z.string(),
  title: titleSchema,
  thumbnailUrl: z.string(),
  durationSec: durationSchema,
  options: z.array(optionSchema).length(QUALITIES.length),
  items: z.array(pageItemSchema).optional(),
  quota: quotaSchema,
});

export const jobSchema = z.object({
  id: z.uuid(),
  status: z.enum(['processing', 'ready', 'failed']),
  quality: qualitySchema,
  progress: z.number().min(0).max(1),
  sizeBytes: z.int().nonnegative().describe('The estimate until ready, then the exact length'),
  tempFileUrl: z.string(),
  expiresAt: timestampSchema,
  errorCode: z.string().nullable(),
  reason: z.string().optional(),
  quota: quotaSchema,
});

export const resolveRequestSchema = z.object({ url: z.string(), item: itemSchema.nullish() });

export const jobRequestSchema = z.object({
  jobToken: z.string().regex(/^[ -~]{1,200}$/),
  quality: qualitySchema,
  id: z.uuid().optional(),
});
