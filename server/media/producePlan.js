import { setMaxListeners } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createSourceError } from '../network/sourceErrors.js';
import { createFetchSession } from './fetch/createFetchSession.js';
import { startDownload } from './fetch/startDownload.js';
import { finishVideo } from './finish/finishVideo.js';

// The shares of the progress bar. The remainder is verification.
const COPY_SHARES = { download: 0.85, finish: 0.13 };
const CONVERSION_SHARES = { download: 0.15, finish: 0.83 };

function createProgressReporter({ needsConversion }, onProgress) {
  const shares = needsConversion ? CONVERSION_SHARES : COPY_SHARES;
  const fractions = { download: 0, finish: 0 };
  return function reportProgress(step, fraction) {
    fractions[step] = Math.min(fraction, 1);
    onProgress(fractions.download * shares.download + fractions.finish * shares.finish);
  };
}

/** Aborts `controller` when a download fails, or all of them take longer than `timeoutMs`. */
async function superviseDownloads({ downloads, controller, timeoutMs }) {
  const timer = setTimeout(() => {
    controller.abort(createSourceError('source_unreachable', `Download exceeded ${timeoutMs} ms.`));
  }, timeoutMs);
  const abortPlan = (error) => controller.abort(error);
  await Promise.all(downloads.map(({ completion }) => completion.catch(abortPlan)));
  clearTimeout(timer);
}

/** Downloads and finishes one plan. When it rejects, its requests have ended and its files are gone. */
export async function producePlan({ plan, option, usesRanges, workDirectory, ...options }) {
  const { network, limits, conversionLane, title, requiresAudio } = options;
  const directory = await mkdtemp(path.resolve(workDirectory, 'attempt-'));
  const controller = new AbortController();
  const signal = AbortSignal.any([options.signal, controller.signal]);
  // Every open request and retry delay listens to it.
  setMaxListeners(Infinity, signal);

  const reportProgress = createProgressReporter(option, options.onProgress);
  const session = createFetchSession({ network, limits, directory, signal });
  const downloads = [plan.video, plan.audio].filter(Boolean).map((stream) => {
    // Both streams download in playing order, so the video's progress stands for both.
    const onProgress = (fraction) => stream === plan.video && reportProgress('download', fraction);
    const expectedBytes = stream.sizeBytes ?? option.sizeBytes;
    return startDownload({ session, stream, usesRanges, expectedBytes, onProgress });
  });
  const timeoutMs = limits.downloadTimeoutMs;
  const downloadsSettled = superviseDownloads({ downloads, controller, timeoutMs });

  try {
    return await finishVideo({
      downloads,
      plan,
      title,
      requiresAudio,
      shownSizeBytes: option.sizeBytes,
      conversionLane,
      directory,
      signal,
      onProgress: (fraction) => reportProgress('finish', fraction),
    });
  } catch (error) {
    controller.abort(error);
    await Promise.all([downloadsSettled, session.waitUntilIdle()]);
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    // The first failure, of which `error` can be a mere consequence.
    throw signal.reason;
  }
}
