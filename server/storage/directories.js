import fs from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';

const STAT_CONCURRENCY = 8;

/** All three are under STORAGE_DIR, so a finished video is published by a rename. */
export function getStorageDirectories({ storageDir }) {
  return {
    videos: path.join(storageDir, 'videos'),
    jobScratch: path.join(storageDir, 'job-scratch'),
    probeScratch: path.join(storageDir, 'probe-scratch'),
  };
}

export async function createPrivateDirectory(directory) {
  await fs.mkdir(directory, { recursive: true, mode: 0o700 });
  await fs.access(directory, fs.constants.W_OK);
}

export async function createStorageDirectories(settings) {
  try {
    await Promise.all(Object.values(getStorageDirectories(settings)).map(createPrivateDirectory));
  } catch (error) {
    throw new Error(`STORAGE_DIR is not a writable directory: ${error.message}`, { cause: error });
  }
}

/** A `catch` handler that turns a missing file into null. */
export function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/** Returns `{key, modifiedAtMs, remove()}` for each entry, where `key` is its name. */
export async function listDirectory(directory) {
  const names = (await fs.readdir(directory).catch(ignoreMissingFile)) ?? [];
  const entries = await pMap(
    names,
    async (key) => {
      const entryPath = path.join(directory, key);
      const stats = await fs.lstat(entryPath).catch(ignoreMissingFile);
      return stats && { key, modifiedAtMs: stats.mtimeMs, remove: () => removePath(entryPath) };
    },
    { concurrency: STAT_CONCURRENCY },
  );
  return entries.filter(Boolean);
}

export function removePath(targetPath) {
  return fs.rm(targetPath, { recursive: true, force: true, maxRetries: 3 });
}
