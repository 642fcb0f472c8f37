import { timestampSchema } from '@stowreel/contract';
import { z } from 'zod';

// The version is part of the key, so a release never overwrites a format that it cannot read.
const KEY_PREFIX = 'history.v1.';
// Android limits one AsyncStorage value to about 2 MB.
const SHARD_COUNT = 256;

export const SYNC_CURSOR_KEY = `${KEY_PREFIX}cursor`;
export const SHARD_KEYS = Array.from(
  { length: SHARD_COUNT },
  (_, index) => KEY_PREFIX + index.toString(16).padStart(2, '0'),
);

// These check only what the screens need. The contract's limits would hide a usable record.
const liveRecordSchema = z.object({
  id: z.string(),
  sourceUrl: z.string(),
  site: z.string(),
  title: z.string(),
  quality: z.string(),
  sizeBytes: z.number(),
  savedAt: timestampSchema,
  updatedAt: timestampSchema,
  deletedAt: z.null(),
});
const tombstoneSchema = z.object({
  id: z.string(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema,
});
const recordSchema = z.union([liveRecordSchema, tombstoneSchema]);

/** Returns the storage key for the UUID `id`, chosen by its last byte. */
export function getShardKey(id) {
  return KEY_PREFIX + id.slice(-2).toLowerCase();
}

export function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Parses the value stored under `key`: one JSON record per line, so that damage stays within its
 * line. Lines that do not parse are kept in `damagedLines` and written back unchanged.
 */
export function parseShard(key, text) {
  const shard = { recordsById: new Map(), damagedLines: [] };
  for (const line of text ? text.split('\n') : []) {
    const record = parseJsonOrNull(line);
    const isIntact = recordSchema.safeParse(record).success && getShardKey(record.id) === key;
    if (isIntact) shard.recordsById.set(record.id, record);
    else shard.damagedLines.push(line);
  }
  return shard;
}

export function serializeShard({ recordsById, damagedLines }) {
  const recordLines = Array.from(recordsById.values(), (record) => JSON.stringify(record));
  return [...damagedLines, ...recordLines].join('\n');
}
