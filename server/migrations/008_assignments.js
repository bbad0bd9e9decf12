export async function up(knex) {
  await knex.raw(`
    create table manifest_guests (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      name text not null,
      position_code text,
      phone text,
      emergency_contact jsonb,
      client_request_id text,
      created_at timestamptz not null,
      unique (opportunity_id, client_request_id)
    );

    create table incident_contacts (
      opportunity_id uuid primary key references opportunities on delete cascade,
      name text not null,
      phone text not null
    );

    create table crew_messages (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null,
      client_request_id text,
      created_at timestamptz not null
    );
    -- A retry is dropped, unless its text was edited after the first attempt.
    create unique index on crew_messages (opportunity_id, client_request_id, md5(text));
    create index on crew_messages (author_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table crew_messages, incident_contacts, manifest_guests cascade');
}
