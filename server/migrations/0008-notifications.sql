create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  -- References the member, so that leaving a school deletes its notifications.
  user_id uuid not null references members on delete cascade,
  type text not null,
  ref_id uuid not null,
  details jsonb not null,
  read boolean not null default false,
  created_at timestamptz(3) not null
);
create index on notifications (user_id, sequence_number);
