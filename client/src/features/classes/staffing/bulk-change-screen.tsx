import { type BulkResult, idSchema, timestampSchema } from '@lesson-tracker/domain/schemas/common';
import {
  classSelectionSchema,
  type Course,
  reassignmentBodySchema,
  type SelectionAction,
} from '@lesson-tracker/domain/schemas/staffing';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNow } from '../../../data/use-now';
import { useDependencies } from '../../../dependencies';
import { Checkbox, type Option, SegmentedControl } from '../../../ui/choices';
import { FormScreen } from '../../../ui/form/containers';
import { DateTimeField } from '../../../ui/form/date-time-field';
import { formatDateValue } from '../../../ui/form/date-time-value';
import { FieldFrame } from '../../../ui/form/field-frame';
import { SelectField } from '../../../ui/form/select-field';
import { useForm } from '../../../ui/form/use-form';
import { navigateBack } from '../../../ui/navigation';
import { RowPanel } from '../../../ui/panel';
import { useConfirm } from '../../../ui/prompt';
import { QueryView } from '../../../ui/states';
import { Notice } from '../../../ui/status';
import { useStaffQuery } from '../../schools/queries';
import { getPeriod, parseDateParameter } from '../calendar/period';
import { formatClassCount, formatClassName } from '../format';
import { useScheduleMutation } from '../queries';
import { useCourseCountsQuery } from './queries';
import { createStaffOption } from './staff-options';

const MAX_LISTED_FAILURE_COUNT = 5;

const ACTION_OPTIONS: Option<SelectionAction>[] = [
  { value: 'reassign', label: 'Reassign' },
  { value: 'cancel', label: 'Cancel classes' },
];

interface RangeValues {
  teacherId: string;
  /** The first and last day, as YYYY-MM-DD. */
  from: string;
  to: string;
  isOpenEnded: boolean;
}

/** On the day of `earliestStartAt`, the range begins at that time. */
function createRange(
  values: RangeValues,
  earliestStartAt: string | undefined,
): { teacherId: string; from: string; to?: string } {
  const [firstDay, lastDay] = [values.from, values.to]
    .map(parseDateParameter)
    .map((date) => date && getPeriod('day', date));
  const isEarliestDay = earliestStartAt !== undefined && formatDateValue(earliestStartAt) === values.from;
  return {
    teacherId: values.teacherId,
    from: isEarliestDay ? earliestStartAt : (firstDay?.from ?? ''),
    to: values.isOpenEnded ? undefined : (lastDay?.to ?? ''),
  };
}

function getCourseKey({ subject, group }: Course): string {
  return JSON.stringify([subject, group]);
}

function formatFailures(failures: BulkResult['failures']): string {
  const messages = [...new Set(failures.map(({ message }) => message))];
  const omittedCount = messages.length - MAX_LISTED_FAILURE_COUNT;
  return [
    ...messages.slice(0, MAX_LISTED_FAILURE_COUNT),
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ].join('\n\n');
}

