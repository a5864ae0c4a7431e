import type { Member } from '@lesson-tracker/domain/schemas/schools';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMember } from '../../data/session-context';
import { formatCount } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { StatusChip } from '../../ui/status';
import { formatTimeZone } from './format';
import { JoinCodePanel } from './join-code-panel';
import { useMembersQuery, useSchoolQuery } from './queries';
import { ROLE_APPEARANCES } from './roles';
import { SIDEBAR_LAYOUT_WIDTH, SidebarLayout } from './sidebar-layout';

function MembersRow({ members }: { members: Member[] | undefined }): ReactNode {
  const requestCount = members?.filter(({ role }) => role === 'admin_pending').length ?? 0;
  return (
    <ListRow
      icon="account-multiple-outline"
      title="Members"
      description={members && formatCount(members.length - requestCount, 'person', 'people')}
      onPress={() => router.push('/school/members')}
    >
      {requestCount > 0 && (
        <StatusChip
          {...ROLE_APPEARANCES.admin_pending}
          label={formatCount(requestCount, 'administrator request')}
        />
      )}
    </ListRow>
  );
}

export function SchoolScreen(): ReactNode {
  const { schoolName } = useMember();
  const timeZone = useSchoolQuery().data?.timeZone;
  const members = useMembersQuery().data;
  return (
    <Screen title="School" subtitle={schoolName} navigation="none" maxWidth={SIDEBAR_LAYOUT_WIDTH}>
      <SidebarLayout sidebar={<JoinCodePanel />}>
        <Section title="People">
          <RowPanel>
            <MembersRow members={members} />
            <ListRow
              icon="account-question-outline"
              title="Needs a teacher"
              description="Future classes of people who left"
              onPress={() => router.push('/school/unassigned')}
            />
          </RowPanel>
        </Section>
        <Section title="Timetable">
          <RowPanel>
            <ListRow
              icon="table-arrow-left"
              title="Import timetable"
              description="A term's classes from a file"
              onPress={() => router.push('/school/timetable')}
            />
            <ListRow
              icon="calendar-range-outline"
              title="Terms and holidays"
              description="When the school is open"
              onPress={() => router.push('/school/terms')}
            />
          </RowPanel>
        </Section>
        <Section title="Settings">
          <RowPanel>
            <ListRow
              icon="alarm"
              title="Deadline and reminders"
              description="When lesson plans are due"
              onPress={() => router.push('/school/deadlines')}
            />
            <ListRow
              icon="earth"
              title="Name and time zone"
              description={timeZone && formatTimeZone(timeZone)}
              onPress={() => router.push('/school/details')}
            />
          </RowPanel>
        </Section>
      </SidebarLayout>
    </Screen>
  );
}
