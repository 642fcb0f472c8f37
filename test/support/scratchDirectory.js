import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export async function runInScratchDirectory(operation) {
  const directory = await mkdtemp(path.join(tmpdir(), 'stowreel-'));
  try {
    return await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
