export async function up(knex) {
  await knex.raw(`
    create table posts (
      id uuid primary key default gen_random_uuid(),
      author_id uuid not null references users on delete cascade,
      company_id uuid references companies on delete cascade,
      text text not null,
      hidden boolean not null default false,
      client_request_id text,
      created_at timestamptz not null,
      unique (author_id, client_request_id)
    );
    create index on posts (created_at desc, id desc) where not hidden;
    create index on posts (company_id) where company_id is not null;

    alter table media add foreign key (post_id) references posts on delete cascade;

    create table post_likes (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (post_id, user_id)
    );
    create index on post_likes (user_id);

    create table post_reports (
      post_id uuid not null references posts on delete cascade,
      user_id uuid not null references users on delete cascade,
      reason text not null,
      primary key (post_id, user_id)
    );
    create index on post_reports (user_id);

    create table blocks (
      user_id uuid not null references users on delete cascade,
      blocked_user_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (user_id, blocked_user_id)
    );
    create index on blocks (blocked_user_id);
  `);
}

export async function down(knex) {
  await knex.raw('drop table blocks, post_reports, post_likes, posts cascade');
}
