import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, it, mock } from 'node:test';
import { createHistoryActions } from '../../../engine/history/createHistoryActions.js';
import { createHistoryStore } from '../../../store/history/createHistoryStore.js';
import { buildEntry, buildEntryId } from '../../store/history/support/buildEntry.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createMemoryStorage } from '../support/createMemoryStorage.js';

const [FIRST_ID, SECOND_ID, REMOTE_ID] = [1, 2, 3].map(buildEntryId);

let services;
let history;
let actions;

beforeEach(async () => {
  services = {
    storage: createMemoryStorage(),
    clock: { now: () => Date.parse('2026-06-01T00:00:00.000Z') },
    lifecycle: { subscribe: mock.fn(() => mock.fn()) },
    thumbnails: { deleteThumbnail: mock.fn(async () => {}) },
    gallery: { openVideo: mock.fn(async () => ({ status: 'unreadable' })) },
  };
  history = createHistoryStore(services);
  await history.getState().recordSave(buildEntry(1));
  await history.getState().recordSave(buildEntry(2));
  await history.getState().recordSave(buildEntry(3, { galleryAssetId: null }));
  actions = createHistoryActions({ services, stores: { history } });
  actions.start();
});

afterEach(() => actions.stop());

function listVisibleIds() {
  return history.getState().entries.map((entry) => entry.id);
}

function isDeleted(id) {
  return history.getState().getRecord(id).deletedAt !== null;
}

function listFirstArguments(mockFunction) {
  return mockFunction.mock.calls.map((call) => call.arguments[0]);
}

describe('removal with Undo', () => {
  it('hides the entry without writing', async () => {
    const multiSet = mock.method(services.storage, 'multiSet');
    actions.removeEntry(FIRST_ID);
    await history.getState().load();
    assert.deepEqual(listVisibleIds(), [REMOTE_ID, SECOND_ID]);
    assert.equal(multiSet.mock.callCount(), 0);
  });

  it('restores the entry at its index on Undo', async () => {
    actions.removeEntry(SECOND_ID);
    actions.undoRemoval();
    await actions.commitPendingRemoval();
    assert.deepEqual(listVisibleIds(), [REMOTE_ID, SECOND_ID, FIRST_ID]);
  });

  it('writes the deletion when the timeout ends', async () => {
    createHistoryActions({ services, stores: { history }, undoTimeoutMs: 1 }).removeEntry(FIRST_ID);
    assert.ok(await waitUntil(() => isDeleted(FIRST_ID), { description: 'the deletion' }));
  });

  it('writes the deletion when the app leaves the foreground', async () => {
    const [notifyLifecycle] = listFirstArguments(services.lifecycle.subscribe);
    actions.removeEntry(FIRST_ID);
    notifyLifecycle(false);
    assert.equal(history.getState().pendingRemovalId, null);
    await waitUntil(() => isDeleted(FIRST_ID), { description: 'the deletion' });
  });

  it('can undo an entry that was removed twice', async () => {
    actions.removeEntry(FIRST_ID);
    actions.removeEntry(FIRST_ID);
    actions.undoRemoval();
    assert.deepEqual(listVisibleIds(), [REMOTE_ID, SECOND_ID, FIRST_ID]);
  });

  it('undoes only the latest of two removals', async () => {
    actions.removeEntry(FIRST_ID);
    actions.removeEntry(SECOND_ID);
    actions.undoRemoval();
    assert.deepEqual(listVisibleIds(), [REMOTE_ID, SECOND_ID]);
    await waitUntil(() => isDeleted(FIRST_ID), { description: 'the first deletion' });
  });

  it('deletes the thumbnail with the entry', async () => {
    actions.removeEntry(FIRST_ID);
    await actions.commitPendingRemoval();
    assert.deepEqual(listFirstArguments(services.thumbnails.deleteThumbnail), [FIRST_ID]);
  });

  it('lists the entry again and reports a failed write', async () => {
    mock.method(services.storage, 'multiSet', () => Promise.reject(new Error('disk full')));
    actions.removeEntry(FIRST_ID);
    await actions.commitPendingRemoval();
    assert.deepEqual(listVisibleIds(), [REMOTE_ID, SECOND_ID, FIRST_ID]);
    assert.equal(history.getState().removalError.message, 'disk full');
    assert.equal(services.thumbnails.deleteThumbnail.mock.callCount(), 0);
  });
});

describe('playing and sharing', () => {
  it('returns the status of the gallery asset', async () => {
    assert.deepEqual(await actions.playEntry(FIRST_ID), { status: 'unreadable' });
    assert.deepEqual(listFirstArguments(services.gallery.openVideo), ['asset-1']);
  });

  it('reports an entry from another phone as missing', async () => {
    assert.deepEqual(await actions.playEntry(REMOTE_ID), { status: 'missing' });
    assert.deepEqual(await actions.shareEntry(REMOTE_ID), { status: 'missing' });
  });
});

describe('clearLocalHistory', () => {
  it('leaves no tombstone for sync to push', async () => {
    await actions.clearLocalHistory();
    assert.deepEqual(history.getState().listRecords(), []);
  });

  it('deletes every thumbnail', async () => {
    await actions.clearLocalHistory();
    const deletedIds = listFirstArguments(services.thumbnails.deleteThumbnail);
    assert.deepEqual(deletedIds, [REMOTE_ID, SECOND_ID, FIRST_ID]);
  });
});
