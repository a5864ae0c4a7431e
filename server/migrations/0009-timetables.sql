create table terms (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null check (char_length(name) between 1 and 60),
  start_date date not null,
  end_date date not null check (end_date - start_date between 0 and 53 * 7 - 1),
  first_week_type text not null check (first_week_type in ('A', 'B')),
  unique (school_id, id),
  exclude using gist (school_id with =, daterange(start_date, end_date, '[]') with &&)
);

create table holidays (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null references schools,
  name text not null check (char_length(name) between 1 and 60),
  start_date date not null,
  end_date date not null check (end_date - start_date between 0 and 53 * 7 - 1)
);
create index on holidays (school_id, start_date);

-- A weekly lesson as an import wrote it. A changed lesson gets a new row, so that the next import can tell
-- a change in the file from a manual edit of a class.
create table timetable_slots (
  id uuid primary key,
  school_id uuid not null,
  term_id uuid not null,
  teacher_id uuid not null,
  iso_weekday integer not null check (iso_weekday between 1 and 7),
  start_time text not null,
  end_time text not null,
  time_zone text not null,
  subject text not null,
  "group" text not null,
  room text,
  required_resources text[] not null,
  unique (id, school_id),
  foreign key (school_id, term_id) references terms (school_id, id) on delete cascade,
  foreign key (school_id, teacher_id) references staff_profiles (school_id, id)
);
create index on timetable_slots (term_id);

alter table class_sessions
  add timetable_slot_id uuid,
  -- The date that the timetable gives the class; a manual edit of start_at leaves it unchanged.
  add timetable_date date,
  add check ((timetable_slot_id is null) = (timetable_date is null)),
  add foreign key (timetable_slot_id, school_id) references timetable_slots (id, school_id);
create index on class_sessions (timetable_slot_id) where timetable_slot_id is not null;

create table timetable_teacher_names (
  school_id uuid not null,
  name text not null check (char_length(name) between 1 and 80),
  staff_id uuid not null,
  primary key (school_id, name),
  foreign key (school_id, staff_id) references staff_profiles (school_id, id) on delete cascade
);

-- A school's latest import. A new file replaces the row and inherits its answers.
create table timetable_imports (
  school_id uuid primary key references schools,
  id uuid not null unique,
  file_name text not null check (char_length(file_name) between 1 and 255),
  content bytea not null check (octet_length(content) <= 20 * 1024 * 1024),
  -- The TimetableReading of content. Only child processes parse it.
  reading_json text not null,
  -- Not jsonb, which refuses a NUL in the file's text that the keys repeat.
  answers json not null default '{}',
  revision integer not null default 1,
  state text not null check (state in ('draft', 'running', 'done', 'failed')),
  progress_percent integer not null default 0,
  counts jsonb,
  error_message text,
  updated_at timestamptz(3) not null
);

create table dismissed_profile_matches (
  school_id uuid not null,
  profile_id uuid not null,
  member_staff_id uuid not null,
  primary key (school_id, profile_id, member_staff_id),
  foreign key (school_id, profile_id) references staff_profiles (school_id, id) on delete cascade,
  foreign key (school_id, member_staff_id) references staff_profiles (school_id, id) on delete cascade
);

-- Imported classes that an administrator deleted, which the same lesson must not create again.
create table deleted_timetable_classes (
  timetable_slot_id uuid not null references timetable_slots on delete cascade,
  timetable_date date not null,
  primary key (timetable_slot_id, timetable_date)
);
