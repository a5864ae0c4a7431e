import { once } from 'node:events';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { findFreePort } from '../../dev/free-port';
import { createHttpClient } from '../../dev/http-client';
import { createFileFixture, PDF_BYTES, putBytes, sendFileRequest } from '../support/file-fixture';
import { createDocxBomb, createHugeJpeg } from '../support/sample-files';
import { createPdfOfSize } from '../support/submission-fixture';
import { createTestDeployment, UNAVAILABLE_ERROR, waitUntil } from './fault-fixture';

const MEGABYTE = 2 ** 20;
const STORAGE_ERROR = {
  ...UNAVAILABLE_ERROR,
  message: 'File storage is not available right now. Try again shortly.',
};

/** Sends a chunked body of up to 1 GB until the server responds or disconnects, and returns the megabytes sent. */
async function sendOversizedBody(method, url) {
  const chunk = Buffer.alloc(MEGABYTE, ' ');
  let sentMegabytes = 0;
  function* generateChunks() {
    for (; sentMegabytes < 1024; sentMegabytes++) yield chunk;
  }
  const request = createRequest(url, { method, headers: { 'content-type': 'application/json' } });
  Readable.from(generateChunks(), { objectMode: false }).pipe(request);
  // A write can fail with EPIPE before the response is read.
  await once(
    request.on('error', () => undefined),
    'response',
  ).catch(() => undefined);
  request.destroy();
  return sentMegabytes;
}

test('while storage is unavailable each upload step gets 503, changes no status and can be repeated', async () => {
  const deployment = await createTestDeployment();
  const directory = deployment.settings.STORAGE_DIRECTORY;
  const fixture = await createFileFixture(await deployment.startInstance());
  async function runDuringOutage(assertion) {
    await rename(directory, `${directory}.detached`);
    await writeFile(directory, '');
    await assertion();
    await expect(fixture.admin.api.checkHealth()).rejects.toMatchObject(STORAGE_ERROR);
    expect(await fixture.getClass()).toMatchObject({ planStatus: 'Pending', planVersions: [] });
    await rm(directory);
    await rename(`${directory}.detached`, directory);
  }

  const reservation = await fixture.reserveUpload();
  await runDuringOutage(async () => expect(await putBytes(reservation)).toBe(503));
  expect(await putBytes(reservation)).toBe(200);
  for (const runStep of [
    () => fixture.validateUpload(reservation),
    () => fixture.submitUploads(reservation.id),
  ]) {
    await runDuringOutage(() => expect(runStep()).rejects.toMatchObject(STORAGE_ERROR));
    await runStep();
  }

  const { planStatus, planVersions } = await fixture.getClass();
  expect([planStatus, planVersions.length]).toEqual(['Submitted', 1]);
  const { url } = await fixture.waitForPreview(planVersions[0].files[0]);
  expect((await sendFileRequest(url)).bytes.equals(PDF_BYTES)).toBe(true);
});

test('a write that fails part-way, as on a full disk, gets 503 and leaves no partial file', async () => {
  const deployment = await createTestDeployment();
  const [instance, limitedInstance] = await Promise.all([
    deployment.startInstance(),
    deployment.startInstance({}, { maxFileBlocks: 500 }),
  ]);
  const fixture = await createFileFixture(instance);
  const limitedApi = createHttpClient(limitedInstance.url, fixture.teacher.token);
  const bytes = createPdfOfSize(MEGABYTE);
  const reservation = await fixture.reserveUpload({ sizeBytes: bytes.length });
  const body = { classIds: [fixture.classSession.id], uploadIds: [reservation.id] };

  expect(await putBytes({ url: reservation.url.replace(instance.url, limitedInstance.url) }, bytes)).toBe(
    503,
  );
  expect(await putBytes(reservation, bytes)).toBe(200);
  await expect(limitedApi.validateUpload({ params: reservation })).rejects.toMatchObject(STORAGE_ERROR);
  await fixture.validateUpload(reservation);
  await expect(limitedApi.submitPlan({ body })).rejects.toMatchObject(STORAGE_ERROR);

  expect(await fixture.getClass()).toMatchObject({ planStatus: 'Pending', planVersions: [] });
  expect((await readdir(deployment.settings.STORAGE_DIRECTORY, { recursive: true })).join()).not.toMatch(
    /\.partial|\.pdf/,
  );
  await fixture.submitUploads(reservation.id);
  expect(await fixture.getClass()).toMatchObject({ planStatus: 'Submitted' });
  expect(await deployment.verifyStorage()).toContain(' 0 missing, 0 altered');
});

test('oversized inputs are refused under a memory cap while other requests continue', async () => {
  const deployment = await createTestDeployment();
  const metricsPort = await findFreePort();
  const [instance, docxBomb] = await Promise.all([
    deployment.startInstance({ NODE_OPTIONS: '--max-old-space-size=128', METRICS_PORT: metricsPort }),
    createDocxBomb(2048),
  ]);
  const fixture = await createFileFixture(instance);
  const residentMegabytes = [];
  let isFinished = false;

  async function sendOrdinaryRequests() {
    while (!isFinished) {
      expect(await fixture.getClass()).toMatchObject({ planStatus: 'Pending' });
      const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
      residentMegabytes.push(metrics.match(/^process_resident_memory_bytes (\d+)/m)[1] / MEGABYTE);
      await sleep(20);
    }
  }
  async function sendOversizedInputs() {
    expect(await sendOversizedBody('POST', `${instance.url}/auth/signin`)).toBeLessThan(256);
    expect(await sendOversizedBody('PUT', (await fixture.reserveUpload()).url)).toBeLessThan(256);
    await waitUntil(() =>
      expect(instance.logEntries.filter(({ status }) => status === 413)).toMatchObject([
        { route: '/auth/signin' },
        { route: '/api/storage' },
      ]),
    );
    for (const [fileName, bytes] of [
      ['huge.jpg', await createHugeJpeg()],
      ['bomb.docx', docxBomb],
    ]) {
      await expect(fixture.uploadFile({ fileName, bytes })).rejects.toMatchObject({
        status: 400,
        message: expect.stringMatching(/more than 120 megapixels|too large once opened/),
      });
    }
  }
  await Promise.all([sendOrdinaryRequests(), sendOversizedInputs().finally(() => (isFinished = true))]);

  expect(residentMegabytes.length).toBeGreaterThan(1);
  expect(Math.max(...residentMegabytes)).toBeLessThan(300);
  expect(await fixture.submitFile('plan.pdf', PDF_BYTES)).toMatchObject({ previewState: 'ready' });
});
