import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  DOCX_MIME_TYPE,
  isImageMimeType,
  JPEG_MIME_TYPE,
  PDF_MIME_TYPE,
  requireAcceptedMimeType,
} from '@lesson-tracker/domain/rules/files';

import type { FileConverter } from '../../../dependencies';
import { detectMimeType } from './detection';

/** Runs in a child process. A format's libraries load on first use, which shortens a cold start. */
export const fileConverter: FileConverter = {
  async validateFile(request) {
    const input = await readFile(request.inputPath);
    const mimeType = requireAcceptedMimeType(await detectMimeType(input), request.purpose);
    if (mimeType === PDF_MIME_TYPE) await (await import('./pdf-document')).openPdf(input);
    if (mimeType === DOCX_MIME_TYPE) await (await import('./docx-archive')).readDocxParts(input);
    const image = isImageMimeType(mimeType)
      ? await (await import('./image')).normalizeImage(input, request)
      : null;
    const output = image ? await readFile(request.inputPath) : input;
    const sha256 = createHash('sha256').update(output).digest('hex');
    return { mimeType: image ? JPEG_MIME_TYPE : mimeType, sizeBytes: output.length, sha256, image };
  },

  async renderPreview({ inputPath, outputDirectory, mimeType, pageRange }) {
    const input = await readFile(inputPath);
    return mimeType === PDF_MIME_TYPE
      ? (await import('./pdf-preview')).renderPdfPreview(input, outputDirectory, pageRange)
      : (await import('./docx-preview')).renderDocxPreview(input, outputDirectory);
  },
};
