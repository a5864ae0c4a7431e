import { expect, test } from 'vitest';

import { createSchoolFixture } from '../support/school-fixture';
import { createTimetableCsv, previewTimetable, uploadTimetable } from '../support/timetable-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

function createLargeCsv(teacherCount, dayNames) {
  const rows = Array.from({ length: teacherCount }, (_, index) =>
    dayNames.map((dayName) => `T${index},${dayName},09:00,10:00,Maths,7A`),
  );
  return createTimetableCsv(...rows.flat());
}

test('refuses more than 5,000 teachers', async () => {
  const { admin } = await createSchoolFixture(server);
  await expect(uploadTimetable(admin, createLargeCsv(5001, ['Mon']))).rejects.toMatchObject({
    code: 'unreadable_timetable',
    message: expect.stringContaining('5001 teachers'),
  });
});

test('refuses a term with more than 300,000 classes, and keeps the draft', async () => {
  const { admin } = await createSchoolFixture(server);
  const content = createLargeCsv(1200, ['Mon', 'Tue', 'Wed', 'Thu', 'Fri']);
  await expect(previewTimetable(admin, content, { term: { endDate: '2028-01-09' } })).rejects.toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining('300,000 classes'),
  });
  const { timetableImport } = await admin.api.getCurrentTimetableImport();
  expect(await admin.api.getTimetablePreview({ params: { id: timetableImport.id } })).toMatchObject({
    outcome: null,
  });
});
