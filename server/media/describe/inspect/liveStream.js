import { open } from 'node:fs/promises';
import { createSourceError } from '../../../network/sourceErrors.js';
import { runWithTimeout } from '../runWithTimeout.js';
import { downloadPrefix } from './fileSample.js';
import { measureTimeSpan } from './measureSample.js';
import { probeSample } from './probeSample.js';
import { runWithScratchFile } from './scratchFile.js';

// A live server starts with what it has buffered, and then sends in real time.
const MAX_BUFFERED_SEC = 10;
const MAX_OBSERVED_BYTES = 16 * 1024 ** 2;

/** Resolves to whether the response was still under MAX_OBSERVED_BYTES and open after `timeoutMs`. */
async function observeResponse({ filePath, timeoutMs, signal, ...source }) {
  const file = await open(filePath, 'w');
  return runWithTimeout({ timeoutMs, signal }, async (readSignal) => {
    await downloadPrefix({ ...source, file, maxBytes: MAX_OBSERVED_BYTES, signal: readSignal });
    return readSignal.aborted;
  }).finally(() => file.close());
}

/** Refuses a response that does not end, states no duration and arrives no faster than it plays. */
export function assertNotLive({ stream, context, signal }) {
  const { network, scratchDirectory, limits } = context;
  const timeoutMs = limits.liveObservationMs;
  return runWithScratchFile(scratchDirectory, async (filePath) => {
    const isStillOpen = await observeResponse({ network, stream, filePath, timeoutMs, signal });
    const probe = isStillOpen && (await probeSample({ filePath, listsPackets: true, context }));
    const receivedSec = probe && measureTimeSpan(probe);
    if (!receivedSec) return;
    // Without a duration in the header, ffprobe reports that of the sample.
    const hasStatedDuration = probe.durationSec > probe.startSec + receivedSec + 1;
    if (!hasStatedDuration && receivedSec < timeoutMs / 1000 + MAX_BUFFERED_SEC) {
      throw createSourceError('live', 'The response has no length and arrives in real time.');
    }
  });
}
