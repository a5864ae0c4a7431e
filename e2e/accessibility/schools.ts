import {
  MAX_GROUP_LENGTH,
  MAX_ROOM_LENGTH,
  MAX_SUBJECT_LENGTH,
} from '@lesson-tracker/domain/schemas/classes';

import { DEMO_ADMIN, DEMO_PASSWORD, DEMO_PENDING_ADMIN, DEMO_TEACHERS } from '../../server/dev/demo/accounts';
import { createHttpClient } from '../../server/dev/http-client';
import { confirmResourcesFixture, submitEvidenceFixture } from '../../server/test/support/evidence-fixture';
import { reviewPlanFixture, submitPlanFixture } from '../../server/test/support/plan-fixture';
import { listClasses } from '../../server/test/support/schedule-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
  createUserFixture,
} from '../../server/test/support/school-fixture';

/** A Wednesday morning, so that the week and the day have classes before and after it. */
export const AUDIT_TIME = '2027-01-13T10:20:00.000Z';

async function createDemoFixture(server) {
  await server.createDemoSchool();
  const [admin, teacher, pendingAdmin] = [DEMO_ADMIN, DEMO_TEACHERS[0], DEMO_PENDING_ADMIN].map(
    ({ email }) => ({
      email,
      password: DEMO_PASSWORD,
    }),
  );
  const { token } = await createHttpClient(server.url).signIn({ body: admin });
  const classes = await listClasses({ api: createHttpClient(server.url, token) });
  const findClassId = (fields) =>
    classes.findLast((classSession) =>
      Object.entries({ subject: DEMO_TEACHERS[0].subject, ...fields }).every(
        ([name, value]) => classSession[name] === value,
      ),
    ).id;
  return {
    users: { admin, teacher, pendingAdmin },
    classIds: {
      pending: findClassId({ planStatus: 'Pending' }),
      queried: findClassId({ planStatus: 'Query' }),
      submitted: findClassId({ planStatus: 'Submitted' }),
      docx: findClassId({ planStatus: 'Submitted', subject: 'English' }),
      photographed: findClassId({ planStatus: 'Submitted', subject: 'Biology' }),
      requested: findClassId({ resourceCheck: 'MissingReported' }),
      due: findClassId({ evidenceStatus: 'Due' }),
      received: findClassId({ evidenceStatus: 'Received' }),
      notTaught: classes.find(({ notTaughtReason }) => notTaughtReason).id,
    },
  };
}

async function createLongNameFixture(server) {
  const { school, admin } = await createSchoolFixture(server);
  const displayName = 'Maria de los Ángeles Wolfeschlegelsteinhausenbergerdorff-Okonkwo';
  const teacher = await createMemberFixture(server, school, { displayName });
  const item = 'Binocular compound microscopes with oil immersion objectives';
  const fields = {
    subject: 'Environmental Systems, Societies and Agricultural Sciences II'.slice(0, MAX_SUBJECT_LENGTH),
    group: 'Form 4 Kilimanjaro and Form 4 Rwenzori, set B'.slice(0, MAX_GROUP_LENGTH),
    room: 'Wangari Maathai Memorial Science Block, upper laboratory no. 2'.slice(0, MAX_ROOM_LENGTH),
    requiredResources: [item],
  };
  const [ended, queried, submitted] = await Promise.all(
    ['13T08:00', '13T13:00', '14T09:00'].map((time) =>
      createClassFixture(admin, teacher, { ...fields, startAt: `2027-01-${time}:00.000Z` }),
    ),
  );
  const fileName = 'Environmental_Systems_Form4_Term1_Week2_final_corrected_version.pdf';
  const [queriedVersion] = await submitPlanFixture(teacher, [queried, submitted], { fileName });
  await reviewPlanFixture(
    admin,
    [queriedVersion],
    'How will you check what each learner understood? '.repeat(6),
  );
  await confirmResourcesFixture(teacher, queried, [{ name: item, quantity: 999 }]);
  await submitEvidenceFixture(teacher, ended);
  return {
    users: { longNameAdmin: admin, longNameTeacher: teacher },
    classIds: { longEnded: ended.id, longQueried: queried.id, longSubmitted: submitted.id },
  };
}

/** Creates the demo school, a school with the longest names and an empty school for each role. */
export async function createAuditedSchools(server) {
  await server.setTime(AUDIT_TIME);
  const demo = await createDemoFixture(server);
  const longNames = await createLongNameFixture(server);
  return {
    users: {
      ...demo.users,
      ...longNames.users,
      emptyAdmin: (await createSchoolFixture(server)).admin,
      emptyTeacher: (await createSchoolFixture(server)).teacher,
      newUser: await createUserFixture(server),
      signedOut: null,
    },
    classIds: { ...demo.classIds, ...longNames.classIds },
  };
}
