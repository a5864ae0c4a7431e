create table evidence_submissions (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  school_id uuid not null,
  class_id uuid not null,
  -- Made by the client, so that a retry adds nothing.
  submission_id text check (char_length(submission_id) between 1 and 200),
  uploaded_by uuid not null,
  uploaded_at timestamptz(3) not null,
  unique (id, school_id),
  unique (class_id, submission_id),
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);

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

create table photo_removals (
  id uuid primary key,
  school_id uuid not null,
  class_id uuid not null,
  removed_by uuid not null,
  removed_at timestamptz(3) not null,
  reason text not null check (char_length(reason) between 1 and 300),
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (school_id, removed_by) references staff_profiles (school_id, id)
);
create index on photo_removals (class_id);

create index class_sessions_evidence_queue on class_sessions (school_id, start_at, id)
  where evidence_status = 'Received' and not cancelled;
create index class_sessions_evidence_not_due on class_sessions (end_at)
  where evidence_status = 'NotDue' and resource_check <> 'NotDone' and not cancelled and not_taught_reason is null;
