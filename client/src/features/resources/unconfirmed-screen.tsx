import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { UnconfirmedPeriod } from '@lesson-tracker/domain/schemas/resource-queue';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMember } from '../../data/session-context';
import { type Option, SegmentedControl } from '../../ui/choices';
import { formatCount } from '../../ui/format';
import { PagedList } from '../../ui/paged-list';
import { ListRow, Panel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { formatClassName, formatClassTime } from '../classes/format';
import { RemindButton } from '../reports/overview/remind-button';
import { useUnconfirmedClassesQuery } from './queries';
import { UNCONFIRMED_APPEARANCE } from './resource-badge';

const MAX_WIDTH = 640;

const PERIOD_OPTIONS: Option<UnconfirmedPeriod>[] = [
  { value: 'upcoming', label: 'Within 24 h' },
  { value: 'ended', label: 'Ended' },
];

export function UnconfirmedScreen(): ReactNode {
  const period = useLocalSearchParams<{ period?: string }>().period === 'ended' ? 'ended' : 'upcoming';
  const query = useUnconfirmedClassesQuery(period);
  const { staffId } = useMember();
  const teacherIds = [...new Set(query.data?.map(getTeachingStaffId))].filter((id) => id !== staffId);
  const footer = teacherIds.length > 0 && (
    <RemindButton
      mode="contained"
      label={`Remind ${query.hasNextPage ? 'the first ' : ''}${formatCount(teacherIds.length, 'teacher')}`}
      teacherIds={teacherIds}
    />
  );
  return (
    <Screen title={UNCONFIRMED_APPEARANCE.label} isScrollable={false} maxWidth={MAX_WIDTH} footer={footer}>
      <View style={styles.content}>
        <SegmentedControl
          label="Classes"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(value) => router.setParams({ period: value })}
        />
        <Panel style={styles.list}>
          <PagedList
            query={query}
            emptyState={
              <EmptyState
                icon="package-variant-closed-check"
                title="Nothing waiting."
                hint="These classes are all confirmed."
              />
            }
            renderItem={({ item }) => (
              <ListRow
                title={formatClassName(item)}
                description={[item.substituteTeacherName ?? item.teacherName, item.room]
                  .filter(Boolean)
                  .join(' · ')}
                onPress={() => router.push(`/classes/${item.id}`)}
              >
                <SecondaryText style={layout.tabularFigures}>{formatClassTime(item)}</SecondaryText>
              </ListRow>
            )}
          />
        </Panel>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH, gap: 16, padding: 16 },
  list: { flexShrink: 1 },
});
