import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyboardShortcutsProps } from './keyboard-shortcuts-props';
import { SecondaryText } from './text';
import { layout, useAppTheme, useIsWide } from './theme';

/** Handles `shortcuts`, except a key that is held down or meant for a field or dialog, and lists them when wide. */
export function KeyboardShortcuts({ shortcuts }: KeyboardShortcutsProps): ReactNode {
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isFocused || event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
    if (document.querySelector('[aria-modal="true"], input:focus, textarea:focus')) return;
    const onPress = shortcuts.find(({ key }) => key === event.key.toUpperCase())?.onPress;
    if (onPress === undefined) return;
    event.preventDefault();
    onPress();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  if (!useIsWide()) return null;
  return (
    <View role="group" aria-label="Keyboard shortcuts" style={[layout.fill, layout.wrappingRow, styles.list]}>
      {shortcuts
        .filter(({ onPress }) => onPress)
        .map(({ key, label }) => (
          <View key={key} style={[layout.row, styles.shortcut]}>
            <SecondaryText variant="labelSmall" style={[styles.key, { borderColor: colors.outline }]}>
              {key}
            </SecondaryText>
            <SecondaryText variant="bodySmall">{label}</SecondaryText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { columnGap: 16, rowGap: 4 },
  shortcut: { gap: 4 },
  key: { minWidth: 20, paddingVertical: 1, borderWidth: 1, borderRadius: 4, textAlign: 'center' },
});
