import fc from 'fast-check';
import { expect, test } from 'vitest';

import { evidenceStatusSchema } from '../schemas/evidence';
import { resourceCheckStatusSchema } from '../schemas/resources';
import { getEvidenceReviewRefusal, getEvidenceStatus, getEvidenceSubmissionRefusal } from './evidence';

const END = new Date('2027-01-12T10:00:00.000Z');
const BEFORE_END = new Date(END.getTime() - 1);
const CLASS = {
  endAt: END.toISOString(),
  evidenceStatus: 'NotDue',
  resourceCheck: 'AllAvailable',
  cancelled: false,
  notTaughtReason: null,
};

test.each([
  [{}, BEFORE_END, 'NotDue', 'class_not_ended'],
  [{ evidenceStatus: 'Due' }, BEFORE_END, 'NotDue', 'class_not_ended'],
  [{}, END, 'Due', null],
  [{ resourceCheck: 'MissingReported' }, END, 'Due', null],
  [{ resourceCheck: 'NotDone' }, END, 'NotDue', 'resource_check_required'],
  [{ evidenceStatus: 'Due', cancelled: true }, END, 'NotDue', 'class_cancelled'],
  [{ notTaughtReason: 'Sports day' }, END, 'NotDue', 'class_not_taught'],
  [{ evidenceStatus: 'Received' }, END, 'Received', 'evidence_already_received'],
  [{ evidenceStatus: 'Accepted' }, END, 'Accepted', 'evidence_already_received'],
  [{ evidenceStatus: 'MoreRequested' }, END, 'MoreRequested', null],
])('a class with %o at %o is %s with submission refusal %s', (fields, now, status, refusal) => {
  expect(getEvidenceStatus({ ...CLASS, ...fields }, now)).toBe(status);
  expect(getEvidenceSubmissionRefusal({ ...CLASS, ...fields }, now)).toBe(refusal);
});

test.each([
  ['Received', true, false, null],
  ['Received', false, false, 'already_reviewed'],
  ['Accepted', true, false, 'already_reviewed'],
  ['MoreRequested', true, false, 'already_reviewed'],
  ['Received', true, true, 'class_cancelled'],
])(
  '%s with isLatestSubmission %s and cancelled %s has review refusal %s',
  (evidenceStatus, isLatest, cancelled, expected) => {
    expect(getEvidenceReviewRefusal({ evidenceStatus, cancelled }, isLatest)).toBe(expected);
  },
);

test('persisting the derived status at any time changes no later result', () => {
  const classState = fc.record({
    endAt: fc.constant(CLASS.endAt),
    evidenceStatus: fc.constantFrom(...evidenceStatusSchema.options),
    resourceCheck: fc.constantFrom(...resourceCheckStatusSchema.options),
    cancelled: fc.boolean(),
    notTaughtReason: fc.constantFrom(null, 'Sports day'),
  });
  const time = fc.constantFrom(BEFORE_END, END);
  fc.assert(
    fc.property(classState, time, time, (classSession, jobTime, now) => {
      const persistedClass = { ...classSession, evidenceStatus: getEvidenceStatus(classSession, jobTime) };
      expect(getEvidenceStatus(persistedClass, now)).toBe(getEvidenceStatus(classSession, now));
      expect(getEvidenceSubmissionRefusal(persistedClass, now)).toBe(
        getEvidenceSubmissionRefusal(classSession, now),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
