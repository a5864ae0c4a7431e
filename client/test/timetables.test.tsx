import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import writeExcelFile from 'write-excel-file/universal';

import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import {
  createTimetableCsv,
  importTimetable,
  listAllClasses,
  previewTimetable,
  TEST_TERM,
  uploadTimetable,
} from '../../server/test/support/timetable-fixture';
import { createPickedFile } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

async function chooseOption(fieldName, optionName) {
  await pressButton(fieldName);
  await pressButton(optionName, 'radio');
}

async function continueFrom(heading) {
  await screen.findByText(heading);
  await pressButton('Continue');
}

async function finishImport() {
  await pressButton('Import');
  await screen.findByText('Timetable imported');
}

test('pasted cells: asks for a column and a day, and resolves a conflict in the preview', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await admin.api.createTerm({ body: TEST_TERM });
  await renderApp(server, admin, '/school/timetable');
  await pressButton('Paste cells');
  await fillField(
    'Cells',
    [
      'Qx\tDay\tStart\tEnd\tSubject\tClass',
      'Okafor\tZorb\t09:00\t10:00\tMaths\t7A',
      'Okafor\tZorb\t09:00\t10:00\tArt\t8B',
    ].join('\n'),
  );
  await pressButton('Read cells');
  await chooseOption('Teacher: Choose', /Qx/);
  await pressButton('Continue');
  await chooseOption('Zorb: Choose', /Tuesday/);
  await pressButton('Continue');
  await continueFrom('Which of these are lessons?');
  await continueFrom('Member: Amina Okafor');
  await continueFrom('Which term is it for?');
  await pressButton(/Keep Art · 8B/, 'radio');
  await screen.findByText('Art');
  await finishImport();

  expect((await listAllClasses(teacher))[0]).toMatchObject({
    subject: 'Art',
    startAt: '2027-01-12T09:00:00.000Z',
  });
});

test('a grid: leaves out a duty code, and asks for subjects and period times', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await admin.api.createTerm({ body: TEST_TERM });
  const { filePicker } = await renderApp(server, admin, '/school/timetable');
  const grid = ',Monday,,,Tuesday,,\n,1,2,3,1,2,3\nOkafor,,7A,7A,YD,,\nBoateng,8A,,,,,';
  filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile('grid.csv', Buffer.from(grid))]);
  await pressButton('Choose file');
  await pressButton(/YD/, 'checkbox');
  await pressButton('Continue');
  await continueFrom('Who are these teachers?');
  await fillField('Okafor', 'Physics');
  await pressButton('Continue');
  await fillField('Minutes each', '60');
  await pressButton('Continue');
  await continueFrom('Which term is it for?');
  await screen.findByText('Left out: YD (1 period)');
  await finishImport();

  const classes = await listAllClasses(teacher);
  expect(classes).toHaveLength(3);
  expect(classes[0]).toMatchObject({
    subject: 'Physics',
    startAt: '2027-01-11T09:05:00.000Z',
    endAt: '2027-01-11T11:10:00.000Z',
  });
});

test('ten numbered days: one choice fills weeks A and B', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await admin.api.createTerm({ body: TEST_TERM });
  await uploadTimetable(
    admin,
    createTimetableCsv(
      'Okafor,1,09:00,10:00,Art,7A',
      'Okafor,6,09:00,10:00,Music,7A',
      'Okafor,10,09:00,10:00,Drama,7A',
    ),
  );
  await renderApp(server, admin, '/school/timetable');
  await screen.findByText(/The file numbers its days/);
  await pressButton('Monday', 'radio');
  await screen.findByRole('button', { name: 'Day 10: Friday' });
  await pressButton('Continue');
  await continueFrom('Which of these are lessons?');
  await continueFrom('Who are these teachers?');
  await continueFrom('Which term is it for?');
  await finishImport();

  expect((await listAllClasses(teacher)).map((row) => `${row.startAt.slice(5, 10)} ${row.subject}`)).toEqual([
    '01-11 Art',
    '01-18 Music',
    '01-22 Drama',
    '01-25 Art',
  ]);
});

test('an aSc file with two terms asks for one, also after an earlier import chose the other', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const xml = `<timetable>
    <periods><period period="1" starttime="9:00" endtime="10:00"/></periods>
    <termsdefs><termsdef name="Autumn" terms="10"/><termsdef name="Winter" terms="01"/></termsdefs>
    <teachers><teacher id="T" name="Okafor"/></teachers><subjects><subject id="S" name="Art"/></subjects>
    <lessons><lesson id="L" teacherids="T" subjectid="S"/></lessons>
    <cards>
      <card lessonid="L" period="1" days="10" terms="10"/><card lessonid="L" period="1" days="01" terms="01"/>
    </cards>
  </timetable>`;
  await importTimetable(admin, xml, { readerOptions: { termName: 'Autumn' } });
  const { filePicker } = await renderApp(server, admin, '/school/timetable');
  filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile('asc.xml', Buffer.from(xml))]);
  await pressButton('Import a new file');
  await pressButton('Choose file');
  await chooseOption('Term in the file: Autumn', /Winter/);
  await pressButton('Continue');
  await continueFrom('Which term is it for?');
  await finishImport();

  expect((await listAllClasses(teacher))[0]).toMatchObject({ startAt: '2027-01-12T09:00:00.000Z' });
});

test("a workbook's sheet is changed from the preview", async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const sheets = ['Art', 'Music'].map((subject) => ({
    sheet: `With ${subject}`,
    data: [
      ['Teacher', 'Day', 'Start', 'End', 'Subject'],
      ['Okafor', 'Monday', '09:00', '10:00', subject],
    ],
  }));
  const workbook = await writeExcelFile(sheets).toBlob();
  await previewTimetable(admin, await workbook.arrayBuffer());
  await renderApp(server, admin, '/school/timetable');
  await pressButton(/Part of the file/);
  await chooseOption('Sheet: All that fit together', /With Music/);
  await pressButton('Continue');
  await continueFrom('Which of these are lessons?');
  await finishImport();

  expect((await listAllClasses(teacher))[0]).toMatchObject({ subject: 'Music' });
});

test('a holiday names the classes that it cancels, and its removal reports an overlap', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  await renderApp(server, admin, '/school/terms');
  await pressButton('Add holiday');
  await fillField('Name', 'Sports day');
  await fillField('First day', '2027-01-12');
  await pressButton('Save');
  await pressButton('Cancel 1 class');
  const removeButton = await screen.findByRole('button', { name: 'Remove Sports day' });
  await createClassFixture(admin, teacher, { subject: 'Relay' });

  fireEvent.press(removeButton);
  await pressButton('Remove');

  expect(await screen.findByText('Overlaps Relay · 7A')).toBeOnTheScreen();
});

test('a member is matched to a timetable code by hand, after their overlap is listed', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await importTimetable(admin, createTimetableCsv('T17,Tuesday,09:00,10:00,Science,8B'));
  await createClassFixture(admin, teacher);
  await renderApp(server, admin, '/school/members');
  await pressButton(/Match a member by hand/);
  await chooseOption('Member: Choose', /Amina Okafor/);
  await chooseOption('Name on their classes: Choose', /T17/);
  await pressButton('Confirm match');
  await screen.findByText('Overlaps Mathematics · 7A');
  await pressButton('Match anyway');

  await waitFor(() => expect(screen.queryAllByText('Match a member by hand').length).toBe(0));
  expect(await listAllClasses(teacher)).toHaveLength(4);
});
