import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAppTheme } from '../../../ui/theme';

export interface GridColumn {
  key: string;
  label: string;
  /** True for today, or for the current hour. */
  isCurrent: boolean;
}

/** The top row of a grid whose columns have equal widths and start at `inset`. */
export function ColumnHeadings({ columns, inset }: { columns: GridColumn[]; inset: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.row,
        { paddingLeft: inset, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {columns.map(({ key, label, isCurrent }) => (
        <View key={key} aria-current={isCurrent} style={styles.cell}>
          <Text
            variant="titleSmall"
            style={[styles.label, isCurrent && { backgroundColor: colors.primary, color: colors.onPrimary }]}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  cell: { flex: 1, alignItems: 'center', paddingVertical: 8 },
  label: { paddingHorizontal: 12, paddingVertical: 2, borderRadius: 12, overflow: 'hidden' },
});
