import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { useIsOnline } from '../data/session-context';
import { Icon, type IconName } from './icon';
import { SecondaryText } from './text';
import { CORNER_RADIUS, TOUCH_TARGET_SIZE, useAppTheme } from './theme';
import { Touchable } from './touchable';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  mode?: 'contained' | 'contained-tonal' | 'outlined' | 'text';
  icon?: IconName;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  /** Ignores presses and keeps the look of an enabled `contained` button; see `useDoubleTapGuard`. */
  isGuarded?: boolean;
  /** Disables the button and is shown below it. */
  disabledReason?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** Paper's own spinner is a progress bar without an accessible name. */
function renderSpinner({ color }: { color: string }): ReactNode {
  return <ActivityIndicator aria-hidden color={color} />;
}

export function Button({
  label,
  onPress,
  mode = 'outlined',
  icon,
  accessibilityLabel,
  isDestructive,
  isPending,
  isGuarded,
  disabledReason,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const isDisabled = Boolean(disabledReason) || isPending;
  const colorOverrides = isDestructive
    ? { primary: colors.error, onPrimary: colors.onError }
    : isGuarded && !isDisabled && { surfaceDisabled: colors.primary, onSurfaceDisabled: colors.onPrimary };
  const hasTextReason = mode === 'text' && Boolean(disabledReason);
  return (
    <View style={[styles.container, hasTextReason && styles.textContainer, style]}>
      <PaperButton
        mode={mode}
        icon={isPending ? renderSpinner : icon}
        accessibilityLabel={accessibilityLabel}
        disabled={isDisabled || isGuarded}
        onPress={() => void onPress()}
        theme={colorOverrides ? { colors: colorOverrides } : undefined}
        style={styles.button}
        contentStyle={mode === 'outlined' ? styles.outlinedContent : styles.content}
        labelStyle={mode !== 'text' && (icon || isPending ? styles.labelAfterIcon : styles.label)}
      >
        {label}
      </PaperButton>
      {disabledReason ? (
        <SecondaryText variant="bodySmall" style={hasTextReason ? styles.textReason : styles.reason}>
          {disabledReason}
        </SecondaryText>
      ) : null}
    </View>
  );
}

/** A button for a write that needs the server; offline it is disabled and says why. */
export function OnlineButton({ disabledReason, ...props }: ButtonProps): ReactNode {
  const offlineReason = useIsOnline() ? null : 'Needs a connection';
  return <Button {...props} disabledReason={disabledReason || offlineReason} />;
}

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  color?: string;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: IconButtonProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => void onPress()}
      style={styles.iconButton}
    >
      <Icon name={icon} color={disabled ? colors.onSurfaceDisabled : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, maxWidth: '100%' },
  button: { borderRadius: CORNER_RADIUS },
  content: { minHeight: TOUCH_TARGET_SIZE },
  outlinedContent: { minHeight: TOUCH_TARGET_SIZE - 2 },
  label: { marginHorizontal: 16 },
  labelAfterIcon: { marginRight: 16 },
  reason: { textAlign: 'center' },
  textContainer: { alignSelf: 'center', alignItems: 'flex-start' },
  // A text button has no edge, so its reason aligns with the label and has the label's padding.
  textReason: { margin: 12, marginTop: -16 },
  iconButton: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
