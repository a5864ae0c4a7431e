import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../../ui/theme';

/** A horizontal bar that illustrates a number written beside it. */
export function Meter({ percentage }: { percentage: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
