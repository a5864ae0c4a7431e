import type { Overview, ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../../data/session-context';
import { Screen } from '../../../ui/screen';
import { EmptyState, QueryView } from '../../../ui/states';
import { layout } from '../../../ui/theme';
import { ReportFilterBar } from '../filter-bar';
import { useOverviewQuery, useReadinessQuery } from '../queries';
import { formatReportRange } from '../ranges';
import { useReportFilter } from '../use-report-filter';
import { BehindSection } from './behind-section';
import { Columns, OverviewSection } from './layout';
import { MissingItemsSection } from './missing-items-section';
import { RatePanels } from './rate-panels';
import { ReadinessSection } from './readiness-section';
import { RegisterSection } from './register-section';
import { WeeklySections } from './weekly-sections';

function SchoolReadiness(): ReactNode {
  return (
    <QueryView query={useReadinessQuery()}>
      {(readiness) => <ReadinessSection readiness={readiness} />}
    </QueryView>
  );
}

function RangeFigures({ overview, filter }: { overview: Overview; filter: ReportFilter }): ReactNode {
  const { role } = useMember();
  if (overview.teachers.length === 0)
    return (
      <EmptyState
        icon="chart-box-outline"
        title="No classes to report on"
        hint="Choose other dates or filters."
      />
    );
  return (
    <>
      <RatePanels totals={overview.totals} filter={filter} />
      {role === 'admin' ? (
        <>
          <Columns>
            <BehindSection teachers={overview.teachers} filter={filter} />
            <MissingItemsSection missingItems={overview.missingItems} filter={filter} />
          </Columns>
          <WeeklySections overview={overview} filter={filter} />
          <RegisterSection overview={overview} filter={filter} />
        </>
      ) : (
        <>
          <WeeklySections overview={overview} filter={filter} />
          <Columns>
            <RegisterSection overview={overview} filter={filter} />
            <MissingItemsSection missingItems={overview.missingItems} filter={filter} />
          </Columns>
        </>
      )}
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const isAdmin = useMember().role === 'admin';
  const { filter, isLoaded } = useReportFilter();
  const query = useOverviewQuery(filter, isLoaded);
  return (
    <Screen
      title="Overview"
      navigation="none"
      maxWidth={1344}
      actions={[
        { icon: 'magnify', label: 'Search plans', onPress: () => router.push('/search') },
        {
          icon: 'tray-arrow-down',
          label: 'Exports',
          onPress: () => router.push({ pathname: '/exports', params: filter }),
        },
      ]}
    >
      {isAdmin && <SchoolReadiness />}
      <OverviewSection
        level={2}
        title={isAdmin ? 'Compliance' : 'Your figures'}
        description={formatReportRange(filter)}
        controls={<ReportFilterBar filter={filter} />}
      >
        <View style={[layout.stack, styles.figures]}>
          <QueryView query={query}>
            {(overview) => <RangeFigures overview={overview} filter={filter} />}
          </QueryView>
        </View>
      </OverviewSection>
    </Screen>
  );
}

// The height keeps the filters at their scroll position while other figures load.
const styles = StyleSheet.create({ figures: { minHeight: 480 } });
