import { JPEG_MIME_TYPE, MAX_IMAGE_SIDE_PIXELS } from '@lesson-tracker/domain/rules/files';

import type { Images } from '../dependencies';

export const images: Images = {
  async compressImage(file) {
    // Decoding applies the EXIF orientation.
    const bitmap = await createImageBitmap(file.content);
    const scale = Math.min(1, MAX_IMAGE_SIDE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    const context = canvas.getContext('2d');
    if (context === null) throw new Error('OffscreenCanvas has no 2d context');
    // JPEG would turn transparent pixels black.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    bitmap.close();
    const content = await canvas.convertToBlob({ type: JPEG_MIME_TYPE, quality: 0.85 });
    return { ...file, mimeType: JPEG_MIME_TYPE, content };
  },
  createImageUri: (content) => URL.createObjectURL(content),
  releaseImageUri: (uri) => URL.revokeObjectURL(uri),
};
