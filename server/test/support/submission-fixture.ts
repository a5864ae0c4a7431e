import { confirmResourcesFixture } from './evidence-fixture';
import { createPlanPdf } from './plan-fixture';
import { createClassFixture } from './school-fixture';

/** Creates a class whose evidence is due at TEST_START_TIME. */
export async function createTaughtClassFixture(admin, teacher, fields = {}) {
  const classSession = await createClassFixture(admin, teacher, {
    startAt: '2027-01-11T05:00:00.000Z',
    requiredResources: [],
    ...fields,
  });
  await confirmResourcesFixture(teacher, classSession);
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

/** Creates a valid PDF that is up to 1 KB smaller than `sizeBytes`. */
export function createPdfOfSize(sizeBytes) {
  return createPlanPdf(`Lesson plan) Tj ${' '.repeat(sizeBytes - 1024)} (`);
}
