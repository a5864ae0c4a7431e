create table resource_checks (
  class_id uuid primary key,
  school_id uuid not null,
  items jsonb not null check (jsonb_array_length(items) <= 50),
  confirmed_by uuid not null,
  confirmed_at timestamptz(3) not null,
  foreign key (class_id, school_id) references class_sessions (id, school_id) on delete cascade,
  foreign key (school_id, confirmed_by) references staff_profiles (school_id, id)
);

create table resource_requests (
  id uuid primary key default gen_random_uuid(),
  school_id uuid not null,
  class_id uuid not null,
  teacher_id uuid not null,
  item text not null check (char_length(item) between 1 and 80),
  quantity integer not null check (quantity between 1 and 999),
  note text check (char_length(note) between 1 and 300),
  needed_by timestamptz(3) not null,
  state text not null default 'Open' check (state in ('Open', 'Acknowledged', 'Provisioned', 'Declined')),
  decline_reason text check (char_length(decline_reason) between 1 and 300),
  declined_by_cancellation boolean not null default false check (state = 'Declined' or not declined_by_cancellation),
  handled_by uuid,
  created_at timestamptz(3) not null,
  provisioned_at timestamptz(3),
  updated_at timestamptz(3) not null,
  check ((state = 'Declined') = (decline_reason is not null)),
  check ((state = 'Provisioned') = (provisioned_at is not null)),
  foreign key (class_id, school_id) references class_sessions (id, school_id) on delete cascade,
  foreign key (school_id, teacher_id) references staff_profiles (school_id, id),
  foreign key (school_id, handled_by) references staff_profiles (school_id, id)
);
create index on resource_requests (class_id);
create unique index on resource_requests (class_id, item) where state in ('Open', 'Acknowledged');
create index on resource_requests (school_id, state, needed_by, id);

alter table class_sessions add column resource_check_flagged_at timestamptz(3);
create index class_sessions_unconfirmed on class_sessions (school_id, end_at, id)
  where resource_check = 'NotDone' and not cancelled and not_taught_reason is null;
-- A flag that precedes end_at belongs to the time before the class was rescheduled.
create index class_sessions_unflagged on class_sessions (end_at)
  where resource_check = 'NotDone' and not cancelled and not_taught_reason is null
    and (resource_check_flagged_at is null or resource_check_flagged_at < end_at);
