import type {
  ReaderOptions,
  TimetablePeriod,
  TimetableReading,
} from '@lesson-tracker/domain/schemas/timetable-slots';

import { NO_TIMES, parseTimeRange } from './clock-times';
import { createUnreadableError } from './errors';
import { describeLesson, ReadingBuilder, type Lesson } from './reading-builder';
import { numberDuplicates } from './text';
import { parseWeekBits, UNKNOWN_WEEK_MESSAGE } from './week-types';
import { selectElements, type XmlElement } from './xml';

type EntityKind = 'teacher' | 'subject' | 'class' | 'classroom' | 'group';
type NameTables = Record<EntityKind, Map<string, string>>;

function getName({ attributes }: XmlElement): string {
  const fullName = [attributes.firstname, attributes.lastname].filter(Boolean).join(' ');
  return attributes.name || fullName || attributes.short || attributes.id || '';
}

function listSetBits(bits: string): number[] {
  return /^[01]{1,64}$/.test(bits) ? [...bits.matchAll(/1/g)].map(({ index }) => index) : [];
}

function readNameTables(root: XmlElement, builder: ReadingBuilder): NameTables {
  const indexNames = (elements: XmlElement[], names = elements.map(getName)): Map<string, string> =>
    new Map(elements.map(({ attributes }, index) => [attributes.id ?? '', names[index] ?? '']));
  const teachers = selectElements(root, 'teachers', 'teacher');
  const teacherNames = numberDuplicates(teachers.map(getName));
  for (const [index, teacher] of teachers.entries()) {
    if (teacherNames[index] === getName(teacher)) continue;
    const message = `Several teachers have this name, so this one is listed as "${teacherNames[index]}".`;
    builder.addWarning(teacher.line, getName(teacher), message);
  }
  const classNames = indexNames(selectElements(root, 'classes', 'class'));
  const groups = selectElements(root, 'groups', 'group');
  const groupNames = groups.map((group) => classNames.get(group.attributes.classid ?? '') ?? getName(group));
  return {
    teacher: indexNames(teachers, teacherNames),
    subject: indexNames(selectElements(root, 'subjects', 'subject')),
    class: classNames,
    classroom: indexNames(selectElements(root, 'classrooms', 'classroom')),
    group: indexNames(groups, groupNames),
  };
}

/** The names of the `daysdef` or `termsdef` elements that stand for one day or term, by bit index. */
function readBitNames(root: XmlElement, attribute: 'days' | 'terms'): Map<number, string> {
  const names = new Map<number, string>();
  for (const definition of selectElements(root, `${attribute}defs`, `${attribute}def`)) {
    const [index, ...others] = listSetBits(definition.attributes[attribute] ?? '');
    if (index !== undefined && others.length === 0 && !names.has(index))
      names.set(index, getName(definition));
  }
  return names;
}

/** Day names by bit index (2012 layout) or by the `day` attribute (2008 layout). */
function readDayNames(root: XmlElement): Map<number, string> {
  const days = [
    ...readBitNames(root, 'days'),
    ...selectElements(root, 'days', 'day').map((day) => [Number(day.attributes.day), getName(day)] as const),
  ];
  const sortedDays = [...new Map(days)].sort(([left], [right]) => left - right);
  const names = numberDuplicates(sortedDays.map(([, name]) => name));
  return new Map(sortedDays.map(([dayIndex], index) => [dayIndex, names[index] ?? '']));
}

function listDayIndexes({ attributes: { day, days = '' } }: XmlElement): number[] {
  return day && /^\d+$/.test(day) ? [Number(day)] : listSetBits(days);
}

function readPeriods(root: XmlElement): Map<string, TimetablePeriod> {
  const elements = selectElements(root, 'periods', 'period');
  const labels = numberDuplicates(
    elements.map((period) => getName(period) || (period.attributes.period ?? '')),
  );
  return new Map(
    elements.map(({ attributes: { period = '', starttime = '', endtime } }, index) => [
      period,
      { label: labels[index] ?? period, ...(parseTimeRange(starttime, endtime) ?? NO_TIMES) },
    ]),
  );
}

