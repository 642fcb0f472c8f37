import { AppError } from '@stowreel/contract';

/**
 * Binds requests and writes to one account. They all throw once the scope is closed, so a sync
 * that outlives a sign-out cannot reach the next account or refill a cleared history.
 */
export function createSyncScope({ services, stores, session, accountId }) {
  let isClosed = false;

  function assertOpen(userId = accountId) {
    if (isClosed || userId !== accountId) {
      throw new AppError('forbidden', 'The account changed during history sync.');
    }
  }

  return {
    accountId,
    services,
    /** Records that the server or the schema refused. They are tried again in the next scope. */
    rejectedRecords: new WeakSet(),
    getRecord: (id) => stores.history.getState().getRecord(id),
    listRecords: () => stores.history.getState().listRecords(),

    async callApi(sendRequest) {
      assertOpen();
      return session.callApi((token, userId) => {
        assertOpen(userId);
        return sendRequest(token);
      });
    },

    updateRecords(ids, getNextRecord) {
      // The store queues writes, so the scope is checked when this one runs.
      return stores.history.getState().updateRecords(ids, (record, id) => {
        assertOpen();
        return getNextRecord(record, id);
      });
    },

    readCursor() {
      const { syncCursor } = stores.history.getState();
      return syncCursor?.accountId === accountId ? syncCursor.cursor : undefined;
    },

    async saveCursor(cursor) {
      assertOpen();
      await stores.history.getState().saveSyncCursor({ accountId, cursor });
    },

    close() {
      isClosed = true;
    },
  };
}
