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

  /** An entry that was saved on another phone has no gallery asset here. */
  async function callWithAssetId(entryId, callGallery) {
    const assetId = stores.history.getState().getEntry(entryId)?.galleryAssetId;
    return assetId ? callGallery(assetId) : { status: 'missing' };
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
    const history = stores.history.getState();
    // Records under an unreadable key are removed too; only their pictures cannot be found.
    await Promise.allSettled([history.load(), removal.commitPendingRemoval()]);
    const { entries } = stores.history.getState();
    await history.clearRecords();
    await Promise.allSettled(entries.map(({ id }) => services.thumbnails.deleteThumbnail(id)));
  }

  return { ...removal, start, stop, playEntry, shareEntry, exportEntries, clearLocalHistory };
}
