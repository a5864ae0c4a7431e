import { DomainError } from '@lesson-tracker/domain/errors';
import { DOCX_MIME_TYPE, PDF_MIME_TYPE } from '@lesson-tracker/domain/rules/files';
import { fileTypeFromBuffer } from 'file-type';

const PDF_HEADER_SEARCH_BYTES = 1024;
const ENCRYPTED_PACKAGE_NAME = Buffer.from('EncryptedPackage', 'utf16le');

const MIME_TYPE_ALIASES: Record<string, string> = {
  // A truncated DOCX is detected as a ZIP; opening the archive tells the two apart.
  'application/zip': DOCX_MIME_TYPE,
  'image/apng': 'image/png',
  'image/heic-sequence': 'image/heic',
  'image/heif-sequence': 'image/heif',
};

export function createPasswordError(): DomainError {
  return new DomainError('unreadable_file', {
    message: 'This file needs a password to open. Save a copy without the password and send that.',
  });
}

export async function detectMimeType(bytes: Buffer): Promise<string | undefined> {
  const fileType = await fileTypeFromBuffer(bytes).catch((cause: unknown) => {
    throw new DomainError('unreadable_file', { cause });
  });
  if (fileType === undefined) {
    // PDF readers accept bytes before the header, which some download scripts add.
    return bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-') ? PDF_MIME_TYPE : undefined;
  }
  // Word wraps an encrypted DOCX in a compound file.
  if (fileType.ext === 'cfb' && bytes.includes(ENCRYPTED_PACKAGE_NAME)) throw createPasswordError();
  return MIME_TYPE_ALIASES[fileType.mime] ?? fileType.mime;
}
