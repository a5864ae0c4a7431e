import { isDeepStrictEqual } from 'node:util';

import { DomainError } from '@lesson-tracker/domain/errors';
import { removeRepeatedResources, replaceStaff } from '@lesson-tracker/domain/rules/classes';
import type { ClassFields, updateClassBodySchema } from '@lesson-tracker/domain/schemas/classes';
import { createTimestampSchema } from '@lesson-tracker/domain/schemas/common';
import { Temporal } from 'temporal-polyfill';
import type * as z from 'zod';

import { type LockedClass, requireClassPermission } from '../../access';
import type { MemberContext } from '../../context';
import { parseInput } from '../../http/validation';
import { loadPlanDueAtRule } from '../plans/deadline';
import { getSchoolTimeZone } from '../schools/time-zone';
import { loadHolidayRule } from '../timetables/holidays';
import { cancelClasses, isActiveOrOnHoliday, restoreClasses } from './cancellation';
import { applyEdits, requireValidEdits } from './edits';
import { lockMatchingClasses, lockScheduledClasses, matchFollowingClasses } from './locks';
import { requireAssignableStaff } from './staff';

type TimeRange = Pick<ClassFields, 'startAt' | 'endAt'>;

const laterStartSchema = createTimestampSchema('The start of each later class');

function getChangedFields(current: ClassFields, fields: ClassFields): Partial<ClassFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !isDeepStrictEqual(value, current[name as keyof ClassFields]),
    ),
  );
}

/** Moves `later` by the days from `origin` to `moved`, to the time of day and duration of `moved` in `timeZone`. */
function moveLaterClass(later: TimeRange, origin: TimeRange, moved: TimeRange, timeZone: string): TimeRange {
  const getStart = ({ startAt }: TimeRange): Temporal.ZonedDateTime =>
    Temporal.Instant.from(startAt).toZonedDateTimeISO(timeZone);
  const startMs = getStart(later)
    .toPlainDate()
    .add(getStart(origin).toPlainDate().until(getStart(moved).toPlainDate()))
    .toZonedDateTime({ timeZone, plainTime: getStart(moved).toPlainTime() }).epochMilliseconds;
  const durationMs = Date.parse(moved.endAt) - Date.parse(moved.startAt);
  return {
    startAt: parseInput(laterStartSchema, new Date(startMs).toISOString()),
    endAt: new Date(startMs + durationMs).toISOString(),
  };
}

/**
 * Later classes receive only the fields that changed, so they keep their other differences. One that moves onto
 * or off a holiday is cancelled or restored.
 */
export async function updateClass(
  context: MemberContext,
  classId: string,
  { revision, scope, ...fields }: z.output<typeof updateClassBodySchema>,
): Promise<void> {
  const { database, actor } = context;
  const classes =
    scope === 'following'
      ? await lockMatchingClasses(context, matchFollowingClasses(classId))
      : await lockScheduledClasses(context, [classId]);
  const origin = requireClassPermission(
    actor,
    classes.find(({ id }) => id === classId),
    'manage',
  );
  if (origin.cancelled) throw new DomainError('class_cancelled');
  if (origin.revision !== revision) throw new DomainError('stale_revision');

  const { teacherId, startAt, endAt, ...otherChanges } = getChangedFields(origin, {
    ...fields,
    requiredResources: removeRepeatedResources(fields.requiredResources),
  });
  if (teacherId) await requireAssignableStaff(context, teacherId);
  const timeZone = await getSchoolTimeZone(database, actor.schoolId);
  const getPlanDueAt = await loadPlanDueAtRule(database, actor.schoolId);
  const isInHoliday = await loadHolidayRule(database, actor.schoolId);

  function editClass(current: LockedClass): LockedClass {
    const edited = {
      ...current,
      ...otherChanges,
      ...replaceStaff(current, current.teacherId, teacherId ?? current.teacherId),
    };
    if (!startAt && !endAt) return edited;
    const moved = current === origin ? fields : moveLaterClass(current, origin, fields, timeZone);
    const planDueAt = moved.startAt === current.startAt ? current.planDueAt : getPlanDueAt(moved.startAt);
    const crossesHoliday = current !== origin && isInHoliday(moved.startAt) !== isInHoliday(current.startAt);
    const cancelled = crossesHoliday ? isInHoliday(moved.startAt) : current.cancelled;
    return { ...edited, startAt: moved.startAt, endAt: moved.endAt, planDueAt, cancelled };
  }

  const edits = classes
    .filter(isActiveOrOnHoliday)
    .map((current) => ({ current, edited: editClass(current) }))
    .filter(({ current, edited }) => !isDeepStrictEqual(current, edited));
  await requireValidEdits(
    context,
    edits.map(({ current, edited }) => ({ current: { ...current, cancelled: false }, edited })),
  );
  await cancelClasses(
    context,
    edits.flatMap(({ current, edited }) => (edited.cancelled ? current : [])),
    'holiday',
  );
  await applyEdits(context, edits, 'edited');
  await restoreClasses(
    context,
    edits.flatMap(({ current, edited }) =>
      edited.cancelled ? [] : { ...edited, cancelled: current.cancelled },
    ),
  );
}
