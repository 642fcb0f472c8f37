import { userInfo } from 'node:os';
import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECT_TIMEOUT_MS = 30_000;

function getClusterUrl() {
  const username = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL ?? `postgres://${username}@127.0.0.1:5432`;
}

function getDatabaseUrl(databaseName) {
  const url = new URL(getClusterUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(MAINTENANCE_DATABASE),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (cause) {
    throw new Error(
      `PostgreSQL at ${client.host}:${client.port} is not usable (${cause.message || cause.code}). ` +
        'Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT for a role with CREATEDB.',
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` on the server at DATABASE_URL, or the local one, and returns its URL. */
export async function ensureDatabase(databaseName) {
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName) {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}
