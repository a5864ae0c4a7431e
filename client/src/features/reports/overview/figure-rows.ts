import type {
  Figures,
  ReportFilter,
  TeacherFigures,
  WeekFigures,
} from '@lesson-tracker/domain/schemas/reports';

import { createFigureLink, type FigureName, formatWeekStart } from '../figures';
import { getWeekRange } from '../ranges';
import type { TableColumn, TableRow } from './figure-table';

/** A teacher's or a week's figures, with the filter that selects their classes. */
export interface FiguresRow<RowFigures extends Figures = Figures> extends TableRow {
  figures: RowFigures;
  filter: ReportFilter;
}

export function createTeacherRow<Teacher extends TeacherFigures>(
  teacher: Teacher,
  filter: ReportFilter,
): FiguresRow<Teacher> {
  const { teacherId, displayName } = teacher;
  return { key: teacherId, label: displayName, figures: teacher, filter: { ...filter, teacherId } };
}

export interface WeekRow extends FiguresRow {
  /** The index in a teacher's `weekRates`. */
  weekIndex: number;
  hasStarted: boolean;
  /** Until then the week's rates are provisional: work done early counts, and work not yet due does not. */
  hasEnded: boolean;
}

export function createWeekRows(weeks: WeekFigures[], filter: ReportFilter, now: Date): WeekRow[] {
  return weeks.map((week, weekIndex) => ({
    key: week.startDate,
    label: formatWeekStart(week.startDate),
    figures: week,
    filter: { ...filter, ...getWeekRange(filter, week.startDate) },
    weekIndex,
    hasStarted: week.from <= now.toISOString(),
    hasEnded: week.to <= now.toISOString(),
  }));
}

export function formatWeekHeading({ label, hasEnded }: WeekRow): string {
  return hasEnded ? label : `${label}\nso far`;
}

export function createFigureColumns(
  columns: readonly { name: FigureName; label: string }[],
): TableColumn<FiguresRow>[] {
  return columns.map(({ name, label }) => ({
    label,
    getCell: ({ figures, filter }) => createFigureLink(figures, name, filter),
  }));
}
