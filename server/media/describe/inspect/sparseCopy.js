import pMap from 'p-map';
import { createSourceError } from '../../../network/sourceErrors.js';
import { fetchRange } from '../fetchRange.js';

export const BLOCK_BYTES = 128 * 1024;
const CONNECTION_COUNT = 16;

/**
 * A local copy of a remote file in which only the requested blocks are present. `file` is an open
 * FileHandle that already holds the first block.
 */
export function createSparseCopy({ file, totalBytes, network, stream, signal }) {
  const loadedBlocks = new Set([0]);

  /** Fetches the blocks that cover `start` to `end`, and stores them `shiftBytes` further on. */
  async function loadRange(start, end, shiftBytes = 0) {
    const firstBlock = Math.floor(Math.max(start, 0) / BLOCK_BYTES);
    const endBlock = Math.ceil(Math.min(end, totalBytes) / BLOCK_BYTES);
    const blocks = Array.from({ length: endBlock - firstBlock }, (_, index) => firstBlock + index);
    const loadBlock = async (block) => {
      const offset = block * BLOCK_BYTES;
      const length = Math.min(BLOCK_BYTES, totalBytes - offset);
      const { bytes } = await fetchRange({ network, stream, offset, length, signal });
      if (bytes.length < length) {
        throw createSourceError('damaged', `The range has ${bytes.length} of ${length} bytes.`);
      }
      await file.write(bytes, 0, bytes.length, offset + shiftBytes);
      loadedBlocks.add(block);
    };
    const missingBlocks = blocks.filter((block) => !loadedBlocks.has(block));
    // After a failure, no request may still write to `file` or hold one of the site's connections.
    const options = { concurrency: CONNECTION_COUNT, stopOnError: false };
    await pMap(missingBlocks, loadBlock, options).catch(({ errors }) => {
      throw errors[0];
    });
  }

  return { file, totalBytes, loadRange };
}
