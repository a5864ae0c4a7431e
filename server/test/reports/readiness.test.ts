import { expect, test } from 'vitest';

import { createSchoolFixture } from '../support/school-fixture';
import { createTermFixture, TERM_TIME_ZONE } from '../support/term-fixture';
import { useTestServer } from '../support/use-test-server';
import { createClassKeyReaders } from './term-classes';

const server = await useTestServer();
const term = await createTermFixture(server);
const { admin, amina, daniel } = term;
const { getClassKey, listClassKeys } = createClassKeyReaders(term);

test("counts and lists the classes of the school's today and tomorrow by problem", async () => {
  const { today, tomorrow, nextClasses } = await admin.api.getReadiness();
  expect(today).toMatchObject({ date: '2027-01-11', classCount: 2 });
  expect(tomorrow).toMatchObject({ date: '2027-01-12', classCount: 2, teacherIds: [amina.staffId] });
  expect(today.teacherIds.sort()).toEqual([amina.staffId, daniel.staffId].sort());
  const expectedDays = [
    [
      today,
      '2027-01-12',
      {
        notReady: ['a7', 'd5'],
        noPlan: ['d5'],
        openQuery: ['a7'],
        resourcesUnconfirmed: ['d5'],
        requestNotProvisioned: ['a7'],
      },
    ],
    [
      tomorrow,
      '2027-01-13',
      {
        notReady: ['a8'],
        noPlan: ['a8'],
        openQuery: [],
        resourcesUnconfirmed: ['a8'],
        requestNotProvisioned: [],
      },
    ],
  ];
  for (const [day, to, expectedKeys] of expectedDays) {
    for (const [figure, keys] of Object.entries(expectedKeys)) {
      expect(day.problemCounts[figure] ?? day.notReadyCount, figure).toBe(keys.length);
      expect(await listClassKeys(admin, { from: day.date, to, figure }), figure).toEqual(keys);
    }
  }
  expect(nextClasses.map((item) => [getClassKey(item), item.readinessProblems])).toEqual([
    ['a7', ['openQuery', 'requestNotProvisioned']],
    ['a8', ['noPlan', 'resourcesUnconfirmed']],
  ]);
});

test('shows a teacher only their own classes, and another school none', async () => {
  const expected = {
    today: { notReadyCount: 1, teacherIds: [daniel.staffId] },
    tomorrow: { notReadyCount: 0, teacherIds: [] },
    nextClasses: [],
  };
  expect(await daniel.api.getReadiness()).toMatchObject(expected);
  const otherAdmin = (await createSchoolFixture(server, { timeZone: TERM_TIME_ZONE })).admin;
  expect(await otherAdmin.api.getReadiness()).toMatchObject({ today: { classCount: 0 }, nextClasses: [] });
});
