import { sql } from 'kysely';

/** Returns the SQL for the expiry of a lease that starts now, by the database's clock. */
export function getLeaseExpiry({ leaseDurationMs }) {
  return sql`now() + make_interval(secs => ${leaseDurationMs / 1000})`;
}
