import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { getCalendarDays, getPeriod, parseDateParameter, selectSchoolDays } from './period';
import { assignColumns, createTimeAxis } from './time-grid-layout';

afterEach(() => vi.unstubAllEnvs());

function createRange(startMinute, durationMinutes) {
  const getTimestamp = (minute) => new Date(2027, 0, 12, 0, minute).toISOString();
  return { startAt: getTimestamp(startMinute), endAt: getTimestamp(startMinute + durationMinutes) };
}

test.each([
  ['Europe/London', '2027-03-30', '2027-03-28T00:00:00.000Z', '2027-04-03T23:00:00.000Z'],
  // This Sunday has no 00:00.
  ['Asia/Beirut', '2027-03-30', '2027-03-27T22:00:00.000Z', '2027-04-03T21:00:00.000Z'],
])('a week with a clock change in %s has seven whole days', (timeZone, dateText, from, to) => {
  vi.stubEnv('TZ', timeZone);
  const period = getPeriod('week', parseDateParameter(dateText));
  expect(period).toMatchObject({ from, to });
  expect(period.days.map((day) => day.getDay())).toEqual([0, 1, 2, 3, 4, 5, 6]);
});

test.each(['2027-02-30', '0001-01-01', 'tomorrow', ['2027-01-12'], undefined].map((value) => [value]))(
  'ignores the date parameter %j',
  (value) => {
    expect(parseDateParameter(value)).toBeUndefined();
  },
);

test('a weekend day is a school day only when it has a class', () => {
  const tuesday = new Date(2027, 0, 12);
  const classes = [{ startAt: new Date(2027, 0, 10, 9).toISOString() }];
  const days = selectSchoolDays(getCalendarDays(getPeriod('week', tuesday).days, classes, tuesday));
  expect(days.map(({ date }) => date.getDate())).toEqual([10, 11, 12, 13, 14]);
  const emptyDays = selectSchoolDays(getCalendarDays(getPeriod('week', tuesday).days, [], tuesday));
  expect(emptyDays.map(({ date }) => date.getDate())).toEqual([11, 12, 13, 14, 15]);
});

test('the time axis includes an early class and one that ends after midnight', () => {
  const { hours, hourHeight, getOffset } = createTimeAxis([createRange(390, 60), createRange(1410, 60)], 1);
  expect([hours[0], hours.at(-1)]).toEqual([6, 24]);
  expect(getOffset(createRange(390, 60).startAt)).toBe(hourHeight / 2);
});

test('overlapping classes get different columns of one width, and a lone class gets the full width', () => {
  const rangeArbitrary = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 8 }))
    .map(([start, length]) => createRange(start * 15, length * 15));
  fc.assert(
    fc.property(fc.array(rangeArbitrary), (ranges) => {
      const assignments = assignColumns(
        ranges.sort((first, second) => first.startAt.localeCompare(second.startAt)),
      );
      for (const { range, columnIndex, columnCount } of assignments) {
        const overlapping = assignments.filter(
          (other) =>
            other.range !== range && other.range.startAt < range.endAt && range.startAt < other.range.endAt,
        );
        expect(columnIndex).toBeLessThan(columnCount);
        expect(columnCount > 1).toBe(overlapping.length > 0);
        for (const other of overlapping) {
          expect(other.columnIndex).not.toBe(columnIndex);
          expect(other.columnCount).toBe(columnCount);
        }
      }
    }),
    { seed: 1 },
  );
});
