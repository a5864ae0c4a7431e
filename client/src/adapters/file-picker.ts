import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { parseExifTime } from '../data/upload-queue/capture-time';
import type { FilePicker, PickedFile } from '../dependencies';

const IMAGE_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', exif: true };

function getPickedPhotos({ assets }: ImagePickerResult): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType, exif }) => {
    const content = new File(uri);
    return {
      fileName: fileName ?? content.name,
      mimeType: mimeType ?? content.type,
      content,
      takenAt: parseExifTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal),
    };
  });
}

export const filePicker: FilePicker = {
  async pickDocuments({ mimeTypes, allowsMultiple } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
    return (assets ?? []).map(({ uri, name, mimeType = '' }) => ({
      fileName: name,
      mimeType,
      content: new File(uri),
    }));
  },
  // The system's photo picker needs no permission.
  pickPhotos: async (maxCount) =>
    getPickedPhotos(
      await launchImageLibraryAsync({
        ...IMAGE_OPTIONS,
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
        orderedSelection: true,
      }),
    ),
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? getPickedPhotos(await launchCameraAsync(IMAGE_OPTIONS)) : 'denied';
  },
  async getPendingPhotos() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? getPickedPhotos(result) : [];
  },
  readBase64: ({ content }) => (content as File).base64(),
};
