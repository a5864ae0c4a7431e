import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon } from './icon';
import type { StatusAppearance } from './status';
import { layout, MAX_BAR_FONT_SCALE, TOUCH_TARGET_SIZE, useAppTheme } from './theme';
import { Touchable } from './touchable';

interface LinkBannerProps extends StatusAppearance {
  description: string;
  href: string;
}

/** A full-width notice that opens the screen where it can be resolved. */
export function LinkBanner({ label, icon, tone, description, href }: LinkBannerProps): ReactNode {
  const { color, backgroundColor } = useAppTheme().tones[tone];
  return (
    <Touchable onPress={() => router.push(href)} style={[layout.row, styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={20} color={color} />
      <View style={[layout.fill, layout.wrappingRow, styles.text]}>
        <Text variant="labelLarge" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={{ color }}>
          {label}
        </Text>
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={{ color }}>
          {description}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 16, paddingVertical: 4, outlineOffset: -3 },
  text: { rowGap: 0 },
});
