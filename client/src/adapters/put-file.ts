import type { File } from 'expo-file-system';

import type { PutFile } from '../data/upload-queue/ports';

export const putFile: PutFile = ({ url, headers, content, signal, onProgress }) =>
  (content as File).upload(url, {
    httpMethod: 'PUT',
    headers,
    signal,
    // iOS continues the transfer while the app is suspended; Android ignores this option.
    sessionType: 'background',
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
