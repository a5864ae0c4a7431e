import type { ImportPreview, ImportStep } from '@lesson-tracker/domain/schemas/timetable-imports';
import type { ComponentType } from 'react';

import { formatCount } from '../../../ui/format';
import { formatCalendarDate, formatDateRange, formatWeekday } from '../format';
import { ColumnsStep } from './columns-step';
import { DaysStep } from './days-step';
import { ExclusionsStep } from './exclusions-step';
import { PeriodsStep } from './periods-step';
import { SectionStep } from './section-step';
import type { StepProps } from './step-screen';
import { SubjectsStep } from './subjects-step';
import { TeachersStep } from './teachers-step';
import { TermStep } from './term-step';

interface StepDefinition {
  label: string;
  Component: ComponentType<StepProps>;
  summarizeAnswer: (preview: ImportPreview) => string;
}

function summarizeExclusions(excludedItems: { name: string; slotCount: number }[]): string {
  const labels = excludedItems.map(({ name, slotCount }) => `${name} (${formatCount(slotCount, 'period')})`);
  return labels.length > 0 ? `Left out: ${labels.join(', ')}` : 'None left out';
}

export const STEPS: Record<ImportStep, StepDefinition> = {
  section: {
    label: 'Part of the file',
    Component: SectionStep,
    summarizeAnswer: ({ sheet, answers }) => sheet ?? answers.readerOptions?.termName ?? 'Several sheets',
  },
  columns: {
    label: 'Columns',
    Component: ColumnsStep,
    summarizeAnswer: ({ columnMapping }) => Object.values(columnMapping).filter(Boolean).join(', '),
  },
  days: {
    label: 'Days',
    Component: DaysStep,
    summarizeAnswer: ({ outcome }) => outcome?.isoWeekdays.map(formatWeekday).join(', ') ?? '',
  },
  exclusions: {
    label: 'Lessons',
    Component: ExclusionsStep,
    summarizeAnswer: ({ activities }) =>
      summarizeExclusions(activities.filter(({ isExcluded }) => isExcluded)),
  },
  teachers: {
    label: 'Teachers',
    Component: TeachersStep,
    summarizeAnswer: ({ teachers }) =>
      `${teachers.length} in the file · ${summarizeExclusions(teachers.filter(({ assignment }) => assignment === 'excluded'))}`,
  },
  subjects: {
    label: 'Subjects',
    Component: SubjectsStep,
    summarizeAnswer: ({ teachers }) =>
      `Set for ${formatCount(teachers.filter(({ lacksSubject }) => lacksSubject).length, 'teacher')}`,
  },
  periods: {
    label: 'Period times',
    Component: PeriodsStep,
    summarizeAnswer: ({ untimedPeriods }) => `Set for ${formatCount(untimedPeriods.length, 'period')}`,
  },
  term: {
    label: 'Term',
    Component: TermStep,
    summarizeAnswer({ answers: { term } }) {
      if (!term) return '';
      const suffix =
        term.fromDate > term.startDate ? `, applied from ${formatCalendarDate(term.fromDate)}` : '';
      return `${term.name}: ${formatDateRange(term)}${suffix}`;
    },
  },
};
