import { sql } from 'kysely';

const KEY_PREFIX = sql`(select key_prefix from deployment)`;

export const NEW_OBJECT_KEY = sql`${KEY_PREFIX} || '_' || gen_random_uuid() || '.mp4'`;

/** Tells keys of any Stowreel database from other files that an operator keeps in the store. */
export function isObjectKey(name) {
  return /^[\da-f]{8}_[\da-f-]{36}\.mp4$/.test(name);
}

/**
 * Returns the set of this database's `listedKeys` that no job has. Such a key is never needed
 * again: a job's key is committed before anything is written under it, and is not reused.
 */
export async function findOrphanedKeys(database, listedKeys) {
  const { rows } = await sql`
    select key from unnest(${listedKeys}::text[]) as key
    where starts_with(key, ${KEY_PREFIX}) and not exists (select from jobs where object_key = key)
  `.execute(database);
  return new Set(rows.map((row) => row.key));
}
