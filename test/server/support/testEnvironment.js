import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { removePath } from '../../../server/storage/directories.js';
import { createTestDatabase } from '../../support/testDatabase.js';

// Test files run in parallel against one PostgreSQL server.
export const TEST_LIMITS = {
  databasePoolSize: 4,
  copyJobConcurrency: 4,
  conversionJobConcurrency: 1,
};

/** Returns the environment variables of a server with its own database and storage directory. */
export async function createTestEnvironment(overrides) {
  const database = await createTestDatabase();
  const storageDirectory = await fs.mkdtemp(path.join(tmpdir(), 'stowreel-storage-'));
  return {
    variables: {
      DATABASE_URL: database.url,
      SIGNING_SECRET: randomBytes(32).toString('hex'),
      PUBLIC_URL: 'http://127.0.0.1',
      PORT: '0',
      STORAGE_DIR: storageDirectory,
      ...overrides,
    },
    async remove() {
      await Promise.all([database.drop(), removePath(storageDirectory)]);
    },
  };
}
