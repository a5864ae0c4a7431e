import type {
  ReaderOptions,
  TimetablePeriod,
  TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { findLabelTimes } from './clock-times';
import { createUnreadableError } from './errors';
import { describeLesson, ReadingBuilder } from './reading-builder';
import { getChildText, getChildTexts, selectElements, type XmlElement } from './xml';

interface StartingTime {
  dayName: string;
  hourName: string;
}

function isActive(element: XmlElement): boolean {
  return !['false', 'no'].includes(getChildText(element, 'Active'));
}

/** Early FET 5 files have the `Name` elements directly in the list; later ones wrap each in an item. */
function selectListItems(root: XmlElement, itemName: 'Day' | 'Hour'): XmlElement[] {
  return [
    ...selectElements(root, `${itemName}s_List`, itemName),
    ...selectElements(root, `${itemName}s_List`, 'Name').map((name) => ({ ...name, children: [name] })),
  ];
}

function readPeriod(hour: XmlElement): TimetablePeriod {
  const label = getChildText(hour, 'Name');
  const longNameTimes = findLabelTimes(getChildText(hour, 'Long_Name'));
  const times = findLabelTimes(label);
  return { label, ...(times.endTime || !longNameTimes.startTime ? times : longNameTimes) };
}

/** What `readValue` finds in the active constraints of weight 100 in `listName`, by activity id. */
function indexConstraints<Value>(
  root: XmlElement,
  listName: string,
  readValue: (constraint: XmlElement) => Value | null,
): Map<string, Value> {
  const values = new Map<string, Value>();
  for (const constraint of selectElements(root, listName).flatMap(({ children }) => children)) {
    if (!isActive(constraint) || Number(getChildText(constraint, 'Weight_Percentage')) !== 100) continue;
    const value = readValue(constraint);
    if (value) values.set(getChildText(constraint, 'Activity_Id'), value);
  }
  return values;
}

function readStartingTime(constraint: XmlElement): StartingTime | null {
  if (!/^ConstraintActivityPreferred(?:Time|StartingTimes?)$/.test(constraint.name)) return null;
  const [time = constraint, ...alternatives] = selectElements(constraint, 'Preferred_Starting_Time');
  const dayName = getChildText(time, 'Day', 'Preferred_Day', 'Preferred_Starting_Day');
  const hourName = getChildText(time, 'Hour', 'Preferred_Hour', 'Preferred_Starting_Hour');
  return dayName && hourName && alternatives.length === 0 ? { dayName, hourName } : null;
}

function readRooms(constraint: XmlElement): string[] | null {
  if (!/^ConstraintActivityPreferredRooms?$/.test(constraint.name)) return null;
  // A virtual room stands for several real ones.
  const realRooms = getChildTexts(constraint, 'Real_Room');
  if (realRooms.length > 0) return realRooms;
  const alternatives = getChildTexts(constraint, 'Room', 'Preferred_Room');
  return alternatives.length === 1 ? alternatives : null;
}

/** Reads a .fet file, in which constraints fix each activity's time and room. */
export function readFet(root: XmlElement, options: ReaderOptions): TimetableReading {
  const startingTimes = indexConstraints(root, 'Time_Constraints_List', readStartingTime);
  if (startingTimes.size === 0) {
    throw createUnreadableError(
      'No lesson in this FET file has a day and time. Generate the timetable in FET, then choose the file in its results folder whose name ends in "_data_and_timetable.fet".',
    );
  }
  const rooms = indexConstraints(root, 'Space_Constraints_List', readRooms);
  const periods = selectListItems(root, 'Hour').map(readPeriod);
  const periodIndexes = new Map(periods.map(({ label }, index) => [label, index]));
  const dayNames = selectListItems(root, 'Day').map((day) => getChildText(day, 'Name'));
  const builder = new ReadingBuilder('fet', dayNames, options);

  for (const activity of selectElements(root, 'Activities_List', 'Activity')) {
    const row = activity.line;
    const id = getChildText(activity, 'Id');
    const lesson = {
      teacherNames: getChildTexts(activity, 'Teacher'),
      subject: getChildText(activity, 'Subject'),
      groups: getChildTexts(activity, 'Students'),
      rooms: rooms.get(id) ?? [],
    };
    const start = startingTimes.get(id);
    const startIndex = periodIndexes.get(start?.hourName ?? '');
    const durationText = getChildText(activity, 'Duration') || '1';
    const duration = Number(durationText);
    if (!isActive(activity)) {
      builder.addWarning(row, describeLesson(lesson), 'This lesson is not active, so it was left out.');
    } else if (!start) {
      builder.addUnplacedLesson(row, lesson);
    } else if (startIndex === undefined) {
      builder.addWarning(row, start.hourName, 'The file has no such hour, so the lesson was left out.');
    } else if (!Number.isInteger(duration) || duration < 1 || startIndex + duration > periods.length) {
      builder.addWarning(
        row,
        durationText,
        'This duration does not fit the day, so the lesson was left out.',
      );
    } else {
      for (const period of periods.slice(startIndex, startIndex + duration)) {
        builder.addPlacement({ ...lesson, row, dayName: start.dayName, weekType: 'all', period });
      }
    }
  }
  return builder.buildReading(periods);
}
