import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import { afterEach, expect, test, vi } from 'vitest';

import { unpackZip } from '../../src/features/files/conversion/zip-archive';
import { submitEvidenceFixture } from '../support/evidence-fixture';
import { readCsv, readPdf } from '../support/export-readers';
import { listPaths, sendFileRequest } from '../support/file-fixture';
import { createPlanPdf, submitPlanFixture } from '../support/plan-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../support/school-fixture';
import { getExpectedClassKeys, getExpectedFigures, TERM_TEACHER_NAMES } from '../support/term-answers';
import { createTermFixture, TERM_RANGE } from '../support/term-fixture';
import { DAY_MS, MINUTE_MS, TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const term = await createTermFixture(server);
const { exportRenderer, fileStorage } = server.services;
const { buildArchive } = exportRenderer;
const POLL_OPTIONS = { timeout: 100_000, interval: 50 };

afterEach(() => vi.restoreAllMocks());

function setElapsedTime(elapsedMs) {
  server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + elapsedMs).toISOString());
}

async function listFiles({ api }) {
  return (await api.listInspectionFiles()).items;
}

function waitForState(member, state) {
  return expect.poll(async () => (await listFiles(member))[0].state, POLL_OPTIONS).toBe(state);
}

function waitForDeletion({ url }) {
  return expect.poll(async () => (await sendFileRequest(url)).status, POLL_OPTIONS).toBe(404);
}

/** Waits for the member's newest inspection file and unpacks it. */
async function downloadArchive(member) {
  await waitForState(member, 'ready');
  const [{ id, sizeBytes }] = await listFiles(member);
  const download = await member.api.getInspectionFileDownload({ params: { id } });
  const { bytes } = await sendFileRequest(download.url);
  expect(bytes).toHaveLength(sizeBytes);
  const entries = await unpackZip(bytes, {});
  return {
    ...download,
    id,
    entries,
    paths: [...entries.keys()],
    readTable: (name) => readCsv(entries.get(`Records/${name}.csv`)),
  };
}

async function createArchive(member, filter = {}) {
  await member.api.createInspectionFile({ body: { ...TERM_RANGE, ...filter } });
  return downloadArchive(member);
}

async function createPhotoFixture() {
  const fixture = await createSchoolFixture(server);
  const classSession = await createClassFixture(fixture.admin, fixture.teacher, {
    startAt: '2027-01-11T05:00:00Z',
  });
  const { evidencePhotos } = await submitEvidenceFixture(fixture.teacher, classSession, [
    'A pupil',
    '=Board',
  ]);
  const removePhoto = () =>
    fixture.admin.api.removeEvidencePhoto({ params: evidencePhotos[0], body: { reason: 'Shows a face' } });
  return { ...fixture, removePhoto };
}

/** Holds the next build after it has stored its ZIP. Resolves to its `buildId` and a function that resumes it. */
function pauseNextBuild() {
  return new Promise((resolve) => {
    vi.spyOn(exportRenderer, 'buildArchive').mockImplementationOnce(async (request) => {
      const sizeBytes = await buildArchive(request);
      await new Promise((resumeBuild) => resolve({ ...request, resumeBuild }));
      return sizeBytes;
    });
  });
}

