import { sql } from 'kysely';
import { getStorageDirectories, listDirectory } from '../../../server/storage/directories.js';

/** Includes the keys of incomplete uploads. */
export async function listObjectKeys({ objectStore }) {
  const keys = [];
  for await (const entries of objectStore.listEntries()) {
    keys.push(...entries.map((entry) => entry.key));
  }
  return keys;
}

export async function removeAllEntries(objectStore) {
  for await (const entries of objectStore.listEntries()) {
    await Promise.all(entries.map((entry) => entry.remove()));
  }
}

export async function listScratchNames({ settings }) {
  const { jobScratch, probeScratch } = getStorageDirectories(settings);
  const entries = await Promise.all([jobScratch, probeScratch].map(listDirectory));
  return entries.flat().map((entry) => entry.key);
}

export async function isStorageEmpty(context) {
  const names = [...(await listScratchNames(context)), ...(await listObjectKeys(context))];
  return names.length === 0;
}

export function getJobRow({ database }, { id }) {
  return database.selectFrom('jobs').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function countOpenFileRequests({ database }, { id }) {
  const rows = await database
    .selectFrom('openFileRequests')
    .select('id')
    .where('jobId', '=', id)
    .execute();
  return rows.length;
}

/** Returns the names of the tables, the queue's included, in which some row contains `text`. */
export async function findTablesContaining({ database }, text) {
  const tables = await database.introspection.getTables();
  const matchingNames = [];
  for (const { schema, name } of tables.filter((table) => !table.isView)) {
    const { rows } = await sql`
      select 1 from ${sql.id(schema, name)} as stored where strpos(stored::text, ${text}) > 0
    `.execute(database);
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}
