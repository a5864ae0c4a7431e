import * as z from 'zod';

import type { Dependencies } from '../dependencies';

const SERVER_URL_KEY = 'server-url';
const ADDRESS_ERROR = 'Enter an address such as lessons.myschool.org.';
// ASCII only and without a user name, so that an address cannot imitate another host.
const ADDRESS_PATTERN = /^https?:\/\/[a-z0-9.-]+(:\d+)?([/?#]|$)/i;

/** Parses a host name, or any link to a server, into the server's origin. */
export function createServerUrlSchema(allowsHttp: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
    .regex(ADDRESS_PATTERN, ADDRESS_ERROR)
    .pipe(z.url(ADDRESS_ERROR))
    .transform((url) => new URL(url.toLowerCase()).origin)
    .refine((origin) => allowsHttp || origin.startsWith('https:'), 'The address must start with https://.');
}

/** Returns the origin of the server in use, or '' if neither the user nor the build has set a valid one. */
export async function loadServerUrl({
  keyValueStore,
  defaultServerUrl,
  canChangeServer,
  allowsHttp,
}: Dependencies): Promise<string> {
  if (!canChangeServer) return defaultServerUrl;
  const serverUrl = (await keyValueStore.getItem(SERVER_URL_KEY)) ?? defaultServerUrl;
  return createServerUrlSchema(allowsHttp).safeParse(serverUrl).data ?? '';
}

export function saveServerUrl({ keyValueStore }: Dependencies, serverUrl: string): Promise<void> {
  return keyValueStore.setItem(SERVER_URL_KEY, serverUrl);
}

export function formatHost(serverUrl: string): string {
  return new URL(serverUrl).host;
}
