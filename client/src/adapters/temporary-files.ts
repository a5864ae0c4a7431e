import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'temporary-files';
// expo-image-picker and expo-document-picker write their results to these cache directories.
const PICKER_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker'];
// A file name has at most 255 bytes, and a character at most 4.
const MAX_NAME_LENGTH = 60;

/** Returns an unused path in the cache. Its last segment is `fileName`, since a viewer shows it. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  const safeName = [...fileName.replace(/[^\p{L}\p{M}\p{N} ._-]|^\./gu, '_')]
    .slice(-MAX_NAME_LENGTH)
    .join('');
  return new File(directory, safeName);
}

/** Deletes the cached copies of picked, compressed and opened files. */
export function deleteTemporaryFiles(): void {
  for (const name of [DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
