import { idSchema } from '@lesson-tracker/domain/schemas/common';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../ui/button';
import { FilterButton } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { formatDateValue } from '../../ui/form/date-time-value';
import { LinkBanner } from '../../ui/link-banner';
import { ListRow, RowPanel } from '../../ui/panel';
import { EmptyState } from '../../ui/states';
import { layout, useAppTheme, useIsWide } from '../../ui/theme';
import { JoinCodePanel } from '../schools/join-code-panel';
import { type PageLink, TIMETABLE_LINKS } from '../schools/page-links';
import { useStaffQuery } from '../schools/queries';
import { AdminHome } from '../shell/admin-home';
import { Calendar } from './calendar/calendar';
import { useCalendarState } from './calendar/use-calendar-state';
import { formatClassCount } from './format';
import { useVacanciesQuery } from './staffing/queries';
import { createStaffOption } from './staffing/staff-options';

const BULK_CHANGE_LINK: PageLink = {
  href: '/classes/bulk',
  icon: 'account-switch-outline',
  title: 'Cancel or reassign',
  description: "A teacher's classes between two dates",
};

function VacancyNotice(): ReactNode {
  const classCount = useVacanciesQuery().data?.reduce((sum, vacancy) => sum + vacancy.classCount, 0);
  if (!classCount) return null;
  return (
    <LinkBanner
      tone="warning"
      icon="account-alert-outline"
      label="Needs a teacher"
      description={formatClassCount(classCount)}
      href="/school/unassigned"
    />
  );
}

/** `selection` prefills the forms that the actions open. */
function ScheduleActions({ selection }: { selection: Record<string, string> }): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);
  return (
    <>
      <Button icon="dots-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
      <Button
        mode="contained"
        icon="plus"
        label="New class"
        onPress={() => router.push({ pathname: '/classes/new', params: selection })}
        style={styles.mainAction}
      />
      {isMenuOpen && (
        <Dialog
          title="Change the schedule"
          onDismiss={closeMenu}
          actions={<Button mode="text" label="Close" onPress={closeMenu} />}
        >
          <RowPanel>
            {[BULK_CHANGE_LINK, ...TIMETABLE_LINKS].map(({ href, ...row }) => (
              <ListRow
                key={href}
                {...row}
                onPress={() => {
                  closeMenu();
                  router.push({
                    pathname: href,
                    params: href === BULK_CHANGE_LINK.href ? selection : undefined,
                  });
                }}
              />
            ))}
          </RowPanel>
        </Dialog>
      )}
    </>
  );
}

function EmptySchedule({ isFiltered }: { isFiltered: boolean }): ReactNode {
  return (
    <View style={styles.emptySchedule}>
      {!isFiltered && <JoinCodePanel />}
      <EmptyState
        icon="calendar-blank-outline"
        title="Nothing waiting."
        hint="No classes scheduled yet. Import the school's timetable, or add a class."
        action={
          <Button
            icon="table-arrow-down"
            label="Import timetable"
            onPress={() => router.push('/school/timetable')}
          />
        }
      />
    </View>
  );
}

export function AdminScheduleScreen(): ReactNode {
  const { colors } = useAppTheme();
  const isWide = useIsWide();
  const state = useCalendarState();
  const teacherId = idSchema.safeParse(useLocalSearchParams().teacherId).data;
  const staffOptions = useStaffQuery().data?.map(createStaffOption) ?? [];
  const actions = (
    <ScheduleActions selection={{ date: formatDateValue(state.date), ...(teacherId && { teacherId }) }} />
  );
  return (
    <AdminHome tab="schedule">
      <Calendar
        state={state}
        teacherId={teacherId}
        header={<VacancyNotice />}
        emptyState={<EmptySchedule isFiltered={teacherId !== undefined} />}
        controls={
          <>
            <FilterButton
              label="Teacher"
              options={[{ value: '', label: 'All teachers' }, ...staffOptions]}
              value={teacherId ?? ''}
              onChange={(value) => router.setParams({ teacherId: value || undefined })}
            />
            {isWide && actions}
          </>
        }
      />
      {!isWide && (
        <View
          style={[
            layout.wrappingRow,
            styles.footer,
            { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          ]}
        >
          {actions}
        </View>
      )}
    </AdminHome>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 1 },
  emptySchedule: { alignSelf: 'center', width: '100%', maxWidth: 560, padding: 16 },
  footer: { paddingHorizontal: 16, paddingVertical: 8, borderTopWidth: 1 },
});
