import { storeRemoteEntries } from './storeRemoteEntries.js';

export async function pullChanges(scope) {
  const entries = [];
  let cursor = scope.readCursor();
  let hasMore = true;
  try {
    while (hasMore) {
      const since = cursor;
      const page = await scope.callApi((token) => scope.services.api.getHistory({ token, since }));
      entries.push(...page.entries);
      ({ cursor, hasMore } = page);
    }
  } finally {
    // The pages received before a failure are kept, and the next pull continues after them.
    if (entries.length > 0) {
      await storeRemoteEntries(scope, entries);
      await scope.saveCursor(cursor);
    }
  }
}
