import { MAX_VIDEO_BYTES, MAX_VIDEO_DURATION_SEC, QUALITIES } from '@stowreel/contract';
import { createSourceError } from '../../../network/sourceErrors.js';
import { estimateOutput } from './estimateOutput.js';
import { rankFormatPairs } from './selectFormats.js';

const MAX_PLAN_COUNT = 3;
const UNAVAILABLE_OPTION = {
  height: 0,
  sizeBytes: 0,
  available: false,
  needsConversion: false,
  plans: [],
};

function findRejection(formats) {
  const rejections = formats.map(({ rejection }) => rejection).filter(Boolean);
  return rejections.find(({ code }) => code === 'protected_content') ?? rejections.at(-1);
}

function assertSavable(formats, bestPair) {
  if (!bestPair) {
    const videoRejection = findRejection(formats.filter(({ video }) => video));
    throw videoRejection ?? createSourceError('no_video', 'No format has a video track.');
  }
  // A video whose sound cannot be fetched must not be saved silent.
  const audioRejection = findRejection(formats.filter(({ video }) => !video));
  if (!bestPair.audioFormat && audioRejection) throw audioRejection;
}

function isWithinSizeLimit({ videoFormat, audioFormat }) {
  const audioBytes = audioFormat === videoFormat ? 0 : (audioFormat?.mediaBytes ?? 0);
  const videoBytes = videoFormat.stream.sizeBytes ?? videoFormat.mediaBytes ?? 0;
  return videoBytes + audioBytes <= MAX_VIDEO_BYTES;
}

function buildPlan(pair) {
  const { videoFormat, audioFormat } = pair;
  const isSampledFile = videoFormat.isProbed && videoFormat.stream.delivery === 'file';
  return {
    video: videoFormat.stream,
    audio: audioFormat && audioFormat !== videoFormat ? audioFormat.stream : null,
    expectsAudio: audioFormat !== null,
    // A duration measured on a sample is too rough to verify the whole file against.
    durationSec: isSampledFile ? null : videoFormat.durationSec,
    videoBitrate: estimateOutput(pair).videoBitrate,
  };
}

/** The best pair and, if its sound is only a claim, the best pairs with other sources of sound. */
function selectPlannedPairs(formats, quality) {
  const pairs = [];
  let remainingFormats = formats;
  while (pairs.length < MAX_PLAN_COUNT) {
    const pair = rankFormatPairs(remainingFormats, quality).find(isWithinSizeLimit);
    if (!pair || (pairs.length > 0 && !pair.audioFormat)) break;
    pairs.push(pair);
    if (pair.audioFormat !== pair.videoFormat || pair.videoFormat.isProbed) break;
    remainingFormats = remainingFormats.map((format) =>
      format === pair.videoFormat ? { ...format, audio: null } : format,
    );
  }
  return pairs;
}

function buildOption(formats, quality) {
  const pairs = selectPlannedPairs(formats, quality);
  if (pairs.length === 0) return { quality, ...UNAVAILABLE_OPTION };
  const { height, sizeBytes, needsConversion } = estimateOutput(pairs[0]);
  const plans = pairs.map(buildPlan);
  return { quality, height, sizeBytes, available: true, needsConversion, plans };
}

/** Returns `{durationSec, options}` for `formats`, or throws why none of them can be saved. */
export function buildOptions(formats) {
  const [bestPair] = rankFormatPairs(formats, 'best');
  assertSavable(formats, bestPair);
  const { durationSec } = estimateOutput(bestPair);
  if (Math.round(durationSec) > MAX_VIDEO_DURATION_SEC) {
    throw createSourceError('too_long', `The video exceeds ${MAX_VIDEO_DURATION_SEC} seconds.`);
  }
  const options = QUALITIES.map((quality) => buildOption(formats, quality));
  if (!options.some(({ available }) => available)) {
    throw createSourceError('too_large', `Every format exceeds ${MAX_VIDEO_BYTES} bytes.`);
  }
  return { durationSec: durationSec > 0 ? Math.max(Math.round(durationSec), 1) : 0, options };
}
