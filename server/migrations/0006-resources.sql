create table resource_checks (
  class_id uuid primary key,
  school_id uuid not null,
  items jsonb not null,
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
