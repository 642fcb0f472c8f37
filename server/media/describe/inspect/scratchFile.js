import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';

/** Calls `task` with the path of a file that it may create, and deletes the file afterwards. */
export async function runWithScratchFile(scratchDirectory, task) {
  const filePath = path.resolve(scratchDirectory, `sample-${randomUUID()}`);
  try {
    return await task(filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}
