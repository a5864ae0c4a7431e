create table notifications (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  -- References the member, so that leaving a school deletes its notifications.
  user_id uuid not null references members on delete cascade,
  type text not null,
  ref_id uuid not null,
  details jsonb not null,
  read boolean not null default false,
  is_digest_pending boolean not null default false,
  created_at timestamptz(3) not null
);
create index on notifications (user_id, sequence_number);
create index on notifications (user_id) where not read;
create index on notifications (user_id) where is_digest_pending;

-- An administrator's choice of what to be notified of; null selects all.
alter table members
  add column notified_kinds text[]
    check (notified_kinds <@ '{plans,resources,evidence,missed_lessons,members}'),
  add column notified_subjects text[] check (cardinality(notified_subjects) between 1 and 500);

create table push_subscriptions (
  session_id uuid primary key references auth_sessions on delete cascade,
  user_id uuid not null references members on delete cascade,
  -- The Expo token or Web Push endpoint, which identifies the device.
  address text not null unique check (octet_length(address) <= 2000),
  target jsonb not null
);
create index on push_subscriptions (user_id);

-- Expo messages whose receipt has not been read.
create table push_tickets (
  id text primary key,
  address text not null,
  created_at timestamptz(3) not null
);

-- The latest day, in the school's time zone, whose reminders were written.
create table daily_reminder_runs (
  school_id uuid primary key references schools on delete cascade,
  local_date date not null
);
