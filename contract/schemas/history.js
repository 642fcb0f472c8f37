import { z } from 'zod';
import { MAX_LINK_LENGTH } from '../limits.js';
import { timestampSchema } from './common.js';
import { itemSchema, qualitySchema, titleSchema } from './videos.js';

const savedEntrySchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  sourceUrl: z.string().max(MAX_LINK_LENGTH),
  site: z.string(),
  item: itemSchema.nullable(),
  videoKey: z.string().nullable(),
  title: titleSchema,
  thumbnailUrl: z.string().nullable(),
  quality: qualitySchema,
  height: z.int().nonnegative(),
  durationSec: z.int().nonnegative(),
  sizeBytes: z.int().nonnegative(),
  savedAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
});

const deletedEntrySchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});

export const historyEntrySchema = z.union([deletedEntrySchema, savedEntrySchema]);

export const historyBatchSchema = z.object({ entries: z.array(historyEntrySchema) });

export const historyPageSchema = historyBatchSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
});
