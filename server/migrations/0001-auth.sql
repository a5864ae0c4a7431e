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

create table idempotency_records (
  user_id uuid not null references users on delete cascade,
  key text not null check (char_length(key) between 1 and 200),
  request_hash text not null,
  response json,
  created_at timestamptz(3) not null,
  primary key (user_id, key)
);
