import { ignoreFailure } from '../ignoreFailure.js';
import { buildHistoryCsv } from './buildHistoryCsv.js';
import { createEntryRemoval } from './createEntryRemoval.js';

export function createHistoryActions({ services, stores, undoTimeoutMs }) {
  const removal = createEntryRemoval({ services, stores, undoTimeoutMs });
  let unsubscribeFromLifecycle;

  function start() {
    // Timers stop in the background, and the app can be killed there.
    unsubscribeFromLifecycle = services.lifecycle.subscribe((isForeground) => {
      if (!isForeground) removal.commitPendingRemoval();
    });
  }

  function stop() {
    unsubscribeFromLifecycle?.();
    return removal.commitPendingRemoval();
  }

  /** Never rejects, because the store keeps a failure in `loadError`. */
  function retryLoad() {
    return ignoreFailure(stores.history.getState().load());
  }

  /** Returns null until sync has fetched the file, so that no view caches a failed load. */
  function getThumbnailUri({ id, pendingThumbnail }) {
    return pendingThumbnail === 'download' ? null : services.thumbnails.getThumbnailUri(id);
  }

  async function callWithAssetId(entryId, callGallery) {
    const assetId = stores.history.getState().getEntry(entryId)?.galleryAssetId;
    // An entry that was saved on another phone has no gallery asset here.
    if (!assetId) return { status: 'missing' };
    // A failed call does not show that the file is gone.
    return callGallery(assetId).catch(() => ({ status: 'unreadable' }));
  }

  /** Resolves to `{status: 'opened' | 'playable' | 'missing' | 'unreadable', uri?}`. */
  function playEntry(entryId) {
    return callWithAssetId(entryId, (assetId) => services.gallery.openVideo(assetId));
  }

  /** Resolves to `{status: 'shared' | 'missing' | 'unreadable'}`. */
  function shareEntry(entryId) {
    return callWithAssetId(entryId, (assetId) => services.gallery.shareVideo(assetId));
  }

  function exportEntries(entries, columnLabels) {
    const exportDate = new Date(services.clock.now()).toISOString().slice(0, 10);
    return services.files.shareTextFile({
      fileName: `stowreel-history-${exportDate}.csv`,
      mimeType: 'text/csv',
      text: buildHistoryCsv(entries, columnLabels),
    });
  }

  /** Removes this phone's copy. The account's history and the gallery files stay. */
  async function clearLocalHistory() {
    // Records under an unreadable key are removed too; only their thumbnails cannot be found.
    await retryLoad();
    await removal.commitPendingRemoval();
    const { entries, clearRecords } = stores.history.getState();
    await clearRecords();
    await Promise.allSettled(entries.map(({ id }) => services.thumbnails.deleteThumbnail(id)));
  }

  return {
    ...removal,
    start,
    stop,
    retryLoad,
    getThumbnailUri,
    playEntry,
    shareEntry,
    exportEntries,
    clearLocalHistory,
  };
}
