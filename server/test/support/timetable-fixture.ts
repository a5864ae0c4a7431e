import { setTimeout } from 'node:timers/promises';

import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { fillPeriodTimes } from '@lesson-tracker/domain/rules/clock-times';

const POLL_INTERVAL_MS = 20;
const PERIOD_PATTERN = { firstStartTime: '08:00', lengthMinutes: 40, gapMinutes: 0 };

/** Three weeks from the Monday of TEST_START_TIME. */
export const TEST_TERM = { name: 'Spring term', startDate: '2027-01-11', endDate: '2027-01-31' };

/** Each row is "teacher,day,start,end,subject,group,room,week,resources"; the last three are optional. */
export function createTimetableCsv(...rows) {
  return ['Teacher,Day,Start,End,Subject,Class,Room,Week,Resources', ...rows].join('\n');
}

export async function uploadTimetable(admin, content) {
  const body = {
    fileName: 'timetable',
    encoding: 'base64',
    content: Buffer.from(content).toString('base64'),
  };
  const params = { id: (await admin.api.createTimetableImport({ body })).id };
  return { params, ...(await admin.api.getTimetablePreview({ params })) };
}

/** Uploads `content` for the school's first term, and accepts every suggestion that `answers` do not replace. */
export async function previewTimetable(admin, content, { term = {}, ...answers } = {}) {
  const { params, activities, teachers, untimedPeriods } = await uploadTimetable(admin, content);
  const [storedTerm] = (await admin.api.listTerms()).items;
  const termFields = { ...TEST_TERM, ...storedTerm, ...term };
  const body = {
    exclusions: Object.fromEntries(activities.map(({ name, isExcluded }) => [name, isExcluded])),
    teachers: Object.fromEntries(teachers.map(({ name, assignment }) => [name, assignment])),
    subjects: {
      defaultSubject: 'Lesson',
      byTeacherName: Object.fromEntries(teachers.map(({ name }) => [name, ''])),
    },
    periodTimes: Object.fromEntries(
      fillPeriodTimes(untimedPeriods, PERIOD_PATTERN).map((period) => [period.label, period]),
    ),
    term: { termId: storedTerm?.id ?? null, fromDate: termFields.startDate, ...termFields },
    ...answers,
  };
  return { params, ...(await admin.api.saveTimetableAnswers({ params, body })) };
}

/** Confirms a preview and returns the import once it has finished or failed. */
export async function confirmTimetable(admin, { params, revision }) {
  await admin.api.confirmTimetableImport({ params, body: { revision } });
  for (;;) {
    const { timetableImport } = await admin.api.getCurrentTimetableImport();
    if (timetableImport.state !== 'running') return timetableImport;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Imports `content` and returns the outcome of its preview, with the counts of the import itself. */
export async function importTimetable(admin, content, answers = {}) {
  const preview = await previewTimetable(admin, content, answers);
  const { state, counts, errorMessage } = await confirmTimetable(admin, preview);
  if (state !== 'done') throw new Error(`The import's state is ${state}: ${errorMessage}`);
  return { ...preview.outcome, counts };
}

export function listAllClasses(member) {
  const range = { from: '2026-01-01T00:00:00Z', to: '2029-01-01T00:00:00Z' };
  return fetchAllPages((cursor) => member.api.listClasses({ query: { ...range, cursor } }));
}
