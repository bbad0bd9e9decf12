export async function up(knex) {
  await knex.raw(`
    create table files (
      key uuid primary key default gen_random_uuid(),
      uploader_id uuid references users on delete set null,
      purpose text not null check (purpose in ('document', 'photo', 'video')),
      mime_type text not null,
      size_bytes integer not null,
      file_name text not null,
      width integer,
      height integer,
      duration_seconds real,
      -- The average color of the thumbnail; null for a file without a thumbnail.
      placeholder_color text,
      created_at timestamptz not null
    );
    create index on files (uploader_id);

    alter table users add foreign key (photo_key) references files on delete set null;
    create index on users (photo_key) where photo_key is not null;

    create table companies (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      type text not null check (type in ('company', 'agency')),
      region text not null,
      description text not null default '',
      logo_key uuid references files on delete set null,
      join_code text unique,
      created_by uuid references users on delete set null,
      client_request_id text,
      created_at timestamptz not null,
      unique (created_by, client_request_id)
    );
    create index on companies (logo_key) where logo_key is not null;

    create table company_admins (
      company_id uuid not null references companies on delete cascade,
      user_id uuid not null references users on delete cascade,
      role text not null check (role in ('owner', 'admin')),
      primary key (company_id, user_id)
    );
    create index on company_admins (user_id);

    create table media (
      id uuid primary key default gen_random_uuid(),
      company_id uuid references companies on delete cascade,
      post_id uuid,
      kind text not null check (kind in ('photo', 'video')),
      file_key uuid not null unique references files on delete cascade,
      sort_index integer not null default 0,
      created_at timestamptz not null,
      check (num_nonnulls(company_id, post_id) = 1)
    );
    create index on media (company_id);
    create index on media (post_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table media, company_admins, companies, files cascade');
}