test("a school's file has each register, plan and photo by teacher and week, and the records", async () => {
  const { entries, paths, readTable, fileName } = await createArchive(term.admin);

  expect(fileName).toBe('Inspection file 2026-12-28 to 2027-01-15.zip');
  expect(paths).toEqual([
    'Amina Okafor/Register.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-28 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-28 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2026-12-27/2026-12-29 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2026-12-29 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2026-12-27/2027-01-02 2300 Physics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2026-12-27/2027-01-02 2300 Physics 7A - plan v2 Fractions.pdf',
    'Amina Okafor/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Amina Okafor/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - photo 1.jpg',
    'Amina Okafor/Week of 2027-01-10/2027-01-11 2100 Mathematics 7A - plan v1 Fractions.pdf',
    'Daniel Mensah/Register.pdf',
    'Daniel Mensah/Week of 2027-01-03/2027-01-04 1100 Physics 7A - plan v1 Fractions.pdf',
    'Daniel Mensah/Week of 2027-01-03/2027-01-04 1100 Physics 7A - photo 1.jpg',
    'Daniel Mensah/Week of 2027-01-03/2027-01-07 1100 Physics 7A - plan v1 Fractions.pdf',
    'Zoë Nguyễn/Register.pdf',
    'Zoë Nguyễn/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - plan v1 Fractions.pdf',
    'Zoë Nguyễn/Week of 2027-01-03/2027-01-05 0900 Mathematics 7A - photo 1.jpg',
    'Zoë Nguyễn/Week of 2027-01-10/2027-01-12 1000 Français 7A - plan v1 Fractions.pdf',
    ...['Summary', 'Classes', 'Feedback', 'Requests', 'Files'].map((name) => `Records/${name}.csv`),
  ]);
  expect(entries.get(paths[1])).toEqual(createPlanPdf('Equivalent fractions'));
  expect(readTable('Files')).toHaveLength(13);
  for (const row of readTable('Files'))
    expect(createHash('sha256').update(entries.get(row.Path)).digest('hex')).toBe(row['SHA-256']);

  const getKey = (row) => Object.keys(term.classes).find((key) => term.classes[key].id === row['Class ID']);
  const listKeys = (column, value) =>
    readTable('Classes')
      .filter((row) => row[column] === value)
      .map(getKey);
  expect(readTable('Summary')).toMatchObject(
    TERM_TEACHER_NAMES.map((teacherName) => getExpectedFigures({ teacherName })),
  );
  expect(readTable('Classes').map(getKey)).toEqual(getExpectedClassKeys('classCount'));
  expect(listKeys('Plan status', 'Approved')).toEqual(getExpectedClassKeys('approvedPlanCount'));
  expect(listKeys('Plan timeliness', 'late')).toEqual(getExpectedClassKeys('latePlanCount'));
  expect(listKeys('Plan timeliness', 'missing')).toEqual(getExpectedClassKeys('missingPlanCount'));
  expect(listKeys('Reviewed by', 'Grace Wanjiru')).toEqual(getExpectedClassKeys('reviewedPlanCount'));
  expect(listKeys('Photos', 1)).toEqual(getExpectedClassKeys('evidencedLessonCount'));
  expect(readTable('Requests').map(({ Item }) => Item)).toEqual(['Chalk', 'chalk', 'Chalk', 'Rulers']);
  expect(readTable('Feedback')).toContainEqual(
    expect.objectContaining({ Kind: 'query', Sent: '2027-01-03 03:00', Text: 'Add the objectives.' }),
  );
});

test("a teacher's file has only their classes, with the register that they can download alone", async () => {
  const { entries, paths, readTable } = await createArchive(term.zoe);
  const register = await sendFileRequest(
    `${server.url}/api/reports/register.pdf?${new URLSearchParams(TERM_RANGE)}`,
    {
      headers: { authorization: `Bearer ${term.zoe.token}` },
    },
  );

  expect(new Set(paths.map((path) => path.split('/')[0]))).toEqual(new Set(['Zoë Nguyễn', 'Records']));
  expect(readTable('Classes').map((row) => row['Class ID'])).toEqual([
    term.classes.a5.id,
    term.classes.z1.id,
  ]);
  expect(await readPdf(entries.get(paths[0]))).toEqual(await readPdf(register.bytes));
  await expect(createArchive(term.zoe, { teacherId: term.amina.staffId })).rejects.toMatchObject({
    status: 403,
  });
  await expect(createArchive(term.zoe, { subject: 'Physics' })).rejects.toThrow(
    'There are no classes to export.',
  );
});

test('entry names are portable and unique, and a shared plan is stored once', async () => {
  const { school, admin } = await createSchoolFixture(server);
  for (const displayName of ['../A:B\\', 'a b', 'CON', 'records', '...', '教'.repeat(60)]) {
    const teacher = await createMemberFixture(server, school, { displayName });
    const classes = [
      await createClassFixture(admin, teacher, { subject: 'Art/Design?' }),
      await createClassFixture(admin, teacher, { startAt: '2027-01-13T09:00:00Z' }),
    ];
    if (displayName === 'CON')
      await submitPlanFixture(teacher, classes, { fileName: '..\\..\\"Week 1*".pdf' });
  }

  const { paths, readTable } = await createArchive(admin);

  const planPath = '_CON/Week of 2027-01-10/2027-01-12 0900 Art Design 7A - plan v1 Week 1.pdf';
  const directories = paths
    .filter((path) => path.endsWith('/Register.pdf'))
    .map((path) => path.split('/')[0].toLowerCase());
  expect(directories.sort()).toEqual(['_', '_con', 'a b', 'a b (2)', 'records (2)', '教'.repeat(16)]);
  expect(paths.filter((path) => path.includes('plan'))).toEqual([planPath]);
  expect(readTable('Files')).toMatchObject([{ Path: planPath }, { Path: planPath }]);
});

test('only its creator can download it, and only while they have access', async () => {
  const { school, admin, teacher } = await createPhotoFixture();
  const creator = await createAdminFixture(server, school, admin);
  const params = await createArchive(creator);

  await admin.api.setMemberRole({ params: creator, body: { role: 'teacher' } });

  for (const member of [creator, admin, teacher, term.admin]) {
    await expect(member.api.getInspectionFileDownload({ params })).rejects.toMatchObject({ status: 403 });
    await expect(member.api.deleteInspectionFile({ params })).rejects.toMatchObject({ status: 403 });
    expect((await listFiles(member)).map(({ id }) => id)).not.toContain(params.id);
  }
  await admin.api.removeMember({ params: creator });
  await server.runJob('delete_inspection_files');
  await waitForDeletion(params);
});

