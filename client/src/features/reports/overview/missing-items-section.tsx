import type { MissingItem, ReportFilter } from '@lesson-tracker/domain/schemas/reports';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Panel } from '../../../ui/panel';
import { Notice } from '../../../ui/status';
import { layout, useAppTheme } from '../../../ui/theme';
import { createCountLink } from '../figures';
import { FigureButton } from './figure-button';
import { OverviewSection } from './layout';
import { Meter } from './meter';
import { useRowLimit } from './row-limit';

/** `missingItems` is in descending order of `classCount`. */
export function MissingItemsSection({
  missingItems,
  filter,
}: {
  missingItems: MissingItem[];
  filter: ReportFilter;
}): ReactNode {
  const { colors } = useAppTheme();
  const { visibleRows, footer } = useRowLimit(missingItems, 5);
  const [firstItem] = missingItems;
  return (
    <OverviewSection
      title="Items most often missing"
      description="By the number of classes that requested them"
    >
      {firstItem === undefined ? (
        <Notice tone="neutral" message="No items were requested." />
      ) : (
        <Panel>
          <View style={styles.items}>
            {visibleRows.map(({ item, classCount }) => {
              const link = createCountLink(item, classCount, { ...filter, figure: 'requested', item });
              return (
                <FigureButton key={item} link={link} style={styles.item}>
                  <View style={layout.row}>
                    <Text variant="bodyMedium" style={layout.fill}>
                      {item}
                    </Text>
                    <Text variant="titleSmall" style={[layout.tabularFigures, { color: colors.primary }]}>
                      {link.text}
                    </Text>
                  </View>
                  <Meter percentage={(100 * classCount) / firstItem.classCount} />
                </FigureButton>
              );
            })}
          </View>
          {footer}
        </Panel>
      )}
    </OverviewSection>
  );
}

const styles = StyleSheet.create({
  items: { paddingTop: 4, paddingBottom: 8 },
  item: { justifyContent: 'center', gap: 4, minHeight: 56, paddingHorizontal: 16, paddingVertical: 8 },
});
