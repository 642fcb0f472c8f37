import { MAX_VIDEO_DURATION_SEC } from '@stowreel/contract';
import { createSourceError } from '../../network/sourceErrors.js';
import { chooseEncoding, chooseRepairEncoding, chooseSizeCorrection } from './chooseEncoding.js';
import { estimateDurationSec } from './sourceDuration.js';
import { verifyMp4 } from './verifyMp4.js';
import { writeMp4 } from './writeMp4.js';

const MAX_SIZE_CORRECTIONS = 3;

/** Waits for the downloads, since a manifest's duration comes with their result. */
async function getListedDurations({ downloads, plan }) {
  const [{ manifestDurationSec }] = await Promise.all(downloads.map((item) => item.completion));
  return { manifestDurationSec, describedDurationSec: plan.durationSec };
}

/** Writes the MP4 once, and resolves to the result of `verifyMp4` plus `encoding`. */
async function writeAndVerify({ job, source, encoding, durationSec }) {
  const { tags, outputPath, signal, conversionLane, onProgress } = job;
  const onOutputTime = (seconds) => durationSec && onProgress(seconds / durationSec);
  const write = () => writeMp4({ source, encoding, tags, outputPath, signal, onOutputTime });
  const writing = encoding.videoBitrate ? conversionLane.runConversion(write, signal) : write();
  // Verification starts its decoder in advance, which a job that waits for the lane must not do.
  if (encoding.videoBitrate) await writing;

  const fileWritten = writing.then(() => getListedDurations(job));
  const isSegmented = job.plan.video.delivery !== 'file';
  const result = await verifyMp4({
    filePath: outputPath,
    source,
    tags,
    isSegmented,
    fileWritten,
    signal,
  });
  if (result.output?.durationSec > MAX_VIDEO_DURATION_SEC + 0.5) {
    throw createSourceError('too_long', `The video exceeds ${MAX_VIDEO_DURATION_SEC} seconds.`);
  }
  return { ...result, encoding };
}

/** Copies the video of a source that is still downloading. Resolves to the size, or null. */
export async function copyWhileDownloading(job, source) {
  const durationSec = job.plan.durationSec;
  const encoding = chooseEncoding({ source });
  if (encoding.videoBitrate) return null;
  try {
    const result = await writeAndVerify({ job, source, encoding, durationSec });
    const { hasMixedVideoParameters } = await job.downloads[0].completion;
    return result.failedChecks.length === 0 && !hasMixedVideoParameters ? result.sizeBytes : null;
  } catch (error) {
    // Some valid files can be read only with seeking.
    if (error.reason === 'damaged') return null;
    throw error;
  }
}

/** Writes a complete source, converting each track whose copy fails. Resolves to the size. */
export async function writeVerifiedMp4(job, source) {
  const { plan, shownSizeBytes } = job;
  const durationSec = estimateDurationSec({ source, ...(await getListedDurations(job)) });
  const options = { source, durationSec, shownSizeBytes, describedVideoBitrate: plan.videoBitrate };

  async function writeWithRepairs(encoding) {
    const result = await writeAndVerify({ job, source, encoding, durationSec });
    if (result.failedChecks.length === 0) return result;
    const repairEncoding = chooseRepairEncoding({ ...options, ...result });
    if (repairEncoding) return writeWithRepairs(repairEncoding);
    throw createSourceError('damaged', `The MP4 failed checks: ${result.failedChecks.join(', ')}.`);
  }

  let result = await writeWithRepairs(chooseEncoding(options));
  for (let correctionCount = 0; correctionCount < MAX_SIZE_CORRECTIONS; correctionCount += 1) {
    const correctedEncoding = chooseSizeCorrection({ ...options, ...result });
    if (!correctedEncoding) break;
    result = await writeWithRepairs(correctedEncoding);
  }
  return result.sizeBytes;
}
