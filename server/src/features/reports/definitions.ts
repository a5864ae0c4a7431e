import { hasClassEnded, hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import { getPlanTimeliness, type PlanTimeliness } from '@lesson-tracker/domain/rules/plans';
import { RATE_COUNT_NAMES } from '@lesson-tracker/domain/rules/reports';
import { ACTIVE_REQUEST_STATES } from '@lesson-tracker/domain/rules/resources';
import { evidenceStatusSchema } from '@lesson-tracker/domain/schemas/evidence';
import type { ClassSet, CountName, RateName, ReadinessProblem } from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';

type Condition = RawBuilder<boolean>;

/** Whom a class counts for: `plan` is its `teacherId`, and `teach` its substitute if it has one. */
export type Duty = 'plan' | 'teach';

/** A condition on `classSessions`. The report's scope has already excluded cancelled classes. */
export interface ClassSetDefinition {
  duty: Duty;
  condition: Condition;
}

export type CountDefinitions = Record<CountName, ClassSetDefinition>;

const ORDERINGS = [
  { operator: '<', time: new Date(-1) },
  { operator: '=', time: new Date(0) },
  { operator: '>', time: new Date(1) },
];

export function matchAny(conditions: readonly Condition[]): Condition {
  return sql`(${sql.join([sql`false`, ...conditions], sql` or `)})`;
}

/** Translates a domain rule that depends only on the order of `time` and `column` into SQL. */
function matchTimeRule(
  time: RawBuilder<unknown> | Date,
  column: string,
  rule: (time: Date, columnValue: string) => boolean,
): Condition {
  return matchAny(
    ORDERINGS.filter((ordering) => rule(ordering.time, new Date(0).toISOString())).map(
      ({ operator }) => sql`${time} ${sql.raw(operator)} ${sql.ref(column)}`,
    ),
  );
}

function matchPlanTimeliness(timeliness: PlanTimeliness, now: Date): Condition {
  const createRule =
    (isUploaded: boolean) =>
    (time: Date, planDueAt: string): boolean => {
      const firstPlanUploadedAt = isUploaded ? time.toISOString() : null;
      return getPlanTimeliness({ planDueAt, firstPlanUploadedAt, cancelled: false }, time) === timeliness;
    };
  return sql`(${matchTimeRule(sql`first_plan_uploaded_at`, 'planDueAt', createRule(true))}
    or first_plan_uploaded_at is null and ${matchTimeRule(now, 'planDueAt', createRule(false))})`;
}

function matchValues(column: string, values: readonly string[]): Condition {
  return sql`${sql.ref(column)} in (${sql.join(values.map((value) => sql.lit(value)))})`;
}

const HAS_EVIDENCE = matchValues(
  'evidenceStatus',
  evidenceStatusSchema.options.filter((evidenceStatus) => hasEvidence({ evidenceStatus })),
);

export const IS_MISSED: Condition = sql`not_taught_reason is not null`;

/** The class takes place, or has taken place. */
export const IS_HELD: Condition = sql`(not cancelled and not_taught_reason is null)`;

/** `condition` applies to the make-up class. The null test lets a hashed subplan use the partial index. */
function matchMakeUpClass(condition: Condition): Condition {
  return sql`exists (
    select from class_sessions as make_up
    where make_up.make_up_for_class_id = coalesce(class_sessions.make_up_for_class_id, class_sessions.id)
      and make_up.make_up_for_class_id is not null and ${condition})`;
}

/** `condition` applies to `resourceRequests`. */
export function matchRequest(condition: Condition): Condition {
  return sql`exists (select from resource_requests where class_id = class_sessions.id and ${condition})`;
}

/** For each approval or query of a class's plan, the time since the upload of the version that it is about. */
export const REVIEW_DURATIONS = sql`
  select message.created_at - uploaded_at as duration
  from feedback_messages as message join plan_versions on plan_versions.id = plan_version_id
  where message.class_id = class_sessions.id and kind in ('approval', 'query')`;

/** For each provisioned request of a class, the time since it was made. */
export const PROVISION_DURATIONS = sql`
  select provisioned_at - created_at as duration from resource_requests
  where class_id = class_sessions.id and state = 'Provisioned'`;

/** The one definition of each count, for the figures, their class lists and the exports. */
export function getCountDefinitions(now: Date): CountDefinitions {
  const hasEnded = matchTimeRule(now, 'endAt', (time, endAt) => hasClassEnded({ endAt }, time));
  const isTaught: Condition = sql`${IS_HELD} and ${hasEnded}`;
  return {
    classCount: { duty: 'plan', condition: sql`true` },
    onTimePlanCount: { duty: 'plan', condition: matchPlanTimeliness('on_time', now) },
    latePlanCount: { duty: 'plan', condition: matchPlanTimeliness('late', now) },
    missingPlanCount: { duty: 'plan', condition: matchPlanTimeliness('missing', now) },
    approvedPlanCount: { duty: 'plan', condition: sql`plan_status = 'Approved'` },
    reviewedPlanCount: { duty: 'plan', condition: sql`exists (${REVIEW_DURATIONS})` },
    doneCheckCount: { duty: 'teach', condition: sql`${IS_HELD} and resource_check <> 'NotDone'` },
    missingCheckCount: { duty: 'teach', condition: sql`${isTaught} and resource_check = 'NotDone'` },
    provisionedClassCount: { duty: 'teach', condition: sql`exists (${PROVISION_DURATIONS})` },
    evidencedLessonCount: { duty: 'teach', condition: sql`${isTaught} and ${HAS_EVIDENCE}` },
    missingEvidenceCount: { duty: 'teach', condition: sql`${isTaught} and not ${HAS_EVIDENCE}` },
    taughtLessonCount: { duty: 'teach', condition: isTaught },
    missedLessonCount: { duty: 'teach', condition: IS_MISSED },
    recoveredLessonCount: { duty: 'teach', condition: sql`${IS_MISSED} and ${matchMakeUpClass(isTaught)}` },
    missingMakeUpCount: { duty: 'teach', condition: sql`${IS_MISSED} and not ${matchMakeUpClass(IS_HELD)}` },
  };
}

export const READINESS_DEFINITIONS: Record<ReadinessProblem, ClassSetDefinition> = {
  noPlan: { duty: 'plan', condition: sql`${IS_HELD} and plan_status = 'Pending'` },
  openQuery: { duty: 'plan', condition: sql`${IS_HELD} and plan_status = 'Query'` },
  resourcesUnconfirmed: { duty: 'teach', condition: sql`${IS_HELD} and resource_check = 'NotDone'` },
  requestNotProvisioned: {
    duty: 'teach',
    condition: sql`${IS_HELD} and ${matchRequest(matchValues('state', ACTIVE_REQUEST_STATES))}`,
  },
};

export const REQUESTED_DEFINITION: ClassSetDefinition = { duty: 'teach', condition: matchRequest(sql`true`) };

function isRateName(classSet: ClassSet): classSet is RateName {
  return classSet in RATE_COUNT_NAMES;
}

/** Returns the definitions whose union is `classSet`. */
export function getClassSetDefinitions(classSet: ClassSet, now: Date): ClassSetDefinition[] {
  if (classSet === 'notReady') return Object.values(READINESS_DEFINITIONS);
  const definitions = {
    ...getCountDefinitions(now),
    ...READINESS_DEFINITIONS,
    requested: REQUESTED_DEFINITION,
  };
  return (isRateName(classSet) ? RATE_COUNT_NAMES[classSet] : [classSet]).map((name) => definitions[name]);
}
