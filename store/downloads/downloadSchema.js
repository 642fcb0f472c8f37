import { itemSchema, qualitySchema, timestampSchema } from '@stowreel/contract';
import { z } from 'zod';

const STATES = ['queued', 'preparing', 'transferring', 'saving', 'done', 'failed', 'cancelled'];

const countSchema = z.int().nonnegative().default(0);
const flagSchema = z.boolean().default(false);
const optionalTextSchema = z.string().nullable().default(null);

export const downloadSchema = z.object({
  id: z.string(),
  userId: optionalTextSchema,
  createdAt: timestampSchema,
  // Orders the queue; `createdAt` can tie, and the phone's clock can move backwards.
  sequenceNumber: z.int(),

  sourceUrl: z.string(),
  site: z.string(),
  item: itemSchema.nullable(),
  title: z.string(),
  thumbnailUrl: z.string(),
  durationSec: countSchema,
  quality: qualitySchema,
  // An item chosen in the picker gets these four when it is resolved, as it leaves the queue.
  jobToken: optionalTextSchema,
  videoKey: optionalTextSchema,
  height: countSchema,
  sizeBytes: countSchema,

  state: z.enum(STATES).default('queued'),
  // Written when a transfer stops. The progress store has the live value.
  bytesDone: countSchema,
  isPaused: flagSchema,
  allowsMobileData: flagSchema,
  waitReason: z.enum(['network', 'wifi']).nullable().default(null),
  errorCode: optionalTextSchema,
  errorReason: optionalTextSchema,
  // Set by Retry. It permits one restart of a failed job, or one new job for an expired one.
  isRetryPending: flagSchema,

  // Checkpoints, in the order in which they are reached.
  serverJobId: optionalTextSchema,
  tempFileUrl: optionalTextSchema,
  isFileComplete: flagSchema,
  saveAttempt: z.object({ fileName: z.string(), startedAtMs: z.number() }).nullable().default(null),
  galleryAssetId: optionalTextSchema,
});
