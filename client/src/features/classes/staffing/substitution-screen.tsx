import { getTeachingStaffId } from '@lesson-tracker/domain/rules/classes';
import { hasEvidence } from '@lesson-tracker/domain/rules/evidence';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { substitutionBodySchema } from '@lesson-tracker/domain/schemas/staffing';
import { type ReactNode, useState } from 'react';

import { RadioGroup, SegmentedControl } from '../../../ui/choices';
import { FormScreen } from '../../../ui/form/containers';
import { FieldFrame } from '../../../ui/form/field-frame';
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

const TITLE = 'Cover';
const NO_SUBSTITUTE = 'none';

const SCOPE_OPTIONS = [
  { value: 'class', label: 'This class' },
  { value: 'day', label: 'Whole day' },
];

/** Returns the classes on the day of `classSession` that have its teacher and substitute and can still change. */
function useDayClasses(classSession: ClassSession): ClassSession[] {
  const { teacherId, startAt } = classSession;
  const { from, to } = getPeriod('day', new Date(startAt));
  return (useClassesQuery({ from, to, teacherId }).data ?? []).filter(
    (other) =>
      other.teacherId === teacherId &&
      getTeachingStaffId(other) === getTeachingStaffId(classSession) &&
      !other.cancelled &&
      !hasEvidence(other),
  );
}

function SubstitutionForm({ classSession }: { classSession: ClassSession }): ReactNode {
  const { teacherName, substituteTeacherId, startAt } = classSession;
  const { mutateAsync } = useScheduleMutation('setSubstitute');
  const [scope, setScope] = useState('class');
  const dayClasses = useDayClasses(classSession);
  const classes = scope === 'day' && dayClasses.length > 1 ? dayClasses : [classSession];
  const classIds = classes.map(({ id }) => id);
  const freeStaffQuery = useFreeStaffQuery(classIds);
  const options = [
    ...(substituteTeacherId
      ? [{ value: NO_SUBSTITUTE, label: 'End cover', description: `${teacherName} teaches` }]
      : []),
    ...(freeStaffQuery.data ?? []).map(({ id, displayName }) => ({ value: id, label: displayName })),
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
      {dayClasses.length > 1 && (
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
      <FieldFrame label="Teachers who are free" hint="They see the plan and send the evidence.">
        <QueryView query={freeStaffQuery}>
          {() =>
            options.length === 0 ? (
              <Notice
                tone="warning"
                message={
                  classes.length > 1
                    ? 'Nobody is free for all of these. Arrange cover one class at a time.'
                    : 'Nobody else is free at this time.'
                }
              />
            ) : (
              <Panel>
                <RadioGroup
                  label="Teachers who are free"
                  options={options}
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
