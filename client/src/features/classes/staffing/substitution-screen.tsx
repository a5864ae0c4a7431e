import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { substitutionBodySchema } from '@lesson-tracker/domain/schemas/staffing';
import { type ReactNode, useState } from 'react';

import { RadioGroup, SegmentedControl } from '../../../ui/choices';
import { FormScreen } from '../../../ui/form/containers';
import { FieldFrame } from '../../../ui/form/field-frame';
import { TextInput } from '../../../ui/form/text-field';
import { useForm } from '../../../ui/form/use-form';
import { formatDay, formatTimeRange } from '../../../ui/format';
import { navigateBack } from '../../../ui/navigation';
import { ListRow, Panel, RowPanel } from '../../../ui/panel';
import { QueryView } from '../../../ui/states';
import { Notice } from '../../../ui/status';
import { getPeriod } from '../calendar/period';
import { ClassLoader } from '../class-loader';
import { formatClassName, joinDetails } from '../format';
import { useClassesQuery, useScheduleMutation } from '../queries';
import { useFreeStaffQuery } from './queries';
import { canAssignSubstitute, createSubstituteOptions } from './substitute-options';

const TITLE = 'Cover';
const NO_SUBSTITUTE = 'none';
const MIN_SEARCHABLE_TEACHER_COUNT = 12;

const SCOPE_OPTIONS = [
  { value: 'class', label: 'This class' },
  { value: 'day', label: 'Whole day' },
];

/** Returns the classes on the day of `classSession` that have its teacher and substitute and can still change. */
function selectCoverableClasses(classSession: ClassSession, dayClasses: ClassSession[]): ClassSession[] {
  return dayClasses.filter(
    (other) =>
      other.teacherId === classSession.teacherId &&
      getTeachingStaffId(other) === getTeachingStaffId(classSession) &&
      canAssignSubstitute(other),
  );
}

function formatEmptyMessage(freeTeacherCount: number, classCount: number): string {
  if (freeTeacherCount > 0) return 'Nobody with that name is free.';
  return classCount > 1
    ? 'Nobody is free for all of these. Arrange cover one class at a time.'
    : 'Nobody else is free at this time.';
}

function SubstitutionForm({ classSession }: { classSession: ClassSession }): ReactNode {
  const { teacherName, substituteTeacherId, startAt } = classSession;
  const { mutateAsync } = useScheduleMutation('setSubstitute');
  const [scope, setScope] = useState('class');
  const [searchText, setSearchText] = useState('');
  const { from, to } = getPeriod('day', new Date(startAt));
  const dayQuery = useClassesQuery({ from, to });
  const dayClasses = dayQuery.data ?? [];
  const coverableClasses = selectCoverableClasses(classSession, dayClasses);
  const classes = scope === 'day' && coverableClasses.length > 1 ? coverableClasses : [classSession];
  const classIds = classes.map(({ id }) => id);
  const freeStaffQuery = useFreeStaffQuery(classIds);
  const options = [
    ...(substituteTeacherId
      ? [{ value: NO_SUBSTITUTE, label: 'End cover', description: `${teacherName} teaches` }]
      : []),
    ...createSubstituteOptions(freeStaffQuery.data ?? [], classes, dayClasses),
  ];
  const form = useForm({
    initialValues: { substituteTeacherId: substituteTeacherId ?? '' },
    schema: substitutionBodySchema,
    createBody: ({ substituteTeacherId: choice }) => ({
      classIds,
      substituteTeacherId: choice === NO_SUBSTITUTE ? null : choice,
    }),
    onSubmit: (body) => mutateAsync({ body }).then(navigateBack),
  });
  const listedOptions = options.filter(
    ({ value, label }) =>
      value === form.values.substituteTeacherId ||
      label.toLowerCase().includes(searchText.trim().toLowerCase()),
  );

  return (
    <FormScreen
      title={TITLE}
      subtitle={`For ${teacherName}, ${formatDay(startAt)}`}
      form={form}
      submitLabel="Save"
      disabledReason={
        options.some(({ value }) => value === form.values.substituteTeacherId) ? null : 'Choose a teacher'
      }
    >
      {coverableClasses.length > 1 && (
        <SegmentedControl
          label="Classes to cover"
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      )}
      <RowPanel>
        {classes.map((covered) => (
          <ListRow
            key={covered.id}
            title={formatClassName(covered)}
            description={joinDetails(formatTimeRange(covered), covered.room)}
          />
        ))}
      </RowPanel>
      {(options.length >= MIN_SEARCHABLE_TEACHER_COUNT || searchText !== '') && (
        <TextInput
          label="Search teachers"
          inputMode="search"
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <FieldFrame label="Teachers who are free" hint="They see the plan and send the evidence.">
        <QueryView<unknown> query={dayQuery.data ? freeStaffQuery : dayQuery}>
          {() =>
            listedOptions.length === 0 ? (
              <Notice tone="warning" message={formatEmptyMessage(options.length, classes.length)} />
            ) : (
              <Panel>
                <RadioGroup
                  label="Teachers who are free"
                  options={listedOptions}
                  value={form.values.substituteTeacherId}
                  onChange={(value) => void form.setFieldValue('substituteTeacherId', value)}
                />
              </Panel>
            )
          }
        </QueryView>
      </FieldFrame>
    </FormScreen>
  );
}

export function SubstitutionScreen(): ReactNode {
  return (
    <ClassLoader title={TITLE}>
      {(classDetail) => <SubstitutionForm classSession={classDetail} />}
    </ClassLoader>
  );
}
