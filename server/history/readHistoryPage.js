import { MAX_HISTORY_BATCH_ENTRIES } from '@stowreel/contract';
import { convertRowToEntry, selectEntryRows } from './entryRows.js';

/** The cursor is the last version read, so it does not depend on any clock. */
export async function readHistoryPage({ database, settings }, { userId, since }) {
  const sinceVersion = Number(since);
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
