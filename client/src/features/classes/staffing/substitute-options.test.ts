import { expect, test } from 'vitest';

import { createSubstituteOptions } from './substitute-options';

test('ranks by subject, then by the classes that each person really teaches that day', () => {
  const [coveredClass, ...otherClasses] = [
    { teacherId: 'Absent', subject: 'Physics', substituteTeacherId: 'Chen' },
    { teacherId: 'Ada', subject: 'Art' },
    { teacherId: 'Ben', subject: 'Physics', cancelled: true },
    { teacherId: 'Ben', subject: 'Art', substituteTeacherId: 'Dina' },
    { teacherId: 'Dina', subject: 'Physics' },
  ].map((fields, index) => ({ id: String(index), substituteTeacherId: null, ...fields }));
  const freeStaff = ['Ada', 'Ben', 'Chen', 'Dina'].map((name) => ({ id: name, displayName: name }));

  const options = createSubstituteOptions(freeStaff, [coveredClass], [coveredClass, ...otherClasses]);

  expect(options.map(({ label, description }) => `${label}: ${description}`)).toEqual([
    'Dina: Teaches Physics · 2 classes that day',
    'Ben: No classes that day',
    'Chen: No classes that day',
    'Ada: 1 class that day',
  ]);
});
