import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileOpener } from '../dependencies';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
// A file name has at most 255 bytes, and a character at most 4.
const MAX_NAME_LENGTH = 60;

/** Returns an unused path whose last segment is `fileName`, since the viewer shows it. */
function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'opened-files', randomUUID());
  directory.create({ intermediates: true });
  const safeName = [...fileName.replace(/[^\p{L}\p{M}\p{N} ._-]|^\./gu, '_')]
    .slice(-MAX_NAME_LENGTH)
    .join('');
  return new File(directory, safeName);
}

export const fileOpener: FileOpener = {
  async openUrl({ url, fileName, mimeType, headers }) {
    const file = await File.downloadFileAsync(url, createTemporaryFile(fileName), { headers });
    if (Platform.OS !== 'android') return shareAsync(file.uri, { mimeType });
    const intent = { data: file.contentUri, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
    // The intent fails on a phone that has no viewer for mimeType.
    await startActivityAsync('android.intent.action.VIEW', intent).catch(() =>
      shareAsync(file.uri, { mimeType }),
    );
  },
  async saveCopy({ fileName, mimeType, content }) {
    const copy = createTemporaryFile(fileName);
    await (content as File).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },
};
