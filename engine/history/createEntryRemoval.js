import { ignoreFailure } from '../ignoreFailure.js';

const DEFAULT_UNDO_TIMEOUT_MS = 8000;

/**
 * Removal with Undo. The entry is hidden at once, and its deletion is written when the timeout
 * ends, another entry is removed or the app leaves the foreground.
 */
export function createEntryRemoval({ services, stores, undoTimeoutMs = DEFAULT_UNDO_TIMEOUT_MS }) {
  let undoTimer;

  /** Never rejects: after a failed write the entry is listed again and `removalError` is set. */
  async function commitPendingRemoval() {
    clearTimeout(undoTimer);
    const { pendingRemovalId, commitRemoval } = stores.history.getState();
    if (pendingRemovalId && (await commitRemoval())) {
      // An orphaned thumbnail is harmless, and the deletion itself is already stored.
      await ignoreFailure(services.thumbnails.deleteThumbnail(pendingRemovalId));
    }
  }

  function removeEntry(id) {
    if (id === stores.history.getState().pendingRemovalId) return;
    commitPendingRemoval();
    stores.history.getState().setPendingRemoval(id);
    undoTimer = setTimeout(commitPendingRemoval, undoTimeoutMs);
  }

  function undoRemoval() {
    clearTimeout(undoTimer);
    stores.history.getState().setPendingRemoval(null);
  }

  return { removeEntry, undoRemoval, commitPendingRemoval };
}
