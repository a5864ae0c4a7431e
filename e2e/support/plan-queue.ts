import { expect } from '@playwright/test';

import { submitPlanFixture } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { HOUR_MS } from '../../server/test/support/test-time';

/** Submits one plan for each of the groups G1, G2 and so on, in the order of their classes. */
export async function createQueueFixture(server, planCount, classesPerPlan = 1) {
  const fixture = await createSchoolFixture(server);
  const plans = [];
  let startMs = Date.parse('2027-01-18T00:00:00Z');
  while (plans.length < planCount) {
    const classes = [];
    for (; classes.length < classesPerPlan; startMs += HOUR_MS) {
      const fields = { group: `G${plans.length + 1}`, startAt: new Date(startMs).toISOString() };
      classes.push(await createClassFixture(fixture.admin, fixture.teacher, fields));
    }
    plans.push({ classes, versions: await submitPlanFixture(fixture.teacher, classes) });
  }
  return { ...fixture, plans };
}

export async function listPlanStatuses(admin) {
  const query = { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' };
  return (await admin.api.listClasses({ query })).items.map(({ planStatus }) => planStatus);
}

export function expectOpenPlan(page, group) {
  return expect(page.getByRole('heading', { name: `Mathematics · ${group}`, exact: true })).toBeVisible();
}
