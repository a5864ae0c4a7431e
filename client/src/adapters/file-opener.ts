import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileOpener } from '../dependencies';
import { createTemporaryFile } from './temporary-files';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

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
