import { screen, waitFor } from '@testing-library/react-native';

import { PHOTO_BYTES } from '../../server/test/support/evidence-fixture';
import { reviewPlanFixture, submitPlanFixture } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import {
  createPdfOfSize,
  createTaughtClassFixture,
  getClassDetail,
  getPlanFileNames,
} from '../../server/test/support/submission-fixture';
import { createPickedFile } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';
import { chooseFile, restartApp, takePhoto, waitForSuccess } from './support/upload-actions';

const server = setUpTestServer();
let admin, teacher, classSession, device;

beforeEach(async () => {
  ({ admin, teacher } = await createSchoolFixture(server));
  classSession = await createClassFixture(admin, teacher, { requiredResources: [] });
});

async function openClass(subpath = '') {
  device = await renderApp(server, teacher, `/classes/${classSession.id}${subpath}`);
}

test('acceptance check 5: an 800 KB PDF makes the class Submitted and Plans to Review shows 1', async () => {
  await openClass();
  await pressButton('Upload Plan');
  await chooseFile(device, 'Fractions.pdf', createPdfOfSize(800 * 2 ** 10));
  await pressButton('Submit plan');
  await screen.findByText('Submitted');

  screen.unmount();
  await renderApp(server, admin);
  expect(await screen.findByRole('tab', { name: 'Plans to Review, 1' })).toBeOnTheScreen();
});

test('acceptance check 6: a 25 MB DOCX is rejected before upload', async () => {
  await openClass('/plan');
  await chooseFile(device, 'Scheme of work.docx', Buffer.alloc(25 * 2 ** 20));

  await screen.findByText('Only PDF, DOCX or image files up to 20 MB.');
  expect(screen.getByRole('button', { name: 'Submit plan' })).toBeDisabled();
  expect(device.putFile).not.toHaveBeenCalled();
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Pending');
});

test('acceptance check 10: evidence is disabled before endAt; two photos after it reach the administrator', async () => {
  classSession = await createTaughtClassFixture(admin, teacher, { startAt: '2027-01-11T06:30:00.000Z' });
  await openClass();
  expect(await screen.findByRole('button', { name: 'Upload Evidence' })).toBeDisabled();
  await pressButton('Take photos');
  await takePhoto(device, 'board.png', '2027-01-11T06:55:00.000Z');
  expect(screen.getByRole('button', { name: 'Send evidence' })).toBeDisabled();
  await pressButton('Keep as draft');
  await pressButton('Continue draft');
  await screen.findByRole('button', { name: 'View photo 1' });
  expect(device.putFile).not.toHaveBeenCalled();

  await server.setTime(classSession.endAt);
  await takePhoto(device, 'books.png');
  await fillField('Caption 2 (optional)', 'Exercise books');
  await pressButton('Send evidence');
  await screen.findByText(/Received/i);

  screen.unmount();
  await renderApp(server, admin, `/admin/evidence?classId=${classSession.id}`);
  expect(await screen.findAllByRole('tab', { name: /^Photo \d/ })).toHaveLength(2);
  expect((await getClassDetail(admin, classSession)).evidencePhotos).toMatchObject([
    { caption: null, takenAt: '2027-01-11T06:55:00.000Z' },
    { caption: 'Exercise books', takenAt: null },
  ]);
});

