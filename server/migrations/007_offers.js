export async function up(knex) {
  await knex.raw(`
    create table offers (
      id uuid primary key default gen_random_uuid(),
      opportunity_id uuid not null references opportunities on delete cascade,
      user_id uuid not null references users on delete cascade,
      position_code text,
      status text not null
        check (status in ('sent', 'accepted', 'declined', 'expired', 'cancelled')),
      cancel_reason text,
      withdrawal_note text,
      sent_at timestamptz not null,
      expires_at timestamptz not null,
      seen_at timestamptz,
      answered_at timestamptz,
      -- The admin who recorded an answer given by phone.
      recorded_by uuid references users on delete set null,
      -- This worker's own time range: release shortens it and extension lengthens it.
      starts_at timestamptz not null,
      ends_at timestamptz not null,
      expected_arrival_at timestamptz,
      arrived_at timestamptz,
      checked_in_at timestamptz,
      released_at timestamptz,
      check (ends_at >= starts_at),
      constraint offers_no_overlap exclude using gist (
        user_id with =, tstzrange(starts_at, ends_at) with &&
      ) where (status = 'accepted')
    );
    create unique index offers_one_live on offers (opportunity_id, user_id)
      where status in ('sent', 'accepted');
    create index on offers (opportunity_id, status);
    create index on offers (user_id, ends_at);
    create index on offers (expires_at) where status = 'sent';
  `);
}

export async function down(knex) {
  await knex.raw('drop table offers cascade');
}
