import fs from 'node:fs/promises';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import { FileMigrationProvider, Migrator } from 'kysely';
import { createQueueLogger } from '../worker/queueLogger.js';
import { createDatabase, createPool } from './connections.js';

const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder: path.join(import.meta.dirname, 'migrations'),
});

// SQL_ASCII stores UTF-8 bytes unchanged. Any other encoding rejects the titles of some script.
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

async function checkEncoding(pgPool) {
  const { rows } = await pgPool.query("select current_setting('server_encoding') as encoding");
  const [{ encoding }] = rows;
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw new Error(`its encoding is ${encoding}, and must be UTF8`);
  }
}

/** Brings the queue's schema and ours up to date. Several processes may call it at once. */
export async function migrateDatabase({ settings, logger }) {
  // A migration can outlast the query timeout of the shared pool.
  const options = { settings, logger, limits: { databasePoolSize: 1, databaseQueryTimeoutMs: 0 } };
  const pgPool = createPool(options, 1);
  const database = createDatabase(options);
  try {
    await checkEncoding(pgPool);
    // Concurrent first runs of the queue's migrator can collide. The lock ends with the pool.
    await pgPool.query("select pg_advisory_lock(hashtext('stowreel migrations'))");
    await runMigrations({ pgPool, logger: createQueueLogger(logger) });
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error;
  } catch (error) {
    const detail = error.message || error.code;
    throw new Error(`cannot use the database at DATABASE_URL: ${detail}`, { cause: error });
  } finally {
    await Promise.all([pgPool.end(), database.destroy()]);
  }
}
