import {
  type CountName,
  countNameSchema,
  type Figures,
  type ReportWeek,
  type TeacherFigures,
  type WeekFigures,
} from '@lesson-tracker/domain/schemas/reports';
import { type RawBuilder, sql } from 'kysely';
import pLimit from 'p-limit';

import type { Context } from '../../context';
import { getCountDefinitions } from './definitions';
import { MEANS, selectPartialSums } from './partial-sums';
import type { ReportScope } from './report-scope';
import { listReportWeeks } from './scope';
import { fetchScopeRows } from './scope-query';

export interface Report {
  totals: Figures;
  /** Everyone who teaches or substitutes in a class of the scope, by name. */
  teachers: TeacherFigures[];
  weeks: WeekFigures[];
  /** `weekIndex` is an index of `weeks`. */
  getTeacherWeekFigures: (teacherId: string, weekIndex: number) => Figures;
}

/** A null `teacherId` or `weekIndex` marks the total over all teachers or weeks. */
interface FiguresRow {
  teacherId: string | null;
  displayName: string;
  weekIndex: number | null;
  figures: Figures;
}

const COUNT_NAMES = countNameSchema.options;

const EMPTY_FIGURES: Figures = {
  ...(Object.fromEntries(COUNT_NAMES.map((name) => [name, 0])) as Record<CountName, number>),
  meanReviewSeconds: null,
  meanProvisionSeconds: null,
};

/** A whole school's report can hold a connection for seconds, so these must not fill the pool. */
const limitSchoolReports = pLimit(3);

const nameCollator = new Intl.Collator('en');

function selectFigures(scope: ReportScope, weeks: ReportWeek[], now: Date): RawBuilder<FiguresRow> {
  const definitions = getCountDefinitions(now);
  const sumByDuty = (column: string, countName: CountName): RawBuilder<number | null> =>
    sql`sum(${sql.ref(column)}) filter (where duty = ${sql.lit(definitions[countName].duty)})`;
  const figureEntries = [
    ...COUNT_NAMES.map((name) => sql`${sql.lit(name)}, coalesce(${sumByDuty(name, name)}, 0)`),
    ...MEANS.map(
      ({ name, countName }) => sql`${sql.lit(name)},
        round(${sumByDuty(`${name}Sum`, countName)} / nullif(${sumByDuty(`${name}Count`, countName)}, 0))`,
    ),
  ];
  return sql`
    select staff_id as teacher_id, week_index, json_build_object(${sql.join(figureEntries)}) as figures,
      (select display_name from staff_profiles where id = staff_id) as display_name
    from (${selectPartialSums(scope, weeks, definitions)}) as partial_sums
    cross join lateral (values ('plan', plan_staff_id), ('teach', teach_staff_id)) as duties(duty, staff_id)
    where ${scope.teacherId === undefined ? sql`true` : sql`staff_id = ${scope.teacherId}`}
    group by cube (staff_id, week_index)`;
}

/** Returns the figures of `scope` in total, per teacher and per week. An empty `weeks` skips the last. */
export async function loadReport(
  { database, now }: Pick<Context, 'database' | 'now'>,
  scope: ReportScope,
  weeks: ReportWeek[] = listReportWeeks(scope),
): Promise<Report> {
  const fetchRows = (): Promise<FiguresRow[]> =>
    fetchScopeRows(database, scope, selectFigures(scope, weeks, now));
  const rows = await (scope.teacherId === undefined ? limitSchoolReports(fetchRows) : fetchRows());
  const figuresByKey = new Map(rows.map((row) => [`${row.teacherId}/${row.weekIndex}`, row.figures]));
  const getFigures = (teacherId: string | null, weekIndex: number | null): Figures =>
    figuresByKey.get(`${teacherId}/${weekIndex}`) ?? EMPTY_FIGURES;
  return {
    totals: getFigures(null, null),
    teachers: rows
      .flatMap(({ teacherId, displayName, weekIndex, figures }) =>
        teacherId !== null && weekIndex === null ? { teacherId, displayName, ...figures } : [],
      )
      .sort(
        (first, second) =>
          nameCollator.compare(first.displayName, second.displayName) ||
          nameCollator.compare(first.teacherId, second.teacherId),
      ),
    weeks: weeks.map((week, weekIndex) => ({ ...week, ...getFigures(null, weekIndex) })),
    getTeacherWeekFigures: getFigures,
  };
}
