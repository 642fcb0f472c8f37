export function buildSavedRecord(entry, nowMs) {
  const savedAt = entry.savedAt ?? new Date(nowMs).toISOString();
  return {
    thumbnailUrl: null,
    accountId: null,
    ...entry,
    savedAt,
    updatedAt: savedAt,
    deletedAt: null,
    isPending: true,
    pendingThumbnail: 'upload',
  };
}

/** The stamp is later than the record's own, so the deletion wins even when a clock is wrong. */
export function buildTombstone(record, nowMs) {
  const deletedAt = new Date(Math.max(nowMs, Date.parse(record.updatedAt) + 1)).toISOString();
  return {
    id: record.id,
    accountId: record.accountId,
    updatedAt: deletedAt,
    deletedAt,
    isPending: true,
  };
}
