import { getPercentage, getRate, OVERDUE_COUNT_NAMES } from '@lesson-tracker/domain/rules/reports';
import {
  type Figures,
  type RateName,
  rateNameSchema,
  type ReportFilter,
} from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { layout, useAppTheme } from '../../../ui/theme';
import {
  createFigureLink,
  createRateLink,
  type FigureName,
  formatRateCounts,
  getRateLabel,
} from '../figures';
import { FigureButton } from './figure-button';
import { Meter } from './meter';

const MIN_FIGURE_WIDTH = 88;

/** The figures that explain each rate, with their labels under its heading. */
export const RATE_FIGURES: Record<RateName, { name: FigureName; label: string }[]> = {
  plans: [
    { name: 'onTimePlanCount', label: 'On time' },
    { name: 'latePlanCount', label: 'Late' },
    { name: 'missingPlanCount', label: 'Missing' },
    { name: 'approvedPlanCount', label: 'Approved' },
    { name: 'meanReviewSeconds', label: 'Time to review' },
    { name: 'classCount', label: 'Classes' },
  ],
  checks: [
    { name: 'doneCheckCount', label: 'Done' },
    { name: 'missingCheckCount', label: 'Missing' },
    { name: 'meanProvisionSeconds', label: 'Time to provision' },
  ],
  evidence: [
    { name: 'evidencedLessonCount', label: 'Evidenced' },
    { name: 'missingEvidenceCount', label: 'Missing' },
    { name: 'missedLessonCount', label: 'Not taught' },
  ],
};

interface RatePanelsProps {
  totals: Figures;
  filter: ReportFilter;
}

function RatePanel({ rateName, totals, filter }: RatePanelsProps & { rateName: RateName }): ReactNode {
  const { colors } = useAppTheme();
  const figureWidth = MIN_FIGURE_WIDTH * useWindowDimensions().fontScale;
  const rate = getRate(totals, rateName);
  const rateLink = createRateLink(rate, rateName, filter);
  const figures = RATE_FIGURES[rateName];
  return (
    <Panel
      style={[styles.panel, { flexGrow: figures.length, flexBasis: (figures.length + 0.5) * figureWidth }]}
    >
      <FigureButton link={rateLink} style={[layout.padded, layout.tightStack]}>
        <View style={layout.row}>
          <View style={layout.fill}>
            <Text variant="titleMedium">{getRateLabel(rateName)}</Text>
            <SecondaryText style={layout.tabularFigures}>
              {rateLink.classFilter ? formatRateCounts(rate) : 'None due yet'}
            </SecondaryText>
          </View>
          <Text variant="headlineLarge" style={[layout.tabularFigures, styles.percentage]}>
            {rateLink.text}
          </Text>
        </View>
        <Meter percentage={getPercentage(rate) ?? 0} />
      </FigureButton>
      <Divider />
      <View style={styles.figures}>
        {figures.map(({ name, label }) => {
          const link = createFigureLink(totals, name, filter);
          const linkColor = OVERDUE_COUNT_NAMES.some((overdueName) => overdueName === name)
            ? colors.error
            : colors.primary;
          return (
            <FigureButton key={name} link={link} style={[styles.figure, { flexBasis: figureWidth }]}>
              <Text
                variant="titleMedium"
                style={[
                  layout.tabularFigures,
                  { color: link.classFilter ? linkColor : colors.onSurfaceVariant },
                ]}
              >
                {link.text}
              </Text>
              <SecondaryText variant="bodySmall" style={styles.label}>
                {label}
              </SecondaryText>
            </FigureButton>
          );
        })}
      </View>
    </Panel>
  );
}

export function RatePanels(props: RatePanelsProps): ReactNode {
  return (
    <View style={styles.panels}>
      {rateNameSchema.options.map((rateName) => (
        <RatePanel key={rateName} rateName={rateName} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: 16, paddingBottom: 8 },
  panel: { flexShrink: 1 },
  label: { letterSpacing: 0 },
  percentage: { fontWeight: '600' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 8, paddingVertical: 4 },
  figure: { flexGrow: 1, paddingLeft: 8, paddingVertical: 8, borderRadius: 4 },
});
