import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { isImageMimeType, JPEG_MIME_TYPE, requireAcceptedMimeType } from '@lesson-tracker/domain/rules/files';
import { fileTypeFromFile } from 'file-type';

import type { FileConverter } from '../../../dependencies';

export const fileConverter: Pick<FileConverter, 'validateFile'> = {
  async validateFile(request) {
    const mimeType = requireAcceptedMimeType(
      (await fileTypeFromFile(request.inputPath))?.mime,
      request.purpose,
    );
    const image = isImageMimeType(mimeType) ? await (await import('./image')).normalizeImage(request) : null;
    const bytes = await readFile(request.inputPath);
    const sha256 = createHash('sha256').update(bytes).digest('hex');
    return { mimeType: image ? JPEG_MIME_TYPE : mimeType, sizeBytes: bytes.length, sha256, image };
  },
};
