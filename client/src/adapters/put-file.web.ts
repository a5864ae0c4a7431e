import type { PutFile } from '../data/upload-queue/ports';

// fetch does not report upload progress.
export const putFile: PutFile = ({ url, headers, content, signal, onProgress }) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = ({ type }) =>
      reject(new Error(`The PUT ended with the event ${type}`));
    signal.addEventListener('abort', () => request.abort());
    request.send(content);
  });
