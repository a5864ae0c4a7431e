const HOUR_SECONDS = 3600;

/** For each count, the keys of the classes of term-fixture.ts that it includes, written without the product's rules. */
// prettier-ignore
const COUNTED_KEYS = {
  classCount: { amina: 'a1 a2 a3 a4 a5 a7 a8', daniel: 'd1 d2 d3 d5 d6 d7', zoe: 'z1' },
  onTimePlanCount: { amina: 'a1 a2 a5 a7', daniel: 'd2 d3', zoe: 'z1' },
  latePlanCount: { amina: 'a3' },
  missingPlanCount: { amina: 'a4', daniel: 'd1 d5' },
  approvedPlanCount: { amina: 'a1 a3 a5' },
  reviewedPlanCount: { amina: 'a1 a3 a5 a7' },
  doneCheckCount: { amina: 'a1 a2 a4 a7', daniel: 'd2', zoe: 'a5 z1' },
  missingCheckCount: { amina: 'a3', daniel: 'd5' },
  provisionedClassCount: { amina: 'a2', zoe: 'a5' },
  evidencedLessonCount: { amina: 'a1 a2', daniel: 'd2', zoe: 'a5' },
  missingEvidenceCount: { amina: 'a3 a4', daniel: 'd5' },
  taughtLessonCount: { amina: 'a1 a2 a3 a4', daniel: 'd2 d5', zoe: 'a5' },
  missedLessonCount: { daniel: 'd1 d3 d6' },
  recoveredLessonCount: { daniel: 'd1' },
  missingMakeUpCount: { daniel: 'd6' },
};

/** `[teacher, class, hours]` for each review and each provisioned request. */
// prettier-ignore
const DURATIONS = {
  meanReviewSeconds: [['amina', 'a1', 2], ['amina', 'a3', 1], ['amina', 'a3', 6], ['amina', 'a5', 3], ['amina', 'a7', 8]],
  meanProvisionSeconds: [['amina', 'a2', 3], ['zoe', 'a5', 8]],
};

export const TERM_TEACHER_NAMES = ['amina', 'daniel', 'zoe'];
export const TERM_COUNT_NAMES = Object.keys(COUNTED_KEYS);

export const TERM_WEEK_KEYS = {
  '2026-12-27': ['a1', 'a2', 'a3', 'd1'],
  '2027-01-03': ['a4', 'a5', 'd2', 'd3'],
  '2027-01-10': ['a7', 'a8', 'd5', 'd6', 'd7', 'z1'],
};

/** `teacherName` and `classKeys` narrow the answer; without them it covers the whole term. */
export function getExpectedClassKeys(countName, { teacherName = undefined, classKeys = undefined } = {}) {
  return Object.entries(COUNTED_KEYS[countName])
    .flatMap(([name, keys]) => (name === (teacherName ?? name) ? keys.split(' ') : []))
    .filter((key) => classKeys?.includes(key) ?? true)
    .sort();
}

export function getExpectedFigures({ teacherName = undefined, classKeys = undefined } = {}) {
  const counts = TERM_COUNT_NAMES.map((name) => [
    name,
    getExpectedClassKeys(name, { teacherName, classKeys }).length,
  ]);
  const means = Object.entries(DURATIONS).map(([meanName, durations]) => {
    const hours = durations
      .filter(([name, key]) => name === (teacherName ?? name) && (classKeys?.includes(key) ?? true))
      .map((duration) => duration[2]);
    const totalSeconds = hours.reduce((sum, hourCount) => sum + hourCount * HOUR_SECONDS, 0);
    return [meanName, hours.length === 0 ? null : Math.round(totalSeconds / hours.length)];
  });
  return Object.fromEntries([...counts, ...means]);
}
