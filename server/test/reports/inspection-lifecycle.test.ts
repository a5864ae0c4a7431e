import { Readable } from 'node:stream';

import { afterEach, expect, test, vi } from 'vitest';

import { readPdf } from '../support/export-readers';
import { listPaths } from '../support/file-fixture';
import { createAdminFixture, createSchoolFixture } from '../support/school-fixture';
import { TERM_RANGE } from '../support/term-fixture';
import { DAY_MS, MINUTE_MS, TEST_START_TIME } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';
import {
  createArchive,
  createPhotoFixture,
  downloadArchive,
  listFiles,
  POLL_OPTIONS,
  waitForDeletion,
  waitForState,
} from './inspection-fixture';

const server = await useTestServer();
const { exportRenderer, fileStorage } = server.services;
const { buildArchive } = exportRenderer;

afterEach(() => vi.restoreAllMocks());

function setElapsedTime(elapsedMs) {
  server.clock.setTime(new Date(Date.parse(TEST_START_TIME) + elapsedMs).toISOString());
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

test('only its creator can download it, and only while they have access', async () => {
  const { school, admin, teacher } = await createPhotoFixture(server);
  const creator = await createAdminFixture(server, school, admin);
  const params = await createArchive(creator);
  const otherAdmin = (await createSchoolFixture(server)).admin;

  await admin.api.setMemberRole({ params: creator, body: { role: 'teacher' } });

  for (const member of [creator, admin, teacher, otherAdmin]) {
    await expect(member.api.getInspectionFileDownload({ params })).rejects.toMatchObject({ status: 403 });
    await expect(member.api.deleteInspectionFile({ params })).rejects.toMatchObject({ status: 403 });
    expect((await listFiles(member)).map(({ id }) => id)).not.toContain(params.id);
  }
  await admin.api.removeMember({ params: creator });
  await server.runJob('delete_inspection_files');
  await waitForDeletion(params);
});

test('removing a photo deletes a finished file and builds it again without the photo', async () => {
  const { admin, teacher, removePhoto } = await createPhotoFixture(server);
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
  const { admin, removePhoto } = await createPhotoFixture(server);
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
  const { school, admin } = await createPhotoFixture(server);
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
  const { admin } = await createPhotoFixture(server);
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

test('a member keeps up to ten files, each for a day', async () => {
  const { admin } = await createPhotoFixture(server);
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
