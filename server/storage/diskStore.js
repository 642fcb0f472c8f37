import fs from 'node:fs/promises';
import path from 'node:path';
import {
  createPrivateDirectory,
  ignoreMissingFile,
  listDirectory,
  removePath,
} from './directories.js';

const READ_CHUNK_BYTES = 256 * 1024;

/** The default object store: one file per key in `directory`. `createS3Store` has the same methods. */
export function createDiskStore(directory) {
  const getObjectPath = (key) => path.join(directory, key);

  return {
    checkAvailability: () => createPrivateDirectory(directory),

    /** Stores the file at `filePath` under `key`. The file may no longer exist afterwards. */
    async putFile({ key, filePath }) {
      await fs.rename(filePath, getObjectPath(key));
    },

    /** Returns the object's length in bytes, or null when it does not exist. */
    async getObjectSize(key) {
      const stats = await fs.stat(getObjectPath(key)).catch(ignoreMissingFile);
      return stats && stats.size;
    },

    /** Returns a stream of the bytes from `start` to `end`, both inclusive. */
    async readObject({ key, start, end }) {
      const file = await fs.open(getObjectPath(key));
      return file.createReadStream({ start, end, highWaterMark: READ_CHUNK_BYTES });
    },

    deleteObject: (key) => removePath(getObjectPath(key)),

    /** Yields pages of `{key, modifiedAtMs, remove()}` for everything that occupies space. */
    async *listEntries() {
      yield await listDirectory(directory);
    },
  };
}
