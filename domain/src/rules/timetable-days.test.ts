import { expect, test } from 'vitest';

import { mapNumberedDays } from './timetable-days';

test.each([
  [['1', '6'], 1, ['1 all', '6 all']],
  [['0', '1', '4'], 7, ['7 all', '1 all', '4 all']],
  [['Day 1', 'Day 5', 'Day 6', 'Day 10'], 1, ['1 A', '5 A', '1 B', '5 B']],
  [['D1', 'D6', 'D7', 'D12'], 6, ['6 A', '4 A', '6 B', '4 B']],
])('maps %j from ISO weekday %i', (dayNames, firstIsoWeekday, expectedDays) => {
  const days = [...mapNumberedDays(dayNames, firstIsoWeekday).values()];
  expect(days.map(({ isoWeekday, weekType }) => `${isoWeekday} ${weekType}`)).toEqual(expectedDays);
});

test('returns null for a cycle of 8 days', () => {
  expect(mapNumberedDays(['1', '8'], 1)).toBeNull();
});
