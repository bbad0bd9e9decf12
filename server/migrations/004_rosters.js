export async function up(knex) {
  await knex.raw(`
    create table memberships (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      -- Null until an invite to invited_email is accepted, so that no query can reveal whether
      -- the address has an account, or whose it is.
      user_id uuid references users on delete cascade,
      invited_email citext,
      invited_name text,
      status text not null
        check (status in ('invited', 'requested', 'active', 'declined', 'removed')),
      positions_of_interest text[] not null default '{}',
      share_phone boolean not null default false,
      invited_at timestamptz not null,
      joined_at timestamptz,
      mail_pending boolean not null default false,
      unique (company_id, user_id),
      unique (company_id, invited_email),
      check (user_id is not null or invited_email is not null)
    );
    create index on memberships (user_id);
    create index on memberships (invited_email) where user_id is null;

    create table availability (
      id uuid not null default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      date date not null,
      state text not null check (state in ('available', 'unavailable', 'tentative')),
      primary key (user_id, date)
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table availability, memberships cascade');
}
