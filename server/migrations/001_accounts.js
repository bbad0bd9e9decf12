export async function up(knex) {
  await knex.raw(`
    create extension if not exists citext;
    create extension if not exists pg_trgm;
    create extension if not exists btree_gist;
    create extension if not exists unaccent;

    -- Removes case, accents and hyphens, so that a search for "munoz" matches "Muñoz".
    create function normalize_search_text(value text) returns text
      immutable parallel safe
      return replace(lower(unaccent('unaccent', value)), '-', '');

    create table users (
      id uuid primary key default gen_random_uuid(),
      email citext not null unique,
      password_hash text not null,
      display_name text not null default '',
      search_name text generated always as (normalize_search_text(display_name)) stored,
      home_base jsonb,
      phone text,
      phone_visible boolean not null default false,
      bio text not null default '',
      years_experience integer not null default 0,
      languages text[] not null default '{}',
      language text not null default 'en',
      is_worker boolean not null default false,
      photo_key uuid,
      emergency_contact jsonb,
      muted_notification_types text[] not null default '{}',
      alerts_enabled boolean not null default false,
      last_opened_at timestamptz,
      created_at timestamptz not null
    );
    create index on users using gin (search_name gin_trgm_ops);
    create index on users (search_name, id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash bytea not null unique,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table password_resets (
      user_id uuid primary key references users on delete cascade,
      code_hash text not null,
      attempt_count integer not null default 0,
      expires_at timestamptz not null
    );

    -- The column layout is the one that rate-limiter-flexible requires.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table rate_limits, password_resets, sessions, users cascade;
    drop function normalize_search_text;
  `);
}
