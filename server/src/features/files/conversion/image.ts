import { writeFile } from 'node:fs/promises';

import { DomainError } from '@lesson-tracker/domain/errors';
import { MAX_IMAGE_SIDE_PIXELS } from '@lesson-tracker/domain/rules/files';

import type { ValidatedFile } from '../../../database/tables/files';
import type { ValidationRequest } from '../../../dependencies';
import { readCaptureTime } from './capture-time';
import { sharp } from './sharp';
import { writeThumbnail } from './thumbnail';

const MAX_MEGAPIXELS = 120;
// A HEIC, a progressive JPEG and an interlaced PNG are decoded whole, and the others row by row.
const MAX_BUFFERED_MEGAPIXELS = 52;

function throwUnreadableImage(cause: unknown): never {
  throw new DomainError('unreadable_file', { message: 'This image is damaged and cannot be opened.', cause });
}

/** Replaces the input with an upright sRGB JPEG without metadata, and outputs its thumbnail. */
export async function normalizeImage(
  bytes: Buffer,
  { inputPath, outputDirectory, timeZone }: ValidationRequest,
): Promise<ValidatedFile['image']> {
  const metadata = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwUnreadableImage);
  const isHeic = metadata.format === 'heif';
  const maxMegapixels = isHeic || metadata.isProgressive ? MAX_BUFFERED_MEGAPIXELS : MAX_MEGAPIXELS;
  if (metadata.width * metadata.height > maxMegapixels * 1e6) {
    throw new DomainError('unsupported_file', {
      message: `This image has more than ${maxMegapixels} megapixels. Send a smaller one.`,
    });
  }
  // Many phones write JPEG files that decode completely but with warnings.
  const source = isHeic
    ? await (await import('./heic')).decodeHeic(bytes).catch(throwUnreadableImage)
    : sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data, info } = await source
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage);
  await Promise.all([writeFile(inputPath, data), writeThumbnail(sharp(data), outputDirectory)]);
  return {
    aspectRatio: info.width / info.height,
    takenAt: metadata.exif ? readCaptureTime(metadata.exif, timeZone) : null,
  };
}
