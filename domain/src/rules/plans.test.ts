import fc from 'fast-check';
import { expect, test } from 'vitest';

import { canApplyPlanAction, getNextPlanStatus, getPlanTimeliness } from './plans';

const ACTIONS = ['upload', 'approve', 'query', 'reply'];

test.each([
  ['Pending', ['Submitted', null, null, null]],
  ['Submitted', ['Submitted', 'Approved', 'Query', null]],
  ['Query', ['Submitted', null, null, 'Query']],
  ['Approved', ['Submitted', null, null, null]],
])('%s has the specified transitions, and none in a cancelled class', (planStatus, expectedStatuses) => {
  expect(ACTIONS.map((action) => getNextPlanStatus(planStatus, action))).toEqual(expectedStatuses);
  expect(ACTIONS.filter((action) => canApplyPlanAction({ planStatus, cancelled: true }, action))).toEqual([]);
});

test('no sequence of actions reviews a version twice or replies without a query', () => {
  const property = fc.property(fc.array(fc.constantFrom(...ACTIONS), { maxLength: 30 }), (actions) => {
    let status = 'Pending';
    let history = '';
    for (const action of actions) {
      const nextStatus = getNextPlanStatus(status, action);
      if (nextStatus === null) continue;
      status = nextStatus;
      history += `${action} `;
    }
    expect(history).toMatch(/^(upload (approve |query (reply )*)?)*$/);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [null, '09:00', false, 'not_due'],
  [null, '09:01', false, 'missing'],
  [null, '09:01', true, 'not_due'],
  ['09:00', '12:00', false, 'on_time'],
  ['09:01', '12:00', false, 'late'],
])(
  'a plan due at 09:00 with upload %s at time %s and cancelled %s is %s',
  (uploadTime, time, cancelled, expected) => {
    const createTimestamp = (timeOfDay) => timeOfDay && `2027-01-12T${timeOfDay}:00.000Z`;
    const state = {
      planDueAt: createTimestamp('09:00'),
      firstPlanUploadedAt: createTimestamp(uploadTime),
      cancelled,
    };
    expect(getPlanTimeliness(state, new Date(createTimestamp(time)))).toBe(expected);
  },
);
