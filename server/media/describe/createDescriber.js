import { AppError } from '@stowreel/contract';
import { createSourceError } from '../../network/sourceErrors.js';
import { buildLinkKey, getSiteName } from './identity.js';
import { createInspector } from './inspect/createInspector.js';
import { buildOptions } from './options/buildOptions.js';
import { inspectCandidates } from './options/inspectCandidates.js';
import { readLink } from './readLink.js';
import { runWithTimeout } from './runWithTimeout.js';
import { cleanTitle } from './titles.js';

// Each attempt can take a run of yt-dlp.
const MAX_ATTEMPTED_ITEMS = 4;
// After this share of the timeout in one of our queues, a timeout is not the source's fault.
const OVERLOAD_WAIT_FRACTION = 0.1;

async function describeCandidate({ url, candidate: { item, loadVideo }, context }) {
  const video = await loadVideo();
  const formats = await inspectCandidates(video.formats, createInspector(context));
  const site = getSiteName(video.pageUrl ?? url);
  return {
    sourceUrl: url,
    item,
    site,
    videoKey: video.siteKey ?? buildLinkKey({ url, item }),
    title: cleanTitle(video.title) || site,
    thumbnailUrls: video.thumbnailUrls ?? [],
    describedAt: Date.now(),
    ...buildOptions(formats),
  };
}

/** Describes the first candidate that can be saved, so that one refusal does not hide a list. */
async function describeLink({ url, item, context }) {
  const { candidates, items } = await readLink({ url, item, context });
  let firstRefusal;
  for (const candidate of candidates.slice(0, MAX_ATTEMPTED_ITEMS)) {
    try {
      return { ...(await describeCandidate({ url, candidate, context })), ...(items && { items }) };
    } catch (error) {
      context.signal.throwIfAborted();
      if (!(error instanceof AppError) || error.reason === 'busy') throw error;
      firstRefusal ??= error;
    }
  }
  throw firstRefusal;
}

/**
 * `parts` holds `network`, `runExtractor`, `scratchDirectory`, `limits` and the queues. Each call
 * passes them on as `context`, with its own `signal`, `deadlineAt` and `recordQueueWait`.
 */
export function createDescriber(parts) {
  const timeoutMs = parts.limits.resolveTimeoutMs;

  async function describeVideo({ url, item, signal }) {
    const deadlineAt = performance.now() + timeoutMs;
    let isOverloaded = false;
    function recordQueueWait(waitMs) {
      isOverloaded ||= waitMs > timeoutMs * OVERLOAD_WAIT_FRACTION;
    }

    try {
      return await runWithTimeout({ timeoutMs, signal }, (describeSignal) => {
        const context = { ...parts, deadlineAt, recordQueueWait, signal: describeSignal };
        const task = () => describeLink({ url, item, context });
        return parts.describeQueue.runTask(task, describeSignal, recordQueueWait);
      });
    } catch (error) {
      if (error.reason !== 'source_unreachable' || !isOverloaded) throw error;
      throw createSourceError('busy', 'Queueing left too little time.', { cause: error });
    }
  }

  return { describeVideo };
}
