import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { PHOTO_BYTES } from '../support/evidence-fixture';
import { createFileFixture } from '../support/file-fixture';
import { createPlanPdf, submitPlanFixture } from '../support/plan-fixture';
import { createDocx } from '../support/sample-files';
import { createClassFixture, createMemberFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();

const DOCX_TEXT = [
  'Objectives for the week.',
  'Pupils work in pairs and share their answers. '.repeat(8),
  'La Photosynthèse needs light.',
  'Pupils copy the diagram from the board. '.repeat(8),
  `Ẹ̀kọ́ ${'Tiếng Việt'.normalize('NFD')} Đường Ɔkyerɛ Straße Урок ΜΆΘΗΜΑ ﬁction 数学教案`,
].join(' ');

async function search(member, text) {
  return (await member.api.searchPlans({ query: { text } })).items;
}

async function searchFileNames(member, text) {
  return (await search(member, text)).map(({ files }) => files[0].fileName);
}

function submitPhotoPlan(teacher, classes, fileName = 'Notes.png') {
  return submitPlanFixture(teacher, classes, { fileName, bytes: PHOTO_BYTES });
}

describe('a school with two plans', async () => {
  const { school, admin, teacher, classSession, submitFile, waitForPreview } =
    await createFileFixture(server);
  await submitFile('week_3-fractions.pdf', createPlanPdf('Equivalent numerators'));
  const colleague = await createMemberFixture(server, school, { displayName: 'Ọlá Adébáyọ̀' });
  const [docxVersion] = await submitPlanFixture(
    colleague,
    [await createClassFixture(admin, colleague, { subject: 'Français', group: '9-B' })],
    { fileName: 'Leçon.docx', bytes: await createDocx(`<w:p><w:r><w:t>${DOCX_TEXT}</w:t></w:r></w:p>`) },
  );
  await waitForPreview(docxVersion.files[0]);

  test.each(['MATH', '7a', 'okaf', 'fractions', 'week_3-fractions.pdf', 'numerator', 'amina 7A equiv math'])(
    'finds the PDF by %j',
    async (text) => expect(await searchFileNames(admin, text)).toEqual(['week_3-fractions.pdf']),
  );

  // prettier-ignore
  test.each([
    'francais', '9-b', 'lecon', 'adebayo', 'ỌLÁ'.normalize('NFD'), 'photosynthese', 'eko', 'Ẹ̀KỌ́', 'tieng viet',
    'Tiếng', 'duong', 'okyere', 'strasse', 'урок', 'μαθημα', 'fiction', '数学', 'ola français photo',
  ])('finds the DOCX by %j', async (text) => expect(await searchFileNames(admin, text)).toEqual(['Leçon.docx']));

  test.each(['amina photosynthese', 'actions', '!&|():*', "x' | 'week", '\\', '😀', `@${school.id}`])(
    'finds nothing by %j',
    async (text) => expect(await search(admin, text)).toEqual([]),
  );

  test('returns the class and the passage that matches, with its accents', async () => {
    expect(await search(teacher, 'numer')).toMatchObject([
      {
        classId: classSession.id,
        version: 1,
        teacherName: 'Amina Okafor',
        snippet: [
          { text: 'Equivalent ', isMatch: false },
          { text: 'numerators', isMatch: true },
        ],
      },
    ]);
    const [{ snippet }] = await search(admin, 'pupils photosynthese needs');
    expect(snippet).toContainEqual({ text: 'Photosynthèse needs', isMatch: true });
    expect(snippet.map(({ text }) => text).join('')).toMatch(/^….{100,140}…$/);
    expect((await search(admin, 'francais'))[0].snippet[0].text).toMatch(/^Objectives for the week\..*…$/);
  });

  test("lists newest first, and none of another teacher's or another school's plans", async () => {
    const otherSchool = await createFileFixture(server);
    expect(await searchFileNames(admin, 'week')).toEqual(['Leçon.docx', 'week_3-fractions.pdf']);
    expect(await searchFileNames(teacher, 'week')).toEqual(['week_3-fractions.pdf']);
    expect(await search(teacher, 'adebayo')).toEqual([]);
    expect(await search(otherSchool.admin, 'week')).toEqual([]);
  });

  test.each([
    [{ text: ' ' }, 'Search text is required.'],
    [{ text: 'a\0' }, 'Search text has a character that cannot be saved.'],
    [{ text: [...Array(21).keys()].join(' ') }, 'Search text can have up to 20 words.'],
    [{ text: 'week', cursor: 'x' }, 'cursor is not valid.'],
  ])('refuses %j', async (query, message) => {
    await expect(admin.api.searchPlans({ query })).rejects.toMatchObject({ status: 400, message });
  });
});

test('follows an edit of the class, a change of name and a substitution', async () => {
  const { school, admin, teacher, classSession } = await createFileFixture(server);
  const substitute = await createMemberFixture(server, school);
  const setSubstitute = (substituteTeacherId) =>
    admin.api.setSubstitute({ body: { classIds: [classSession.id], substituteTeacherId } });
  await submitPhotoPlan(teacher, [classSession]);

  await admin.api.updateClass({
    params: classSession,
    body: { ...classSession, subject: 'Biology', group: '8C' },
  });
  await teacher.api.updateProfile({ body: { displayName: 'Amina Bello' } });
  await setSubstitute(substitute.staffId);

  expect(await search(substitute, 'notes biology 8c bello daniel')).toHaveLength(1);
  for (const text of ['mathematics', '7a', 'okafor']) expect(await search(admin, text)).toEqual([]);
  await setSubstitute(null);
  expect(await search(substitute, 'notes')).toEqual([]);
});

test("finds a merged profile's plans under the member's name", async () => {
  const { school, admin, teacher, classSession } = await createFileFixture(server);
  await submitPhotoPlan(teacher, [classSession]);
  await admin.api.removeMember({ params: teacher });
  const member = await createMemberFixture(server, school, { displayName: 'Amina Bello' });

  await admin.api.mergeProfiles({ body: { profileId: teacher.staffId, memberStaffId: member.staffId } });

  expect(await search(member, 'bello notes')).toMatchObject([{ teacherName: 'Amina Bello', snippet: [] }]);
  expect(await search(admin, 'okafor')).toEqual([]);
});

test('lists a reused plan once with the class that matches, and marks a replaced version', async () => {
  const { admin, teacher, classSession } = await createFileFixture(server);
  const laterClass = await createClassFixture(admin, teacher, {
    group: '7B',
    startAt: '2027-01-13T09:00:00Z',
  });
  await submitPhotoPlan(teacher, [classSession], 'Notes first.png');
  const [{ documentId }] = await search(teacher, 'first');
  await teacher.api.submitPlan({ body: { classIds: [laterClass.id], documentId } });
  await submitPhotoPlan(teacher, [classSession], 'Notes second.png');

  const results = await fetchAllPages((cursor) =>
    admin.api.searchPlans({ query: { text: 'notes', cursor, limit: 1 } }),
  );

  expect(results).toMatchObject([
    { group: '7A', version: 2, isReplaced: false },
    { group: '7B', version: 1, isReplaced: false, documentId },
  ]);
  expect(await search(admin, 'first 7a')).toMatchObject([{ group: '7A', version: 1, isReplaced: true }]);
});

test.each([1, 2, 20])('pages of %i go on from the newest plans to much older ones', async (limit) => {
  const { admin, teacher, classSession } = await createFileFixture(server);
  const fileNames = ['Notes 1.png', 'Notes 2.png', 'Notes 3.png', 'Notes 4.png'];
  await submitPhotoPlan(teacher, [classSession], fileNames[0]);
  await sql`
    select nextval(pg_get_serial_sequence('plan_documents', 'sequence_number'))
    from generate_series(1, 1000)`.execute(server.database);
  for (const fileName of fileNames.slice(1)) await submitPhotoPlan(teacher, [classSession], fileName);

  const results = await fetchAllPages((cursor) =>
    admin.api.searchPlans({ query: { text: 'notes', cursor, limit } }),
  );

  expect(results.map(({ files }) => files[0].fileName)).toEqual(fileNames.toReversed());
});
