import fc from 'fast-check';
import { expect, test } from 'vitest';

import { requestStateSchema } from '../schemas/resources';
import {
  ACTIVE_REQUEST_STATES,
  canTransitionRequest,
  getRequestChange,
  getResourceCheckError,
  getResourceCheckStatus,
  getResourceKey,
  hasUnconfirmedWarning,
} from './resources';

const CLASS = {
  startAt: '2027-01-12T09:00:00.000Z',
  resourceCheck: 'NotDone',
  cancelled: false,
  notTaughtReason: null,
};

test.each([
  [{}, '2027-01-11T09:00:00.000Z', false],
  [{}, '2027-01-11T09:00:00.001Z', true],
  [{}, '2027-02-01T00:00:00.000Z', true],
  [{ resourceCheck: 'MissingReported' }, CLASS.startAt, false],
  [{ cancelled: true }, CLASS.startAt, false],
  [{ notTaughtReason: 'Sports day' }, CLASS.startAt, false],
])('hasUnconfirmedWarning(%o) at %s is %s', (fields, now, expected) => {
  expect(hasUnconfirmedWarning({ ...CLASS, ...fields }, new Date(now))).toBe(expected);
});

test('allows exactly the specified request transitions', () => {
  const states = requestStateSchema.options;
  const transitions = states.flatMap((state) =>
    states
      .filter((nextState) => canTransitionRequest(state, nextState))
      .map((nextState) => `${state} ${nextState}`),
  );
  expect(transitions).toEqual([
    'Open Acknowledged',
    'Open Provisioned',
    'Open Declined',
    'Acknowledged Provisioned',
    'Acknowledged Declined',
  ]);
});

test('an empty check is AllAvailable', () => {
  expect(getResourceCheckError({ cancelled: false, requiredResources: [] }, [])).toBeNull();
  expect(getResourceCheckStatus([])).toBe('AllAvailable');
});

test('the resource key ignores letter case, spacing and Unicode composition', () => {
  expect(getResourceKey(' RE\u0300GLE  30 cm')).toBe(getResourceKey('règle 30 cm'));
});

test.each([
  [undefined, false, undefined, 'create'],
  [true, false, 'Declined', 'create'],
  [false, false, 'Provisioned', 'none'],
  [false, false, undefined, 'none'],
  [false, false, 'Open', 'update'],
  [true, false, 'Acknowledged', 'none'],
  [false, true, 'Open', 'withdraw'],
  [false, true, 'Acknowledged', 'none'],
  [true, true, 'Open', 'none'],
])('available from %s to %s with request %s gives %s', (previous, available, state, expected) => {
  const previousItems = previous === undefined ? [] : [{ name: 'chalk', available: previous }];
  const requests = state ? [{ item: 'CHALK', state }] : [];
  expect(getRequestChange({ name: 'Chalk', available }, previousItems, requests).kind).toBe(expected);
});

test('no sequence of checks and transitions gives two active requests, and a repeated check adds or deletes none', () => {
  const check = fc.record({ name: fc.constantFrom('Chalk', 'chalk'), available: fc.boolean() });
  const actions = fc.array(fc.oneof(check, fc.constantFrom(...requestStateSchema.options)), {
    size: 'medium',
  });
  fc.assert(
    fc.property(actions, (sequence) => {
      let previousItems = [];
      let requests = [];
      for (const action of sequence) {
        if (typeof action === 'string') {
          for (const request of requests)
            if (canTransitionRequest(request.state, action)) request.state = action;
          continue;
        }
        const change = getRequestChange(action, previousItems, requests);
        if (change.kind === 'create') requests.push({ item: action.name, state: 'Open' });
        if (change.kind === 'withdraw') requests = requests.filter((request) => request !== change.request);
        previousItems = [action];
        expect(requests.filter(({ state }) => ACTIVE_REQUEST_STATES.includes(state)).length).toBeLessThan(2);
        expect(['none', 'update']).toContain(getRequestChange(action, previousItems, requests).kind);
      }
    }),
    { seed: 1 },
  );
});
