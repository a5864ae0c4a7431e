create table plan_documents (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  uploaded_by uuid not null,
  created_at timestamptz(3) not null,
  unique (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);

create table plan_document_files (
  school_id uuid not null,
  document_id uuid not null,
  page_number integer not null check (page_number between 1 and 10),
  file_id uuid not null unique,
  primary key (document_id, page_number),
  foreign key (document_id, school_id) references plan_documents (id, school_id),
  foreign key (file_id, school_id) references stored_files (id, school_id)
);

create table plan_versions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  class_id uuid not null,
  document_id uuid not null,
  version integer not null check (version >= 1),
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  unique (id, school_id),
  unique (class_id, version),
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (document_id, school_id) references plan_documents (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);
create index on plan_versions (document_id);

create table feedback_messages (
  id uuid primary key default gen_random_uuid(),
  -- Orders messages that have the same created_at.
  sequence_number bigint generated always as identity,
  school_id uuid not null,
  class_id uuid not null,
  author_id uuid not null,
  kind text not null check (kind in ('query', 'reply', 'approval', 'evidence_note')),
  text text not null check (char_length(text) <= 1000 and (kind = 'approval' or text <> '')),
  plan_version_id uuid,
  created_at timestamptz(3) not null,
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (plan_version_id, school_id) references plan_versions (id, school_id),
  foreign key (school_id, author_id) references staff_profiles (school_id, id)
);
create index on feedback_messages (class_id);
