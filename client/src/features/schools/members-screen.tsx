import type { Member, MemberDetail } from '@lesson-tracker/domain/schemas/schools';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAccount } from '../../data/session-context';
import { Avatar } from '../../ui/avatar';
import { OnlineButton } from '../../ui/button';
import { TextInput } from '../../ui/form/text-field';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { ListRow, RowPanel } from '../../ui/panel';
import { useConfirm } from '../../ui/prompt';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState, QueryView } from '../../ui/states';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ExpandableList } from '../timetables/expandable-list';
import { ProfileMatches } from '../timetables/profile-matches';
import { JoinCodePanel } from './join-code-panel';
import { MemberDialog } from './member-dialog';
import {
  useMembersQuery,
  useRejectAdminRequestMutation,
  useSetMemberRoleMutation,
  useStaffQuery,
} from './queries';
import { ADMIN_RIGHTS_TEXT } from './roles';
import { SIDEBAR_LAYOUT_WIDTH, SidebarLayout } from './sidebar-layout';

const MIN_SEARCHABLE_MEMBER_COUNT = 12;
const INITIAL_UNJOINED_COUNT = 5;

const ROLE_SECTIONS = [
  { role: 'admin', title: 'Administrators' },
  { role: 'teacher', title: 'Teachers' },
] as const;

function MemberIdentity({ member: { userId, displayName, email, role } }: { member: Member }): ReactNode {
  const isSelf = useAccount().userId === userId;
  return (
    <>
      <Avatar name={displayName} />
      <View style={styles.names}>
        <Text variant="bodyLarge">{isSelf ? `${displayName} (you)` : displayName}</Text>
        <SecondaryText numberOfLines={role === 'admin_pending' ? undefined : 1}>{email}</SecondaryText>
      </View>
    </>
  );
}

function AdminRequestRow({ member }: { member: Member }): ReactNode {
  const approval = useSetMemberRoleMutation();
  const rejection = useRejectAdminRequestMutation();
  const params = { userId: member.userId };
  return (
    <View style={[styles.row, styles.requestRow]}>
      <MemberIdentity member={member} />
      <View style={[layout.wrappingRow, styles.requestActions]}>
        <OnlineButton
          mode="text"
          label="Reject"
          accessibilityLabel={`Reject ${member.displayName}`}
          isPending={rejection.isPending}
          onPress={() => rejection.mutate({ params })}
        />
        <OnlineButton
          mode="contained-tonal"
          label="Approve"
          accessibilityLabel={`Approve ${member.displayName}`}
          isPending={approval.isPending}
          onPress={() => approval.mutate({ params, body: { role: 'admin' } })}
        />
      </View>
    </View>
  );
}

function MemberList({
  members,
  onSelect,
}: {
  members: Member[];
  onSelect: (userId: string) => void;
}): ReactNode {
  const [searchText, setSearchText] = useState('');
  const matches = members.filter(({ displayName, email }) =>
    `${displayName} ${email}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <>
      {(members.length >= MIN_SEARCHABLE_MEMBER_COUNT || searchText !== '') && (
        <TextInput
          label="Search members"
          inputMode="search"
          autoCapitalize="none"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {ROLE_SECTIONS.map(({ role, title }) => {
        const sectionMembers = matches.filter((member) => member.role === role);
        if (sectionMembers.length === 0) return null;
        return (
          <Section key={role} title={`${title} (${sectionMembers.length})`}>
            <RowPanel>
              {sectionMembers.map((member) => (
                <Touchable key={member.userId} onPress={() => onSelect(member.userId)} style={styles.row}>
                  <MemberIdentity member={member} />
                  <Icon name="chevron-right" />
                </Touchable>
              ))}
            </RowPanel>
          </Section>
        );
      })}
      {matches.length === 0 && <EmptyState icon="magnify" title="No member has that name or e-mail." />}
      {members.length === 1 && (
        <EmptyState
          icon="account-multiple-plus-outline"
          title="No one has joined yet."
          hint="Share the join code with your teachers."
        />
      )}
    </>
  );
}

/** The timetable's teachers who have no account. */
function UnjoinedTeachers(): ReactNode {
  const teachers = useStaffQuery().data?.filter(({ status }) => status === 'imported') ?? [];
  if (teachers.length === 0) return null;
  return (
    <Section title={`In the timetable, not joined yet (${teachers.length})`}>
      <ExpandableList
        items={teachers}
        initialCount={INITIAL_UNJOINED_COUNT}
        renderItem={({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            onPress={() => router.push(`/admin/schedule?teacherId=${id}`)}
          />
        )}
      />
    </Section>
  );
}

export function MembersScreen(): ReactNode {
  const query = useMembersQuery();
  const confirmAction = useConfirm();
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedMember = query.data?.find(({ userId }) => userId === selectedUserId);
  const requests = query.data?.filter(({ role }) => role === 'admin_pending') ?? [];

  async function offerReassignment({ displayName, futureClassCount }: MemberDetail): Promise<void> {
    setSelectedUserId(undefined);
    const prompt = {
      title: `Reassign ${formatCount(futureClassCount, 'class', 'classes')}?`,
      message: `The future classes of ${displayName} are now under School, Needs a teacher.`,
      confirmLabel: 'Reassign',
      cancelLabel: 'Later',
    };
    if (futureClassCount > 0 && (await confirmAction(prompt))) router.push('/school/unassigned');
  }

  return (
    <Screen title="Members" maxWidth={SIDEBAR_LAYOUT_WIDTH}>
      <SidebarLayout sidebar={<JoinCodePanel canRegenerate />}>
        {requests.length > 0 && (
          <Section title="Administrator requests">
            <SecondaryText>{ADMIN_RIGHTS_TEXT}</SecondaryText>
            <RowPanel>
              {requests.map((member) => (
                <AdminRequestRow key={member.userId} member={member} />
              ))}
            </RowPanel>
          </Section>
        )}
        <ProfileMatches />
        <QueryView query={query}>
          {(members) => (
            <MemberList
              members={members.filter(({ role }) => role !== 'admin_pending')}
              onSelect={setSelectedUserId}
            />
          )}
        </QueryView>
        <UnjoinedTeachers />
      </SidebarLayout>
      {selectedMember && (
        <MemberDialog
          member={selectedMember}
          onDismiss={() => setSelectedUserId(undefined)}
          onRemoved={(member) => void offerReassignment(member)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: 16,
    paddingHorizontal: 16,
    paddingVertical: 8,
    outlineOffset: -3,
  },
  names: { flex: 1, minWidth: 180 },
  requestRow: { flexWrap: 'wrap', rowGap: 8 },
  requestActions: { marginLeft: 'auto', flexShrink: 1 },
});
