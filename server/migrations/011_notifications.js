export async function up(knex) {
  await knex.raw(`
    create table notifications (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      type text not null,
      event text not null,
      target_id uuid not null,
      params jsonb not null default '{}',
      -- The company in whose admin context the target opens.
      company_id uuid references companies on delete cascade,
      -- The user whom params name; deleting that account deletes the notification.
      actor_id uuid references users on delete cascade,
      deduplication_key text,
      read boolean not null default false,
      -- Compared with the snapshot in a live cursor; see modules/notifications/liveAlerts.js.
      transaction_id xid8 not null default pg_current_xact_id(),
      pushed_at timestamptz,
      created_at timestamptz not null
    );
    create index on notifications (user_id, created_at desc, id desc);
    create index on notifications (user_id, transaction_id) where not read;
    create index on notifications (actor_id) where actor_id is not null;
    create index on notifications (company_id) where company_id is not null;
    create unique index on notifications (user_id, deduplication_key)
      where deduplication_key is not null;

    create table push_tokens (
      token text primary key,
      user_id uuid not null references users on delete cascade,
      session_id uuid not null unique references sessions on delete cascade,
      platform text not null
    );
    create index on push_tokens (user_id);

    -- One row per offer whose mail has been sent or is being sent.
    create table offer_mails (
      offer_id uuid primary key references offers on delete cascade
    );
  `);
}

export async function down(knex) {
  await knex.raw('drop table offer_mails, push_tokens, notifications cascade');
}
