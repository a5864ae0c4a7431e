import { removeRepeatedResources } from '@lesson-tracker/domain/rules/classes';
import { type ClassFields, MAX_CLASS_HOURS } from '@lesson-tracker/domain/schemas/classes';
import { addDays } from 'date-fns/addDays';

import { createTimestamp, formatDateValue, formatTimeValue } from '../../../ui/form/date-time-value';

const HOUR_MS = 3_600_000;

export interface ClassValues {
  teacherId: string;
  subject: string;
  group: string;
  room: string;
  date: string;
  /** Times of day, named as in the request so that its errors appear beside them. */
  startAt: string;
  endAt: string;
  requiredResources: string[];
  /** An item that was typed and not yet added. It is saved with the others. */
  resourceText: string;
}

export function createClassValues(fields: ClassFields): ClassValues {
  return {
    teacherId: fields.teacherId,
    subject: fields.subject,
    group: fields.group,
    room: fields.room ?? '',
    date: formatDateValue(fields.startAt),
    startAt: formatTimeValue(fields.startAt),
    endAt: formatTimeValue(fields.endAt),
    requiredResources: fields.requiredResources,
    resourceText: '',
  };
}

/** An end before the start is on the next day, if that gives an allowed duration. */
function createTimeRange(values: ClassValues): Pick<ClassFields, 'startAt' | 'endAt'> {
  const startAt = createTimestamp(values.date, values.startAt);
  const endAt = createTimestamp(values.date, values.endAt);
  const nextDayEnd = addDays(endAt, 1);
  const endsNextDay = nextDayEnd.getTime() - Date.parse(startAt) <= MAX_CLASS_HOURS * HOUR_MS;
  return { startAt, endAt: endsNextDay ? nextDayEnd.toISOString() : endAt };
}

export function appendResource(names: readonly string[], text: string): string[] {
  return removeRepeatedResources(text.trim() === '' ? names : [...names, text.trim()]);
}

/** Unchanged times keep the timestamps of `original`, which can be more precise than the fields. */
export function createClassFields(values: ClassValues, original?: ClassFields): ClassFields {
  const originalValues = original && createClassValues(original);
  const isTimeUnchanged = (['date', 'startAt', 'endAt'] as const).every(
    (name) => values[name] === originalValues?.[name],
  );
  const { startAt, endAt } = original && isTimeUnchanged ? original : createTimeRange(values);
  const { teacherId, subject, group, room } = values;
  const requiredResources = appendResource(values.requiredResources, values.resourceText);
  return { teacherId, subject, group, room, startAt, endAt, requiredResources };
}

/** Returns the end time that keeps the class's duration when it starts at `startTime`. */
export function shiftEndTime(values: ClassValues, startTime: string): string {
  const { startAt, endAt } = createTimeRange(values);
  const endMs = Date.parse(createTimestamp(values.date, startTime)) + Date.parse(endAt) - Date.parse(startAt);
  return Number.isNaN(endMs) || endAt <= startAt ? values.endAt : formatTimeValue(new Date(endMs));
}

/** Returns the values of `latest` for the fields in which `values` still equals `base`. */
export function getUneditedUpdates(
  values: ClassValues,
  base: ClassValues,
  latest: ClassValues,
): Partial<ClassValues> {
  const isUnedited = (name: keyof ClassValues): boolean =>
    JSON.stringify(values[name]) === JSON.stringify(base[name]);
  return Object.fromEntries(Object.entries(latest).filter(([name]) => isUnedited(name as keyof ClassValues)));
}
