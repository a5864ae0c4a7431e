import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMember } from '../../data/session-context';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { CalendarFeedDialog } from './calendar-feed-dialog';
import { Calendar } from './calendar/calendar';
import { useCalendarState } from './calendar/use-calendar-state';
import { ToDoList } from './to-do-list';

const SIDE_PANEL_MIN_WINDOW_WIDTH = 1240;

export function TeacherHomeScreen(): ReactNode {
  const { colors } = useAppTheme();
  const { staffId, role, schoolName } = useMember();
  const isWide = useIsWide();
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_MIN_WINDOW_WIDTH;
  const state = useCalendarState();
  const [isFeedDialogOpen, setIsFeedDialogOpen] = useState(false);
  return (
    <Screen
      title={role === 'admin' ? 'My classes' : 'Schedule'}
      subtitle={schoolName}
      navigation={role === 'admin' && !isWide ? 'back' : 'none'}
      isScrollable={false}
      actions={[
        { icon: 'magnify', label: 'Search plans', onPress: () => router.push('/search') },
        {
          icon: 'calendar-sync-outline',
          label: 'Add to my calendar',
          onPress: () => setIsFeedDialogOpen(true),
        },
      ]}
    >
      <View style={[layout.fill, hasSidePanel && styles.columns]}>
        {hasSidePanel && (
          <ScrollView style={[styles.sidePanel, { borderColor: colors.outlineVariant }]}>
            <ToDoList now={state.now} collapsedRowCount={14} />
          </ScrollView>
        )}
        <Calendar
          state={state}
          teacherId={staffId}
          header={
            !hasSidePanel && <ToDoList now={state.now} collapsedRowCount={state.view === 'month' ? 0 : 4} />
          }
          emptyState={
            <EmptyState
              icon="calendar-blank-outline"
              title="No classes scheduled yet."
              hint="Your classes appear here as soon as an administrator adds them."
            />
          }
        />
      </View>
      {isFeedDialogOpen && <CalendarFeedDialog onDismiss={() => setIsFeedDialogOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: 320, borderRightWidth: 1 },
});
