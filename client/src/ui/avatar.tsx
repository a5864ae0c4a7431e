import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';

import { useAppTheme } from './theme';

function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map(([codePoint = '']) => codePoint);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

/** The initials of a name that is shown beside it. */
export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <PaperAvatar.Text
        label={getInitials(name)}
        size={size}
        color={colors.onPrimaryContainer}
        maxFontSizeMultiplier={1}
        labelStyle={{ fontSize: size * 0.375, fontWeight: '600' }}
        style={{ backgroundColor: colors.primaryContainer }}
      />
    </View>
  );
}
