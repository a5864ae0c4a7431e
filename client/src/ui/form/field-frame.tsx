import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '../icon';
import { SecondaryText } from '../text';
import { CORNER_RADIUS, layout, TOUCH_TARGET_SIZE, useAppTheme } from '../theme';
import { Touchable } from '../touchable';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows a label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  style,
  children,
  footer,
}: FieldFrameProps & { children: ReactNode; footer?: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, style]}>
      <SecondaryText variant="labelLarge">{label}</SecondaryText>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="bodySmall" style={{ color: colors.error }}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && <SecondaryText variant="bodySmall">{hint}</SecondaryText>}
      {footer}
    </View>
  );
}

/** A field that shows `text` and opens a picker. */
export function PickerField({
  text,
  icon,
  onPress,
  ...frameProps
}: FieldFrameProps & { text: string | undefined; icon: IconName; onPress: () => void }): ReactNode {
  const { colors } = useAppTheme();
  const borderColor = frameProps.error === undefined ? colors.outline : colors.error;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}: ${text ?? 'Choose'}`}
        onPress={onPress}
        style={[layout.row, styles.picker, { borderColor, backgroundColor: colors.surface }]}
      >
        <Text
          variant="bodyLarge"
          style={[layout.fill, text === undefined && { color: colors.onSurfaceVariant }]}
        >
          {text ?? 'Choose'}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  picker: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 16,
    paddingRight: 8,
    borderWidth: 1,
    borderRadius: CORNER_RADIUS,
  },
});
