import { sql } from 'kysely';

export async function up(database) {
  // Unlogged: the counters need no disk flush and stay out of replicas and WAL archives.
  await sql`
    create unlogged table rate_limits (
      key_hash bytea primary key,
      count integer not null,
      resets_at timestamptz not null
    );
  `.execute(database);
}
