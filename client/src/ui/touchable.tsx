import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useAppTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** react-native-web handles Space only for the `button` role, not for a checkbox, radio button or tab. */
function getSpaceKeyProps({ role = 'button', disabled, onPress }: PressableProps): object | null {
  if (Platform.OS !== 'web' || role === 'button' || disabled) return null;
  return {
    onKeyDown(event: GestureResponderEvent & Pick<KeyboardEvent, 'key' | 'repeat'>) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress?.(event);
    },
  };
}

/** A pressable area with Material's hover and press overlay. Unlike Paper's, it passes `aria-*` to the web. */
export function Touchable({ style, children, ...props }: TouchableProps): ReactNode {
  const overlayStyle = {
    backgroundColor: useAppTheme().colors.onSurface,
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };
  return (
    <Pressable role="button" {...props} {...getSpaceKeyProps(props)} style={style}>
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && !props.disabled && (
            <View style={[styles.overlay, overlayStyle, { opacity: pressed ? 0.14 : 0.05 }]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
