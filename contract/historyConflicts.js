/** The sync conflict rule: the newer `updatedAt` wins, and on a tie a deletion wins. */
export function shouldReplaceEntry(storedEntry, incomingEntry) {
  if (!storedEntry) return true;
  const differenceMs = Date.parse(incomingEntry.updatedAt) - Date.parse(storedEntry.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0;
  return Boolean(incomingEntry.deletedAt) && !storedEntry.deletedAt;
}
