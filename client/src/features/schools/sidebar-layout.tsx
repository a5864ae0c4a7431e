import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, useIsWide } from '../../ui/theme';

export const SIDEBAR_LAYOUT_WIDTH = 1080;

/** Shows `sidebar` beside the content on a wide screen, and above it on a phone. */
export function SidebarLayout({ sidebar, children }: { sidebar: ReactNode; children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={[styles.sections, isWide && styles.columns]}>
      <View style={isWide && styles.sidebar}>{sidebar}</View>
      <View style={[styles.sections, isWide && layout.fill]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 24 },
  columns: { flexDirection: 'row', paddingTop: 8 },
  sidebar: { width: 340 },
});
