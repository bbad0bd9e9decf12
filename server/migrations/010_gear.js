export async function up(knex) {
  await knex.raw(`
    create table gear_items (
      id uuid primary key default gen_random_uuid(),
      company_id uuid not null references companies on delete cascade,
      name text not null,
      serial text,
      condition text not null check (condition in ('good', 'worn', 'damaged')),
      assigned_to uuid references users on delete set null,
      due_back date,
      -- True once the reminder for this due_back is sent.
      overdue_notified boolean not null default false,
      -- True when the holder deleted their account without returning the item.
      unreturned boolean not null default false,
      retired boolean not null default false,
      client_request_id text,
      created_at timestamptz not null,
      unique (company_id, client_request_id)
    );
    create index on gear_items (company_id, name, id);
    create index on gear_items (assigned_to) where assigned_to is not null;
    create index on gear_items (due_back) where due_back is not null and not overdue_notified;

    create table gear_events (
      id bigint primary key generated always as identity,
      gear_item_id uuid not null references gear_items on delete cascade,
      type text not null,
      holder_id uuid references users on delete set null,
      admin_id uuid references users on delete set null,
      condition text not null,
      created_at timestamptz not null
    );
    create index on gear_events (gear_item_id, id);
    create index on gear_events (holder_id) where holder_id is not null;
    create index on gear_events (admin_id) where admin_id is not null;
  `);
}

export async function down(knex) {
  await knex.raw('drop table gear_events, gear_items cascade');
}
