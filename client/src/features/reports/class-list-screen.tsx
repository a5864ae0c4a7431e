import { FIGURE_LABELS } from '@lesson-tracker/domain/rules/reports';
import {
  type ClassSet,
  classSetSchema,
  type ReadinessProblem,
  type ReportClass,
  reportClassFilterSchema,
} from '@lesson-tracker/domain/schemas/reports';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { ClassRow } from '../classes/class-row';
import { formatClassCount, joinDetails } from '../classes/format';
import { useReportClassesQuery } from './queries';
import { formatReportRange } from './ranges';
import { PROBLEM_APPEARANCES, ReadinessRow } from './readiness-row';
import { useReportFilter } from './use-report-filter';

const TITLES: Record<Exclude<ClassSet, ReadinessProblem>, string> = {
  ...FIGURE_LABELS,
  plans: 'Plans sent or missing',
  checks: 'Checks done or missing',
  evidence: FIGURE_LABELS.taughtLessonCount,
  notReady: 'Not ready',
  requested: 'Requested',
};

function isReadinessProblem(figure: ClassSet): figure is ReadinessProblem {
  return figure in PROBLEM_APPEARANCES;
}

function getStaffName(classSession: ReportClass | undefined, staffId: string): string | null | undefined {
  return classSession?.teacherId === staffId ? classSession.teacherName : classSession?.substituteTeacherName;
}

/** Lists the classes behind a number of the Overview. */
export function ClassListScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const { filter, isLoaded } = useReportFilter();
  const figure = classSetSchema.safeParse(parameters.figure).data ?? 'classCount';
  const item = reportClassFilterSchema.shape.item.safeParse(parameters.item).data;
  const query = useReportClassesQuery({ ...filter, figure, item }, isLoaded);
  const classes = query.data ?? [];
  const showsProblems = figure === 'notReady' || isReadinessProblem(figure);
  return (
    <Screen
      title={joinDetails(
        isReadinessProblem(figure) ? PROBLEM_APPEARANCES[figure].label : TITLES[figure],
        item,
      )}
      subtitle={joinDetails(
        formatReportRange(filter),
        filter.teacherId && getStaffName(classes[0], filter.teacherId),
        filter.subject,
      )}
      isScrollable={false}
    >
      <PagedList
        query={query}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          classes.length > 0 ? (
            <SecondaryText style={layout.padded}>
              {`${query.hasNextPage ? 'More than ' : ''}${formatClassCount(classes.length)}`}
            </SecondaryText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title="No classes"
            hint="Go back to see the latest figures."
          />
        }
        renderItem={({ item: classSession }) =>
          showsProblems ? (
            <ReadinessRow classSession={classSession} />
          ) : (
            <ClassRow showsDate classSession={classSession} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', width: '100%', maxWidth: 960, paddingBottom: 16 },
});
