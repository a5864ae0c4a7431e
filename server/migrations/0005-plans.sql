alter table schools
  add column plan_deadline jsonb not null default '{"kind": "class_start"}' check (
    case plan_deadline ->> 'kind'
      when 'class_start' then true
      when 'hours_before' then (plan_deadline ->> 'hourCount')::integer between 1 and 336
      when 'weekly' then (plan_deadline ->> 'isoWeekday')::integer between 1 and 7
        and (plan_deadline ->> 'firstIsoWeekday')::integer between 1 and 7
      else false
    end
  ),
  add column reminder_hour integer not null default 16 check (reminder_hour between 0 and 23);

-- The highest plan_versions.version of the class. It is on the locked row so that a review can lock, check
-- and write in one statement, whose snapshot misses a version that was committed while it waited.
alter table class_sessions add column latest_plan_version integer not null default 0;
create index on class_sessions (school_id) where plan_status = 'Submitted' and not cancelled;

create table plan_documents (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  school_id uuid not null,
  uploaded_by uuid not null,
  created_at timestamptz(3) not null,
  unique (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);
create index on plan_documents (uploaded_by, sequence_number);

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
  submission_id text check (char_length(submission_id) between 1 and 200),
  unique (id, school_id),
  unique (class_id, version),
  foreign key (class_id, school_id) references class_sessions (id, school_id),
  foreign key (document_id, school_id) references plan_documents (id, school_id),
  foreign key (school_id, uploaded_by) references staff_profiles (school_id, id)
);
create index on plan_versions (document_id);
create index on plan_versions (submission_id) where submission_id is not null;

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
create index on feedback_messages (author_id, sequence_number) where kind = 'query';
