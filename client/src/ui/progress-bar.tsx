import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from './theme';

/** `progress` is from 0 to 1, and `label` is the accessible name. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const { colors } = useAppTheme();
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
