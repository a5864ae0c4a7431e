import type { Figures, Overview, ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';

import { createFigureColumns, createTeacherRow } from './figure-rows';
import { FigureTable } from './figure-table';
import { OverviewSection } from './layout';

const TITLE = 'Lesson register';

const COLUMNS = createFigureColumns([
  { name: 'taughtLessonCount', label: 'Taught' },
  { name: 'missedLessonCount', label: 'Missed' },
  { name: 'recoveredLessonCount', label: 'Recovered' },
  { name: 'missingMakeUpCount', label: 'Need a make-up' },
]);

function countLostLessons({ missedLessonCount, recoveredLessonCount }: Figures): number {
  return missedLessonCount - recoveredLessonCount;
}

export function RegisterSection({
  overview: { totals, teachers },
  filter,
}: {
  overview: Overview;
  filter: ReportFilter;
}): ReactNode {
  const teacherRows = [...teachers]
    .sort((first, second) => countLostLessons(second) - countLostLessons(first))
    .map((teacher) => createTeacherRow(teacher, filter));
  const totalRow = { key: 'total', label: 'All teachers', isTotal: true, figures: totals, filter };
  return (
    <OverviewSection
      title={TITLE}
      description="A missed lesson is recovered once its make-up class is taught"
    >
      <FigureTable
        label={TITLE}
        rowHeading="Teacher"
        rows={teachers.length > 1 ? [totalRow, ...teacherRows] : teacherRows}
        columns={COLUMNS}
        minColumnWidth={70}
      />
    </OverviewSection>
  );
}
