import { expect, test } from 'vitest';

import { fillPeriodTimes } from './clock-times';

function fillTimes(periods, firstStartTime = '08:00') {
  return fillPeriodTimes(
    periods.map((period) => ({ startTime: null, endTime: null, ...period })),
    { firstStartTime, lengthMinutes: 45, gapMinutes: 5 },
  ).map(({ startTime, endTime }) => `${startTime}-${endTime}`);
}

test('later periods follow a given start, and a skipped period number takes its time', () => {
  const periods = [{ label: '1' }, { label: '2', startTime: '09:10' }, { label: '3' }, { label: '5' }];
  expect(fillTimes(periods)).toEqual(['08:00-08:45', '09:10-09:55', '10:00-10:45', '11:40-12:25']);
});

test('returns an empty time past midnight and without a first start', () => {
  expect(fillTimes([{ label: 'Late' }], '23:30')).toEqual(['23:30-']);
  expect(fillTimes([{ label: '1' }], '')).toEqual(['-']);
});
