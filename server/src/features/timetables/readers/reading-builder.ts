import { addWeekdays } from '@lesson-tracker/domain/rules/timetable-days';
import {
  MAX_TIMETABLE_SLOT_COUNT,
  type ReaderOptions,
  type TimetableFormat,
  type TimetablePeriod,
  type TimetableReading,
  type TimetableSlot,
  type TimetableWarning,
  type WeekType,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { NO_TIMES } from './clock-times';
import type { DayRange } from './day-lists';
import { type DayTraits, listNumberedDays, markHalfDays, resolveDays, type ResolvedDay } from './days';
import { createLimitError } from './errors';
import { inferPeriods } from './periods';
import { isBlank } from './text';

export interface Lesson {
  teacherNames: string[];
  subject: string;
  groups: string[];
  rooms: string[];
  resources?: string[];
}

/** One lesson in one period, as the file states it. */
interface Placement extends Lesson, DayRange {
  row: number;
  weekType: WeekType;
  period: TimetablePeriod;
}

interface PendingSlot extends Omit<TimetableSlot, 'group' | 'room' | 'resources'> {
  groups: Set<string>;
  rooms: Set<string>;
  resources: Set<string>;
}

interface FormatTraits extends DayTraits {
  /** With the subject, what distinguishes a teacher's simultaneous lessons. The rest is joined. */
  identityFields: ('groups' | 'rooms')[];
}

const FORMAT_TRAITS: Record<TimetableFormat, FormatTraits> = {
  asc: { hasDayList: true, identityFields: ['groups', 'rooms'] },
  fet: { hasDayList: true, canHaveHalfDays: true, identityFields: ['groups', 'rooms'] },
  'fet-csv': { canHaveHalfDays: true, identityFields: ['groups', 'rooms'] },
  grid: { hasDayList: true, identityFields: ['groups'] },
  rows: { identityFields: ['rooms'] },
  untis: { hasWeekdayNumbers: true, identityFields: [] },
};

/** Bounds the output of an XML file that references long names many times. */
const MAX_TOTAL_TEXT_LENGTH = 50_000_000;
const MAX_WARNING_VALUE_LENGTH = 200;
const MAX_DAY_QUESTION_COUNT = 31;
/** Without a day list, a rarer unknown day name is a typing error: a warning, but not a question. */
const MIN_DAY_QUESTION_LESSON_COUNT = 3;
const MIN_DAY_QUESTION_SHARE = 0.01;

export function describeLesson(lesson: Lesson): string {
  return [lesson.subject, lesson.groups.join('+'), lesson.teacherNames.join('+')].filter(Boolean).join(', ');
}

function qualifyPeriod(period: TimetablePeriod, halfDay: string | undefined): TimetablePeriod {
  return halfDay ? { label: `${halfDay} ${period.label}`, ...NO_TIMES } : period;
}

/** Turns the placements of any format into slots, and enforces the limits as it goes. */
export class ReadingBuilder {
  readonly #format: TimetableFormat;
  readonly #dayNames: string[];
  readonly #days: Map<string, ResolvedDay | null>;
  readonly #slots = new Map<string, PendingSlot>();
  readonly #warnings = new Map<string, TimetableWarning>();
  readonly #unknownDayCounts = new Map<string, number>();
  #totalTextLength = 0;

  constructor(
    format: TimetableFormat,
    dayNames: string[],
    options: ReaderOptions,
    fileTraits: DayTraits = {},
  ) {
    this.#format = format;
    this.#dayNames = [...new Set(dayNames)];
    this.#days = new Map([
      ...resolveDays(this.#dayNames, { ...FORMAT_TRAITS[format], ...fileTraits }),
      ...Object.entries(options.days ?? {}),
    ]);
    if (format === 'fet') markHalfDays(this.#dayNames, this.#days);
    // The CSV export has no list of days, but "Mon 1" sorts before "Mon 2".
    if (format === 'fet-csv') markHalfDays(this.#dayNames.toSorted(), this.#days);
  }

  addWarning(row: number, fullValue: string, message: string): void {
    this.#countText(fullValue);
    const value = fullValue.slice(0, MAX_WARNING_VALUE_LENGTH).replace(/\p{Cs}$/u, '');
    this.#warnings.set([row, value, message].join('\n'), { row, value, message });
    if (this.#warnings.size > MAX_TIMETABLE_SLOT_COUNT) {
      throw createLimitError(MAX_TIMETABLE_SLOT_COUNT, 'lessons that cannot be read');
    }
  }

  addUnplacedLesson(row: number, lesson: Lesson): void {
    this.addWarning(row, describeLesson(lesson), 'This lesson has no day or time, so it was left out.');
  }

  addPlacement(placement: Placement): void {
    const { row, dayName, lastDayName = dayName, weekType } = placement;
    const [day, lastDay] = [this.#days.get(dayName), this.#days.get(lastDayName)];
    if (placement.teacherNames.length === 0) {
      this.addWarning(row, describeLesson(placement), 'This lesson has no teacher, so it was left out.');
    } else if (isBlank(dayName) || !placement.period.label) {
      this.addUnplacedLesson(row, placement);
    } else if (day === undefined || lastDay === undefined) {
      const unknownName = day === undefined ? dayName : lastDayName;
      this.#unknownDayCounts.set(unknownName, (this.#unknownDayCounts.get(unknownName) ?? 0) + 1);
      this.addWarning(row, unknownName, 'This day was not recognized, so the lesson was left out.');
    } else if (day === null || lastDay === null) {
      this.addWarning(row, day ? lastDayName : dayName, 'You chose to leave out the lessons of this day.');
    } else {
      for (let offset = 0; offset <= (lastDay.isoWeekday - day.isoWeekday + 7) % 7; offset++) {
        const isoWeekday = addWeekdays(day.isoWeekday, offset);
        const slotDay = { ...day, isoWeekday, weekType: weekType === 'all' ? day.weekType : weekType };
        for (const teacherName of placement.teacherNames) this.#addSlot(teacherName, slotDay, placement);
      }
    }
  }

  /** `declaredPeriods` is the file's own ordered list, where it has one. */
  buildReading(declaredPeriods: TimetablePeriod[] = []): TimetableReading {
    const slots = [...this.#slots.values()].map(({ groups, rooms, resources, ...slot }) => ({
      ...slot,
      group: [...groups].join('+') || null,
      room: [...rooms].join('+') || null,
      resources: [...resources],
    }));
    const halfDays = new Set([...this.#days.values()].map((day) => day?.halfDay));
    const periods = [...halfDays].flatMap((halfDay) =>
      declaredPeriods.map((period) => qualifyPeriod(period, halfDay)),
    );
    return {
      format: this.#format,
      slots,
      periods: periods.length > 0 ? periods : inferPeriods(slots),
      warnings: [...this.#warnings.values()].sort((left, right) => left.row - right.row),
      sheetNames: [],
      sheet: null,
      termNames: [],
      columns: [],
      columnMapping: {},
      missingFields: [],
      unknownDayNames: this.#listUnknownDayNames(),
      numberedDayNames: listNumberedDays(this.#dayNames),
    };
  }

  #addSlot(teacherName: string, { isoWeekday, weekType, halfDay }: ResolvedDay, placement: Placement): void {
    const { label: periodLabel, startTime, endTime } = qualifyPeriod(placement.period, halfDay);
    const subject = isBlank(placement.subject) ? null : placement.subject;
    const identity = { teacherName, weekType, isoWeekday, periodLabel, startTime, endTime, subject };
    const identityLists = FORMAT_TRAITS[this.#format].identityFields.map((field) => placement[field]);
    const key = [...Object.values(identity), ...identityLists].join('\n');
    this.#countText(key);
    const slot = this.#slots.get(key) ?? {
      ...identity,
      row: placement.row,
      groups: new Set<string>(),
      rooms: new Set<string>(),
      resources: new Set<string>(),
    };
    for (const field of ['groups', 'rooms', 'resources'] as const) {
      for (const name of placement[field] ?? []) slot[field].add(name);
    }
    this.#slots.set(key, slot);
    if (this.#slots.size > MAX_TIMETABLE_SLOT_COUNT) {
      throw createLimitError(MAX_TIMETABLE_SLOT_COUNT, 'lesson slots');
    }
  }

  #countText(text: string): void {
    this.#totalTextLength += text.length;
    if (this.#totalTextLength > MAX_TOTAL_TEXT_LENGTH) {
      throw createLimitError(MAX_TOTAL_TEXT_LENGTH, 'characters in its lessons');
    }
  }

  #listUnknownDayNames(): string[] {
    const minCount =
      FORMAT_TRAITS[this.#format].hasDayList || this.#slots.size === 0
        ? 1
        : Math.max(MIN_DAY_QUESTION_LESSON_COUNT, this.#slots.size * MIN_DAY_QUESTION_SHARE);
    return [...this.#unknownDayCounts]
      .filter(([, count]) => count >= minCount)
      .slice(0, MAX_DAY_QUESTION_COUNT)
      .map(([dayName]) => dayName);
  }
}
