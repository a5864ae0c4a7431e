import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canReviewClass, hasClassPermission } from './permissions';

const PERMISSIONS = ['view', 'plan', 'teach', 'manage'];
const classSession = { schoolId: 'school', teacherId: 'teacher', substituteTeacherId: 'substitute' };

function listPermissions(member) {
  return PERMISSIONS.filter((permission) => hasClassPermission(member, classSession, permission));
}

test.each([
  ['teacher', 'teacher', ['view', 'plan', 'teach']],
  ['substitute', 'teacher', ['view', 'teach']],
  ['other', 'teacher', []],
  ['other', 'admin', ['view', 'manage']],
  ['teacher', 'admin', PERMISSIONS],
])('staffId %s with role %s has %j', (staffId, role, expected) => {
  expect(listPermissions({ schoolId: 'school', staffId, role })).toEqual(expected);
});

test("grants nothing to a pending administrator or to another school's member", () => {
  const memberArbitrary = fc
    .record({
      schoolId: fc.constantFrom('school', 'other-school'),
      staffId: fc.constantFrom('teacher', 'substitute', 'other'),
      role: fc.constantFrom('teacher', 'admin', 'admin_pending'),
    })
    .filter(({ schoolId, role }) => schoolId !== 'school' || role === 'admin_pending');
  fc.assert(
    fc.property(memberArbitrary, (member) => {
      expect(listPermissions(member)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('lets an administrator review their own class only without another administrator', () => {
  const admin = { schoolId: 'school', staffId: 'teacher', role: 'admin' };
  expect(canReviewClass(admin, classSession, false)).toBe(true);
  expect(canReviewClass(admin, classSession, true)).toBe(false);
  expect(canReviewClass({ ...admin, staffId: 'other' }, classSession, true)).toBe(true);
});
