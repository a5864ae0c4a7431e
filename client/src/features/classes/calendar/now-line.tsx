import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppTheme } from '../../../ui/theme';

export function NowLine({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const colorStyle = { backgroundColor: useAppTheme().colors.primary };
  return (
    <View style={[styles.line, colorStyle, style]}>
      <View style={[styles.dot, colorStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 2, pointerEvents: 'none' },
  dot: { position: 'absolute', top: -4, left: -4, width: 10, height: 10, borderRadius: 5 },
});
