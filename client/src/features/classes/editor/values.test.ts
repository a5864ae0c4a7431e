import { expect, test } from 'vitest';

import { createClassFields, createClassValues, shiftEndTime } from './values';

const original = {
  teacherId: 'teacher',
  subject: 'Mathematics',
  group: '7A',
  room: null,
  requiredResources: ['Projector'],
  startAt: new Date(2027, 0, 12, 9, 0, 30).toISOString(),
  endAt: new Date(2027, 0, 12, 9, 40, 30).toISOString(),
};
const values = createClassValues(original);

test('unchanged times keep their seconds', () => {
  expect(createClassFields({ ...values, room: 'Hall' }, original)).toEqual({ ...original, room: 'Hall' });
});

test.each([
  ['23:30', '00:30', 1],
  ['10:00', '09:00', -1],
  ['10:00', '10:00', 0],
])('%s to %s lasts %i hours', (startTime, endTime, expectedHours) => {
  const { startAt, endAt } = createClassFields({ ...values, startAt: startTime, endAt: endTime });
  expect(Date.parse(endAt) - Date.parse(startAt)).toBe(expectedHours * 3_600_000);
});

test('a resource that was typed but not added is saved', () => {
  expect(createClassFields({ ...values, resourceText: ' Globe ' }).requiredResources).toEqual([
    'Projector',
    'Globe',
  ]);
});

test('a new start keeps the duration, and an incomplete one keeps the end', () => {
  expect(shiftEndTime(values, '13:30')).toBe('14:10');
  expect(shiftEndTime(values, '')).toBe('09:40');
  expect(shiftEndTime({ ...values, date: '' }, '13:30')).toBe('09:40');
});