test('four pages, one removed and the rest reordered, give one version in that order', async () => {
  await openClass('/plan');
  for (const name of ['a', 'b', 'c', 'd']) await takePhoto(device, `${name}.png`);
  await pressButton('Remove page 2');
  await pressButton('Remove');
  await waitFor(() => expect(screen.queryAllByText('Page 4').length).toBe(0));
  await pressButton('Move page 3 up');
  await pressButton('Submit plan');

  await waitForSuccess(device, 'Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['a.png', 'd.png', 'c.png']]);
});

test('a draft keeps its class and photos when the app is ended while the camera is open', async () => {
  classSession = await createTaughtClassFixture(admin, teacher);
  await openClass('/evidence');
  await takePhoto(device, '1.png');
  await takePhoto(device, '2.png');
  device.filePicker.takePhoto.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Take photo');

  await restartApp(server, device, '/uploads');
  await screen.findByText('Evidence for Mathematics · 7A');
  expect(screen.getByText(/^2 photos/)).toBeOnTheScreen();

  device.filePicker.getPendingPhotos.mockResolvedValueOnce([createPickedFile('3.png', PHOTO_BYTES)]);
  await restartApp(server, device, '/uploads');
  expect(await screen.findByText(/^3 photos/)).toBeOnTheScreen();
});

test('denied camera access offers the gallery and settings, and a full storage keeps the photo for Retry', async () => {
  await openClass('/plan');
  device.filePicker.takePhoto.mockResolvedValueOnce('denied');
  await pressButton(/Take photo/);
  await pressButton('Open settings');
  expect(device.openSettings).toHaveBeenCalled();

  const [storage] = device.uploadStorages.values();
  storage.isFull = true;
  device.filePicker.pickPhotos.mockResolvedValueOnce([createPickedFile('page.png', PHOTO_BYTES)]);
  await pressButton('Use the gallery');
  await screen.findByText(/could not be saved on this device/);
  storage.isFull = false;
  await pressButton('Retry');
  expect(await screen.findByText('Page 1')).toBeOnTheScreen();
});

test('reusing an earlier plan uploads nothing, and asks before it replaces an approved one', async () => {
  const earlierClass = await createClassFixture(admin, teacher, { startAt: '2027-01-05T09:00:00.000Z' });
  await submitPlanFixture(teacher, [earlierClass], { fileName: 'Decimals.pdf' });
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [classSession]));
  await openClass('/plan');

  await pressButton(/Reuse an earlier plan/);
  await pressButton(/Decimals.pdf/);
  await pressButton('Submit plan');
  await pressButton('Replace plan');

  await waitForSuccess(device, 'Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf'], ['Decimals.pdf']]);
  expect(device.putFile).not.toHaveBeenCalled();
});

test('a revision preselects the classes queried with the same plan, also offline', async () => {
  const [queried, otherSubject, approved, otherPlan] = await Promise.all(
    ['Mathematics', 'Physics', 'Mathematics', 'Mathematics'].map((subject, index) =>
      createClassFixture(admin, teacher, { subject, startAt: `2027-01-13T1${index}:00:00.000Z` }),
    ),
  );
  const [approvedVersion, ...queriedVersions] = await submitPlanFixture(teacher, [
    approved,
    classSession,
    queried,
    otherSubject,
  ]);
  await reviewPlanFixture(admin, [approvedVersion]);
  await reviewPlanFixture(admin, queriedVersions, 'Add objectives');
  await reviewPlanFixture(admin, await submitPlanFixture(teacher, [otherPlan]), 'Add homework');
  await openClass();
  await waitFor(() => expect([...device.keyValueStore.values.values()].join()).toContain('"offline"'));
  device.network.setConnected(false);

  await pressButton('Upload Plan');
  await chooseFile(device, 'Revised.pdf');
  expect(await screen.findByRole('checkbox', { name: /Physics/ })).toBeChecked();
  await pressButton('Submit plan for 3 classes');
  device.network.setConnected(true);

  await waitForSuccess(device, 'Plan submitted');
  const details = await Promise.all(
    [classSession, queried, otherSubject, approved, otherPlan].map((item) => getClassDetail(teacher, item)),
  );
  expect(details.map(({ planStatus }) => planStatus)).toEqual([
    'Submitted',
    'Submitted',
    'Submitted',
    'Approved',
    'Query',
  ]);
});

test('an ended class without a resource check names its next step until the evidence is sent', async () => {
  await server.setTime(classSession.endAt);
  device = await renderApp(server, teacher);
  await screen.findByText('Due after check');
  expect((await getClassDetail(teacher, classSession)).evidenceStatus).toBe('NotDue');

  await pressButton(/Check resources first/);
  await pressButton('Submit');
  await takePhoto(device, 'board.png');
  await pressButton('Close');

  await screen.findByText('Evidence due');
  await pressButton(/Draft not sent/);
  await pressButton('Send evidence');
  expect(await screen.findByText('Received')).toBeOnTheScreen();
});