/** Resolves the references of a `lesson` or `card`. An absent attribute takes its value from `defaults`. */
function readLesson(
  { attributes, line }: XmlElement,
  nameTables: NameTables,
  builder: ReadingBuilder,
  defaults?: Lesson,
): Lesson {
  const resolveNames = (kind: EntityKind): string[] | undefined =>
    (attributes[`${kind}ids`] ?? attributes[`${kind}id`])?.split(/ ?, ?/).flatMap((id) => {
      const name = nameTables[kind].get(id);
      if (id && name === undefined) builder.addWarning(line, id, `The file has no ${kind} with this id.`);
      return id && name ? name : [];
    });
  const groups = [resolveNames('class'), resolveNames('group')].find((names) => names?.length);
  return {
    teacherNames: resolveNames('teacher') ?? defaults?.teacherNames ?? [],
    subject: resolveNames('subject')?.join('+') ?? defaults?.subject ?? '',
    groups: groups ?? defaults?.groups ?? [],
    // A lesson's classrooms are alternatives; only a card states which are used.
    rooms: resolveNames('classroom') ?? (defaults?.rooms.length === 1 ? defaults.rooms : []),
  };
}

/** Reads the 2012 and 2008 layouts of aSc Timetables XML. */
export function readAsc(root: XmlElement, options: ReaderOptions): TimetableReading {
  const cards = selectElements(root, 'cards', 'card');
  if (cards.length === 0) {
    throw createUnreadableError(
      'This XML file has no placed lessons (cards). Export the finished timetable as "aSc Timetables 2012 XML".',
    );
  }
  const dayNames = readDayNames(root);
  const listDayNames = (card: XmlElement): string[] =>
    listDayIndexes(card).map((index) => dayNames.get(index) ?? String(index + 1));
  const builder = new ReadingBuilder('asc', [...dayNames.values(), ...cards.flatMap(listDayNames)], options);
  const nameTables = readNameTables(root, builder);
  const periods = readPeriods(root);

  const placedLessonIds = new Set(cards.map(({ attributes }) => attributes.lessonid));
  const lessons = new Map<string | undefined, Lesson>();
  for (const element of selectElements(root, 'lessons', 'lesson')) {
    const lesson = readLesson(element, nameTables, builder);
    lessons.set(element.attributes.id, lesson);
    if (!placedLessonIds.has(element.attributes.id)) builder.addUnplacedLesson(element.line, lesson);
  }

  const definedTermNames = readBitNames(root, 'terms');
  const listTermNames = ({ attributes: { terms = '' } }: XmlElement): string[] =>
    listSetBits(terms).map((index) => definedTermNames.get(index) ?? `Term ${index + 1}`);
  const isPartOfYear = ({ attributes: { terms = '' } }: XmlElement): boolean => /01|10/.test(terms);
  const termNames = cards.some(isPartOfYear) ? [...new Set(cards.flatMap(listTermNames))].sort() : [];
  const selectedTermName = termNames.find((name) => name === options.termName);

  for (const card of cards) {
    const { lessonid: lessonId, period: periodId = '', weeks = '' } = card.attributes;
    if (selectedTermName && isPartOfYear(card) && !listTermNames(card).includes(selectedTermName)) continue;
    const lesson = readLesson(card, nameTables, builder, lessons.get(lessonId));
    const period = periods.size > 0 ? periods.get(periodId) : { label: periodId, ...NO_TIMES };
    const weekType = parseWeekBits(weeks);
    const cardDayNames = listDayNames(card);
    if (lessonId && !lessons.has(lessonId) && lesson.teacherNames.length === 0) {
      builder.addWarning(card.line, lessonId, 'The file has no lesson with this id.');
    } else if (!periodId || cardDayNames.length === 0) {
      builder.addUnplacedLesson(card.line, lesson);
    } else if (!period) {
      builder.addWarning(card.line, periodId, 'The file has no such period, so the lesson was left out.');
    } else if (!weekType) {
      builder.addWarning(card.line, weeks, UNKNOWN_WEEK_MESSAGE);
    } else {
      if (!selectedTermName && isPartOfYear(card)) {
        const message = `This lesson is included, but the file has it only in ${listTermNames(card).join(', ')}.`;
        builder.addWarning(card.line, describeLesson(lesson), message);
      }
      for (const dayName of cardDayNames) {
        builder.addPlacement({ ...lesson, row: card.line, dayName, weekType, period });
      }
    }
  }
  return { ...builder.buildReading([...periods.values()]), termNames };
}
