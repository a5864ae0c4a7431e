import { getPercentage, getRate } from '@lesson-tracker/domain/rules/reports';
import type { RateName } from '@lesson-tracker/domain/schemas/reports';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Panel } from '../../../ui/panel';
import { SecondaryText } from '../../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useAppTheme } from '../../../ui/theme';
import { createRateLink } from '../figures';
import { FigureButton } from './figure-button';
import type { WeekRow } from './figure-rows';

const MAX_BAR_HEIGHT = 112;

/** A bar for each week, from 0 to 100%. Where they do not fit, it scrolls and opens at the last. */
export function TrendChart({ weekRows, rateName }: { weekRows: WeekRow[]; rateName: RateName }): ReactNode {
  const { colors } = useAppTheme();
  const scrollView = useRef<ScrollView>(null);
  return (
    <Panel>
      <ScrollView
        horizontal
        ref={scrollView}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.chart}
      >
        {weekRows.map(({ key, label, figures, filter, hasEnded }) => {
          const rate = getRate(figures, rateName);
          const link = createRateLink(rate, rateName, filter);
          const height = (MAX_BAR_HEIGHT * (getPercentage(rate) ?? 0)) / 100;
          return (
            <FigureButton key={key} link={link} labelPrefix={`Week of ${label}`} style={styles.week}>
              {!hasEnded && <SecondaryText variant="bodySmall">So far</SecondaryText>}
              <Text variant="labelMedium" style={layout.tabularFigures}>
                {link.text}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    height,
                    backgroundColor: hasEnded ? colors.primary : colors.primaryContainer,
                    borderColor: colors.primary,
                  },
                ]}
              />
              <SecondaryText
                variant="bodySmall"
                style={[styles.weekLabel, { borderColor: colors.outlineVariant }]}
              >
                {label}
              </SecondaryText>
            </FigureButton>
          );
        })}
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, padding: 8 },
  week: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: TOUCH_TARGET_SIZE,
    paddingVertical: 8,
    borderRadius: 4,
  },
  bar: { width: 28, borderWidth: 1, marginTop: 4, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  weekLabel: {
    alignSelf: 'stretch',
    paddingTop: 4,
    paddingHorizontal: 2,
    borderTopWidth: 1,
    textAlign: 'center',
    letterSpacing: 0,
  },
});
