import path from 'node:path';
import { cleanTitle } from '../describe/titles.js';
import { joinPeriods } from './joinPeriods.js';
import { probePeriods } from './probeDownloads.js';
import { probePartialDownloads } from './probePartialDownloads.js';
import { copyWhileDownloading, writeVerifiedMp4 } from './writeVerifiedMp4.js';

/** The plan's streams have no sound, and another plan may have it. */
export class MissingAudioError extends Error {}

function assertRequiredAudio({ requiresAudio }, source) {
  if (requiresAudio && !source.audio) throw new MissingAudioError('The streams have no audio.');
}

async function finishPartialDownloads(job) {
  const source = await probePartialDownloads(job);
  if (!source) return null;
  assertRequiredAudio(job, source);
  // MPEG-TS can reveal its audio track only after the first bytes.
  if (job.plan.expectsAudio && !source.audio) return null;
  return copyWhileDownloading(job, source);
}

async function finishCompleteDownloads(job) {
  const periods = await probePeriods(job);
  const source = periods.length === 1 ? periods[0] : await joinPeriods({ ...job, periods });
  assertRequiredAudio(job, source);
  const { hasMixedVideoParameters } = await job.downloads[0].completion;
  return writeVerifiedMp4(job, { hasMixedVideoParameters, ...source });
}

/**
 * Turns the running `downloads` of `plan` into a verified MP4 in `directory`, and resolves to
 * `{ filePath, sizeBytes }`. A copy is muxed while its bytes arrive. A conversion waits for the
 * complete download, so that a slow site cannot occupy the conversion lane.
 */
export async function finishVideo(options) {
  const outputPath = path.join(options.directory, 'video.mp4');
  const tags = { title: cleanTitle(options.title), createdAt: new Date() };
  const job = { ...options, tags, outputPath };
  const sizeBytes = (await finishPartialDownloads(job)) ?? (await finishCompleteDownloads(job));
  return { filePath: outputPath, sizeBytes };
}
