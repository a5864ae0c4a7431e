import { type CountName, countNameSchema, type ReportWeek } from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';

import { type CountDefinitions, IS_MISSED, PROVISION_DURATIONS, REVIEW_DURATIONS } from './definitions';
import type { ReportScope } from './report-scope';
import { matchScope, STAFF_ID_BY_DUTY } from './scope';

/** Aggregate expressions by column name. */
type Sums = Record<string, RawBuilder<unknown>>;

interface SumPart {
  source: RawBuilder<unknown>;
  sums: Sums;
}

/** A mean has the columns `${name}Sum` and `${name}Count`, and the duty of `countName`. */
export const MEANS = [
  { name: 'meanReviewSeconds', countName: 'reviewedPlanCount' },
  { name: 'meanProvisionSeconds', countName: 'provisionedClassCount' },
] as const;

/** The counts whose definitions have a subquery. */
const SUBQUERY_COUNT_NAMES: CountName[] = [
  'reviewedPlanCount',
  'provisionedClassCount',
  'recoveredLessonCount',
  'missingMakeUpCount',
];

/** For every other class, `planStatus` shows whether a version was reviewed. */
const IS_RESUBMITTED = sql<boolean>`plan_status = 'Submitted' and latest_plan_version > 1`;

function countRows(condition: RawBuilder<boolean>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})::integer`;
}

function createMeanPart(
  name: (typeof MEANS)[number]['name'],
  durations: RawBuilder<unknown>,
  sums: Sums = {},
): SumPart {
  return {
    source: sql`class_sessions cross join lateral (${durations}) as durations`,
    sums: {
      ...sums,
      [`${name}Sum`]: sql`extract(epoch from sum(duration))`,
      [`${name}Count`]: sql`count(*)::integer`,
    },
  };
}

/**
 * The parts that cover most classes have neither a subquery nor `distinct` in an aggregate, and each kind of
 * duration is a part of its own. PostgreSQL then joins and groups a long range by hashing, in linear time.
 */
function listSumParts(definitions: CountDefinitions): SumPart[] {
  const countClasses = (names: CountName[]): Sums =>
    Object.fromEntries(names.map((name) => [name, countRows(definitions[name].condition)]));
  return [
    {
      source: sql`class_sessions`,
      sums: {
        ...countClasses(countNameSchema.options.filter((name) => !SUBQUERY_COUNT_NAMES.includes(name))),
        reviewedPlanCount: countRows(sql`plan_status in ('Approved', 'Query')`),
      },
    },
    {
      source: sql`(select * from class_sessions where ${IS_MISSED} or ${IS_RESUBMITTED}) as class_sessions`,
      sums: {
        ...countClasses(['recoveredLessonCount', 'missingMakeUpCount']),
        reviewedPlanCount: countRows(sql`${IS_RESUBMITTED} and ${definitions.reviewedPlanCount.condition}`),
      },
    },
    createMeanPart('meanReviewSeconds', REVIEW_DURATIONS),
    createMeanPart('meanProvisionSeconds', PROVISION_DURATIONS, {
      provisionedClassCount: sql`count(distinct id)::integer`,
    }),
  ];
}

/** Selects sums per teacher, substitute and week, with a row for each part. */
export function selectPartialSums(
  scope: ReportScope,
  weeks: ReportWeek[],
  definitions: CountDefinitions,
): RawBuilder<unknown> {
  const parts = listSumParts(definitions);
  const columnNames = [...new Set(parts.flatMap(({ sums }) => Object.keys(sums)))];
  return sql.join(
    parts.map(
      ({ source, sums }) => sql`
        select ${STAFF_ID_BY_DUTY.plan} as plan_staff_id, ${STAFF_ID_BY_DUTY.teach} as teach_staff_id,
          width_bucket(start_at, ${weeks.map(({ to }) => to)}::timestamptz[]) as week_index,
          ${sql.join(columnNames.map((name) => sql`${sums[name] ?? sql.lit(0)} as ${sql.ref(name)}`))}
        from ${source}
        where ${matchScope(scope)}
        group by 1, 2, 3`,
    ),
    sql` union all `,
  );
}
