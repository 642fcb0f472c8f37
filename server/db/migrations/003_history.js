import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table history_counters (
      user_id uuid primary key references users on delete cascade,
      last_version bigint not null default 0,
      saved_count integer not null default 0,
      row_count integer not null default 0
    );

    create table history_entries (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      version bigint not null,
      updated_at timestamptz not null,
      deleted_at timestamptz,
      -- json keeps an escaped NUL or lone surrogate in a title; jsonb and text reject or alter them.
      details json,
      primary key (user_id, id),
      unique (user_id, version),
      check ((deleted_at is null) = (details is not null))
    );

    create table history_thumbnails (
      user_id uuid not null,
      entry_id uuid not null,
      jpeg bytea not null,
      primary key (user_id, entry_id),
      foreign key (user_id, entry_id) references history_entries on delete cascade
    );
  `.execute(database);
}
