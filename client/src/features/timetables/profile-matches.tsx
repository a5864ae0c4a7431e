import { DomainError } from '@lesson-tracker/domain/errors';
import {
  mergeOverlapsSchema,
  type ProfileMatch,
  profileMatchSchema,
} from '@lesson-tracker/domain/schemas/profile-matches';
import type { StaffProfile } from '@lesson-tracker/domain/schemas/schools';
import type { ClassOverlap } from '@lesson-tracker/domain/schemas/terms';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { getUserMessage } from '../../data/errors';
import { useDependencies } from '../../dependencies';
import { Button, OnlineButton } from '../../ui/button';
import type { Option } from '../../ui/choices';
import { Dialog } from '../../ui/dialog';
import { FormDialog } from '../../ui/form/containers';
import { SelectField } from '../../ui/form/select-field';
import { useForm } from '../../ui/form/use-form';
import { formatCount } from '../../ui/format';
import { ListRow, RowPanel } from '../../ui/panel';
import { Section } from '../../ui/section';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';
import { formatClassCount } from '../classes/format';
import { useStaffQuery } from '../schools/queries';
import { OverlapList } from './overlap-list';
import { useDismissProfileMatchMutation, useMergeProfilesMutation, useProfileMatchesQuery } from './queries';

const STATUS_LABELS = { imported: 'From the timetable', former: 'Former member', member: undefined };

type BlockedMerge = ProfileMatch & { overlaps: ClassOverlap[] };

interface MergeProps {
  staff: StaffProfile[];
  onOverlaps: (merge: BlockedMerge) => void;
}

function useMerge(onOverlaps: MergeProps['onOverlaps']): {
  isPending: boolean;
  mergeProfiles: (match: ProfileMatch) => Promise<void>;
} {
  const { isPending, mutateAsync } = useMergeProfilesMutation();
  return {
    isPending,
    mergeProfiles: (match) =>
      mutateAsync({ body: match }).catch((error: unknown) => {
        if (!(error instanceof DomainError && error.code === 'class_overlap')) throw error;
        onOverlaps({ ...match, ...mergeOverlapsSchema.parse(error.details) });
      }),
  };
}

function SuggestionRow({ match, staff, onOverlaps }: MergeProps & { match: ProfileMatch }): ReactNode {
  const { toaster } = useDependencies();
  const { isPending, mergeProfiles } = useMerge(onOverlaps);
  const dismissal = useDismissProfileMatchMutation();
  const profile = staff.find(({ id }) => id === match.profileId);
  const member = staff.find(({ id }) => id === match.memberStaffId);
  if (!profile || !member) return null;
  const profileName =
    profile.status === 'former'
      ? `the former member “${profile.displayName}”`
      : `“${profile.displayName}” in the timetable`;
  return (
    <View style={[layout.wrappingRow, layout.padded, styles.suggestion]}>
      <View style={styles.question}>
        <Text variant="bodyLarge">{`Is ${member.displayName} ${profileName}?`}</Text>
        <SecondaryText>They get those classes and plans. This cannot be undone.</SecondaryText>
      </View>
      <OnlineButton
        mode="text"
        label="No"
        accessibilityLabel={`No, ${member.displayName} is someone else`}
        isPending={dismissal.isPending}
        onPress={() => dismissal.mutate({ body: match })}
      />
      <OnlineButton
        mode="contained-tonal"
        label="Confirm"
        accessibilityLabel={`Confirm ${member.displayName} as ${profile.displayName}`}
        isPending={isPending}
        onPress={() =>
          mergeProfiles(match).catch((error: unknown) => toaster.showError(getUserMessage(error)))
        }
      />
    </View>
  );
}

function createOption({ id, displayName, status }: StaffProfile): Option {
  return { value: id, label: displayName, description: STATUS_LABELS[status] };
}

function MatchDialog({ staff, onOverlaps, onDismiss }: MergeProps & { onDismiss: () => void }): ReactNode {
  const { mergeProfiles } = useMerge(onOverlaps);
  const form = useForm({
    initialValues: { profileId: '', memberStaffId: '' },
    schema: profileMatchSchema,
    onSubmit: (match) => mergeProfiles(match).then(onDismiss),
  });
  return (
    <FormDialog title="Match a member" form={form} submitLabel="Confirm match" onDismiss={onDismiss}>
      <SelectField
        form={form}
        name="memberStaffId"
        label="Member"
        options={staff.filter(({ status }) => status === 'member').map(createOption)}
      />
      <SelectField
        form={form}
        name="profileId"
        label="Name on their classes"
        hint="The member gets the classes and plans under this name. This cannot be undone."
        options={staff.filter(({ status }) => status !== 'member').map(createOption)}
      />
    </FormDialog>
  );
}

function OverlapDialog({
  merge: { overlaps, ...match },
  onDismiss,
}: {
  merge: BlockedMerge;
  onDismiss: () => void;
}): ReactNode {
  const { isPending, mutate } = useMergeProfilesMutation();
  const cancelledClassIds = overlaps.map(({ cancelledClass }) => cancelledClass.id);
  return (
    <Dialog
      title="Some classes overlap"
      subtitle={`One teacher cannot have two classes at once. Matching cancels ${formatClassCount(overlaps.length)}; their uploads are kept.`}
      onDismiss={onDismiss}
      actions={
        <>
          <Button mode="text" label="Not now" onPress={onDismiss} />
          <OnlineButton
            mode="contained"
            label="Match anyway"
            isDestructive
            isPending={isPending}
            onPress={() => mutate({ body: { ...match, cancelledClassIds } }, onDismiss)}
          />
        </>
      }
    >
      <OverlapList overlaps={overlaps} />
    </Dialog>
  );
}

/** Lets an administrator give a member the classes of an imported or former profile. */
export function ProfileMatches(): ReactNode {
  const staff = useStaffQuery().data ?? [];
  const matches = useProfileMatchesQuery().data?.items ?? [];
  const [isMatchDialogOpen, setIsMatchDialogOpen] = useState(false);
  const [blockedMerge, setBlockedMerge] = useState<BlockedMerge>();
  if (staff.every(({ status }) => status === 'member')) return null;
  const importedCount = staff.filter(({ status }) => status === 'imported').length;
  return (
    <Section title="Match members to their classes">
      <RowPanel>
        {matches.map((match) => (
          <SuggestionRow key={match.profileId} match={match} staff={staff} onOverlaps={setBlockedMerge} />
        ))}
        <ListRow
          icon="account-switch-outline"
          title="Match a member by hand"
          description={
            importedCount > 0
              ? `${formatCount(importedCount, 'teacher')} in the timetable without an account`
              : 'For someone who left and has joined again'
          }
          onPress={() => setIsMatchDialogOpen(true)}
        />
      </RowPanel>
      {isMatchDialogOpen && (
        <MatchDialog
          staff={staff}
          onOverlaps={setBlockedMerge}
          onDismiss={() => setIsMatchDialogOpen(false)}
        />
      )}
      {blockedMerge && !isMatchDialogOpen && (
        <OverlapDialog merge={blockedMerge} onDismiss={() => setBlockedMerge(undefined)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  suggestion: { justifyContent: 'flex-end' },
  question: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 2 },
});
