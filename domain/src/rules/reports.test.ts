import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getPercentage } from './reports';

test.each([
  [[0, 0], null],
  [[2, 3], 67],
  [[1, 1000], 1],
  [[999, 1000], 99],
])('getPercentage(%j) is %s', (rate, expected) => {
  expect(getPercentage(rate)).toBe(expected);
});

test('a percentage is 0 only when nothing is done, and 100 only when nothing is missing', () => {
  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(100_000), (doneCount, missingCount) => {
      fc.pre(doneCount + missingCount > 0);
      const percentage = getPercentage([doneCount, doneCount + missingCount]);
      expect([percentage === 0, percentage === 100]).toEqual([doneCount === 0, missingCount === 0]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
