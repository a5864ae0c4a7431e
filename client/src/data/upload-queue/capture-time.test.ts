import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { parseExifTime, readCaptureTime } from './capture-time';

function readSample(fileName) {
  return new Uint8Array(
    readFileSync(new URL(`../../../../server/test/fixtures/samples/${fileName}`, import.meta.url)),
  ).buffer;
}

test('reads the capture time and its offset from a JPEG', () => {
  expect(readCaptureTime(readSample('photo_gps_rotated.jpg'))).toBe('2027-01-05T07:02:00.000Z');
});

test('returns undefined for a PNG', () => {
  expect(readCaptureTime(readSample('plan_transparent.png'))).toBeUndefined();
});

test('returns the capture time or undefined wherever a JPEG is truncated', () => {
  const bytes = readSample('photo_gps_rotated.jpg');
  const results = Array.from({ length: 1000 }, (_value, length) => readCaptureTime(bytes.slice(0, length)));
  expect(new Set(results)).toEqual(new Set([undefined, '2027-01-05T07:02:00.000Z']));
});

test('returns a local time without an offset, and ignores an unset date', () => {
  expect(parseExifTime('2027:01:05 10:02:00', undefined)).toBe('2027-01-05T10:02:00.000');
  expect(parseExifTime('0000:01:01 00:00:00', undefined)).toBeUndefined();
  expect(parseExifTime('0000:00:00 00:00:00', '+03:00')).toBeUndefined();
});
