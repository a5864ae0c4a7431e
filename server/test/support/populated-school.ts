import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpClient } from '../../dev/http-client';
import { uploadFile } from '../../dev/upload-file';
import { confirmResourcesFixture, submitEvidenceFixture } from './evidence-fixture';
import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from './plan-fixture';
import { createDocx } from './sample-files';
import { createClassFixture, createMemberFixture, createSchoolFixture } from './school-fixture';
import { createTimetableCsv, importTimetable, listAllClasses } from './timetable-fixture';

/** Reads the school's records through the API, without their signed URLs. */
export async function readSchoolRecords(server, adminToken) {
  const api = createHttpClient(server.url, adminToken);
  const classes = await listAllClasses({ api });
  const records = {
    school: await api.getSchool(),
    members: await api.listMembers({ query: {} }),
    terms: await api.listTerms(),
    holidays: await api.listHolidays(),
    classes: await Promise.all(classes.map(({ id }) => api.getClass({ params: { id } }))),
  };
  return JSON.parse(JSON.stringify(records, (key, value) => (/urls?$/i.test(key) ? undefined : value)));
}

/** Creates a small school that uses each kind of record, on a server whose clock is at TEST_START_TIME. */
export async function populateSchool(server) {
  const { school, admin, teacher } = await createSchoolFixture(server, { timeZone: 'Africa/Lagos' });
  await createMemberFixture(server, school, { role: 'admin', displayName: 'Ọlá Adéyẹmí' });
  await importTimetable(
    admin,
    createTimetableCsv(
      'Amina Okafor,Wednesday,11:00,12:00,Biology,9C',
      'Tendai Moyo,Friday,08:00,09:00,Art,7A',
    ),
  );
  await admin.api.createHoliday({
    body: { name: 'Founders Day', startDate: '2027-01-22', endDate: '2027-01-22' },
  });
  await teacher.api.createCalendarFeed();

  const plannedClass = await createClassFixture(admin, teacher);
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [plannedClass]), 'Add objectives');
  await teacher.api.replyToQuery(
    { params: plannedClass, body: { text: 'Adding them now' } },
    { headers: { 'idempotency-key': 'reply' } },
  );
  const bytes = await createDocx('<w:p><w:r><w:t>Objectives</w:t></w:r></w:p>');
  await reviewPlanFixture(
    admin,
    await submitPlanFixture(teacher, [plannedClass], { fileName: 'Revised.docx', bytes }),
  );
  await confirmResourcesFixture(teacher, plannedClass, [
    { name: 'Projector', quantity: 2, note: 'With HDMI' },
  ]);

  const taughtClass = await createClassFixture(admin, teacher, { startAt: '2027-01-08T09:00:00.000Z' });
  await submitEvidenceFixture(teacher, taughtClass, ['Board', 'Group work']);
  const upload = {
    classId: taughtClass.id,
    purpose: 'plan',
    fileName: 'Late.pdf',
    bytes: createPlanPdf('Late'),
  };
  const uncommittedPlan = { classIds: [taughtClass.id], uploadIds: [await uploadFile(teacher.api, upload)] };

  const pendingFiles = server.database
    .selectFrom('storedFiles')
    .select('id')
    .where('previewState', '=', 'pending');
  while (await pendingFiles.executeTakeFirst()) await sleep(50);
  return {
    adminToken: admin.token,
    teacherEmail: teacher.email,
    uncommittedPlan,
    records: await readSchoolRecords(server, admin.token),
  };
}
