import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { KeyboardShortcuts } from '../../ui/keyboard-shortcuts';
import type { KeyboardShortcutsProps } from '../../ui/keyboard-shortcuts-props';
import { layout, useIsWide } from '../../ui/theme';

/** The style of a button in `DecisionBar`. */
export function useDecisionButtonStyle(): ViewStyle {
  return useIsWide() ? styles.wideButton : styles.narrowButton;
}

/** The buttons of Plan Review or Evidence Review, beside their shortcuts or, in a narrow pane, below them. */
export function DecisionBar({
  shortcuts,
  children,
}: KeyboardShortcutsProps & { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={isWide && [layout.wrappingRow, styles.wideBar]}>
      <View style={isWide && styles.shortcuts}>
        <KeyboardShortcuts shortcuts={shortcuts} />
      </View>
      <View style={[layout.wrappingRow, styles.buttons]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wideBar: { justifyContent: 'flex-end' },
  shortcuts: { flex: 1, flexDirection: 'row', minWidth: 200 },
  buttons: { flexShrink: 1 },
  wideButton: { minWidth: 144 },
  narrowButton: { flexGrow: 1, minWidth: 144 },
});
