import { getRate } from '@lesson-tracker/domain/rules/reports';
import {
  type Overview,
  type RateName,
  rateNameSchema,
  type ReportFilter,
} from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import * as z from 'zod';

import { useNow } from '../../../data/use-now';
import { usePreference } from '../../../data/use-preference';
import { IconButton } from '../../../ui/button';
import { type Option, SegmentedControl } from '../../../ui/choices';
import { Notice } from '../../../ui/status';
import { layout } from '../../../ui/theme';
import { createRateLink, getRateLabel } from '../figures';
import { createFigureColumns, createTeacherRow, createWeekRows, type FiguresRow } from './figure-rows';
import { FigureTable, type TableColumn } from './figure-table';
import { HeatMap } from './heat-map';
import { OverviewSection } from './layout';
import { RATE_FIGURES } from './rate-panels';
import { TrendChart } from './trend-chart';

const TREND_TITLE = 'Trend by week';
const TEACHERS_TITLE = 'Totals by teacher';

const RATE_OPTIONS: Option<RateName>[] = [
  { value: 'plans', label: 'Plans' },
  { value: 'checks', label: 'Checks' },
  { value: 'evidence', label: 'Evidence' },
];

const viewSchema = z.object({ rateName: rateNameSchema, showsTables: z.boolean() });

function createRateColumns(rateName: RateName): TableColumn<FiguresRow>[] {
  return [
    {
      label: 'Rate',
      getCell: ({ figures, filter }) => createRateLink(getRate(figures, rateName), rateName, filter),
    },
    ...createFigureColumns(RATE_FIGURES[rateName]),
  ];
}

/** The trend and the heat map of one rate, or their tables. Weeks in which nothing is due are left out. */
export function WeeklySections({
  overview: { weeks, teachers },
  filter,
}: {
  overview: Overview;
  filter: ReportFilter;
}): ReactNode {
  const { value: view, setValue: setView } = usePreference<z.infer<typeof viewSchema>>(
    'overview-view',
    viewSchema,
    {
      rateName: 'plans',
      showsTables: false,
    },
  );
  const { rateName, showsTables } = view;
  const teacherRows = teachers.map((teacher) => createTeacherRow(teacher, filter));
  const allWeekRows = createWeekRows(weeks, filter, useNow());
  // A chart opens at its last week, which should be the current one although some plans arrive weeks early.
  const showsFutureWeeks = showsTables || !allWeekRows.some(({ hasStarted }) => hasStarted);
  const weekRows = allWeekRows.filter(
    ({ figures, hasStarted }) => getRate(figures, rateName)[1] > 0 && (hasStarted || showsFutureWeeks),
  );
  const tableProps = { columns: createRateColumns(rateName), minColumnWidth: 70 };
  const comparesTeachers = teachers.length > 1;

  function renderTrend(): ReactNode {
    if (weeks.length === 0) return <Notice tone="neutral" message="Choose up to a year to see each week." />;
    if (weekRows.length === 0) return <Notice tone="neutral" message="None are due yet in these dates." />;
    return showsTables ? (
      <FigureTable
        {...tableProps}
        label={TREND_TITLE}
        rowHeading="Week of"
        rows={weekRows}
        initialRowCount={15}
      />
    ) : (
      <TrendChart weekRows={weekRows} rateName={rateName} />
    );
  }

  return (
    <>
      <OverviewSection
        title={TREND_TITLE}
        description={getRateLabel(rateName)}
        controls={
          <View style={layout.wrappingRow}>
            <SegmentedControl
              label="Figure"
              options={RATE_OPTIONS}
              value={rateName}
              onChange={(value) => setView({ ...view, rateName: value })}
            />
            <IconButton
              icon={showsTables ? 'chart-bar' : 'table'}
              label={showsTables ? 'Show as charts' : 'Show as tables'}
              onPress={() => setView({ ...view, showsTables: !showsTables })}
            />
          </View>
        }
      >
        {renderTrend()}
      </OverviewSection>
      {comparesTeachers && weekRows.length > 0 && (
        <HeatMap
          teacherRows={teacherRows}
          weekRows={weekRows}
          rateName={rateName}
          showsCounts={showsTables}
        />
      )}
      {comparesTeachers && (showsTables || weeks.length === 0) && (
        <OverviewSection title={TEACHERS_TITLE} description={getRateLabel(rateName)}>
          <FigureTable {...tableProps} label={TEACHERS_TITLE} rowHeading="Teacher" rows={teacherRows} />
        </OverviewSection>
      )}
    </>
  );
}
