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

export function createWeekRow(week: WeekFigures, filter: ReportFilter): FiguresRow {
  const { startDate } = week;
  return {
    key: startDate,
    label: formatWeekStart(startDate),
    figures: week,
    filter: { ...filter, ...getWeekRange(filter, startDate) },
  };
}

export function createFigureColumns(
  columns: readonly { name: FigureName; label: string }[],
): TableColumn<FiguresRow>[] {
  return columns.map(({ name, label }) => ({
    label,
    getCell: ({ figures, filter }) => createFigureLink(figures, name, filter),
  }));
}
