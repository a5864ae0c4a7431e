import { importAnswersSchema } from '@lesson-tracker/domain/schemas/timetable-imports';
import { type ReactNode, useState } from 'react';

import { OptionDialog } from '../../../ui/choices';
import { useForm } from '../../../ui/form/use-form';
import { formatCount } from '../../../ui/format';
import { ListRow } from '../../../ui/panel';
import { QueryView } from '../../../ui/states';
import { StatusChip } from '../../../ui/status';
import { useStaffQuery } from '../../schools/queries';
import { ExpandableList } from '../expandable-list';
import { type StepProps, StepScreen } from './step-screen';

const PROFILE_DESCRIPTIONS = {
  member: 'Member',
  imported: 'From an earlier import',
  former: 'Former member',
};

export function TeachersStep(step: StepProps): ReactNode {
  const staffQuery = useStaffQuery();
  const [editedIndex, setEditedIndex] = useState(-1);
  const form = useForm({
    initialValues: {
      // Suggestions come first, since they are what needs checking.
      teachers: [...step.preview.teachers].sort(
        (first, second) =>
          Number(first.isConfirmed) - Number(second.isConfirmed) ||
          Number(first.assignment === 'new') - Number(second.assignment === 'new'),
      ),
    },
    schema: importAnswersSchema,
    createBody: ({ teachers }) => ({
      teachers: {
        ...step.preview.answers.teachers,
        ...Object.fromEntries(teachers.map(({ name, assignment }) => [name, assignment])),
      },
    }),
    onSubmit: step.onSubmit,
  });
  const editedTeacher = form.values.teachers[editedIndex];
  return (
    <StepScreen
      step={step}
      form={form}
      heading="Who are these teachers?"
      hint="Check the names matched to members. The others get their classes too: you confirm each one on Members when they join."
    >
      <QueryView query={staffQuery}>
        {(staff) => (
          <>
            <ExpandableList
              items={form.values.teachers}
              initialCount={150}
              renderItem={({ name, slotCount, assignment }, index) => {
                const profile = staff.find(({ id }) => id === assignment);
                const isUnlinked =
                  assignment === 'new' || (profile?.status === 'imported' && profile.displayName === name);
                return (
                  <ListRow
                    key={name}
                    title={name}
                    description={formatCount(slotCount, 'period') + (isUnlinked ? ' · Not joined yet' : '')}
                    onPress={() => setEditedIndex(index)}
                  >
                    {assignment === 'excluded' && (
                      <StatusChip tone="neutral" icon="account-off-outline" label="Left out" />
                    )}
                    {profile && !isUnlinked && (
                      <StatusChip
                        tone={profile.status === 'former' ? 'warning' : 'success'}
                        icon="account-check-outline"
                        label={`${PROFILE_DESCRIPTIONS[profile.status]}: ${profile.displayName}`}
                      />
                    )}
                  </ListRow>
                );
              }}
            />
            {editedTeacher && (
              <OptionDialog
                label={`Who is “${editedTeacher.name}”?`}
                options={[
                  { value: 'new', label: 'Not joined yet' },
                  { value: 'excluded', label: 'Leave out their lessons' },
                  ...staff.map(({ id, displayName, status }) => ({
                    value: id,
                    label: displayName,
                    description: PROFILE_DESCRIPTIONS[status],
                  })),
                ]}
                value={editedTeacher.assignment}
                onChange={(value) => void form.setFieldValue(`teachers.${editedIndex}.assignment`, value)}
                onDismiss={() => setEditedIndex(-1)}
              />
            )}
          </>
        )}
      </QueryView>
    </StepScreen>
  );
}
