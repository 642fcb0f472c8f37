import { sql } from 'kysely';

export async function up(database) {
  await sql`
    create table users (
      id uuid primary key,
      is_anonymous boolean not null,
      email text,
      password_hash text,
      identity_issuer text,
      identity_subject text,
      created_at timestamptz not null,
      unique (identity_issuer, identity_subject)
    );
    create index users_email on users (email) where email is not null;
    -- A platform account can have the address of a password account: the two are never linked.
    create unique index users_password_email on users (email) where password_hash is not null;

    create table sessions (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index sessions_user_id on sessions (user_id);
    create index sessions_expires_at on sessions (expires_at);

    create table access_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade,
      expires_at timestamptz not null
    );
    create index access_tokens_session_id on access_tokens (session_id);

    create table refresh_tokens (
      token_hash text primary key,
      session_id uuid not null references sessions on delete cascade
    );
    create index refresh_tokens_session_id on refresh_tokens (session_id);

    create table sign_in_nonces (
      session_id uuid primary key references sessions on delete cascade,
      nonce_hash text not null,
      expires_at timestamptz not null
    );

    create table sign_in_failures (
      email_hash text primary key,
      failure_count integer not null,
      last_failed_at timestamptz not null
    );

    create table email_codes (
      email_hash text not null,
      purpose text not null,
      code_hash text not null,
      guess_count integer not null,
      expires_at timestamptz not null,
      primary key (email_hash, purpose)
    );
  `.execute(database);
}
