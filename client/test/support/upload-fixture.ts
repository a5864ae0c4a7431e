import { createClassFixture } from '../../../server/test/support/school-fixture';

/** Creates a class whose evidence is due at TEST_START_TIME. */
export async function createTaughtClassFixture(admin, teacher, fields = {}) {
  const classSession = await createClassFixture(admin, teacher, {
    startAt: '2027-01-11T05:00:00.000Z',
    requiredResources: [],
    ...fields,
  });
  await teacher.sendRequest('PUT', `/api/classes/${classSession.id}/resource-check`, { items: [] });
  return classSession;
}

export function getClassDetail(user, { id }) {
  return user.api.getClass({ params: { id } });
}

/** Returns the file names of each plan version of the class, oldest version first. */
export async function getPlanFileNames(user, classSession) {
  const { planVersions } = await getClassDetail(user, classSession);
  return planVersions.map(({ files }) => files.map(({ fileName }) => fileName));
}
