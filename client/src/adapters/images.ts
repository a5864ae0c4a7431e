import { JPEG_MIME_TYPE, MAX_IMAGE_SIDE_PIXELS } from '@lesson-tracker/domain/rules/files';
import { File } from 'expo-file-system';
import { getImageMetaData, Image } from 'react-native-compressor';

import type { Images } from '../dependencies';
import { createTemporaryFile } from './temporary-files';

export const images: Images = {
  async compressImage(file) {
    const original = file.content as File;
    // This rejects for a file that is no image, for which `compress` raises a native exception on iOS.
    await getImageMetaData(original.uri);
    // JPEG output would turn transparent pixels black.
    const isPng = file.mimeType === 'image/png';
    const content = new File(
      await Image.compress(original.uri, {
        // The manual method also enlarges small images.
        compressionMethod: 'auto',
        maxWidth: MAX_IMAGE_SIDE_PIXELS,
        maxHeight: MAX_IMAGE_SIDE_PIXELS,
        quality: 0.85,
        output: isPng ? 'png' : 'jpg',
      }),
    );
    // The compressor returns the original when that is smaller.
    if (content.size === 0 || content.size >= original.size) return file;
    // Sign-out deletes it from there.
    await content.move(createTemporaryFile(content.name));
    return { ...file, mimeType: isPng ? file.mimeType : JPEG_MIME_TYPE, content };
  },
  createImageUri: (content) => (content as File).uri,
  releaseImageUri: () => undefined,
};
