create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (char_length(email) between 3 and 254),
  password_hash text not null,
  created_at timestamptz(3) not null
);

create table auth_sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz(3) not null,
  last_used_at timestamptz(3) not null
);
create index on auth_sessions (user_id);

create table password_reset_codes (
  user_id uuid primary key references users on delete cascade,
  code_hash text not null,
  attempt_count integer not null check (attempt_count between 0 and 5),
  expires_at timestamptz(3) not null
);

create table rate_counters (
  key text primary key,
  attempt_count integer not null,
  expires_at timestamptz(3) not null
);

create table idempotency_records (
  -- No foreign key: a write that races with the deletion of its account would violate it.
  user_id uuid not null,
  key text not null check (char_length(key) between 1 and 200),
  request_hash text not null,
  response json,
  created_at timestamptz(3) not null,
  primary key (user_id, key)
);
