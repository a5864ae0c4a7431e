import { createClassFixture } from '../support/school-fixture';

/** Creates a class at 09:00 UTC on each of `classCount` days from Monday 18 January 2027. */
export async function createWeekClasses(admin, teacher, classCount = 5) {
  const classes = [];
  for (let index = 0; index < classCount; index++) {
    classes.push(
      await createClassFixture(admin, teacher, { startAt: `2027-01-${18 + index}T09:00:00.000Z` }),
    );
  }
  return classes;
}

export function getClassDetails(user, classes) {
  return Promise.all(classes.map(({ id }) => user.api.getClass({ params: { id } })));
}

export async function getPlanStatuses(user, classes) {
  return (await getClassDetails(user, classes)).map(({ planStatus }) => planStatus);
}

export async function listNotificationRefIds(server, { userId }, type) {
  const rows = await server.database
    .selectFrom('notifications')
    .select('refId')
    .where('userId', '=', userId)
    .where('type', '=', type)
    .execute();
  return rows.map(({ refId }) => refId);
}
