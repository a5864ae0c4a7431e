import { randomUUID } from 'node:crypto';
import { rename, utimes, writeFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';

import { pino } from 'pino';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createContext, runTransaction } from '../../src/context';
import { commitUploads, deleteStoredFile } from '../../src/features/files/commit';
import { createFileFixture, listPaths, PDF_BYTES, putBytes, sendFileRequest } from '../support/file-fixture';
import { createPdf, readSample } from '../support/sample-files';
import { createMemberFixture } from '../support/school-fixture';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../support/test-time';
import { useTestServer } from '../support/use-test-server';

const QUOTA_BYTES = 2 ** 24;
const PHOTO = { fileName: 'board.png', bytes: readSample('plan_transparent.png') };
const logLines = [];
const server = await useTestServer({
  environment: { SCHOOL_STORAGE_QUOTA_GB: String(QUOTA_BYTES / 2 ** 30) },
  dependencies: { logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }) },
});
const { fileStorage, fileConverter, jobQueue } = server.services;
const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const pollPaths = (directory) => expect.poll(() => listPaths(fileStorage, directory), { timeout: 60_000 });

afterEach(() => vi.restoreAllMocks());

describe('reservations', () => {
  test('each step can be repeated, also concurrently', async () => {
    const { teacher, classSession, reserveUpload, validateUpload, submitUploads } =
      await createFileFixture(server);
    const id = randomUUID();
    const [first, second] = await Promise.all([reserveUpload({ id }), reserveUpload({ id })]);
    expect(second).toMatchObject({ id, isValidated: false });
    await expectErrorCode(validateUpload(first), 'upload_incomplete');
    expect(await Promise.all([putBytes(first), putBytes(second)])).toEqual([200, 200]);
    await expectErrorCode(submitUploads(id), 'upload_incomplete');
    await Promise.all([first, first, first].map(validateUpload));
    expect(await reserveUpload({ id })).toMatchObject({ isValidated: true });
    await submitUploads(id);
    expect(await putBytes(first)).toBe(403);
    const body = { classIds: [classSession.id], uploadIds: [id], submissionId: randomUUID() };
    await expectErrorCode(teacher.api.submitPlan({ body }), 'conflict');
  });

  test('an expired reservation, or one repeated with another size, starts again', async () => {
    const { reserveUpload, validateUpload, uploadFile, submitUploads } = await createFileFixture(server);
    const id = await uploadFile();
    expect(await reserveUpload({ id, sizeBytes: 10 })).toMatchObject({ isValidated: false });
    await uploadFile({ id });
    server.clock.advanceTime(DAY_MS);
    await expectErrorCode(validateUpload({ id }), 'upload_expired');
    await expectErrorCode(submitUploads(id), 'upload_expired');
    await submitUploads(await uploadFile({ id }));
  });

  test('another teacher can neither use a reservation nor read its file', async () => {
    const owner = await createFileFixture(server);
    const other = await createFileFixture(server);
    const id = await owner.uploadFile();
    await expectErrorCode(other.reserveUpload({ id }), 'forbidden');
    await expectErrorCode(other.validateUpload({ id }), 'forbidden');
    await expectErrorCode(other.submitUploads(id), 'forbidden');
    const file = await owner.submitFile('plan_transparent.png');
    for (const { api } of [other.admin, await createMemberFixture(server, owner.school)]) {
      await expectErrorCode(api.getFile({ params: file }), 'forbidden');
      await expectErrorCode(api.getDocxPreview({ params: file }), 'forbidden');
    }
  });

  test('a plan takes no evidence upload and no PDF among pages, and numbers its pages', async () => {
    const { school, classSession, uploadFile, submitUploads } = await createFileFixture(server);
    const pageId = await uploadFile(PHOTO);
    await expectErrorCode(
      submitUploads(await uploadFile({ ...PHOTO, purpose: 'evidence' })),
      'invalid_input',
    );
    await expectErrorCode(submitUploads(pageId, await uploadFile()), 'invalid_input');
    await submitUploads(pageId, await uploadFile(PHOTO));
    expect(await listPaths(fileStorage, school.id)).toEqual(
      [1, 2].map((page) => `${school.id}/${classSession.id}/plans/1-${page}-board.jpg`),
    );
  });

  test('the quota counts stored files and open reservations', async () => {
    const { reserveUpload, submitFile } = await createFileFixture(server);
    const freeBytes = QUOTA_BYTES - (await submitFile('plan_transparent.png')).sizeBytes;
    await expectErrorCode(reserveUpload({ sizeBytes: freeBytes + 1 }), 'storage_quota_exceeded');
    await reserveUpload({ sizeBytes: freeBytes });
    await expectErrorCode(reserveUpload({ sizeBytes: 1 }), 'storage_quota_exceeded');
    server.clock.advanceTime(DAY_MS);
    await reserveUpload({ sizeBytes: freeBytes });
  });

  test('the expiry job deletes old uploads, also of a deleted class, and keeps renewed ones', async () => {
    const fixture = await createFileFixture(server);
    const deleted = await createFileFixture(server);
    const [expiredId, renewedId] = [await fixture.uploadFile(), await fixture.uploadFile()];
    const orphan = await deleted.reserveUpload();
    await putBytes(orphan);
    await utimes(join(server.storageDirectory, 'uploads', orphan.id, 'staging'), 0, server.clock.getNow());
    await deleted.admin.api.deleteClass({ params: deleted.classSession });
    server.clock.advanceTime(23 * HOUR_MS);
    await fixture.reserveUpload({ id: renewedId });
    server.clock.advanceTime(2 * HOUR_MS);
    await server.runJob('expire_uploads');
    for (const id of [expiredId, orphan.id])
      expect(await listPaths(fileStorage, `uploads/${id}`)).toEqual([]);
    await fixture.submitUploads(renewedId);
  });
});

