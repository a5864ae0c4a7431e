import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, useAppTheme, useIsWide } from './theme';

/** Shows `list` beside `detail` on a wide screen, and only `list` on a phone. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  const hasDetail = useIsWide() && Boolean(detail);
  return (
    <View style={styles.container}>
      <View
        style={[
          hasDetail ? styles.list : layout.fill,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        {list}
      </View>
      {hasDetail && <View style={layout.fill}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  list: { width: 400, borderRightWidth: 1 },
});
