import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This module is directly in server/src or, once built, in server/dist; each path holds for both.
function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export const PROJECT_DIRECTORY = resolvePath('../..');
export const SERVER_DIRECTORY = resolvePath('..');
export const MIGRATIONS_DIRECTORY = resolvePath('../migrations');
export const WEB_APP_DIRECTORY = resolvePath('../../client/dist');

/** Returns the entry point of the child process `workers/<workerName>`. */
export function getWorkerPath(workerName: string): string {
  return resolvePath(`./workers/${workerName}${extname(import.meta.url)}`);
}
