import { expect, test } from 'vitest';

import { parseConfig } from './config';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres:///lessons',
  PUBLIC_URL: 'https://lessons.school.example/',
  SIGNING_SECRET: 's'.repeat(32),
  STORAGE_DIRECTORY: '/var/lib/lessons',
  SMTP_URL: 'smtps://mail.school.example',
  MAIL_FROM: 'Lessons <lessons@school.example>',
};

test('applies the defaults to unset and empty variables', () => {
  expect(parseConfig({ ...REQUIRED_SETTINGS, PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'https://lessons.school.example',
    storage: { kind: 'disk', directory: '/var/lib/lessons' },
  });
});

test.each(Object.keys(REQUIRED_SETTINGS))('names %s when it is not set, alone or with others', (name) => {
  expect(() => parseConfig({ ...REQUIRED_SETTINGS, [name]: '' })).toThrow(new RegExp(`^${name} is not set$`));
  expect(() => parseConfig({})).toThrow(`${name} is not set`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost/lessons'],
  ['DATABASE_URL', 'postgres://user:sec/ret@localhost/lessons'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['PUBLIC_URL', 'lessons.school.example'],
  ['PUBLIC_URL', 'http://lessons.school.example'],
  ['PUBLIC_URL', 'http://localhost.school.example'],
  ['PUBLIC_URL', 'https://school.example/lessons'],
  ['SIGNING_SECRET', 's'.repeat(31)],
  ['SMTP_URL', 'mail.school.example'],
  ['MAIL_FROM', 'lessons'],
])('names %s in one line, without its value, when it is %s', (name, value) => {
  const parseSettings = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: value });
  expect(parseSettings).toThrow(new RegExp(`^${name} is invalid: expected .+$`));
  expect(parseSettings).not.toThrow(value);
});

test.each(['http://localhost:3000', 'http://127.0.0.1', 'http://[::1]:8080'])(
  'accepts the loopback origin %s',
  (url) => {
    expect(parseConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL: url }).publicUrl).toBe(url);
  },
);

test('accepts a DATABASE_URL with a user and a Unix socket', () => {
  const url = 'postgres://lessons@/lessons?host=/var/run/postgresql';
  expect(parseConfig({ ...REQUIRED_SETTINGS, DATABASE_URL: url }).databaseUrl).toBe(url);
});

test('needs no STORAGE_DIRECTORY with S3_BUCKET', () => {
  const { storage } = parseConfig({ ...REQUIRED_SETTINGS, STORAGE_DIRECTORY: '', S3_BUCKET: 'lessons' });
  expect(storage).toMatchObject({ kind: 's3', bucket: 'lessons' });
});
