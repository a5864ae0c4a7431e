-- An instance renews the row of each graphile-worker job that it is running.
create table job_heartbeats (
  job_id bigint primary key,
  renewed_at timestamptz not null
);
