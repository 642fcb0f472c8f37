import { isForeignRecord } from '../../store/accountSelectors.js';
import { ignoreFailure } from '../ignoreFailure.js';
import { createSyncScope } from './createSyncScope.js';
import { createSyncTask } from './createSyncTask.js';
import { pullChanges } from './pullChanges.js';
import { hasChangesToPush, pushChanges } from './pushChanges.js';
import { syncThumbnails } from './syncThumbnails.js';

/** History sync for one account, from sign-in until `close`. */
export function createAccountSync({ services, stores, session, accountId }) {
  const scope = createSyncScope({ services, stores, session, accountId });
  const { load: loadHistory } = stores.history.getState();

  const uploadTask = createSyncTask(() => syncThumbnails(scope, 'upload'));
  const downloadTask = createSyncTask(() => syncThumbnails(scope, 'download'));
  const entryTask = createSyncTask(async () => {
    await loadHistory();
    await pushChanges(scope);
    await pullChanges(scope);
    uploadTask.requestRun();
    downloadTask.requestRun();
  });

  /** Thumbnails are included, because sign-out can clear their only copy. */
  async function pushPendingChanges() {
    await loadHistory();
    await pushChanges(scope);
    await ignoreFailure(uploadTask.requestRun());
  }

  function isForeignEntry(record) {
    return record?.deletedAt === null && isForeignRecord(record, accountId);
  }

  async function adoptForeignEntries() {
    await loadHistory();
    const ids = scope
      .listRecords()
      .filter(isForeignEntry)
      .map(({ id }) => id);
    await scope.updateRecords(ids, (record) =>
      isForeignEntry(record)
        ? { ...record, accountId, isPending: true, pendingThumbnail: 'upload' }
        : record,
    );
  }

  return {
    accountId,
    pushPendingChanges,
    adoptForeignEntries,
    requestSync: entryTask.requestRun,
    hasChangesToPush: () => hasChangesToPush(scope),

    close() {
      [scope, entryTask, uploadTask, downloadTask].forEach((part) => part.close());
    },
  };
}
