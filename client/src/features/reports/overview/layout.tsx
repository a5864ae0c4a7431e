import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading, SecondaryText } from '../../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useIsWide } from '../../../ui/theme';

interface OverviewSectionProps {
  title: string;
  description: string;
  /** Level 2 starts a part of the screen, and level 3 is a table or chart in it. */
  level?: 2 | 3;
  /** Beside the title, or below it where there is no room. */
  controls?: ReactNode;
  children: ReactNode;
}

export function OverviewSection({
  title,
  description,
  level = 3,
  controls,
  children,
}: OverviewSectionProps): ReactNode {
  return (
    <View style={[layout.tightStack, styles.section]}>
      <View style={[layout.wrappingRow, styles.header]}>
        <View style={styles.titles}>
          <Heading level={level} variant={level === 2 ? 'titleLarge' : 'titleMedium'}>
            {title}
          </Heading>
          <SecondaryText>{description}</SecondaryText>
        </View>
        {controls ? <View style={styles.controls}>{controls}</View> : null}
      </View>
      {children}
    </View>
  );
}

/** Equal columns on a wide screen, and a stack on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isWide = useIsWide();
  return (
    <View style={[layout.stack, isWide && styles.columns]}>
      {Children.map(children, (child) => child && <View style={isWide && layout.fill}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingBottom: 8 },
  header: { minHeight: TOUCH_TARGET_SIZE + 2 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  controls: { maxWidth: '100%' },
  columns: { flexDirection: 'row' },
});
