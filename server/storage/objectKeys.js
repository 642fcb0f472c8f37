import { sql } from 'kysely';

const KEY_PREFIX = sql`(select key_prefix from deployment)`;
const OBJECT_KEY_PATTERN = /^[\da-f]{8}_[\da-f-]{36}\.mp4$/;

export const NEW_OBJECT_KEY = sql`${KEY_PREFIX} || '_' || gen_random_uuid() || '.mp4'`;

/**
 * Returns the `entries` ({key, modifiedAtMs}) that may be deleted. A job's key is committed before
 * anything is written under it and is never reused, so a listed key without a job is an orphan.
 * Another database's keys are returned only once older than `cutoffMs`, and other names never.
 */
export async function filterOrphanedEntries(database, entries, cutoffMs) {
  const candidates = entries.filter((entry) => OBJECT_KEY_PATTERN.test(entry.key));
  const { rows } = await sql`
    select position, starts_with(key, ${KEY_PREFIX}) as is_own_key
    from unnest(${candidates.map((entry) => entry.key)}::text[]) with ordinality as listed (key, position)
    where not exists (select from jobs where object_key = key)
  `.execute(database);

  return rows
    .map(({ position, isOwnKey }) => ({ ...candidates[position - 1], isOwnKey }))
    .filter((entry) => entry.isOwnKey || entry.modifiedAtMs <= cutoffMs);
}
