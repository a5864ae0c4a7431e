import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listTermWeeks, orderSchoolDays } from '../../src/features/timetables/pipeline/calendar';
import { shortenJoinedNames } from '../../src/features/timetables/pipeline/names';
import { createWeeklyLessons } from '../../src/features/timetables/pipeline/weekly-lessons';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const PERIOD_TIMES = {
  1: { startTime: '08:00', endTime: '08:45' },
  2: { startTime: '09:05', endTime: '09:50' },
  3: { startTime: '09:50', endTime: '10:35' },
  4: { startTime: '11:35', endTime: '12:20' },
};
const BASE_SLOT = {
  teacherName: 'Ama',
  weekType: 'all',
  isoWeekday: 1,
  subject: 'Maths',
  group: '7A',
  room: null,
  startTime: null,
  endTime: null,
  resources: [],
};

function createLessons(slots, answers = {}) {
  return createWeeklyLessons({
    slots: slots.map((slot, row) => ({ ...BASE_SLOT, ...slot, row })),
    periodLabels: Object.keys(PERIOD_TIMES),
    answers: { periodTimes: PERIOD_TIMES, ...answers },
    staffIdsByName: new Map([
      ['Ama', 'id-1'],
      ['Luis', 'id-2'],
    ]),
    timeZone: 'UTC',
  });
}

function listTimes(lessons) {
  return lessons.map(({ startTime, endTime }) => `${startTime}-${endTime}`);
}

test('merges periods across a short break but not across lunch, separately in each week', () => {
  const { weekLessons } = createLessons([
    { periodLabel: '1' },
    { periodLabel: '2', weekType: 'A' },
    { periodLabel: '3' },
    { periodLabel: '4' },
  ]);
  expect(listTimes(weekLessons.A)).toEqual(['08:00-10:35', '11:35-12:20']);
  expect(listTimes(weekLessons.B)).toEqual(['08:00-08:45', '09:50-10:35', '11:35-12:20']);
});

test('a double period in two rooms is one lesson that names both', () => {
  const { weekLessons } = createLessons([
    { periodLabel: '1', room: 'R1' },
    { periodLabel: '2', room: 'Lab' },
  ]);
  expect(weekLessons.A).toMatchObject([{ startTime: '08:00', endTime: '09:50', room: 'R1+Lab' }]);
});

test('lessons never overlap, and each slot is in a lesson or in a reported conflict', () => {
  const slotArbitrary = fc.record({
    teacherName: fc.constantFrom('Ama', 'Luis'),
    weekType: fc.constantFrom('all', 'A', 'B'),
    isoWeekday: fc.constantFrom(1, 2),
    periodLabel: fc.constantFrom(...Object.keys(PERIOD_TIMES)),
    subject: fc.constantFrom('Maths', 'Art', 'Music'),
  });
  const isSameDay = (first, second) =>
    first.teacherName === second.teacherName && first.isoWeekday === second.isoWeekday;
  const property = fc.property(
    fc.array(slotArbitrary, { maxLength: 30, size: 'max' }),
    fc.boolean(),
    (slots, combinesConflicts) => {
      const { weekLessons, conflicts } = createLessons(slots, { combinesConflicts });
      const skippedLessons = combinesConflicts
        ? []
        : conflicts.map((conflict) => ({ ...conflict, ...conflict.second }));
      for (const [weekType, lessons] of Object.entries(weekLessons)) {
        for (const lesson of lessons) {
          const overlaps = lessons.filter(
            (other) =>
              isSameDay(lesson, other) &&
              other.startTime < lesson.endTime &&
              other.endTime > lesson.startTime,
          );
          expect(overlaps).toHaveLength(1);
        }
        for (const slot of slots.filter((other) => ['all', weekType].includes(other.weekType))) {
          const { startTime, endTime } = PERIOD_TIMES[slot.periodLabel];
          const containsSlot = (lesson) =>
            isSameDay(lesson, slot) &&
            lesson.subject.includes(slot.subject) &&
            lesson.startTime <= startTime &&
            lesson.endTime >= endTime;
          expect([...lessons, ...skippedLessons].some(containsSlot)).toBe(true);
        }
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a joined name always fits, is storable, and shows that it was shortened', () => {
  const namesArbitrary = fc.array(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 50, size: 'max' }), {
    minLength: 1,
  });
  const property = fc.property(namesArbitrary, (names) => {
    const text = names.join('+');
    const shortenedText = shortenJoinedNames(text, 40);
    expect(shortenedText.length).toBeLessThanOrEqual(40);
    expect(shortenedText.isWellFormed()).toBe(true);
    expect(shortenedText).toMatch(text.length <= 40 ? text : /(…| \+\d+ more)$/);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['Sunday to Thursday', [1, 2, 3, 4, 7], 'A 2027-01-10, B 2027-01-17'],
  ['Saturday to Wednesday', [1, 2, 3, 6, 7], 'A 2027-01-09, B 2027-01-16'],
  ['Monday to Friday', [1, 2, 3, 4, 5], 'A 2027-01-11, B 2027-01-18'],
])('a %s week changes its type at the weekend', (_name, isoWeekdays, expectedWeeks) => {
  const term = { startDate: '2027-01-09', endDate: '2027-01-22', firstWeekType: 'A' };
  const weeks = listTermWeeks(term, orderSchoolDays(new Set(isoWeekdays)));
  expect(weeks.map(({ weekType, weekStart }) => `${weekType} ${weekStart}`).join(', ')).toBe(expectedWeeks);
});