describe('transfers', () => {
  test('more bytes than reserved are refused, with or without Content-Length', async () => {
    const reservation = await (await createFileFixture(server)).reserveUpload();
    expect(await putBytes(reservation, Buffer.alloc(2 ** 23))).toBe(413);
    expect(await putBytes(reservation, Readable.from([PDF_BYTES, PDF_BYTES]))).toBe(413);
    expect(await listPaths(fileStorage, `uploads/${reservation.id}`)).toEqual([]);
  });

  test('an interrupted PUT leaves nothing and can be repeated', async () => {
    const reservation = await (await createFileFixture(server)).reserveUpload();
    const controller = new AbortController();
    const body = new PassThrough();
    body.write(PDF_BYTES.subarray(0, 100));
    const response = sendFileRequest(reservation.url, { method: 'PUT', body, signal: controller.signal });
    await pollPaths(`uploads/${reservation.id}`).toHaveLength(1);
    controller.abort();
    await expect(response).rejects.toThrow();
    await pollPaths(`uploads/${reservation.id}`).toEqual([]);
    expect(await putBytes(reservation)).toBe(200);
  });

  test('a read URL is stable for 5 minutes, expires after 15, and is never logged', async () => {
    const { admin, submitFile, reserveUpload } = await createFileFixture(server);
    const { id, url } = await submitFile('plan_transparent.png');
    const reservation = await reserveUpload();
    await putBytes(reservation);
    server.clock.advanceTime(4 * MINUTE_MS);
    expect(await admin.api.getFile({ params: { id } })).toMatchObject({ url });
    server.clock.advanceTime(11 * MINUTE_MS);
    expect((await sendFileRequest(url)).status).toBe(403);
    expect((await sendFileRequest((await admin.api.getFile({ params: { id } })).url)).status).toBe(200);
    expect(logLines.join()).toContain('/api/storage');
    for (const signedUrl of [url, reservation.url])
      expect(logLines.join()).not.toContain(signedUrl.slice(-64));
  });
});

