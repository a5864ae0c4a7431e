import { DomainError } from '../errors';

export const MAX_FILE_BYTES = 20 * 2 ** 20;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_IMAGE_SIDE_PIXELS = 2048;
export const MAX_PDF_PAGE_COUNT = 300;
export const SIGNED_URL_LIFETIME_MS = 15 * 60_000;
/** A file's read URLs are identical within each interval of this length, so that clients can cache them. */
export const READ_URL_INTERVAL_MS = 5 * 60_000;

export const PDF_MIME_TYPE = 'application/pdf';
export const DOCX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
export const JPEG_MIME_TYPE = 'image/jpeg';

export const UPLOAD_PURPOSES = ['plan', 'evidence'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

const IMAGE_MIME_TYPES = [JPEG_MIME_TYPE, 'image/png', 'image/heic', 'image/heif'];

export const ACCEPTED_MIME_TYPES: Record<UploadPurpose, string[]> = {
  plan: [PDF_MIME_TYPE, DOCX_MIME_TYPE, ...IMAGE_MIME_TYPES],
  evidence: IMAGE_MIME_TYPES,
};

const MIME_TYPES_BY_EXTENSION = new Map([
  ['pdf', PDF_MIME_TYPE],
  ['docx', DOCX_MIME_TYPE],
  ['jpg', JPEG_MIME_TYPE],
  ['jpeg', JPEG_MIME_TYPE],
  ['png', 'image/png'],
  ['heic', 'image/heic'],
  ['heif', 'image/heif'],
]);

const EXTENSION_PATTERN = /\.(\w+)$/;

function findMimeTypeByName(fileName: string): string | undefined {
  return MIME_TYPES_BY_EXTENSION.get(EXTENSION_PATTERN.exec(fileName)?.[1]?.toLowerCase() ?? '');
}

export function isImageMimeType(mimeType: string): boolean {
  return IMAGE_MIME_TYPES.includes(mimeType);
}

/** Returns `mimeType`, or throws `unsupported_file` unless it is accepted for `purpose`. */
export function requireAcceptedMimeType(mimeType: string | undefined, purpose: UploadPurpose): string {
  if (mimeType === undefined || !ACCEPTED_MIME_TYPES.plan.includes(mimeType)) {
    throw new DomainError('unsupported_file');
  }
  if (!ACCEPTED_MIME_TYPES[purpose].includes(mimeType)) {
    throw new DomainError('unsupported_file', { message: 'Evidence must be a JPG, PNG or HEIC photo.' });
  }
  return mimeType;
}

/**
 * Checks a file before its upload and returns its MIME type, or throws `unsupported_file`. Pickers report no
 * type or a generic one for some files, and no extension for others, so either identifies the file.
 */
export function checkPickedFile(
  file: { fileName: string; mimeType?: string | null; sizeBytes: number },
  purpose: UploadPurpose,
): string {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new DomainError('unsupported_file');
  const reportedType = ACCEPTED_MIME_TYPES.plan.find((type) => type === file.mimeType?.toLowerCase());
  const mimeType = requireAcceptedMimeType(reportedType ?? findMimeTypeByName(file.fileName), purpose);
  if (file.sizeBytes === 0) throw new DomainError('unsupported_file', { message: 'This file is empty.' });
  return mimeType;
}

/** Returns `fileName` with an extension of `mimeType`: a PNG that is stored as JPEG downloads as `.jpg`. */
export function correctFileExtension(fileName: string, mimeType: string): string {
  const namedType = findMimeTypeByName(fileName);
  const [extension] = [...MIME_TYPES_BY_EXTENSION].find(([, type]) => type === mimeType) ?? [];
  if (namedType === mimeType || extension === undefined) return fileName;
  return `${namedType === undefined ? fileName : fileName.replace(EXTENSION_PATTERN, '')}.${extension}`;
}
