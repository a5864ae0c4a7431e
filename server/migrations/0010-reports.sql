-- The class that was missed first, also where this class replaces a make-up class that was missed too.
alter table class_sessions
  add column make_up_for_class_id uuid check (make_up_for_class_id <> id),
  add foreign key (make_up_for_class_id, school_id) references class_sessions (id, school_id)
    on delete set null (make_up_for_class_id);
create index on class_sessions (make_up_for_class_id) where make_up_for_class_id is not null;

-- The last reminder that an administrator sent to each member.
create table member_reminders (
  user_id uuid primary key references members on delete cascade,
  reminded_at timestamptz(3) not null
);
