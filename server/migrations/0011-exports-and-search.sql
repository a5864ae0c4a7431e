create table inspection_files (
  id uuid primary key default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  school_id uuid not null references schools,
  -- References the member, so that leaving the school deletes their files.
  user_id uuid not null references members on delete cascade,
  "from" timestamptz(3) not null,
  "to" timestamptz(3) not null check ("to" > "from"),
  time_zone text not null,
  teacher_id uuid,
  subject text check (char_length(subject) between 1 and 60),
  state text not null default 'queued' check (state in ('queued', 'building', 'ready', 'failed')),
  -- Names the storage directory. A restart replaces it, so that an earlier build cannot update the row.
  build_id uuid not null unique default gen_random_uuid(),
  failure_count integer not null default 0,
  progress_percent integer not null default 0 check (progress_percent between 0 and 100),
  size_bytes bigint check ((state = 'ready') = (size_bytes is not null)),
  heartbeat_at timestamptz(3),
  expires_at timestamptz(3) not null,
  foreign key (school_id, teacher_id) references staff_profiles (school_id, id) on delete cascade
);
create index on inspection_files (school_id, user_id);

create extension if not exists unaccent;

-- The distinct words of `content` without case, combining marks and punctuation, for entries and queries alike.
-- unaccent maps the letters that do not decompose, such as đ and ß. left() keeps the result within 1 MB.
create function to_search_terms(content text) returns tsvector language sql stable strict parallel safe
return strip(to_tsvector('simple', left(
  regexp_replace(
    translate(
      unaccent(regexp_replace(
        normalize(content, nfkd), '[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u1dc0-\u1dff]+', '', 'g')),
      'ςɔƆ', 'σoo'),
    '[[:punct:]]+', ' ', 'g'),
  150000)));

-- `terms` has the words of the files, subject and group, and '@' || id for the school, teacher and substitute.
-- A query translates names to those ids, so that a change of name rewrites no entry.
create table plan_search_entries (
  plan_version_id uuid primary key references plan_versions on delete cascade,
  document_sequence_number bigint not null,
  terms tsvector not null
);
-- Every search reads the whole pending list, and the write that fills it pays for merging it.
create index on plan_search_entries using gin (terms) with (gin_pending_list_limit = 512);
create index on plan_search_entries (document_sequence_number);

create function index_plan_versions(version_ids uuid[]) returns void language plpgsql as $$
begin
  -- Serializes with the update that stores a file's text, so that the later of the two sees both changes.
  perform from plan_versions
  join plan_document_files using (document_id)
  join stored_files on stored_files.id = file_id
  where plan_versions.id = any(version_ids) and preview_state = 'pending'
  for share of stored_files;

  with documents as materialized (
    select id, sequence_number, (
      select to_search_terms(coalesce(string_agg(file_name || ' ' || text_content, ' '), ''))
      from plan_document_files join stored_files on stored_files.id = file_id
      where document_id = plan_documents.id) as terms
    from plan_documents
    where id in (select document_id from plan_versions where id = any(version_ids)))
  insert into plan_search_entries
  select plan_versions.id, sequence_number,
    terms || to_search_terms(subject || ' ' || "group") || array_to_tsvector(array_remove(
      array['@' || class_sessions.school_id, '@' || teacher_id, '@' || substitute_teacher_id], null))
  from plan_versions
  join documents on documents.id = document_id
  join class_sessions on class_sessions.id = class_id
  where plan_versions.id = any(version_ids)
  on conflict (plan_version_id) do update set terms = excluded.terms;
end $$;

create function index_inserted_plans() returns trigger language plpgsql as $$
begin
  perform index_plan_versions(array(select id from inserted_versions));
  return null;
end $$;

create trigger index_plans after insert on plan_versions
referencing new table as inserted_versions
for each statement execute function index_inserted_plans();

create function index_class_plans() returns trigger language plpgsql as $$
begin
  perform index_plan_versions(array(select id from plan_versions where class_id = new.id));
  return null;
end $$;

-- It fires for no review, no new class and no class without a plan.
create trigger index_plans after update of subject, "group", teacher_id, substitute_teacher_id on class_sessions
for each row when (
  new.latest_plan_version > 0
  and (old.subject, old."group", old.teacher_id, old.substitute_teacher_id)
    is distinct from (new.subject, new."group", new.teacher_id, new.substitute_teacher_id))
execute function index_class_plans();

create function index_file_plans() returns trigger language plpgsql as $$
begin
  perform index_plan_versions(array(
    select id from plan_versions join plan_document_files using (document_id) where file_id = new.id));
  return null;
end $$;

create trigger index_plans after update of text_content on stored_files
for each row when (old.text_content <> new.text_content) execute function index_file_plans();
