import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  ACCEPTED_MIME_TYPES,
  checkPickedFile,
  correctFileExtension,
  DOCX_MIME_TYPE,
  MAX_FILE_BYTES,
} from './files';

test.each([
  ['Plan.PDF', undefined, 'application/pdf'],
  ['plan.docx', 'application/zip', DOCX_MIME_TYPE],
  ['IMG_1.heif', '', 'image/heif'],
  ['Week 4.1', 'image/JPEG', 'image/jpeg'],
])('%s reported as %s is accepted as %s', (fileName, mimeType, expected) => {
  expect(checkPickedFile({ fileName, mimeType, sizeBytes: MAX_FILE_BYTES }, 'plan')).toBe(expected);
});

test.each([
  ['plan.docx', MAX_FILE_BYTES + 1, 'plan', 'Only PDF, DOCX or image files up to 20 MB.'],
  ['plan.doc', 1, 'plan', 'Only PDF, DOCX or image files up to 20 MB.'],
  ['pdf', 1, 'plan', 'Only PDF, DOCX or image files up to 20 MB.'],
  ['plan.pdf', 0, 'plan', 'This file is empty.'],
  ['plan.pdf', 1, 'evidence', 'Evidence must be a JPG, PNG or HEIC photo.'],
])('%s of %i bytes is refused as %s', (fileName, sizeBytes, purpose, message) => {
  expect(() => checkPickedFile({ fileName, sizeBytes }, purpose)).toThrow(message);
});

test('a corrected name identifies its type and needs no further correction', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.constantFrom('', '.png', '.JPEG', '.txt'),
      fc.constantFrom(...ACCEPTED_MIME_TYPES.plan),
      (stem, extension, mimeType) => {
        const fileName = correctFileExtension(stem + extension, mimeType);
        expect(checkPickedFile({ fileName, sizeBytes: 1 }, 'plan')).toBe(mimeType);
        expect(correctFileExtension(fileName, mimeType)).toBe(fileName);
      },
    ),
    { seed: 1 },
  );
});
