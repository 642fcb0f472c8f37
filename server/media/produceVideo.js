import { availableParallelism } from 'node:os';
import { MAX_VIDEO_BYTES } from '@stowreel/contract';
import pRetry from 'p-retry';
import { createSourceError } from '../network/sourceErrors.js';
import { isTimeoutError } from './fetch/watchThroughput.js';
import { createConversionLane } from './finish/createConversionLane.js';
import { MissingAudioError } from './finish/finishVideo.js';
import { producePlan } from './producePlan.js';

const DEFAULT_LIMITS = {
  maxReceivedBytes: MAX_VIDEO_BYTES,
  maxConversions: Math.max(1, Math.floor(availableParallelism() / 2)),
  descriptionLifetimeMs: 10 * 60_000,
  retryDelayMs: 150,
  throughputWindowMs: 60_000,
  minBytesPerWindow: 64 * 1024,
  downloadTimeoutMs: 6 * 60 * 60_000,
};

// An expired media URL shows as any of the last four.
const RETRIED_REASONS = [
  ...['damaged', 'source_unreachable'],
  ...['source_blocked', 'not_found', 'login', 'region'],
];

function findOption(description, quality) {
  const option = description.options.find((candidate) => candidate.quality === quality);
  if (option?.available) return option;
  throw createSourceError('not_found', `The source no longer offers the quality ${quality}.`);
}

/** Tries the plans in order for one that has the sound it claims, and else saves a silent video. */
async function produceOption(job, option) {
  const { plans } = option;
  if (plans.length > 1 && plans[0].expectsAudio) {
    for (const plan of plans) {
      try {
        return await producePlan({ ...job, option, plan, requiresAudio: true });
      } catch (error) {
        if (!(error instanceof MissingAudioError)) throw error;
      }
    }
  }
  return producePlan({ ...job, option, plan: plans[0], requiresAudio: false });
}

function delegateToYtDlp(option) {
  const delegate = (stream) =>
    stream?.extractorInfo ? { ...stream, delivery: 'extractor' } : stream;
  const plans = option.plans.map((plan) => ({
    ...plan,
    video: delegate(plan.video),
    audio: delegate(plan.audio),
  }));
  return { ...option, plans };
}

async function describeAgain({ describeVideo, description, limits, signal }) {
  const { sourceUrl: url, item, videoKey } = description;
  const freshDescription = await pRetry(() => describeVideo({ url, item, signal }), {
    shouldRetry: ({ error }) => error.reason === 'busy',
    minTimeout: limits.retryDelayMs,
    signal,
  });
  if (freshDescription.videoKey !== videoKey) {
    throw createSourceError('not_found', 'The link now leads to a different video.');
  }
  return freshDescription;
}

async function produceAfterFailure(job, firstError) {
  const isDamaged = firstError.reason === 'damaged';
  const description = await describeAgain(job).catch((error) => {
    // A damaged file can look like no video at all, which would rule out a retry by the user.
    throw isDamaged && error.code === 'unsupported_site' ? firstError : error;
  });
  const option = findOption(description, job.quality);
  try {
    // One request gets a consistent file from servers whose ranges or validators are faulty.
    return await produceOption({ ...job, usesRanges: !isDamaged }, option);
  } catch (error) {
    if (error.sourceStatus !== 403 || !option.plans[0].video.extractorInfo) throw error;
    return produceOption(job, delegateToYtDlp(option));
  }
}

async function produceWithRetry(job) {
  const ageMs = Date.now() - new Date(job.description.describedAt);
  const isStale = ageMs > job.limits.descriptionLifetimeMs;
  const option = findOption(isStale ? await describeAgain(job) : job.description, job.quality);
  try {
    return await produceOption(job, option);
  } catch (error) {
    job.signal.throwIfAborted();
    // A request that timed out has been retried already, which took minutes.
    if (!RETRIED_REASONS.includes(error.reason) || isTimeoutError(error)) throw error;
    job.logger.warn({ reason: error.reason, detail: error.message }, 'Retrying video production');
    return produceAfterFailure(job, error);
  }
}

export function createProducer({ network, describeVideo, limits: limitOverrides, logger }) {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const conversionLane = createConversionLane(limits);
  const context = { network, describeVideo, limits, logger, conversionLane };

  /**
   * Resolves to `{ filePath, sizeBytes }` of a verified, gallery-safe MP4 inside `workDirectory`.
   * `onProgress` receives an increasing fraction from 0 to 1.
   */
  async function produceVideo({ description, quality, workDirectory, signal, onProgress }) {
    let progress = 0;
    function reportProgress(fraction) {
      if (fraction <= progress) return;
      progress = fraction;
      onProgress(progress);
    }

    const result = await produceWithRetry({
      ...context,
      description,
      quality,
      title: description.title,
      usesRanges: true,
      workDirectory,
      signal,
      onProgress: reportProgress,
    });
    reportProgress(1);
    return result;
  }

  return { produceVideo };
}
