import { createSourceError } from '../../network/sourceErrors.js';
import { isInputRejection } from '../tools/runTool.js';
import { createUnsupportedCodecError } from './selectSource.js';

const MISSING_DECODER_MESSAGE = /Decoder \(codec \w+\) not found|no decoder found/i;

/** Converts a failure that the source caused to an AppError, and returns any other unchanged. */
export function convertFfmpegError(error) {
  if (!isInputRejection(error)) return error;
  if (MISSING_DECODER_MESSAGE.test(error.stderr)) return createUnsupportedCodecError();
  return createSourceError('damaged', 'ffmpeg rejected the source.', { cause: error });
}
