import { AppError } from '@stowreel/contract';
import { createSourceError } from '../../network/sourceErrors.js';

/**
 * Builds the source record of the finish step from the plan's inputs, the video stream's first.
 * Each input is `{ probe, filePath | growingFile, taggedStartSec? }`.
 * `audioInput` is `videoInput` when one file holds both tracks, and undefined for a silent video.
 */
export function selectSource(inputs) {
  if (inputs.some(({ probe }) => !probe)) {
    throw createSourceError('damaged', 'ffprobe cannot read the downloaded stream.');
  }
  if (inputs.some(({ probe }) => probe.isEncrypted)) {
    throw createSourceError('drm', 'The downloaded stream is encrypted.');
  }
  const [videoInput] = inputs;
  const audioInput = inputs.findLast(({ probe }) => probe.audio?.channels > 0);
  const { video } = videoInput.probe;
  const audio = audioInput?.probe.audio ?? null;

  if (!video) throw createSourceError('no_video', 'The downloaded stream has no video track.');
  if (!video.codec || audio?.codec === null) throw createUnsupportedCodecError();
  if (!video.width) throw createSourceError('damaged', 'The video track has no frames.');
  return { video, videoInput, audio, audioInput };
}

export function createUnsupportedCodecError() {
  return new AppError('unsupported_site', 'ffmpeg has no decoder for a track of the source.');
}