/** Cancels or reassigns a teacher's classes. The `from` parameter selects all classes from that time on. */
export function BulkChangeScreen(): ReactNode {
  const parameters = useLocalSearchParams();
  const { toaster } = useDependencies();
  const confirmAction = useConfirm();
  const now = useNow();
  const staff = useStaffQuery().data ?? [];
  const cancellation = useScheduleMutation('cancelTeacherClasses');
  const reassignment = useScheduleMutation('reassignTeacherClasses');
  const [action, setAction] = useState<SelectionAction>('reassign');
  const [exclusionsByCourse, setExclusionsByCourse] = useState<Record<string, boolean>>({});
  const earliestStartAt = timestampSchema.safeParse(parameters.from).data;
  const initialDay = formatDateValue(earliestStartAt ?? parseDateParameter(parameters.date) ?? now);
  const isCancelling = action === 'cancel';

  const form = useForm({
    initialValues: {
      teacherId: idSchema.safeParse(parameters.teacherId).data ?? '',
      from: initialDay,
      to: initialDay,
      isOpenEnded: earliestStartAt !== undefined,
      newTeacherId: '',
    },
    schema: isCancelling ? classSelectionSchema : reassignmentBodySchema,
    createBody: (values) => ({ ...createRange(values, earliestStartAt), newTeacherId: values.newTeacherId }),
    onSubmit: (_body, { newTeacherId }) => applyChange(newTeacherId),
  });
  const range = createRange(form.values, earliestStartAt);
  const isRangeValid = classSelectionSchema.safeParse(range).success;
  const countsQuery = useCourseCountsQuery({ ...range, action }, isRangeValid);
  const courses = countsQuery.data?.filter((course) => !exclusionsByCourse[getCourseKey(course)]) ?? [];
  const classCount = courses.reduce((sum, course) => sum + course.classCount, 0);

  async function applyChange(newTeacherId: string): Promise<void> {
    const { appliedIds, failures } = await (isCancelling
      ? cancellation.mutateAsync({ body: { ...range, courses } })
      : reassignment.mutateAsync({ body: { ...range, courses, newTeacherId } }));
    const summary = `${formatClassCount(appliedIds.length)} ${isCancelling ? 'cancelled' : 'reassigned'}`;
    if (failures.length === 0) toaster.showSuccess(summary);
    else {
      const prompt = {
        title: `${summary}, ${failures.length} left`,
        message: formatFailures(failures),
        confirmLabel: 'Choose another teacher',
        cancelLabel: 'Done',
      };
      if (await confirmAction(prompt)) return;
    }
    navigateBack();
  }

  return (
    <FormScreen
      title="Cancel or reassign"
      form={form}
      submitLabel={`${isCancelling ? 'Cancel' : 'Reassign'} ${classCount > 0 ? formatClassCount(classCount) : 'classes'}`}
      isDestructive={isCancelling}
      disabledReason={isRangeValid && classCount === 0 ? 'No classes selected' : null}
    >
      <SegmentedControl label="Action" options={ACTION_OPTIONS} value={action} onChange={setAction} />
      <SelectField form={form} name="teacherId" label="Teacher" options={staff.map(createStaffOption)} />
      {!isCancelling && (
        <SelectField
          form={form}
          name="newTeacherId"
          label="New teacher"
          hint="They take over the plans and confirm the resources again."
          options={staff
            .filter(({ id, status }) => status !== 'former' && id !== range.teacherId)
            .map(createStaffOption)}
        />
      )}
      <View>
        <View style={styles.dates}>
          <DateTimeField form={form} name="from" mode="date" label="First day" style={styles.date} />
          {!form.values.isOpenEnded && (
            <DateTimeField form={form} name="to" mode="date" label="Last day" style={styles.date} />
          )}
        </View>
        <Checkbox
          label="All later classes"
          isChecked={form.values.isOpenEnded}
          onChange={(isChecked) => void form.setFieldValue('isOpenEnded', isChecked)}
        />
      </View>
      {isRangeValid && (
        <QueryView query={countsQuery}>
          {(courseCounts) =>
            courseCounts.length === 0 ? (
              <Notice tone="neutral" message="This teacher has no classes on these days." />
            ) : (
              <FieldFrame
                label="Classes"
                hint={
                  isCancelling
                    ? 'Their open resource requests are declined. Classes that have cover still take place.'
                    : undefined
                }
              >
                <RowPanel>
                  {courseCounts.map((course) => (
                    <Checkbox
                      key={getCourseKey(course)}
                      label={formatClassName(course)}
                      description={formatClassCount(course.classCount)}
                      isChecked={courses.includes(course)}
                      onChange={(isChecked) =>
                        setExclusionsByCourse({ ...exclusionsByCourse, [getCourseKey(course)]: !isChecked })
                      }
                    />
                  ))}
                </RowPanel>
              </FieldFrame>
            )
          }
        </QueryView>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  date: { flexGrow: 1, flexBasis: 152 },
});
