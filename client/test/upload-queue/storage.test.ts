import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { beforeEach, expect, test, vi } from 'vitest';

import { PHOTO_BYTES } from '../../../server/test/support/evidence-fixture';
import { createClassFixture, createSchoolFixture } from '../../../server/test/support/school-fixture';
import { getPlanFileNames } from '../../../server/test/support/submission-fixture';
import { createTemporaryFile } from '../../src/adapters/temporary-files';
import { openUploadStorage } from '../../src/adapters/upload-storage';
import storedQueue from '../fixtures/upload-queue-v1.json';
import { File, Paths } from '../support/fake-file-system';
import { createQueueHarness } from '../support/queue-harness';
import { startQueueServer } from '../support/queue-server';

vi.mock('expo-file-system', () => import('../support/fake-file-system'));
vi.mock('expo-crypto', () => import('node:crypto'));

const server = await startQueueServer();
const ACCOUNT_KEY = 'https://school.example|user|';
let teacher, classSession, harness;

beforeEach(async () => {
  const containerDirectory = mkdtempSync(join(tmpdir(), 'app-container-'));
  for (const name of ['document', 'cache']) mkdirSync((Paths[name] = join(containerDirectory, name)));
  const school = await createSchoolFixture(server);
  teacher = school.teacher;
  classSession = await createClassFixture(school.admin, teacher);
  harness = createQueueHarness(teacher, openUploadStorage(ACCOUNT_KEY));
  return () => rmSync(containerDirectory, { recursive: true });
});

function createCachedFile(fileName, bytes = PHOTO_BYTES) {
  const content = new File(Paths.cache, fileName);
  content.write(bytes);
  return { fileName, mimeType: 'image/png', content };
}

function listStoredPaths(suffix) {
  return readdirSync(Paths.document, { recursive: true })
    .filter((path) => path.endsWith(suffix))
    .map((path) => join(Paths.document, path))
    .sort();
}

test('uploads a file after the cache is purged and the document directory moves', async () => {
  await harness.submitFiles('plan', [classSession], [createCachedFile('page.png')]);
  rmSync(join(Paths.cache, 'page.png'));
  renameSync(Paths.document, (Paths.document += '-moved'));

  await createQueueHarness(teacher, openUploadStorage(ACCOUNT_KEY)).drainQueue();

  expect(await getPlanFileNames(teacher, classSession)).toEqual([['page.png']]);
  expect([...listStoredPaths('.data'), ...listStoredPaths('.json'), ...readdirSync(Paths.cache)]).toEqual([]);
});

test('opens every entry and file of a stored version 1 queue', async () => {
  const { storage, queue } = harness;
  for (const entry of storedQueue.entries) {
    await storage.writeEntry(entry.id, JSON.stringify(entry));
    for (const { id } of entry.files)
      await storage.writeFile(entry.id, id, createCachedFile(id, storedQueue.contentsByFileId[id]).content);
  }

  const contentsByFileId = {};
  for (const entry of await queue.loadEntries())
    for (const { id } of entry.files)
      contentsByFileId[id] = await (await storage.readFile(entry.id, id)).text();

  expect({ ...queue.contents.getValue(), contentsByFileId }).toEqual({ ...storedQueue, unreadableIds: [] });
});

test.each([
  ['an unknown formatVersion', JSON.stringify({ ...storedQueue.entries[0], formatVersion: 2 })],
  ['damaged JSON', '{"formatVersion":1,'],
])('keeps an entry with %s and its file, and sends the other entries', async (_description, json) => {
  await harness.storage.writeEntry('unreadable', json);
  await harness.storage.writeFile('unreadable', 'file', createCachedFile('kept.png').content);
  await harness.submitFiles('plan', [classSession], [createCachedFile('page.png')]);

  await harness.drainQueue();

  expect(await getPlanFileNames(teacher, classSession)).toEqual([['page.png']]);
  expect(harness.queue.contents.getValue()).toEqual({ entries: [], unreadableIds: ['unreadable'] });
  expect(await harness.storage.readEntries()).toEqual([{ id: 'unreadable', json }]);
  expect(listStoredPaths('.data')).toHaveLength(1);
});

test('reads the previous revision when a power loss left the newest one empty', async () => {
  await harness.submitFiles('plan', [classSession], [createCachedFile('1.png'), createCachedFile('2.png')]);
  writeFileSync(listStoredPaths('.json').at(-1), '');

  expect(await harness.queue.loadEntries()).toMatchObject([
    { stage: 'draft', files: [{ fileName: '1.png' }, { fileName: '2.png' }] },
  ]);
});

test('keeps the previous revision when the write that follows a power loss fails', async () => {
  const entryId = await harness.submitFiles('plan', [classSession], [createCachedFile('1.png')]);
  writeFileSync(listStoredPaths('.json').at(-1), '');
  vi.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(harness.queue.submitDraft(entryId)).rejects.toThrow('ENOSPC');

  expect(await harness.queue.loadEntries()).toMatchObject([{ files: [{ fileName: '1.png' }] }]);
});

test('deletes the cached copies of picked and opened files with the queue', async () => {
  mkdirSync(join(Paths.cache, 'ImagePicker'));
  await harness.submitFiles('plan', [classSession], [createCachedFile('ImagePicker/capture.png')]);
  createTemporaryFile('Fractions.pdf').write('PDF bytes');
  createCachedFile('icon-font.ttf');

  await harness.queue.deleteAllEntries();

  expect(readdirSync(Paths.cache)).toEqual(['icon-font.ttf']);
  expect(readdirSync(Paths.document, { recursive: true })).toEqual(['uploads']);
});

test('refuses a truncated file instead of retrying it', async () => {
  await harness.submitFiles('plan', [classSession], [createCachedFile('page.png')]);
  writeFileSync(listStoredPaths('.data')[0], '');

  await harness.drainQueue();

  expect(await harness.queue.loadEntries()).toMatchObject([{ refusal: { code: 'unreadable_file' } }]);
});

test('keeps the queues of other users and servers apart', async () => {
  await harness.submitFiles('plan', [classSession], [createCachedFile('page.png')]);

  for (const accountKey of ['https://school.example|other-user|', 'https://school.example:8443|user|']) {
    expect(await openUploadStorage(accountKey).readEntries()).toEqual([]);
    await openUploadStorage(accountKey).deleteAll();
  }
  expect(listStoredPaths('.data')).toHaveLength(1);

  await harness.queue.deleteAllEntries();
  expect(listStoredPaths('.data')).toEqual([]);
});
