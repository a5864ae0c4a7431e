import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Touchable } from '../../../ui/touchable';
import type { FigureLink } from '../figures';

interface FigureButtonProps {
  link: FigureLink;
  /** Precedes the link's label in the accessible name, such as a teacher and a week. */
  labelPrefix?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the classes behind a number. A number without classes is plain content. */
export function FigureButton({
  link: { label, classFilter },
  labelPrefix,
  style,
  children,
}: FigureButtonProps): ReactNode {
  if (classFilter === null) return <View style={style}>{children}</View>;
  return (
    <Touchable
      aria-label={labelPrefix === undefined ? label : `${labelPrefix}, ${label}`}
      onPress={() => router.push({ pathname: '/overview/classes', params: classFilter })}
      style={[styles.button, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { outlineOffset: -3 } });
