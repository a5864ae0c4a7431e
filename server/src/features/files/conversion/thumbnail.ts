import { join } from 'node:path';

import type { Sharp } from 'sharp';

import { THUMBNAIL_NAME } from '../storage-paths';

const THUMBNAIL_SIDE_PIXELS = 480;

export async function writeThumbnail(image: Sharp, outputDirectory: string): Promise<void> {
  await image
    .resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 70, effort: 2 })
    .toFile(join(outputDirectory, THUMBNAIL_NAME));
}
