create table evidence_submissions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  class_id uuid not null,
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  unique (id, school_id),
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);
create index on evidence_submissions (class_id);

create table evidence_photos (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  school_id uuid not null,
  class_id uuid not null,
  evidence_submission_id uuid not null,
  file_id uuid not null unique,
  caption text check (char_length(caption) between 1 and 140),
  taken_at timestamptz(3),
  uploaded_at timestamptz(3) not null,
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (evidence_submission_id, school_id) references evidence_submissions (id, school_id),
  foreign key (file_id, school_id) references stored_files (id, school_id)
);
create index on evidence_photos (class_id);
