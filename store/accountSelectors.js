/** Returns null for a guest, also before its session exists. */
export function getAccountId({ user }) {
  return user && !user.isAnonymous ? user.id : null;
}

/** A foreign history record belongs to an account other than `accountId`. */
export function isForeignRecord(record, accountId) {
  return record.accountId !== null && record.accountId !== accountId;
}

export function countForeignEntries(entries, accountId) {
  return accountId ? entries.filter((entry) => isForeignRecord(entry, accountId)).length : 0;
}
