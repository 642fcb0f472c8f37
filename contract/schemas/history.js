import { z } from 'zod';
import { MAX_LINK_LENGTH } from '../limits.js';
import { timestampSchema } from './common.js';
import { itemSchema, qualitySchema, titleSchema } from './videos.js';

const MAX_SITE_LENGTH = 255;
// The key of a generic source contains its link.
const MAX_VIDEO_KEY_LENGTH = 2 * MAX_LINK_LENGTH;

function isSupportedYear(timestamp) {
  const year = new Date(timestamp).getUTCFullYear();
  return year >= 1000 && year <= 9999;
}

export const entryIdSchema = z.uuid().toLowerCase();

// A phone's clock can be decades off, so any four-digit year is accepted.
const phoneTimestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, 'The year must be between 1000 and 9999');

const entryDetailsSchema = z.object({
  sourceUrl: z.string().max(MAX_LINK_LENGTH),
  site: z.string().max(MAX_SITE_LENGTH),
  item: itemSchema.nullable().default(null),
  videoKey: z.string().max(MAX_VIDEO_KEY_LENGTH).nullable().default(null),
  title: titleSchema,
  quality: qualitySchema,
  height: z.int().nonnegative().default(0),
  durationSec: z.int().nonnegative().default(0),
  sizeBytes: z.int().nonnegative(),
});

const savedEntrySchema = z.object({
  id: z.uuid(),
  userId: z.uuid(),
  ...entryDetailsSchema.shape,
  thumbnailUrl: z.string().nullable().describe('null until a picture is uploaded'),
  savedAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
});

const deletedEntrySchema = z.object({
  id: z.uuid(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});

export const historyEntrySchema = z.union([savedEntrySchema, deletedEntrySchema]);

export const historyBatchSchema = z.object({ entries: z.array(historyEntrySchema) });

export const historyPageSchema = historyBatchSchema.extend({
  cursor: z.string(),
  hasMore: z.boolean(),
});

const saveChangeSchema = z.object({
  id: entryIdSchema,
  ...entryDetailsSchema.shape,
  savedAt: phoneTimestampSchema,
  updatedAt: phoneTimestampSchema,
  deletedAt: z.null().default(null),
});

const deletionChangeSchema = z.object({
  id: entryIdSchema,
  updatedAt: phoneTimestampSchema,
  deletedAt: phoneTimestampSchema,
});

/** A union's default message names no field. */
function describeInvalidChange({ input, errors: [saveIssues, deletionIssues] }) {
  const issues = input?.deletedAt ? deletionIssues : saveIssues;
  return issues.map(({ path, message }) => [...path, message].join(': ')).join('; ');
}

/** An entry as a phone uploads it. Parsing drops every other field, such as `galleryAssetId`. */
export const historyChangeSchema = z.union([saveChangeSchema, deletionChangeSchema], {
  error: describeInvalidChange,
});

export const historyPushRequestSchema = z.object({ entries: z.array(historyChangeSchema) });

export const historyQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'since must be the cursor of an earlier reply')
    .default(''),
});
