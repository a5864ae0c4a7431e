import { TEST_START_TIME } from './test-time';

/** Thirteen weeks; TEST_START_TIME is the Monday morning of the last. */
export const GENERATED_TERM_RANGE = { from: '2026-10-19', to: '2027-01-16' };

/**
 * Returns the SQL that gives a school in UTC `teacherCount` teachers with 25 classes a week, and plans, reviews,
 * checks, requests and evidence statuses for them. The records are pseudo-random, repeatable and have no files.
 */
export function createGeneratedTermSql(admin, teacherCount) {
  const schoolId = `'${admin.schoolId}'::uuid`;
  const now = `'${TEST_START_TIME}'::timestamptz`;
  const getRandom = (name, seed = 'seed') => `((hashtext(${seed} || '${name}') & 1023) / 1024.0)::float8`;
  const selectText = (texts, index) =>
    `(array['${texts.join("','")}'])[1 + (${index})::integer % ${texts.length}]`;
  const firstNames = [
    'Amina',
    'Daniel',
    'Zoë',
    'Kwame',
    'Priyadarshini',
    'João',
    'Fatuma',
    'Peter',
    'Mei',
    'Samuel',
    'Ngozi',
  ];
  const lastNames = ['Bello', 'Mwangi', 'Nguyễn', 'Boateng', 'Venkataraman', 'da Silva', 'Hassan'];
  const items = ['Projector', 'Chalk', 'Graph paper', 'Beakers', 'Atlases', 'Extension lead', 'Rulers'];
  return `
    with teachers as (
      select gen_random_uuid() as id, number from generate_series(1, ${teacherCount}) as number
    ), inserted_teachers as (
      insert into staff_profiles (id, school_id, display_name)
      select id, ${schoolId}, ${selectText(firstNames, 'number')} || ' ' || ${selectText(lastNames, 'number')} from teachers
    ), slots as (
      select gen_random_uuid() as id, teachers.id as teacher_id, number, period, start_at, concat(number, start_at) as seed,
        1 - 0.5 * ${getRandom('teacher', 'number')} ^ 3 * (1.2 - week / 16.0) as diligence
      from generate_series(0, 12) as week, generate_series(0, 4) as day, generate_series(0, 4) as period, teachers,
        lateral (select '${GENERATED_TERM_RANGE.from}T08:00Z'::timestamptz + make_interval(0, 0, week, day, period)) as times(start_at)
    ), classes as (
      insert into class_sessions (id, school_id, teacher_id, subject, "group", room, start_at, end_at, plan_due_at, updated_at,
        plan_status, first_plan_uploaded_at, latest_plan_version, resource_check, evidence_status, cancellation_cause,
        not_taught_reason)
      select id, ${schoolId}, teacher_id, ${selectText(['Mathematics', 'English', 'Biology', 'Geography'], 'number')},
        (7 + period) || 'A', 'Room ' || number, start_at, start_at + '50 min', start_at, ${now},
        case when not has_plan then 'Pending' when ${getRandom('status')} < 0.03 then 'Query'
          when ${getRandom('status')} < 0.08 then 'Submitted' else 'Approved' end,
        case when has_plan then least(start_at + (${getRandom('upload')} - diligence) * interval '4 days', ${now}) end,
        has_plan::integer,
        case when not has_check then 'NotDone' when ${getRandom('missing')} < 0.06 then 'MissingReported' else 'AllAvailable' end,
        case when has_check and not is_missed and start_at < ${now} and ${getRandom('evidence')} < diligence
          then 'Accepted' else 'NotDue' end,
        case when ${getRandom('cancelled')} < 0.02 then 'manual' end,
        case when is_missed then 'School event' end
      from slots, lateral (
        select ${getRandom('plan')} < sqrt(diligence), ${getRandom('check')} < sqrt(diligence), ${getRandom('missed')} < 0.01
      ) as outcomes(has_plan, has_check, is_missed)
      returning *
    ), documents as (
      insert into plan_documents (id, school_id, uploaded_by, created_at)
      select id, ${schoolId}, id, ${now} from teachers
    ), versions as (
      insert into plan_versions (id, school_id, class_id, document_id, version, uploaded_by, uploaded_at)
      select id, school_id, id, teacher_id, 1, teacher_id, first_plan_uploaded_at from classes where plan_status <> 'Pending'
    ), reviews as (
      insert into feedback_messages (school_id, class_id, author_id, kind, text, plan_version_id, created_at)
      select school_id, id, '${admin.staffId}', case plan_status when 'Query' then 'query' else 'approval' end, 'See the objectives.',
        id, least(first_plan_uploaded_at + ${getRandom('review', 'room || start_at')} * interval '30 hours', ${now})
      from classes where plan_status in ('Query', 'Approved')
    )
    insert into resource_requests (school_id, class_id, teacher_id, item, quantity, needed_by, state, created_at, provisioned_at, updated_at)
    select school_id, id, teacher_id, ${selectText(items, `floor(${items.length} * ${getRandom('item', 'room || start_at')} ^ 2)`)},
      1, start_at, case when start_at < ${now} then 'Provisioned' else 'Open' end, least(start_at - interval '8 hours', ${now}),
      case when start_at < ${now} then start_at - interval '90 min' end, ${now}
    from classes where resource_check = 'MissingReported'`;
}
