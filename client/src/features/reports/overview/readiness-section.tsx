import {
  type DayReadiness,
  type Readiness,
  type ReadinessProblem,
  readinessProblemSchema,
} from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';

import { useMember } from '../../../data/session-context';
import { formatCount } from '../../../ui/format';
import { RowPanel } from '../../../ui/panel';
import { Notice } from '../../../ui/status';
import { SecondaryText } from '../../../ui/text';
import { layout, useIsWide } from '../../../ui/theme';
import { formatClassCount } from '../../classes/format';
import { createCountLink } from '../figures';
import { createReportRange } from '../ranges';
import { PROBLEM_APPEARANCES, ReadinessRow } from '../readiness-row';
import { FigureTable, type TableColumn, type TableRow } from './figure-table';
import { Columns, OverviewSection } from './layout';
import { RemindButton } from './remind-button';

const TITLE = 'Today and tomorrow';

interface ProblemRow extends TableRow {
  key: ReadinessProblem | 'notReady';
}

const ROWS: ProblemRow[] = [
  { key: 'notReady', label: 'Not ready', isTotal: true },
  ...readinessProblemSchema.options.map((key) => ({ key, label: PROBLEM_APPEARANCES[key].label })),
];

function createDayColumn(
  label: string,
  { date, notReadyCount, problemCounts }: DayReadiness,
): TableColumn<ProblemRow> {
  const range = createReportRange({ startDate: date, endDate: date });
  return {
    label,
    getCell: ({ key: figure }) =>
      figure === 'notReady'
        ? {
            ...createCountLink(label, notReadyCount, { ...range, figure }),
            tone: notReadyCount > 0 ? 'warning' : 'success',
          }
        : createCountLink(label, problemCounts[figure], { ...range, figure }),
  };
}

export function ReadinessSection({
  readiness: { today, tomorrow, nextClasses },
}: {
  readiness: Readiness;
}): ReactNode {
  const { staffId } = useMember();
  const isWide = useIsWide();
  const classCount = today.classCount + tomorrow.classCount;
  const notReadyCount = today.notReadyCount + tomorrow.notReadyCount;
  const teacherIds = [...new Set([...today.teacherIds, ...tomorrow.teacherIds])].filter(
    (id) => id !== staffId,
  );
  const remindLabel = `Remind ${formatCount(teacherIds.length, 'teacher')}`;
  const description = `${(classCount - notReadyCount).toLocaleString()} of ${formatClassCount(classCount)} ready`;
  return (
    <OverviewSection
      level={2}
      title={TITLE}
      description={classCount === 0 ? 'No classes are scheduled.' : description}
      controls={
        <RemindButton
          mode="contained"
          label={isWide ? remindLabel : `Remind ${teacherIds.length}`}
          accessibilityLabel={remindLabel}
          teacherIds={teacherIds}
        />
      }
    >
      {classCount > 0 && notReadyCount === 0 && <Notice tone="success" message="Every class is ready." />}
      {notReadyCount > 0 && (
        <Columns>
          <FigureTable
            label={TITLE}
            rowHeading="Classes"
            rows={ROWS}
            columns={[createDayColumn('Today', today), createDayColumn('Tomorrow', tomorrow)]}
            minColumnWidth={68}
          />
          {nextClasses.length > 0 && (
            <RowPanel>
              <SecondaryText variant="labelMedium" style={layout.padded}>
                Not ready, now or next
              </SecondaryText>
              {nextClasses.map((classSession) => (
                <ReadinessRow key={classSession.id} classSession={classSession} />
              ))}
            </RowPanel>
          )}
        </Columns>
      )}
    </OverviewSection>
  );
}
