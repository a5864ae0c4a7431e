import fc from 'fast-check';
import { expect, test } from 'vitest';

import { removeRepeatedResources, replaceStaff } from './classes';
import { getClassStaffIds } from './permissions';
import { getResourceKey } from './resources';

test('replaceStaff exchanges one person and never makes the teacher their own substitute', () => {
  const staffIds = ['a', 'b', 'c', 'd'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(staffIds, { minLength: 1, maxLength: 2 }),
      fc.nat(),
      fc.constantFrom(...staffIds),
      (classStaffIds, index, newStaffId) => {
        const [teacherId, substituteTeacherId = null] = classStaffIds;
        const staffId = classStaffIds[index % classStaffIds.length];
        const expectedIds = [...new Set(classStaffIds.map((id) => (id === staffId ? newStaffId : id)))];
        expect(
          getClassStaffIds(replaceStaff({ teacherId, substituteTeacherId }, staffId, newStaffId)),
        ).toEqual(expectedIds);
      },
    ),
    { seed: 1 },
  );
});

test('removeRepeatedResources keeps each item once, in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('Chalk', 'chalk', 'Graph paper', 'Graph  Paper', 'Globe')),
      (names) => {
        expect(removeRepeatedResources(names).map(getResourceKey)).toEqual([
          ...new Set(names.map(getResourceKey)),
        ]);
      },
    ),
    { seed: 1 },
  );
});
