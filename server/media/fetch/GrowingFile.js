import { EventEmitter, once } from 'node:events';
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

const BLOCK_BYTES = 1024 ** 2;

/** A file that is assembled from pieces in order, and can be read while it grows. */
export class GrowingFile {
  #events = new EventEmitter();
  #sizeBytes = 0;
  #isComplete = false;

  constructor(filePath) {
    this.filePath = filePath;
  }

  /** Moves the content of the file at `piecePath` to the end of this file. */
  async appendPiece(piecePath) {
    const { size } = await stat(piecePath);
    if (this.#sizeBytes === 0) {
      await rename(piecePath, this.filePath);
    } else {
      await pipeline(
        createReadStream(piecePath, { highWaterMark: BLOCK_BYTES }),
        createWriteStream(this.filePath, { flags: 'a' }),
      );
      await rm(piecePath);
    }
    this.#sizeBytes += size;
    this.#events.emit('change');
  }

  markComplete() {
    this.#isComplete = true;
    this.#events.emit('change');
  }

  /** Resolves to true once the file has `byteCount` bytes, or to false if it ends with fewer. */
  async waitForBytes(byteCount, signal) {
    while (this.#sizeBytes < byteCount && !this.#isComplete) {
      await once(this.#events, 'change', { signal });
    }
    return this.#sizeBytes >= byteCount;
  }

  async *readChunks(signal) {
    let start = 0;
    while (await this.waitForBytes(start + 1, signal)) {
      const end = this.#sizeBytes - 1;
      yield* createReadStream(this.filePath, { start, end, highWaterMark: BLOCK_BYTES });
      start = end + 1;
    }
  }
}
