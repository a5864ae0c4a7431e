import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { createFileFixture, sendFileRequest } from '../support/file-fixture';
import { createDocxBomb, readSample } from '../support/sample-files';
import { useTestServer } from '../support/use-test-server';

const { submitFile, uploadFile } = await createFileFixture(await useTestServer());
/** A red 10-bit image of 8064 by 6048 pixels in tiles of 512, rotated by a quarter turn. */
const HEIC_BYTES = readSample('photo_48_megapixels.heic');

test('a 48-megapixel HEIC is stored upright by a process that has validated a large document', async () => {
  await uploadFile({ fileName: 'plan.docx', bytes: await createDocxBomb(70) });
  const { url } = await submitFile('board.heic', HEIC_BYTES);
  const image = sharp((await sendFileRequest(url)).bytes);
  expect(await image.metadata()).toMatchObject({ format: 'jpeg', width: 1536, height: 2048 });
  const [red, green] = (await image.stats()).channels;
  expect(red.min - green.max).toBeGreaterThan(100);
});

test('a HEIC that is truncated anywhere after its file type is refused as damaged', async () => {
  const lengthArbitrary = fc.integer({ min: HEIC_BYTES.indexOf('meta'), max: HEIC_BYTES.length - 1 });
  await fc.assert(
    fc.asyncProperty(lengthArbitrary, async (length) => {
      await expect(
        uploadFile({ fileName: 'board.heic', bytes: HEIC_BYTES.subarray(0, length) }),
      ).rejects.toMatchObject({ status: 400, message: 'This image is damaged and cannot be opened.' });
    }),
    { seed: 1, numRuns: 20, examples: [[HEIC_BYTES.length - 1]] },
  );
});
