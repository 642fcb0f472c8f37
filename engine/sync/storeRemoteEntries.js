import { mergeRemoteEntry } from './mergeRemoteEntry.js';

function deletesLocalEntry(scope, entry) {
  const record = entry.deletedAt && scope.getRecord(entry.id);
  if (!record || record.deletedAt) return false;
  return Boolean(mergeRemoteEntry(record, entry, scope.accountId).deletedAt);
}

/**
 * One call rewrites every storage key that it touches, so callers collect all their replies
 * first: a call per reply would take quadratic time.
 */
export async function storeRemoteEntries(scope, entries) {
  // An entry that changed during a pull comes twice, and the later copy is the current one.
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  // Files go first, because nothing refers to them afterwards. One that stays blocks nothing.
  await Promise.allSettled(
    [...entriesById.values()]
      .filter((entry) => deletesLocalEntry(scope, entry))
      .map(async ({ id }) => scope.services.thumbnails.deleteThumbnail(id)),
  );
  await scope.updateRecords([...entriesById.keys()], (record, id) =>
    mergeRemoteEntry(record, entriesById.get(id), scope.accountId),
  );
}
