import { MAX_HISTORY_BATCH_ENTRIES } from '@stowreel/contract';
import { convertRowToEntry, selectEntryRows } from './entryRows.js';

async function getLastVersion(database, userId) {
  const counters = await database
    .selectFrom('historyCounters')
    .select('lastVersion')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return counters?.lastVersion ?? 0;
}

/** The cursor is the last version read, so it does not depend on any clock. */
export async function readHistoryPage({ database, settings }, { userId, since }) {
  // A cursor from before a database restore can be ahead, and would hide the next changes.
  const isKnownCursor = Number(since) <= (await getLastVersion(database, userId));
  const sinceVersion = isKnownCursor ? Number(since) : 0;
  const rows = await selectEntryRows(database, userId)
    .where('version', '>', sinceVersion)
    .orderBy('version')
    .limit(MAX_HISTORY_BATCH_ENTRIES + 1)
    .execute();
  const pageRows = rows.slice(0, MAX_HISTORY_BATCH_ENTRIES);
  return {
    entries: pageRows.map((row) => convertRowToEntry(row, settings.publicUrl)),
    cursor: String(pageRows.at(-1)?.version ?? sinceVersion),
    hasMore: rows.length > pageRows.length,
  };
}
