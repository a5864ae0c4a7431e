import { expect, vi } from 'vitest';

import { uploadFile } from '../../dev/upload-file';
import { submitPlanFixture } from './plan-fixture';
import { readSample } from './sample-files';
import { createClassFixture, createSchoolFixture } from './school-fixture';

export const PDF_BYTES = readSample('plan_weekly_grid.pdf');

export async function sendFileRequest(url, init = {}) {
  const response = await fetch(url, { duplex: 'half', ...init });
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export async function putBytes({ url, headers }, body = PDF_BYTES) {
  return (await sendFileRequest(url, { method: 'PUT', headers, body })).status;
}

export async function listPaths(fileStorage, directory) {
  const paths = [];
  for await (const { path } of fileStorage.listFiles(directory)) paths.push(path);
  return paths.sort();
}

/** Creates a school with one class, and functions that upload to it as its teacher. */
export async function createFileFixture(server, schoolOptions = {}) {
  const { school, admin, teacher } = await createSchoolFixture(server, schoolOptions);
  const classSession = await createClassFixture(admin, teacher);
  const planFields = { classId: classSession.id, purpose: 'plan', fileName: 'plan.pdf' };
  const waitForPreview = ({ id }) =>
    vi.waitFor(
      async () => {
        const access = await admin.api.getFile({ params: { id } });
        expect(access.previewState).not.toBe('pending');
        return access;
      },
      { timeout: 100_000, interval: 25 },
    );
  return {
    school,
    admin,
    teacher,
    classSession,
    waitForPreview,
    reserveUpload: (fields = {}) =>
      teacher.api.reserveUpload({ body: { ...planFields, sizeBytes: PDF_BYTES.length, ...fields } }),
    validateUpload: ({ id }) => teacher.api.validateUpload({ params: { id } }),
    uploadFile: (fields = {}) => uploadFile(teacher.api, { ...planFields, bytes: PDF_BYTES, ...fields }),
    submitUploads: (...uploadIds) =>
      teacher.api.submitPlan({ body: { classIds: [classSession.id], uploadIds } }),
    getClass: () => teacher.api.getClass({ params: { id: classSession.id } }),
    /** Submits a plan, waits for its preview, and returns the stored file with its URLs. */
    async submitFile(fileName, bytes = readSample(fileName)) {
      const [{ files }] = await submitPlanFixture(teacher, [classSession], { fileName, bytes });
      return { ...files[0], ...(await waitForPreview(files[0])) };
    },
  };
}
