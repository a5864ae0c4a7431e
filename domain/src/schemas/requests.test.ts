import fc from 'fast-check';
import { expect, test } from 'vitest';

import { emailSchema } from './auth';
import { createClassBodySchema } from './classes';
import { createBoundarySchema, createTimestampSchema, pageQuerySchema } from './common';
import { uploadRequestSchema } from './files';
import { submitPlanBodySchema } from './plans';
import { reportFilterSchema } from './reports';

const ID = '6f1c2d3e-4b5a-4c6d-8e7f-901234567890';
const START_AT = '2027-01-12T09:00:00.000Z';
const END_AT = '2027-01-12T10:00:00.000Z';

test.each([
  [
    ['room', 'requiredResources', 'repeatWeekCount'],
    createClassBodySchema,
    { teacherId: ID, subject: 'Art', group: '7A', startAt: START_AT, endAt: END_AT },
  ],
  [['id'], uploadRequestSchema, { classId: ID, purpose: 'plan', fileName: 'a.pdf', sizeBytes: 1 }],
  [['documentId', 'submissionId'], submitPlanBodySchema, { classIds: [ID], uploadIds: [ID] }],
  [['uploadIds'], submitPlanBodySchema, { classIds: [ID], documentId: ID }],
  [['teacherId', 'subject'], reportFilterSchema, { from: START_AT, to: END_AT }],
])('null for %j equals an absent field', (fieldNames, schema, body) => {
  const nullFields = Object.fromEntries(fieldNames.map((name) => [name, null]));
  expect(schema.parse({ ...body, ...nullFields })).toEqual(schema.parse(body));
});

test.each([
  ['', 'Start must be a valid date and time.'],
  ['2027-01-12T09:00:00', 'Start must be a valid date and time, such as 2027-01-12T09:00:00Z.'],
  ['0202-01-12T09:00:00Z', 'Start must be in the years 1970 to 9998.'],
])('the timestamp %j is refused with %j', (text, message) => {
  expect(createTimestampSchema('Start').safeParse(text).error.issues).toMatchObject([{ message }]);
});

test('a boundary of any year selects the same stored times after parsing', () => {
  const createTimeArbitrary = (min, max) =>
    fc
      .date({ min: new Date(min), max: new Date(max), noInvalidDate: true })
      .map((time) => time.toISOString());
  const schema = createBoundarySchema('From');
  fc.assert(
    fc.property(
      createTimeArbitrary('0000-01-01', '9999-12-31T23:59:59Z'),
      createTimeArbitrary('1970-01-01', '9999-06-01'),
      (boundary, storedTime) => {
        expect(storedTime >= schema.parse(boundary)).toBe(storedTime >= boundary);
      },
    ),
    { seed: 1 },
  );
});

test.each(['0', '501', '1.5', 'all'])('limit=%s is refused with its range', (limit) => {
  expect(pageQuerySchema.safeParse({ limit }).error.issues[0].message).toBe(
    'limit must be a whole number from 1 to 500.',
  );
});

test('the length limit of an e-mail address applies to its stored lower case', () => {
  expect(emailSchema.safeParse(`${'İ'.repeat(200)}@school.example`).error.issues).toMatchObject([
    { message: 'E-mail can have up to 254 characters.' },
  ]);
});
