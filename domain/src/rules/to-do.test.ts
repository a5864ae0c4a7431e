import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { getNextAction } from './next-action';
import { getToDoItems, selectTopItems } from './to-do';

const HOUR_MS = 3_600_000;
const now = new Date('2027-01-11T12:00:00.000Z');
const options = {
  staffId: 'teacher',
  now,
  keys: {
    getDayKey: (timestamp) => timestamp.slice(0, 10),
    getWeekKey: (timestamp) =>
      String(Math.floor((Date.parse(timestamp) - Date.parse('2027-01-10')) / (168 * HOUR_MS))),
  },
};

/** Creates a fully prepared one-hour class that starts `offsetHours` after `now`. */
function createClass(id, offsetHours, fields = {}) {
  const startAt = new Date(now.getTime() + offsetHours * HOUR_MS).toISOString();
  return {
    id,
    schoolId: 'school',
    teacherId: 'teacher',
    substituteTeacherId: null,
    subject: 'Mathematics',
    group: '7A',
    startAt,
    endAt: new Date(Date.parse(startAt) + HOUR_MS).toISOString(),
    planDueAt: startAt,
    planStatus: 'Approved',
    resourceCheck: 'AllAvailable',
    evidenceStatus: 'NotDue',
    cancelled: false,
    notTaughtReason: null,
    ...fields,
  };
}

function listItems(classes, overrides = {}) {
  return getToDoItems(classes, { ...options, ...overrides }).map(
    (item) => `${item.kind}:${item.classes.map(({ id }) => id).join()}`,
  );
}

const unprepared = { planStatus: 'Pending', resourceCheck: 'NotDone' };

describe('getToDoItems', () => {
  test('groups plans by course and week, and resources by day, in order of urgency', () => {
    expect(
      listItems([
        createClass('a', -2),
        createClass('b', 20, unprepared),
        createClass('c', 22, { ...unprepared, group: '8B' }),
        createClass('d', 96, unprepared),
        createClass('e', 98, { planStatus: 'Query' }),
        createClass('f', 165, unprepared),
        createClass('g', 200, unprepared),
        createClass('h', 340, unprepared),
      ]),
    ).toEqual(['query:e', 'plan:b,d', 'plan:c', 'plan:f,g', 'resources:b,c', 'evidence:a']);
  });

  test('keeps an old query and an old request for more, and lists the latest evidence next', () => {
    expect(
      listItems([
        createClass('a', -9000, { planStatus: 'Query', evidenceStatus: 'MoreRequested' }),
        createClass('b', -8000, unprepared),
        createClass('c', -30, { resourceCheck: 'NotDone' }),
        createClass('d', -5, { evidenceStatus: 'Received' }),
        createClass('e', -1),
      ]),
    ).toEqual(['query:a', 'evidence:a', 'evidence:e', 'evidence:c']);
  });

  test('gives the plan to the teacher, and the resources and evidence to the substitute', () => {
    const fields = { ...unprepared, substituteTeacherId: 'substitute' };
    const classes = [createClass('a', -2, fields), createClass('b', 2, fields)];
    expect(listItems(classes)).toEqual(['plan:a,b']);
    expect(listItems(classes, { staffId: 'substitute' })).toEqual(['resources:b', 'evidence:a']);
  });

  test('omits cancelled classes, classes that were not taught and excluded work', () => {
    const classes = [
      createClass('a', -2, { ...unprepared, notTaughtReason: 'Sports day' }),
      createClass('b', 2, { planStatus: 'Query', cancelled: true }),
      createClass('c', 4, unprepared),
    ];
    expect(listItems(classes, { excludedClassIds: { plan: new Set(['c']) } })).toEqual(['resources:c']);
  });
});

test('selectTopItems keeps the order and the first item of every kind', () => {
  const classArbitrary = fc.record({
    planStatus: fc.constantFrom('Pending', 'Submitted', 'Query', 'Approved'),
    resourceCheck: fc.constantFrom('NotDone', 'AllAvailable'),
    group: fc.constantFrom('7A', '8B', '9C'),
    cancelled: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(classArbitrary, { maxLength: 40, size: 'max' }), (fieldList) => {
      const items = getToDoItems(
        fieldList.map((fields, index) => createClass(String(index), index * 8 - 80, fields)),
        options,
      );
      const topItems = selectTopItems(items, 4);
      expect(topItems).toHaveLength(Math.min(4, items.length));
      expect(topItems).toEqual(items.filter((item) => topItems.includes(item)));
      for (const { kind } of items) expect(topItems).toContain(items.find((item) => item.kind === kind));
    }),
    { seed: 1 },
  );
});

describe('getNextAction', () => {
  const createMember = (staffId) => ({
    schoolId: 'school',
    staffId,
    role: staffId === 'admin' ? 'admin' : 'teacher',
  });

  test.each([
    ['teacher', 2, unprepared, 'upload_plan'],
    ['teacher', 2, { planStatus: 'Query' }, 'upload_plan'],
    ['teacher', 2, { planStatus: 'Submitted', resourceCheck: 'NotDone' }, 'confirm_resources'],
    ['teacher', 2, {}, 'upload_evidence'],
    ['teacher', -2, unprepared, 'upload_evidence'],
    ['teacher', -2, { planStatus: 'Pending', evidenceStatus: 'Received' }, 'upload_plan'],
    ['teacher', -2, { evidenceStatus: 'Accepted' }, null],
    ['teacher', -2, { ...unprepared, notTaughtReason: 'Sports day' }, null],
    ['teacher', 2, { ...unprepared, cancelled: true }, null],
    ['substitute', 2, { ...unprepared, substituteTeacherId: 'substitute' }, 'confirm_resources'],
    ['admin', -2, { planStatus: 'Submitted', evidenceStatus: 'Received' }, 'review_plan'],
    ['admin', -2, { evidenceStatus: 'Received' }, 'review_evidence'],
    ['admin', 2, unprepared, null],
  ])('for the %s, %i hours before the start of %j, is %s', (staffId, offsetHours, fields, expected) => {
    expect(getNextAction(createMember(staffId), createClass('a', offsetHours, fields), now, {})).toBe(
      expected,
    );
  });

  test('skips uploads that are queued on the device', () => {
    const queued = { isPlanQueued: true, isEvidenceQueued: true };
    expect(getNextAction(createMember('teacher'), createClass('a', -2, unprepared), now, queued)).toBe(
      'confirm_resources',
    );
  });
});
