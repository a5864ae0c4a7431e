import { confirmResourcesFixture, uploadPhotoFixture } from './evidence-fixture';
import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from './plan-fixture';
import { createClassFixture, createMemberFixture, createSchoolFixture } from './school-fixture';
import { HOUR_MS, TEST_START_TIME } from './test-time';

/** UTC+13 in the term, so a3 and a4 are in different weeks but on one day in UTC. TEST_START_TIME is 11 January, 20:00. */
export const TERM_TIME_ZONE = 'Pacific/Auckland';
const TERM = { name: 'Summer term', startDate: '2026-12-28', endDate: '2027-01-15' };
export const TERM_RANGE = { from: '2026-12-27T11:00:00.000Z', to: '2027-01-15T11:00:00.000Z' };

/**
 * Classes of one hour, whose plans are due at the start. Each step is `[hours from the start, action, argument]`.
 * A key starts with the teacher's initial. term-answers.ts lists what each figure must count.
 */
// prettier-ignore
const CLASSES = {
  a1: { start: '2026-12-28T09:00', steps: [[-24, 'plan'], [-22, 'approve'], [-1, 'check'], [2, 'evidence'], [3, 'accept']] },
  a2: { start: '2026-12-29T09:00', steps: [[-5, 'check', ['Chalk']], [-2, 'provision'], [0, 'plan'], [2, 'evidence']] },
  a3: { start: '2027-01-02T23:00', subject: 'Physics', steps: [[3, 'plan'], [4, 'query'], [5, 'plan'], [11, 'approve']] },
  a4: { start: '2027-01-03T00:00', steps: [[-1, 'check']] },
  a5: { start: '2027-01-05T09:00', substitute: 'z', steps: [[-30, 'plan'], [-27, 'approve'], [-9, 'check', ['chalk']], [-1, 'provision'], [2, 'evidence']] },
  a6: { start: '2027-01-06T09:00', steps: [[-30, 'plan'], [-20, 'approve'], [-9, 'check', ['Globe']], [-8, 'provision'], [-2, 'cancel']] },
  a7: { start: '2027-01-11T21:00', steps: [[-30, 'plan'], [-22, 'query'], [-9, 'check', ['Chalk', 'Rulers']]] },
  a8: { start: '2027-01-12T09:00', steps: [] },
  d1: { start: '2026-12-30T11:00', subject: 'Physics', steps: [[2, 'miss', 'Sports day']] },
  d2: { start: '2027-01-04T11:00', subject: 'Physics', makesUpFor: 'd1', steps: [[-2, 'plan'], [-1, 'check'], [2, 'evidence'], [3, 'requestMore']] },
  d3: { start: '2027-01-07T11:00', subject: 'Physics', steps: [[-4, 'plan'], [-3, 'check'], [-1, 'miss', 'Ill']] },
  d4: { start: '2027-01-08T11:00', subject: 'Physics', steps: [[-1, 'cancel']] },
  d5: { start: '2027-01-11T11:00', subject: 'Physics', steps: [] },
  d6: { start: '2027-01-12T11:00', subject: 'Physics', steps: [[-20, 'miss', 'Training course']] },
  d7: { start: '2027-01-14T11:00', subject: 'Physics', makesUpFor: 'd3', steps: [] },
  z1: { start: '2027-01-12T10:00', subject: 'Français', steps: [[-40, 'plan'], [-20, 'check']] },
};

function createStepActions({ admin, teacher, teachingStaff, classSession }) {
  const params = { id: classSession.id };
  const loadDetail = () => admin.api.getClass({ params });
  const reviewPlan = async (text) =>
    reviewPlanFixture(admin, (await loadDetail()).planVersions.slice(-1), text);
  const reviewEvidence = async (review) =>
    admin.api.reviewEvidence({
      body: { evidenceSubmissionIds: [(await loadDetail()).latestEvidenceSubmissionId], ...review },
    });
  return {
    plan: () => submitPlanFixture(teacher, [classSession], { bytes: createPlanPdf('Equivalent fractions') }),
    approve: () => reviewPlan(undefined),
    query: () => reviewPlan('Add the objectives.'),
    check: (names = []) =>
      confirmResourcesFixture(
        teachingStaff,
        classSession,
        names.map((name) => ({ name })),
      ),
    async provision() {
      const [{ id }] = (await loadDetail()).resourceRequests;
      await admin.api.transitionResourceRequest({ params: { id }, body: { state: 'Provisioned' } });
    },
    async evidence() {
      const uploadId = await uploadPhotoFixture(teachingStaff, classSession);
      await teachingStaff.api.submitEvidence({ params, body: { photos: [{ uploadId, caption: 'Board' }] } });
    },
    accept: () => reviewEvidence({ decision: 'accept' }),
    requestMore: () => reviewEvidence({ decision: 'request_more', note: 'Show the exercise books.' }),
    cancel: () => admin.api.cancelClass({ params }),
    miss: (reason) => teacher.api.recordNotTaught({ params, body: { reason } }),
  };
}

/**
 * Creates a school with three weeks of records through the API, on a test server or a forked one, and leaves
 * the clock at TEST_START_TIME. `classes` has the keys of CLASSES.
 */
export async function createTermFixture(server) {
  const setTime = (timeMs) => (server.clock ?? server).setTime(new Date(timeMs).toISOString());
  const { school, admin, teacher: amina } = await createSchoolFixture(server, { timeZone: TERM_TIME_ZONE });
  const daniel = await createMemberFixture(server, school, { displayName: 'Daniel Mensah' });
  const zoe = await createMemberFixture(server, school, { displayName: 'Zoë Nguyễn' });
  const staffByInitial = { a: amina, d: daniel, z: zoe };
  await admin.api.createTerm({ body: TERM });

  const classes = {};
  for (const [key, { start, subject = 'Mathematics', substitute, makesUpFor, steps }] of Object.entries(
    CLASSES,
  )) {
    const startMs = Date.parse(`${start}+13:00`);
    const [startAt, endAt] = [startMs, startMs + HOUR_MS].map((timeMs) => new Date(timeMs).toISOString());
    const teacher = staffByInitial[key[0]];
    const teachingStaff = staffByInitial[substitute] ?? teacher;
    await setTime(Date.parse(TERM_RANGE.from) - 48 * HOUR_MS);
    classes[key] = makesUpFor
      ? await admin.api.scheduleMakeUpClass({
          params: { id: classes[makesUpFor].id },
          body: { ...classes[makesUpFor], startAt, endAt },
        })
      : await createClassFixture(admin, teacher, { startAt, subject });
    if (substitute) {
      await admin.api.setSubstitute({
        body: { classIds: [classes[key].id], substituteTeacherId: teachingStaff.staffId },
      });
    }
    const actions = createStepActions({ admin, teacher, teachingStaff, classSession: classes[key] });
    for (const [hourOffset, action, argument] of steps) {
      await setTime(startMs + hourOffset * HOUR_MS);
      await actions[action](argument);
    }
  }
  await setTime(Date.parse(TEST_START_TIME));
  return { school, admin, amina, daniel, zoe, classes };
}