test('removing a photo deletes a finished file and builds it again without the photo', async () => {
  const { admin, teacher, removePhoto } = await createPhotoFixture();
  const archives = [await createArchive(admin), await createArchive(teacher)];
  expect(archives[0].readTable('Files')).toHaveLength(2);

  await removePhoto();

  for (const archive of archives) await waitForDeletion(archive);
  const { entries, paths, readTable } = await downloadArchive(teacher);
  expect(readTable('Files')).toMatchObject([{ Caption: "'=Board" }]);
  expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
  expect(await readPdf(entries.get(paths[0]))).toMatchObject({
    imageCount: 1,
    text: expect.stringContaining('1 photo removed'),
  });
  await waitForState(admin, 'ready');
});

test('removing a photo during the build discards that build', async () => {
  const { admin, removePhoto } = await createPhotoFixture();
  const buildBarrier = pauseNextBuild();
  const params = await admin.api.createInspectionFile({ body: TERM_RANGE });
  const { buildId, resumeBuild } = await buildBarrier;
  await expect(admin.api.getInspectionFileDownload({ params })).rejects.toMatchObject({ status: 409 });

  await removePhoto();
  resumeBuild();

  expect((await downloadArchive(admin)).readTable('Files')).toHaveLength(1);
  await expect.poll(() => listPaths(fileStorage, `exports/${buildId}`), POLL_OPTIONS).toEqual([]);
});

test('a build without a heartbeat is started again, and its partial file is deleted', async () => {
  const { school, admin } = await createPhotoFixture();
  const { buildId } = await server.database
    .insertInto('inspectionFiles')
    .values({
      ...TERM_RANGE,
      schoolId: school.id,
      userId: admin.userId,
      timeZone: 'UTC',
      state: 'building',
      heartbeatAt: TEST_START_TIME,
      expiresAt: TERM_RANGE.to,
    })
    .returning('buildId')
    .executeTakeFirstOrThrow();
  await fileStorage.writeFile(`exports/${buildId}/build.partial`, Readable.from(Buffer.from('PK')));
  await server.runJob('resume_inspection_files');
  expect(await listFiles(admin)).toMatchObject([{ state: 'building' }]);

  setElapsedTime(3 * MINUTE_MS);
  await server.runJob('resume_inspection_files');

  expect((await downloadArchive(admin)).readTable('Files')).toHaveLength(2);
  await expect.poll(() => listPaths(fileStorage, `exports/${buildId}`), POLL_OPTIONS).toEqual([]);
});

test('three failed builds end as failed, and a new request replaces the file', async () => {
  const { admin } = await createPhotoFixture();
  const failingBuild = vi
    .spyOn(exportRenderer, 'buildArchive')
    .mockRejectedValue(new Error('Process killed'));
  await admin.api.createInspectionFile({ body: TERM_RANGE });
  await waitForState(admin, 'failed');
  expect(failingBuild).toHaveBeenCalledTimes(3);

  failingBuild.mockRestore();
  const archive = await createArchive(admin);

  expect(await listFiles(admin)).toMatchObject([{ state: 'ready', progressPercent: 100, teacherName: null }]);
  await admin.api.deleteInspectionFile({ params: archive });
  await waitForDeletion(archive);
});

test('lists a file that the storage has lost instead of failing', async () => {
  const { school, admin } = await createPhotoFixture();
  const file = await server.database
    .selectFrom('storedFiles')
    .selectAll()
    .where('schoolId', '=', school.id)
    .executeTakeFirstOrThrow();
  await fileStorage.deleteFile(file.storagePath);
  await fileStorage.deleteDirectory(`previews/${file.id}`);

  const { paths, readTable } = await createArchive(admin);

  expect(readTable('Missing files')).toEqual([{ Path: expect.stringMatching(/photo \d\.jpg$/) }]);
  expect(paths.filter((path) => path.endsWith('.jpg'))).toHaveLength(1);
});

test('a member keeps up to ten files, each for a day', async () => {
  const { admin } = await createPhotoFixture();
  for (let day = 20; day < 30; day += 1) await createArchive(admin, { to: `2027-01-${day}` });
  await expect(createArchive(admin)).rejects.toThrow('You can keep 10 inspection files at a time.');
  setElapsedTime(DAY_MS - MINUTE_MS);
  await server.runJob('delete_inspection_files');
  const archive = await downloadArchive(admin);

  setElapsedTime(DAY_MS);

  expect(await listFiles(admin)).toEqual([]);
  await expect(admin.api.getInspectionFileDownload({ params: archive })).rejects.toMatchObject({
    status: 403,
  });
  await server.runJob('delete_inspection_files');
  await waitForDeletion(archive);
});
