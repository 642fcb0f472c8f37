import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProgressStore } from '../../store/downloads/createProgressStore.js';

test("a progress tick keeps the identity of another download's progress", () => {
  const store = createProgressStore();
  store.getState().updateProgress('a', { bytesDone: 1 });
  const expectedProgress = store.getState().byId.a;
  store.getState().updateProgress('b', { bytesDone: 2 });
  assert.equal(store.getState().byId.a, expectedProgress);
});

test('a tick without a change notifies no listener', (t) => {
  const store = createProgressStore();
  store.getState().updateProgress('a', { bytesDone: 1 });
  const listener = t.mock.fn();
  store.subscribe(listener);
  store.getState().updateProgress('a', { bytesDone: 1 });
  assert.equal(listener.mock.callCount(), 0);
});
