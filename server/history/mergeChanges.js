import { AppError, shouldReplaceEntry } from '@stowreel/contract';
import { lockCounters, updateCounters } from './counters.js';
import { convertChangeToRow, convertRowToEntry, selectEntryRows } from './entryRows.js';

async function readEntriesById(trx, { userId, ids, publicUrl }) {
  const rows = await selectEntryRows(trx, userId).where('id', 'in', ids).execute();
  return new Map(rows.map((row) => [row.id, convertRowToEntry(row, publicUrl)]));
}

/** Returns the changes that replace what is stored. A batch can repeat an id. */
function selectWinningChanges(changes, storedEntries) {
  const winners = new Map();
  for (const change of changes) {
    const currentEntry = winners.get(change.id) ?? storedEntries.get(change.id);
    if (shouldReplaceEntry(currentEntry, change)) winners.set(change.id, change);
  }
  return [...winners.values()];
}

function countSavedEntries(entries) {
  return entries.filter((entry) => !entry.deletedAt).length;
}

function advanceCounters(counters, { winners, storedEntries, maxEntries }) {
  const replacedEntries = winners.map(({ id }) => storedEntries.get(id)).filter(Boolean);
  const savedCount =
    counters.savedCount + countSavedEntries(winners) - countSavedEntries(replacedEntries);
  const rowCount = counters.rowCount + winners.length - replacedEntries.length;
  // Deleted entries are kept for good, so their number is bounded too.
  if (savedCount > maxEntries || rowCount > 2 * maxEntries) {
    throw new AppError('too_large', `An account holds at most ${maxEntries} history entries`);
  }
  return { savedCount, rowCount, lastVersion: counters.lastVersion + winners.length };
}

async function writeWinners(trx, { userId, winners, firstVersion }) {
  const rows = winners.map((change, index) =>
    convertChangeToRow(change, { userId, version: firstVersion + index }),
  );
  await trx
    .insertInto('historyEntries')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['userId', 'id']).doUpdateSet(({ ref }) => ({
        version: ref('excluded.version'),
        updatedAt: ref('excluded.updatedAt'),
        deletedAt: ref('excluded.deletedAt'),
        details: ref('excluded.details'),
      })),
    )
    .execute();
  const deletedIds = winners.filter((change) => change.deletedAt).map((change) => change.id);
  if (deletedIds.length === 0) return;
  await trx
    .deleteFrom('historyThumbnails')
    .where('userId', '=', userId)
    .where('entryId', 'in', deletedIds)
    .execute();
}

/** Stores the changes that win their conflicts, and returns the resulting entry of each id. */
export async function mergeChanges({ database, settings, limits }, { userId, changes }) {
  if (changes.length === 0) return [];
  const ids = [...new Set(changes.map((change) => change.id))];
  const entryQuery = { userId, ids, publicUrl: settings.publicUrl };
  const entries = await database.transaction().execute(async (trx) => {
    const counters = await lockCounters(trx, userId);
    const storedEntries = await readEntriesById(trx, entryQuery);
    const winners = selectWinningChanges(changes, storedEntries);
    if (winners.length === 0) return storedEntries;
    const maxEntries = limits.maxHistoryEntries;
    const nextCounters = advanceCounters(counters, { winners, storedEntries, maxEntries });
    await updateCounters(trx, userId, nextCounters);
    await writeWinners(trx, { userId, winners, firstVersion: counters.lastVersion + 1 });
    return readEntriesById(trx, entryQuery);
  });
  return ids.map((id) => entries.get(id));
}
