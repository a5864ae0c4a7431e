import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsOnline } from '../data/session-context';
import { Button, IconButton, type IconButtonProps } from './button';
import { DocumentTitle } from './document-title';
import { Icon } from './icon';
import { navigateBack } from './navigation';
import { Notice } from './status';
import { Heading } from './text';
import { layout, MAX_BAR_FONT_SCALE, useAppTheme, useIsWide } from './theme';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** The control before the title. A destination of the navigation bar has none. */
  navigation?: 'back' | 'close' | 'none';
  /** Icon buttons on a phone and labelled buttons on a wide screen. */
  actions?: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>[];
  /** False when the content scrolls by itself; it then has no padding and no maximum width. */
  isScrollable?: boolean;
  maxWidth?: number;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Shown above the footer. */
  errorMessage?: string;
  children: ReactNode;
}

function ScreenHeader({ title, subtitle, navigation = 'back', actions = [] }: ScreenProps): ReactNode {
  const { colors, frame } = useAppTheme();
  const isWide = useIsWide();
  const { backgroundColor, color, secondaryColor } = isWide
    ? { backgroundColor: colors.surface, color: colors.onSurface, secondaryColor: colors.onSurfaceVariant }
    : frame;
  return (
    <View
      style={[
        styles.header,
        isWide && styles.wideHeader,
        { backgroundColor, borderColor: colors.outlineVariant },
      ]}
    >
      {navigation === 'back' && (
        <IconButton icon="arrow-left" label="Back" color={color} onPress={navigateBack} />
      )}
      {navigation === 'close' && (
        <IconButton icon="close" label="Close" color={color} onPress={navigateBack} />
      )}
      <View style={[layout.fill, navigation === 'none' && styles.leadingTitle]}>
        <Heading level={1} numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={{ color }}>
          {title}
        </Heading>
        {subtitle !== undefined && (
          <Text
            variant="bodySmall"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={{ color: secondaryColor }}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map((action) =>
        isWide ? (
          <Button key={action.label} mode="text" {...action} />
        ) : (
          <IconButton key={action.label} color={color} {...action} />
        ),
      )}
    </View>
  );
}

function OfflineBanner(): ReactNode {
  const { color, backgroundColor } = useAppTheme().tones.neutral;
  if (useIsOnline()) return null;
  return (
    <View role="status" style={[layout.wrappingRow, styles.banner, { backgroundColor }]}>
      <Icon name="cloud-off-outline" size={18} color={color} />
      <Text variant="labelLarge" style={{ color }}>
        Offline
      </Text>
      <Text variant="bodySmall" style={{ color }}>
        Showing what is saved on this device
      </Text>
    </View>
  );
}

export function Screen(props: ScreenProps): ReactNode {
  const { isScrollable = true, maxWidth = 800, footer, errorMessage, children } = props;
  const { colors } = useAppTheme();
  return (
    <View style={[layout.fill, { backgroundColor: colors.background }]}>
      <DocumentTitle title={props.title} />
      <ScreenHeader {...props} />
      <OfflineBanner />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { maxWidth }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
        >
          <View style={[styles.footerContent, { maxWidth }]}>
            {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
            {footer}
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 56, padding: 4 },
  wideHeader: { minHeight: 64, paddingRight: 16, borderBottomWidth: 1 },
  leadingTitle: { paddingLeft: 12 },
  banner: { paddingHorizontal: 16, paddingVertical: 8 },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', gap: 16, padding: 16 },
  footer: { borderTopWidth: 1 },
  footerContent: { alignSelf: 'center', width: '100%', gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
});
