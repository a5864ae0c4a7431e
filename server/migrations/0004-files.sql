create table stored_files (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  storage_path text not null unique,
  file_name text not null check (char_length(file_name) between 1 and 255),
  mime_type text not null,
  size_bytes integer not null check (size_bytes > 0),
  sha256 text not null,
  created_at timestamptz(3) not null,
  unique (id, school_id)
);
