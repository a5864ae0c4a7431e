import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-paper';

import { useAppTheme } from './theme';

export function SecondaryText({ style, ...props }: TextProps<never>): ReactNode {
  return (
    <Text variant="bodyMedium" {...props} style={[{ color: useAppTheme().colors.onSurfaceVariant }, style]} />
  );
}

export function Heading({ level = 2, ...props }: TextProps<never> & { level?: 1 | 2 | 3 }): ReactNode {
  const variant = ({ 1: 'titleLarge', 2: 'titleMedium', 3: 'titleSmall' } as const)[level];
  return <Text role="heading" aria-level={level} variant={variant} {...props} />;
}
