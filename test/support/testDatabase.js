import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/database.js';

export async function createTestDatabase() {
  const databaseName = `stowreel_test_${randomBytes(6).toString('hex')}`;
  return { url: await ensureDatabase(databaseName), drop: () => dropDatabase(databaseName) };
}