describe('failures', () => {
  test('unavailable storage gives 503 at each step and changes no status', async () => {
    const fixture = await createFileFixture(server);
    const [reservation, uploadId] = [await fixture.reserveUpload(), await fixture.uploadFile()];
    const directory = server.storageDirectory;
    await rename(directory, `${directory}-moved`);
    await writeFile(directory, '');
    try {
      expect((await sendFileRequest(`${server.url}/healthz`)).status).toBe(503);
      expect(await putBytes(reservation)).toBe(503);
      await expectErrorCode(fixture.validateUpload(reservation), 'service_unavailable');
      await expectErrorCode(fixture.submitUploads(uploadId), 'service_unavailable');
    } finally {
      await rm(directory);
      await rename(`${directory}-moved`, directory);
    }
    expect(await fixture.getClass()).toMatchObject({ planStatus: 'Pending', planVersions: [] });
    await fixture.submitUploads(uploadId);
    expect(await fixture.getClass()).toMatchObject({ planStatus: 'Submitted' });
  });

  async function submitWithoutPreviewJob(fields = {}) {
    const fixture = await createFileFixture(server);
    const enqueueSpy = vi.spyOn(jobQueue, 'enqueueJob').mockResolvedValue();
    await fixture.submitUploads(await fixture.uploadFile(fields));
    enqueueSpy.mockRestore();
    return { ...fixture, file: (await fixture.getClass()).planVersions[0].files[0] };
  }

  test('a preview whose last attempt fails is unavailable, and the original remains', async () => {
    const { file, waitForPreview } = await submitWithoutPreviewJob();
    vi.spyOn(fileConverter, 'renderPreview').mockRejectedValue(new Error('converter crashed'));
    await server.runJob('render_preview', { fileId: file.id });
    const access = await waitForPreview(file);
    expect(access).toMatchObject({ previewState: 'unavailable', pageUrls: [] });
    expect((await sendFileRequest(access.url)).bytes.equals(PDF_BYTES)).toBe(true);
  });

  test('the first pages of a long PDF can be read while the others are rendered', async () => {
    const { file, admin, waitForPreview } = await submitWithoutPreviewJob({ bytes: await createPdf(5) });
    const { renderPreview } = fileConverter;
    const progress = [];
    vi.spyOn(fileConverter, 'renderPreview').mockImplementation(async (request) => {
      const { previewState, pageUrls } = await admin.api.getFile({ params: file });
      const responses = await Promise.all(pageUrls.map((url) => sendFileRequest(url)));
      progress.push([previewState, responses.map(({ status }) => status)]);
      return renderPreview(request);
    });
    await server.runJob('render_preview', { fileId: file.id });
    expect(progress).toContainEqual(['pending', [200, 200, 200, 200]]);
    expect((await waitForPreview(file)).pageUrls).toHaveLength(5);
    const row = await server.database
      .selectFrom('storedFiles')
      .selectAll()
      .where('id', '=', file.id)
      .executeTakeFirst();
    expect(row.textContent).toBe('Lesson 1 Lesson 2 Lesson 3 Lesson 4 Lesson 5');
  });

  test('a preview whose job was lost is rendered later', async () => {
    const { file, waitForPreview } = await submitWithoutPreviewJob();
    server.clock.advanceTime(HOUR_MS);
    await server.runJob('resume_previews');
    expect((await waitForPreview(file)).pageUrls).toHaveLength(2);
  });

  test("a deleted file's bytes are removed by a job if the server ends after the commit", async () => {
    const { school, teacher, classSession, uploadFile, reserveUpload } = await createFileFixture(server);
    const uploadIds = [await uploadFile({ ...PHOTO, purpose: 'evidence' })];
    const context = createContext(server.services, teacher);
    const [{ id }] = await runTransaction(context, (writeContext) =>
      commitUploads(writeContext, { uploadIds, classIds: [classSession.id], purpose: 'evidence' }),
    );
    expect(await listPaths(fileStorage, school.id)).toEqual([
      `${school.id}/${classSession.id}/evidence/${id}.jpg`,
    ]);
    await runTransaction(context, (writeContext) =>
      deleteStoredFile({ ...writeContext, runAfterCommit: vi.fn() }, id),
    );
    await pollPaths(school.id).toEqual([]);
    await pollPaths(`previews/${id}`).toEqual([]);
    await reserveUpload({ sizeBytes: QUOTA_BYTES });
  });
});
