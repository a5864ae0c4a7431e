import { expect } from 'vitest';

import { unpackZip } from '../../src/features/files/conversion/zip-archive';
import { submitEvidenceFixture } from '../support/evidence-fixture';
import { readCsv } from '../support/export-readers';
import { sendFileRequest } from '../support/file-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { TERM_RANGE } from '../support/term-fixture';

export const POLL_OPTIONS = { timeout: 100_000, interval: 50 };

export async function listFiles({ api }) {
  return (await api.listInspectionFiles()).items;
}

export function waitForState(member, state) {
  return expect.poll(async () => (await listFiles(member))[0].state, POLL_OPTIONS).toBe(state);
}

export function waitForDeletion({ url }) {
  return expect.poll(async () => (await sendFileRequest(url)).status, POLL_OPTIONS).toBe(404);
}

/** Waits for the member's newest inspection file and unpacks it. */
export async function downloadArchive(member) {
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

export async function createArchive(member, filter = {}) {
  await member.api.createInspectionFile({ body: { ...TERM_RANGE, ...filter } });
  return downloadArchive(member);
}

export async function createPhotoFixture(server) {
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
