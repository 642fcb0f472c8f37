import { getAccountId } from '../../store/accountSelectors.js';
import { createAccountSync } from './createAccountSync.js';

/** Decides when history syncs, and for which account. For a guest, every method does nothing. */
export function createHistorySync({ services, stores, session }) {
  let accountSync = null;
  let subscriptions = [];

  function closeAccountSync() {
    accountSync?.close();
    accountSync = null;
  }

  function getAccountSync() {
    const accountId = getAccountId(stores.session.getState());
    if (accountSync?.accountId !== accountId) closeAccountSync();
    if (accountId) accountSync ??= createAccountSync({ services, stores, session, accountId });
    return accountSync;
  }

  function syncIfOnline() {
    if (stores.session.getState().isOnline) getAccountSync()?.requestSync();
  }

  function handleSessionChange(state, previousState) {
    const hasAccountChanged = getAccountId(state) !== getAccountId(previousState);
    if (hasAccountChanged) closeAccountSync();
    if (hasAccountChanged || !previousState.isOnline) syncIfOnline();
  }

  function handleHistoryChange(state, previousState) {
    if (state.entries === previousState.entries) return;
    if (getAccountSync()?.hasChangesToPush()) syncIfOnline();
  }

  function handleForegroundChange(isForeground) {
    if (isForeground) syncIfOnline();
  }

  return {
    start() {
      subscriptions = [
        stores.session.subscribe(handleSessionChange),
        stores.history.subscribe(handleHistoryChange),
        services.lifecycle.subscribe(handleForegroundChange),
      ];
      syncIfOnline();
    },

    stop() {
      subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
      closeAccountSync();
    },

    /** Resolves once entries are pushed and pulled. Thumbnails follow in the background. */
    syncNow: async () => getAccountSync()?.requestSync(),

    pushPendingChanges: async () => getAccountSync()?.pushPendingChanges(),

    resetCursor() {
      // A pull in progress would otherwise store its cursor again.
      closeAccountSync();
      return stores.history.getState().saveSyncCursor(null);
    },

    /** Adds the entries that belong to another account to the current one. */
    adoptForeignEntries: async () => getAccountSync()?.adoptForeignEntries(),
  };
}
