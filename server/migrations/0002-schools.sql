create table schools (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 2 and 80),
  join_code text not null unique check (char_length(join_code) = 8),
  time_zone text not null,
  created_at timestamptz(3) not null
);

create table staff_profiles (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  display_name text not null check (char_length(display_name) between 1 and 80),
  -- Set when the profile's member leaves, is removed or deletes their account.
  left_at timestamptz(3),
  unique (school_id, id)
);

create table members (
  user_id uuid primary key references users on delete cascade,
  school_id uuid not null references schools,
  staff_id uuid not null unique,
  role text not null check (role in ('teacher', 'admin', 'admin_pending')),
  notify boolean not null default true,
  joined_at timestamptz(3) not null,
  foreign key (school_id, staff_id) references staff_profiles (school_id, id)
);
create index on members (school_id, role);
