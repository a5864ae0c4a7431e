import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import { useAppTheme } from './theme';

/** Write a name as one string literal: the web build keeps only the glyphs that it finds in the source. */
export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** A decorative icon, hidden from screen readers. */
export function Icon({
  name,
  size = 24,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? colors.onSurfaceVariant} />
  );
}
