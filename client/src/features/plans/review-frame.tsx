import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, type IconButtonProps } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Heading, SecondaryText } from '../../ui/text';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';

interface ReviewFrameProps {
  title: string;
  subtitle?: string;
  actions?: IconButtonProps[];
  /** Shown beside the title on a wide screen and below it on a phone. */
  summary?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** Plan Review is a pane beside the queue on a wide screen, and the whole screen on a phone. */
export function ReviewFrame({ summary, children, ...props }: ReviewFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const barColors = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  if (!useIsWide()) {
    return (
      <Screen {...props} isScrollable={false}>
        {summary ? <View style={[styles.summary, barColors]}>{summary}</View> : null}
        {children}
      </Screen>
    );
  }
  const { title, subtitle, actions, footer } = props;
  return (
    <View style={layout.fill}>
      <View style={[styles.header, barColors]}>
        <View style={styles.title}>
          <Heading numberOfLines={2}>{title}</Heading>
          {subtitle !== undefined && <SecondaryText numberOfLines={1}>{subtitle}</SecondaryText>}
        </View>
        {summary}
        {actions?.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </View>
      <View style={layout.fill}>{children}</View>
      {footer ? <View style={[styles.footer, barColors]}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { borderBottomWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 57,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderBottomWidth: 1,
  },
  title: { flex: 1, minWidth: 120 },
  footer: { gap: 8, paddingHorizontal: 16, paddingVertical: 8, borderTopWidth: 1 },
});
