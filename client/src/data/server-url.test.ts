import { expect, test } from 'vitest';

import { createServerUrlSchema, loadServerUrl } from './server-url';

const releaseSchema = createServerUrlSchema(false);

test.each([
  [' Lessons.School.example ', 'https://lessons.school.example'],
  ['school.example:8443', 'https://school.example:8443'],
  ['HTTPS://school.example:443/join?code=ABC234', 'https://school.example'],
])('parses %j as the origin %s', (address, expectedOrigin) => {
  expect(releaseSchema.parse(address)).toBe(expectedOrigin);
});

test.each([
  '',
  'two words',
  'http://school.example',
  'ftp://school.example',
  'https://school.example@other.example',
  'https://school.example:99999',
  'https://sch\u043eol.example',
])('a release build refuses %j', (address) => {
  expect(releaseSchema.safeParse(address).success).toBe(false);
});

test.each([
  [true, 'http://localhost:3000'],
  [false, ''],
])('with allowsHttp %s, a configured HTTP address loads as %j', async (allowsHttp, expectedUrl) => {
  const keyValueStore = { getItem: async () => null };
  const device = {
    keyValueStore,
    defaultServerUrl: 'http://localhost:3000/',
    canChangeServer: true,
    allowsHttp,
  };

  expect(await loadServerUrl(device)).toBe(expectedUrl);
});
