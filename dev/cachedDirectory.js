import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

export const CACHE_ROOT = path.join(import.meta.dirname, '..', '.cache');

/** Returns a directory that `generateFiles` fills once for each distinct `name` and `inputs`. */
export async function getCachedDirectory({ name, inputs, generateFiles }) {
  const inputHash = createHash('sha256').update(JSON.stringify(inputs)).digest('hex').slice(0, 12);
  const directory = path.join(CACHE_ROOT, `${name}-${inputHash}`);
  if (existsSync(directory)) return directory;

  await mkdir(CACHE_ROOT, { recursive: true });
  const partialDirectory = await mkdtemp(`${directory}.partial-`);
  try {
    await generateFiles(partialDirectory);
    await rename(partialDirectory, directory);
  } catch (error) {
    // A parallel process generated the same directory first.
    if (error.code !== 'ENOTEMPTY') throw error;
  } finally {
    await rm(partialDirectory, { recursive: true, force: true });
  }
  return directory;
}
