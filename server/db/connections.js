import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 8000;
const KEEP_ALIVE_DELAY_MS = 15_000;
// PostgreSQL releases the row locks of a frozen process after this time.
const IDLE_TRANSACTION_TIMEOUT_MS = 15_000;

function getSystemUserName() {
  try {
    return userInfo().username;
  } catch {
    // A container can run as a user id that has no name.
    return undefined;
  }
}

// Like psql, default to the operating system's user name. pg reads only $USER, which can be unset.
pg.defaults.user ||= getSystemUserName();

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

/**
 * After `query_timeout`, pg keeps the connection open with its transaction in an unknown state,
 * and Kysely would return it to the pool. Ending it makes the pool replace it.
 */
class SelfClosingClient extends pg.Client {
  query(...parameters) {
    const result = super.query(...parameters);
    result?.catch((error) => {
      if (!(error instanceof pg.DatabaseError)) this.end();
    });
    return result;
  }
}

export function createPool({ settings, limits, logger }, poolSize) {
  const pool = new pg.Pool({
    Client: SelfClosingClient,
    connectionString: settings.databaseUrl,
    application_name: 'stowreel',
    max: poolSize,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: limits.databaseQueryTimeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  // The pool repeats the error of an idle client, which the listener above has already logged.
  pool.on('error', () => {});
  return pool;
}

export function createDatabase({ settings, limits, logger }) {
  const pool = createPool({ settings, limits, logger }, limits.databasePoolSize);
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    // Keys inside JSON columns, such as an extractor's, must keep their spelling.
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
