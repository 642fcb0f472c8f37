/** Selects a user's rows of `historyEntries`, each with `hasThumbnail`. */
export function selectEntryRows(database, userId) {
  return database
    .selectFrom('historyEntries')
    .selectAll()
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('historyThumbnails')
          .select('entryId')
          .whereRef('historyThumbnails.userId', '=', 'historyEntries.userId')
          .whereRef('entryId', '=', 'historyEntries.id'),
      ).as('hasThumbnail'),
    )
    .where('userId', '=', userId);
}

export function convertRowToEntry(row, publicUrl) {
  const { id, userId } = row;
  const updatedAt = row.updatedAt.toISOString();
  if (row.deletedAt) return { id, updatedAt, deletedAt: row.deletedAt.toISOString() };
  const thumbnailUrl = row.hasThumbnail ? `${publicUrl}/history/${id}/thumbnail` : null;
  return { id, userId, ...row.details, thumbnailUrl, updatedAt, deletedAt: null };
}

export function convertChangeToRow({ id, updatedAt, deletedAt, ...details }, { userId, version }) {
  const row = { userId, id, version, updatedAt: new Date(updatedAt).toISOString() };
  if (deletedAt) return { ...row, deletedAt: new Date(deletedAt).toISOString(), details: null };
  const savedAt = new Date(details.savedAt).toISOString();
  return { ...row, deletedAt: null, details: JSON.stringify({ ...details, savedAt }) };
}
