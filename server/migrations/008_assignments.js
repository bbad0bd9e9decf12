export async function up(knex) {
  await knex.raw(`
    create table manifest_guests (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      name text not null,
      position_code text,
      phone text,
      emergency_contact jsonb,
      created_at timestamptz not null
    );
    create index on manifest_guests (opportunity_id);

    create table crew_messages (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      author_id uuid not null references users on delete cascade,
      text text not null,
      created_at timestamptz not null
    );
    create index on crew_messages (opportunity_id, created_at);
  `);
}

export async function down(knex) {
  await knex.raw('drop table crew_messages, manifest_guests cascade');
}
