import fc from 'fast-check';
import { expect, test } from 'vitest';

import { notificationTypeSchema, pushContentSchema } from '../schemas/notifications';
import { describeDigest, describeNotification } from './notification-text';
import { createPushContent, getNotificationPath, isDigestItem } from './notifications';

const ID = '00000000-0000-4000-8000-000000000001';
const MAX_WEB_PUSH_PAYLOAD_BYTES = 3993;
const CLASS_DETAILS = { subject: 'Science', group: '7A', startAt: '2027-01-12T09:00:00.000Z', classCount: 1 };
const formatTime = (timestamp) => timestamp.slice(11, 16);

test.each([
  ['query', CLASS_DETAILS, 'Query about your plan', 'Science · 7A · 09:00'],
  [
    'approved',
    { ...CLASS_DETAILS, classCount: 2 },
    'Your plan was approved',
    'Science · 7A · 09:00 and 1 more class',
  ],
  [
    'schedule_changed',
    { ...CLASS_DETAILS, classCount: 12, change: 'cancelled' },
    '12 classes were cancelled',
    'Science · 7A · 09:00 and 11 more classes',
  ],
  [
    'resource_updated',
    { ...CLASS_DETAILS, change: 'Declined' },
    'Your request was declined',
    'Science · 7A · 09:00',
  ],
  ['member_joined', { personName: 'Amina Okafor' }, 'A teacher joined', 'Amina Okafor'],
  ['reminder', { personName: 'Grace' }, 'Reminder', 'Grace asks you to check your To do list and Overview.'],
  ['reminder', { toDoCounts: { plan: 3, query: 1 } }, 'Reminder', '1 query to answer, 3 plans to send'],
])('words %s with %j', (type, details, title, body) => {
  expect(describeNotification({ type, details }, formatTime)).toEqual({ title, body });
});

test('words a digest', () => {
  expect(describeDigest({ reply: 1, plan_submitted: 4 })).toEqual({
    title: '5 new notifications',
    body: '4 plans, 1 reply',
  });
});

test.each([
  ['query', undefined, `/classes/${ID}?section=feedback`],
  ['plan_submitted', undefined, `/admin/plans?classId=${ID}`],
  ['evidence_received', undefined, `/admin/evidence?classId=${ID}`],
  ['schedule_changed', 'cancelled', `/classes/${ID}`],
  ['schedule_changed', 'deleted', '/schedule'],
  ['schedule_changed', 'removed', '/schedule'],
])('opens %s (%s) at %s', (type, change, expectedPath) => {
  expect(getNotificationPath({ id: ID, type, refId: ID, details: { change } })).toBe(expectedPath);
});

test('push content of every type is valid, fits a payload and names no person or group', () => {
  const subjectArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' });
  const detailsArbitrary = fc.oneof(
    subjectArbitrary.map((subject) => ({ ...CLASS_DETAILS, subject, group: 'PRIVATE', classCount: 500 })),
    fc.constant({ personName: 'PRIVATE' }),
  );
  const property = fc.property(
    fc.constantFrom(...notificationTypeSchema.options),
    detailsArbitrary,
    (type, details) => {
      const content = pushContentSchema.parse(
        createPushContent({ id: ID, type, refId: ID, details }, formatTime),
      );
      expect(JSON.stringify(content)).not.toContain('PRIVATE');
      expect(Buffer.byteLength(JSON.stringify(content))).toBeLessThan(MAX_WEB_PUSH_PAYLOAD_BYTES);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  ['plan_submitted', undefined, true],
  ['query', undefined, false],
  ['resource_requested', '2027-01-10T07:00:00.000Z', false],
  ['resource_requested', '2027-01-12T07:00:00.000Z', false],
  ['resource_requested', '2027-01-12T07:00:00.001Z', true],
])('isDigestItem(%s, %s) is %s', (type, neededBy, expected) => {
  expect(isDigestItem(type, neededBy, new Date('2027-01-11T07:00:00Z'))).toBe(expected);
});
