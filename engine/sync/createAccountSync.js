import { createSyncScope } from './createSyncScope.js';
import { createSyncTask } from './createSyncTask.js';
import { isForeignRecord } from './mergeRemoteEntry.js';
import { pullChanges } from './pullChanges.js';
import { hasChangesToPush, pushChanges } from './pushChanges.js';
import { syncThumbnails } from './syncThumbnails.js';

/** History sync for one account, from sign-in until `close`. */
export function createAccountSync({ services, stores, session, accountId }) {
  const scope = createSyncScope({ services, stores, session, accountId });
  const { load: loadHistory } = stores.history.getState();

  const thumbnailTask = createSyncTask(() => syncThumbnails(scope));
  const entryTask = createSyncTask(async () => {
    await pushPendingChanges();
    await pullChanges(scope);
    thumbnailTask.requestRun();
  });

  async function pushPendingChanges() {
    await loadHistory();
    await pushChanges(scope);
  }

  function isForeignEntry(record) {
    return record?.deletedAt === null && isForeignRecord(record, accountId);
  }

  async function listForeignIds() {
    await loadHistory();
    return scope
      .listRecords()
      .filter(isForeignEntry)
      .map(({ id }) => id);
  }

  return {
    accountId,
    pushPendingChanges,
    requestSync: entryTask.requestRun,
    hasChangesToPush: () => hasChangesToPush(scope),
    countForeignEntries: async () => (await listForeignIds()).length,

    async adoptForeignEntries() {
      await scope.updateRecords(await listForeignIds(), (record) =>
        isForeignEntry(record)
          ? { ...record, accountId, isPending: true, pendingThumbnail: 'upload' }
          : record,
      );
    },

    close() {
      scope.close();
      entryTask.close();
      thumbnailTask.close();
    },
  };
}
