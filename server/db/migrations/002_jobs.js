import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table daily_usage (
      user_id uuid not null references users on delete cascade,
      day date not null,
      count integer not null check (count >= 0),
      primary key (user_id, day)
    );

    -- One row per resolve; its id is the job token. The type is json, because jsonb rejects the
    -- NUL characters and lone surrogates that a source's text can contain.
    create table descriptions (
      id text primary key,
      user_id uuid not null references users on delete cascade,
      description json not null,
      options json not null,
      expires_at timestamptz not null
    );
    create index on descriptions (user_id);
    create index on descriptions (expires_at);

    create table description_thumbnails (
      description_id text not null references descriptions on delete cascade,
      item smallint not null,
      jpeg bytea not null,
      primary key (description_id, item)
    );

    -- Outlives the job, so that the id of a cancelled or expired job is never accepted again.
    create table used_job_ids (
      id uuid primary key,
      user_id uuid not null references users on delete cascade
    );
    create index on used_job_ids (user_id);

    create table jobs (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      description json not null,
      quality text not null,
      task_name text not null,
      status text not null default 'processing'
        check (status in ('processing', 'ready', 'failed')),
      progress double precision not null default 0,
      size_bytes bigint not null,
      served_bytes bigint not null default 0,
      error_code text,
      error_reason text,
      -- New for each attempt, so it is also the fencing token of the worker's lease.
      object_key text unique,
      lease_expires_at timestamptz not null default '-infinity',
      attempt_count integer not null default 0,
      queued_at timestamptz not null default clock_timestamp(),
      usage_day date not null,
      expires_at timestamptz not null
    );
    create index on jobs (user_id);
    create index on jobs (expires_at);
    create index on jobs (queued_at) where status = 'processing';

    create function notify_job_change() returns trigger language plpgsql as $$
      begin
        perform pg_notify('job_change', old.id::text);
        return null;
      end
    $$;
    create trigger notify_job_change after delete or update of status on jobs
      for each row execute function notify_job_change();

    create unlogged table open_file_requests (
      id uuid primary key,
      job_id uuid not null references jobs on delete cascade,
      lease_expires_at timestamptz not null
    );
    create index on open_file_requests (job_id);

    -- Prefixes object keys, so that two databases sharing a store keep each other's objects.
    create table deployment (key_prefix text not null);
    insert into deployment values (left(gen_random_uuid()::text, 8));
  `.execute(database);
}
