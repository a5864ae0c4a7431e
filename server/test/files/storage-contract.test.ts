import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';

import contentDisposition from 'content-disposition';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { verifyStorage } from '../../src/features/files/verify';
import { createFileFixture, listPaths, PDF_BYTES, putBytes, sendFileRequest } from '../support/file-fixture';
import { createTestBucket } from '../support/test-bucket';
import { startTestServer } from '../support/test-server';
import { MINUTE_MS } from '../support/test-time';

describe.each(process.env.TEST_S3_ENDPOINT ? ['disk', 's3'] : ['disk'])('%s storage', (kind) => {
  let bucket, server, storage;
  const writeText = (path, content) => storage.writeFile(path, Readable.from([Buffer.from(content)]));
  const readText = async (path) => text((await storage.readFile(path)).content);
  const reservePath = async () =>
    `uploads/${(await (await createFileFixture(server)).reserveUpload()).id}/staging`;

  beforeAll(async () => {
    if (kind === 's3') bucket = await createTestBucket();
    server = await startTestServer({ environment: bucket?.environment });
    // S3 checks a signature against its own clock.
    server.clock.useSystemTime();
    storage = server.services.fileStorage;
  });
  afterAll(() => server.close().then(() => bucket?.drop()));

  test('is the configured storage and reports its health', async () => {
    expect(server.services.config.storage.kind).toBe(kind);
    expect((await sendFileRequest(`${server.url}/healthz`)).status).toBe(200);
  });

  test('writes, replaces, copies, lists and deletes files', async () => {
    const root = `exports/${randomUUID()}`;
    const [sourcePath, targetPath] = [`${root}/a/Ẹ̀kọ́ #1+2%.txt`, `${root}/ab/copy.txt`];
    await writeText(sourcePath, 'first');
    await storage.copyFile(sourcePath, targetPath);
    await writeText(sourcePath, 'second');
    expect([await readText(sourcePath), await readText(targetPath)]).toEqual(['second', 'first']);
    expect(await listPaths(storage, root)).toEqual([sourcePath, targetPath]);

    await storage.deleteDirectory(`${root}/a`);
    expect(await listPaths(storage, root)).toEqual([targetPath]);
    await storage.deleteFile(targetPath);
    await storage.deleteFile(targetPath);
    await storage.deleteDirectory(`${root}/missing`);
    expect(await storage.readFile(targetPath)).toBeNull();
    await expect(storage.copyFile(sourcePath, targetPath)).rejects.toMatchObject({ status: 503 });
  });

  test('stores a stream of unknown length and serves it as a named download', async () => {
    const path = `exports/${randomUUID()}.zip`;
    const chunks = Array.from({ length: 12 }, () => randomBytes(2 ** 20));
    await storage.writeFile(path, Readable.from(chunks));
    const fileName = "Ẹ̀kọ́ l'Übung 100%.zip";
    const { headers, bytes } = await sendFileRequest(
      await storage.createReadUrl({ path, mimeType: 'application/zip', fileName }, new Date()),
    );
    expect(bytes.equals(Buffer.concat(chunks))).toBe(true);
    expect(contentDisposition.parse(headers.get('content-disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: fileName },
    });
    expect(headers.get('content-type')).toBe('application/zip');
    expect(headers.get('cache-control')).toMatch(/^private, max-age=900/);
  });

  test.each([1, 2 ** 23])(
    'keeps the previous content when a stream fails after %i bytes',
    async (sizeBytes) => {
      const root = `exports/${randomUUID()}`;
      await writeText(`${root}/file`, 'previous');
      const error = new Error('source failed');
      async function* generateChunks() {
        yield Buffer.alloc(sizeBytes);
        throw error;
      }
      await expect(storage.writeFile(`${root}/file`, Readable.from(generateChunks()))).rejects.toBe(error);
      expect(await readText(`${root}/file`)).toBe('previous');
      expect(await listPaths(storage, root)).toHaveLength(1);
    },
  );

  test('a signed URL allows one method for 15 minutes, and cannot be altered', async () => {
    const path = await reservePath();
    const signUrls = (ageMinutes) => {
      const signedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
      return Promise.all([
        storage.createWriteUrl({ path, sizeBytes: 4 }, signedAt),
        storage.createReadUrl({ path, mimeType: 'text/plain' }, signedAt),
      ]);
    };
    const alterSignature = (url) => url.replace(/[0-9a-f]{64}/, '0'.repeat(64));
    const [writeUrl, readUrl] = await signUrls(12);
    const [expiredWriteUrl, expiredReadUrl] = await signUrls(15.1);
    expect(await putBytes({ url: writeUrl }, 'good')).toBe(200);
    for (const url of [readUrl, expiredWriteUrl, alterSignature(writeUrl), writeUrl.split('?')[0]]) {
      expect(await putBytes({ url }, 'next')).toBe(403);
    }
    for (const url of [writeUrl, expiredReadUrl, alterSignature(readUrl), readUrl.split('?')[0]]) {
      expect((await sendFileRequest(url)).status).toBe(403);
    }
    expect(String((await sendFileRequest(readUrl)).bytes)).toBe('good');
  });

  test.each(['abc', 'abcde'])('a write URL for 4 bytes refuses "%s"', async (body) => {
    const path = await reservePath();
    const url = await storage.createWriteUrl({ path, sizeBytes: 4 }, new Date());
    expect([403, 409, 413]).toContain(await putBytes({ url }, body));
    expect(await storage.readFile(path)).toBeNull();
  });

  test('a plan is uploaded, previewed and downloaded, and its write URL cannot change it afterwards', async () => {
    const fixture = await createFileFixture(server);
    const reservation = await fixture.reserveUpload();
    expect(await putBytes(reservation)).toBe(200);
    await fixture.validateUpload(reservation);
    await putBytes(reservation, Buffer.alloc(PDF_BYTES.length));
    await fixture.submitUploads(reservation.id);
    expect(await listPaths(storage, `uploads/${reservation.id}`)).toEqual([]);
    await putBytes(reservation, Buffer.alloc(PDF_BYTES.length));
    await fixture.validateUpload(reservation);

    const access = await fixture.waitForPreview((await fixture.getClass()).planVersions[0].files[0]);
    expect((await sendFileRequest(access.url)).bytes.equals(PDF_BYTES)).toBe(true);
    expect((await sendFileRequest(access.pageUrls[1])).headers.get('content-type')).toBe('image/webp');
    const file = await storage.readFile(`${fixture.school.id}/${fixture.classSession.id}/plans/1-plan.pdf`);
    expect(await buffer(file.content)).toHaveLength(file.sizeBytes);
  });

  test('verification reports missing, altered and unreferenced files and deletes nothing', async () => {
    const { school, classSession, submitFile } = await createFileFixture(server);
    const directory = `${school.id}/${classSession.id}/plans`;
    await submitFile('a.pdf', PDF_BYTES);
    await submitFile('plan_transparent.png');
    const { id } = await submitFile('plan_weekly_grid.docx');
    const expected = [
      { state: 'missing', path: `${directory}/1-a.pdf` },
      { state: 'altered', path: `${directory}/2-plan_transparent.jpg` },
      { state: 'missing', path: `previews/${id}/document.json` },
      { state: 'unreferenced', path: `${directory}/4-extra.pdf` },
    ];
    for (const { state, path } of expected)
      await (state === 'missing' ? storage.deleteFile(path) : writeText(path, 'other'));
    const pathsBefore = await listPaths(storage, '');
    const findings = await Readable.from(verifyStorage(server.database, storage)).toArray();
    expect(findings.filter(({ state }) => state !== 'intact')).toEqual(expected);
    expect(await listPaths(storage, '')).toEqual(pathsBefore);
  });
});
