import type { FilePicker, PickedFile } from '../dependencies';

function openFileInput(options: {
  accept: string;
  multiple?: boolean;
  capture?: string;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), { ...options, type: 'file', hidden: true });
  // Safari fires no event on an input that is outside the document.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        [...(input.files ?? [])].map((file) => ({ fileName: file.name, mimeType: file.type, content: file })),
      );
    };
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickDocuments: ({ mimeTypes = [], allowsMultiple = false } = {}) =>
    openFileInput({ accept: mimeTypes.join(','), multiple: allowsMultiple }),
  // Windows and Linux have no MIME type for HEIC.
  pickPhotos: (maxCount) => openFileInput({ accept: 'image/*,.heic,.heif', multiple: maxCount > 1 }),
  async takePhoto() {
    const photos = await openFileInput({ accept: 'image/*', capture: 'environment' });
    // Safari removes the EXIF data of a capture.
    return photos.map((photo) => ({
      ...photo,
      takenAt: new Date((photo.content as File).lastModified).toISOString(),
    }));
  },
  getPendingPhotos: () => Promise.resolve([]),
  readBase64: ({ content }) =>
    new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve((reader.result as string).split('base64,')[1] ?? '');
      reader.onerror = () => reject(new Error('FileReader failed', { cause: reader.error }));
      reader.readAsDataURL(content);
    }),
};
