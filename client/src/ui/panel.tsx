import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider, Text } from 'react-native-paper';

import { Icon, type IconName } from './icon';
import { SecondaryText } from './text';
import { CORNER_RADIUS, layout, useAppTheme } from './theme';
import { Touchable } from './touchable';

/** A bordered surface. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      {...props}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    />
  );
}

/** A panel whose children are separated by hairlines. */
export function RowPanel({ children }: { children: ReactNode }): ReactNode {
  return (
    <Panel>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface ListRowProps {
  title: string;
  /** `titleMedium` is for a class or another item of work. */
  titleVariant?: 'bodyLarge' | 'titleMedium';
  description?: string | null;
  icon?: IconName;
  /** Shown at the end of the row. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  /** Shown below the description. */
  children?: ReactNode;
  isSelected?: boolean;
  onPress?: () => unknown;
}

export function ListRow({
  title,
  titleVariant = 'bodyLarge',
  description,
  icon,
  trailing,
  children,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const { colors } = useAppTheme();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={[layout.fill, styles.rowText]}>
        <Text variant={titleVariant}>{title}</Text>
        {description ? <SecondaryText>{description}</SecondaryText> : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-current={isSelected}
      onPress={() => void onPress()}
      style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: CORNER_RADIUS, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  rowText: { gap: 2 },
});
