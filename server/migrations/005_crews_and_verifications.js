export async function up(knex) {
  await knex.raw(`
    create table crews (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      name citext not null,
      -- [{ code, count }]
      positions jsonb not null,
      created_at timestamptz not null,
      constraint crews_unique_name unique (company_id, name)
    );

    create table crew_members (
      crew_id uuid not null references crews on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (crew_id, user_id)
    );
    create index on crew_members (user_id);

    create table verifications (
      certification_id uuid not null references certifications on delete cascade,
      company_id uuid not null references companies on delete cascade,
      verified_by uuid references users on delete set null,
      verified_at timestamptz not null,
      primary key (certification_id, company_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table verifications, crew_members, crews cascade');
}
