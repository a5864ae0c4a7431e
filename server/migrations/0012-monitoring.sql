create table telemetry_events (
  name text not null,
  platform text not null,
  code text check (char_length(code) <= 40),
  stack_frames text[] check (cardinality(stack_frames) <= 30),
  created_at timestamptz(3) not null
);
create index on telemetry_events (created_at);
