import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

const SEQUENCES_PER_PLATFORM = 500;
const SEED_BY_PLATFORM = { android: 1, ios: 2 };

for (const [platform, seed] of Object.entries(SEED_BY_PLATFORM)) {
  test(`the queue keeps its invariants through random taps, kills and faults on ${platform}`, async () => {
    // node:test tracks every promise of its own thread, which would double the run time.
    const worker = new Worker(new URL('./support/model/runSequences.js', import.meta.url), {
      workerData: { platform, seed, sequenceCount: SEQUENCES_PER_PLATFORM },
    });
    // Rejects with the shortest sequence that breaks an invariant.
    const [{ savedVideoCount }] = await once(worker, 'message');
    assert.ok(
      savedVideoCount > SEQUENCES_PER_PLATFORM,
      `Only ${savedVideoCount} videos were saved.`,
    );
  });
}
