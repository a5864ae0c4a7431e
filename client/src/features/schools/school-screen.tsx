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
import { type PageLink, TIMETABLE_LINKS } from './page-links';
import { useMembersQuery, useSchoolQuery } from './queries';
import { ROLE_APPEARANCES } from './roles';
import { SIDEBAR_LAYOUT_WIDTH, SidebarLayout } from './sidebar-layout';

function createMembersLink(members: Member[] | undefined): PageLink {
  const requestCount = members?.filter(({ role }) => role === 'admin_pending').length ?? 0;
  return {
    href: '/school/members',
    icon: 'account-multiple-outline',
    title: 'Members',
    description: members && formatCount(members.length - requestCount, 'person', 'people'),
    children: requestCount > 0 && (
      <StatusChip
        {...ROLE_APPEARANCES.admin_pending}
        label={formatCount(requestCount, 'administrator request')}
      />
    ),
  };
}

export function SchoolScreen(): ReactNode {
  const { schoolName } = useMember();
  const timeZone = useSchoolQuery().data?.timeZone;
  const linksBySection: Record<string, PageLink[]> = {
    People: [
      createMembersLink(useMembersQuery().data),
      {
        href: '/school/unassigned',
        icon: 'account-question-outline',
        title: 'Needs a teacher',
        description: 'Future classes of people who left',
      },
    ],
    Timetable: TIMETABLE_LINKS,
    Settings: [
      {
        href: '/school/deadlines',
        icon: 'alarm',
        title: 'Deadline and reminders',
        description: 'When lesson plans are due',
      },
      {
        href: '/school/details',
        icon: 'earth',
        title: 'Name and time zone',
        description: timeZone && formatTimeZone(timeZone),
      },
    ],
  };
  return (
    <Screen title="School" subtitle={schoolName} navigation="none" maxWidth={SIDEBAR_LAYOUT_WIDTH}>
      <SidebarLayout sidebar={<JoinCodePanel />}>
        {Object.entries(linksBySection).map(([title, links]) => (
          <Section key={title} title={title}>
            <RowPanel>
              {links.map(({ href, ...row }) => (
                <ListRow key={href} {...row} onPress={() => router.push(href)} />
              ))}
            </RowPanel>
          </Section>
        ))}
      </SidebarLayout>
    </Screen>
  );
}
