export async function up(knex) {
  await knex.raw(`
    create extension if not exists cube;

    -- A coordinate as a point on the unit sphere. The straight-line distance between two such
    -- points has the same order as the great-circle distance, and a GiST index can sort by it.
    create function build_unit_vector(lat double precision, lng double precision) returns cube
      immutable parallel safe
      return cube(array[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

    create index companies_name_search on companies using gin (normalize_search_text(name) gin_trgm_ops);

    create table opportunities (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      kind text not null check (kind in ('job', 'training', 'event')),
      title text not null,
      description text not null default '',
      region text not null,
      lat double precision not null,
      lng double precision not null,
      location_label text not null,
      time_zone text not null,
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      positions_needed integer not null check (positions_needed between 1 and 200),
      -- [{ code, count, pay }], or [] when the openings are not split by position.
      positions jsonb not null default '[]',
      required_certs text[] not null default '{}',
      -- { amount, unit }
      pay jsonb,
      urgent boolean not null default false,
      status text not null check (status in ('draft', 'open', 'filled', 'closed')),
      incident_name text,
      incident_number text,
      request_number text,
      report_at timestamptz,
      -- { lat, lng, label }
      report_location jsonb,
      report_time_zone text,
      crew_id uuid references crews on delete set null,
      backfill boolean not null default false,
      offer_window_minutes integer not null default 120,
      created_by uuid references users on delete set null,
      client_request_id text,
      created_at timestamptz not null,
      last_date date generated always as ((ends_at at time zone time_zone)::date) stored,
      unit_vector cube generated always as (build_unit_vector(lat, lng)) stored,
      search_text text generated always as (
        normalize_search_text(title || ' ' || location_label || ' ' || description)
      ) stored,
      unique (company_id, client_request_id),
      check (ends_at >= starts_at)
    );
    create index on opportunities (starts_at, id, ends_at, lat, lng) where status = 'open';
    create index on opportunities (region, starts_at, id) where status = 'open';
    create index on opportunities (lat, lng) where status = 'open';
    create index on opportunities using gist (unit_vector) where status = 'open';
    create index on opportunities using gin (search_text gin_trgm_ops) where status = 'open';
    create index on opportunities (company_id, status, starts_at);
    create index on opportunities (created_by);
    create index on opportunities (crew_id) where crew_id is not null;

    create table applications (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      user_id uuid not null references users on delete cascade,
      type text not null check (type in ('interested', 'applied')),
      status text not null check (status in ('pending', 'accepted', 'declined', 'withdrawn')),
      note text not null default '',
      share_phone boolean not null default false,
      created_at timestamptz not null,
      unique (opportunity_id, user_id)
    );
    create index on applications (user_id, created_at);
  `);
}

export async function down(knex) {
  await knex.raw(`
    drop table applications, opportunities cascade;
    drop index companies_name_search;
    drop function build_unit_vector;
  `);
}
