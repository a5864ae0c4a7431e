create table stored_files (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  storage_path text not null unique,
  file_name text not null check (char_length(file_name) between 1 and 255),
  mime_type text not null,
  size_bytes integer not null check (size_bytes between 1 and 20971520),
  sha256 text not null,
  preview_state text not null default 'unavailable' check (preview_state in ('pending', 'ready', 'unavailable')),
  page_aspect_ratios real[] not null default '{}' check (cardinality(page_aspect_ratios) <= 300),
  text_content text not null default '' check (char_length(text_content) <= 100000),
  created_at timestamptz(3) not null,
  unique (id, school_id)
);
create index on stored_files (created_at) where preview_state = 'pending';

create table upload_reservations (
  id uuid primary key,
  -- Fixed before the commit, so that a repeated commit overwrites what a failed one copied.
  file_id uuid not null default gen_random_uuid(),
  school_id uuid not null,
  class_id uuid not null,
  user_id uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('plan', 'evidence')),
  file_name text not null check (char_length(file_name) between 1 and 255),
  size_bytes integer not null check (size_bytes between 1 and 20971520),
  validated_file jsonb,
  is_committed boolean not null default false check (not is_committed or validated_file is not null),
  expires_at timestamptz(3) not null,
  foreign key (class_id, school_id) references class_sessions (id, school_id) on delete cascade
);
create index on upload_reservations (class_id);
create index on upload_reservations (user_id);
create index on upload_reservations (expires_at);
create index on upload_reservations (school_id) where not is_committed;

-- The running total of stored_files.size_bytes.
create table storage_usage (
  school_id uuid primary key references schools,
  used_bytes bigint not null
);
