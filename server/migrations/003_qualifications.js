export async function up(knex) {
  await knex.raw(`
    create table certifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      name text not null,
      -- The requirement keys that this entry meets; empty for a trainee entry.
      match_keys text[] not null,
      issuer text not null default '',
      issued_on date not null,
      expires_on date,
      file_key uuid references files on delete set null,
      client_request_id text,
      unique (user_id, client_request_id)
    );
    create index on certifications (expires_on);
    create index on certifications (file_key) where file_key is not null;

    create table evaluations (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      title text not null,
      evaluated_on date not null,
      file_key uuid not null references files on delete cascade,
      client_request_id text,
      unique (user_id, client_request_id)
    );
    create index on evaluations (file_key);
  `);
}

export async function down(knex) {
  await knex.raw('drop table evaluations, certifications cascade');
}
