// The entry point of the model test's worker thread.
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { parentPort, workerData } from 'node:worker_threads';
import { countUnfinishedDownloads } from '../../../../store/selectors.js';
import { createTestPhone, WIFI } from '../createTestPhone.js';
import { createVirtualClock } from '../createVirtualClock.js';
import { completeFirstRun, createBackend, MINUTE_MS } from '../scenarios.js';
import { actionSequenceArbitrary, runAction } from './actions.js';
import { createModel } from './createModel.js';
import {
  assertNothingLeftOver,
  assertNothingLost,
  assertNothingSavedTwice,
} from './finalAssertions.js';

const { platform, seed, sequenceCount } = workerData;
let savedVideoCount = 0;

/** Opens the app on Wi-Fi, again after each kill that is still planned, and lets it work. */
async function runUntilIdle(model) {
  const { phone } = model;
  do {
    if (phone.appProcess.isKilled()) await model.launchApp();
    phone.setForeground(true);
    phone.getDownloads().forEach(({ id }) => phone.engine.downloads.resumeDownload(id));
    await phone.clock.advanceBy(10 * MINUTE_MS);
  } while (phone.appProcess.isKilled());
  assert.equal(countUnfinishedDownloads(phone.getDownloads()), 0, 'A download is stuck.');
}

async function finishAllDownloads(model) {
  const { phone } = model;
  phone.setNetwork(WIFI);
  await runUntilIdle(model);
  // A planned kill can discard a Retry tap before it is stored, and at most two are planned.
  for (let round = 0; round < 3 && phone.getDownloads().length > 0; round += 1) {
    for (const { id, errorCode } of phone.getDownloads()) {
      assert.ok(['gone', 'server_error', 'quota_exceeded'].includes(errorCode), errorCode);
      phone.backend.state.setUsageCount(phone.getSession().user.id, 0);
      phone.engine.downloads.retryDownload(id);
      await runUntilIdle(model);
    }
  }
}

async function runSequence(actions, startsWifiOnly) {
  const clock = createVirtualClock();
  try {
    const phone = createTestPhone({ platform, backend: createBackend(clock), clock });
    const model = createModel(await completeFirstRun(phone));
    const wifiOnly = startsWifiOnly && platform === 'android';
    phone.stores.settings.getState().updateSettings({ wifiOnly });
    for (const action of actions) await runAction(model, action);
    await finishAllDownloads(model);

    assert.deepEqual(model.violations, []);
    assertNothingLost(model);
    assertNothingSavedTwice(model);
    assertNothingLeftOver(model);
    savedVideoCount += phone.getHistoryEntries().length;
  } finally {
    clock.uninstall();
  }
}

await fc.assert(fc.asyncProperty(actionSequenceArbitrary, fc.boolean(), runSequence), {
  seed,
  numRuns: sequenceCount,
  unbiased: true,
  includeErrorInReport: true,
});
parentPort.postMessage({ savedVideoCount });
