import { countOverdueWork } from '@lesson-tracker/domain/rules/reports';
import type { ReportFilter, TeacherFigures } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';

import { formatCount } from '../../../ui/format';
import { Notice } from '../../../ui/status';
import { createFigureColumns, createTeacherRow } from './figure-rows';
import { FigureTable } from './figure-table';
import { OverviewSection } from './layout';
import { RemindButton, RemindIconButton } from './remind-button';

const TITLE = 'Behind';

const COLUMNS = createFigureColumns([
  { name: 'missingPlanCount', label: 'Plans' },
  { name: 'missingCheckCount', label: 'Checks' },
  { name: 'missingEvidenceCount', label: 'Evidence' },
]);

export function BehindSection({
  teachers,
  filter,
}: {
  teachers: TeacherFigures[];
  filter: ReportFilter;
}): ReactNode {
  const rows = teachers
    .filter((teacher) => countOverdueWork(teacher) > 0)
    .sort((first, second) => countOverdueWork(second) - countOverdueWork(first))
    .map((teacher) => createTeacherRow(teacher, filter));
  return (
    <OverviewSection
      title={TITLE}
      description={`${rows.length === 0 ? 'Teachers' : formatCount(rows.length, 'teacher')} with work missing`}
      controls={
        rows.length > 1 && (
          <RemindButton mode="contained-tonal" label="Remind all" teacherIds={rows.map(({ key }) => key)} />
        )
      }
    >
      {rows.length === 0 ? (
        <Notice tone="success" message="Nobody is behind." />
      ) : (
        <FigureTable
          label={TITLE}
          rowHeading="Teacher"
          rows={rows}
          columns={COLUMNS}
          minColumnWidth={52}
          initialRowCount={5}
          action={{
            label: 'Remind',
            renderButton: ({ key, label }) => (
              <RemindIconButton label={`Remind ${label}`} teacherIds={[key]} />
            ),
          }}
        />
      )}
    </OverviewSection>
  );
}
