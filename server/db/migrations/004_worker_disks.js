import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create unlogged table worker_disks (
      worker_id uuid primary key,
      usable_bytes bigint not null,
      lease_expires_at timestamptz not null
    );
  `.execute(database);
}
