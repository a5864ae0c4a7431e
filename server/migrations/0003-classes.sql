create extension if not exists btree_gist;

create table class_sessions (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  teacher_id uuid not null,
  substitute_teacher_id uuid check (substitute_teacher_id <> teacher_id),
  subject text not null check (char_length(subject) between 1 and 60),
  "group" text not null check (char_length("group") between 1 and 40),
  room text check (char_length(room) between 1 and 60),
  start_at timestamptz(3) not null,
  end_at timestamptz(3) not null check (end_at > start_at and end_at - start_at <= interval '8 hours'),
  required_resources text[] not null default '{}' check (cardinality(required_resources) <= 20),
  plan_status text not null default 'Pending' check (plan_status in ('Pending', 'Submitted', 'Query', 'Approved')),
  plan_due_at timestamptz(3) not null,
  first_plan_uploaded_at timestamptz(3),
  resource_check text not null default 'NotDone'
    check (resource_check in ('NotDone', 'AllAvailable', 'MissingReported')),
  evidence_status text not null default 'NotDue'
    check (evidence_status in ('NotDue', 'Due', 'Received', 'Accepted', 'MoreRequested')),
  cancellation_cause text check (cancellation_cause in ('manual', 'holiday', 'timetable')),
  cancelled boolean not null generated always as (cancellation_cause is not null) stored,
  not_taught_reason text check (char_length(not_taught_reason) between 1 and 300),
  series_id uuid,
  revision integer not null default 1,
  updated_at timestamptz(3) not null,
  unique (id, school_id),
  foreign key (school_id, teacher_id) references staff_profiles (school_id, id),
  foreign key (school_id, substitute_teacher_id) references staff_profiles (school_id, id),
  -- Deferrable, so that one statement can move classes past each other.
  constraint class_sessions_no_overlap exclude using gist (
    coalesce(substitute_teacher_id, teacher_id) with =,
    tstzrange(start_at, end_at) with &&
  ) where (not cancelled) deferrable
);
create index on class_sessions (school_id, start_at, id);
create index on class_sessions (teacher_id, start_at);
create index on class_sessions (substitute_teacher_id, start_at) where substitute_teacher_id is not null;
create index on class_sessions (series_id, start_at) where series_id is not null;
-- The To do list includes these classes whatever their age.
create index on class_sessions (teacher_id) where plan_status = 'Query' and not cancelled;
create index on class_sessions (coalesce(substitute_teacher_id, teacher_id))
  where evidence_status = 'MoreRequested' and not cancelled;

create table calendar_feeds (
  -- References the member, so that leaving the school revokes the link.
  user_id uuid primary key references members on delete cascade,
  token_hash text not null unique,
  created_at timestamptz(3) not null
);
