import { AppError } from '@stowreel/contract';
import { runWithScratchFile } from '../describe/inspect/scratchFile.js';
import { runWithTimeout } from '../describe/runWithTimeout.js';
import { encodeFrame, encodeImage } from './encodeThumbnail.js';
import { writeFirstFrames, writeImage } from './thumbnailInputs.js';

/** `parts` is that of `createDescriber`, with `describeVideo`. */
export function createThumbnailRenderer(parts) {
  const { network, scratchDirectory, limits, thumbnailQueue, ffmpegQueue, describeVideo } = parts;

  /** Resolves to null if the input cannot be fetched or decoded, so that the next one is tried. */
  function renderInput({ writeInput, encodeInput, signal }) {
    return runWithScratchFile(scratchDirectory, async (filePath) => {
      try {
        await runWithTimeout({ timeoutMs: limits.inspectTimeoutMs, signal }, (inputSignal) =>
          writeInput({ network, filePath, signal: inputSignal }),
        );
      } catch (error) {
        if (signal.aborted || !(error instanceof AppError)) throw error;
        return null;
      }
      return ffmpegQueue.runTask(() => encodeInput({ filePath, signal }), signal);
    });
  }

  async function renderImage({ thumbnailUrls, sourceUrl: pageUrl }, signal) {
    for (const url of thumbnailUrls) {
      const writeInput = (target) => writeImage({ ...target, url, pageUrl });
      const jpeg = await renderInput({ writeInput, encodeInput: encodeImage, signal });
      if (jpeg) return jpeg;
    }
    return null;
  }

  function renderFrame({ options }, signal) {
    const [{ video: stream }] = options.findLast(({ available }) => available).plans;
    const writeInput = (target) => writeFirstFrames({ ...target, stream });
    return renderInput({ writeInput, encodeInput: encodeFrame, signal });
  }

  async function renderVideo(description, signal) {
    return (await renderImage(description, signal)) ?? renderFrame(description, signal);
  }

  async function renderItem({ description, item, signal }) {
    if (!item || item === description.item) return renderVideo(description, signal);
    const { sourceUrl, items } = description;
    const pageItem = items?.find((candidate) => candidate.item === item);
    if (!pageItem) return null;
    const jpeg = await renderImage({ ...pageItem, sourceUrl }, signal);
    return jpeg ?? renderVideo(await describeVideo({ url: sourceUrl, item, signal }), signal);
  }

  /** Resolves to the JPEG of the described video, or of another `item` of its page. */
  async function renderThumbnail({ description, item, signal: callerSignal }) {
    const timeout = { timeoutMs: limits.resolveTimeoutMs, signal: callerSignal };
    const jpeg = await runWithTimeout(timeout, (signal) =>
      thumbnailQueue.runTask(() => renderItem({ description, item, signal }), signal),
    );
    if (!jpeg) throw new AppError('not_found', 'Neither a thumbnail nor a frame could be read.');
    return jpeg;
  }

  return { renderThumbnail };
}
