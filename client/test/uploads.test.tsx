import { screen, waitFor } from '@testing-library/react-native';

import { PHOTO_BYTES } from '../../server/test/support/evidence-fixture';
import { createPlanPdf, reviewPlanFixture, submitPlanFixture } from '../../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../../server/test/support/school-fixture';
import {
  createPdfOfSize,
  createTaughtClassFixture,
  getClassDetail,
  getPlanFileNames,
} from '../../server/test/support/submission-fixture';
import { uploadInBackground } from '../src/features/uploads/create-worker';
import { createPickedFile } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer, submitSignIn } from './support/render-app';

const server = setUpTestServer();
let school, admin, teacher, classSession, device;

beforeEach(async () => {
  ({ school, admin, teacher } = await createSchoolFixture(server));
  classSession = await createClassFixture(admin, teacher, { requiredResources: [] });
});

const countStoredFiles = () =>
  [...device.uploadStorages.values()].reduce((sum, { files }) => sum + files.size, 0);
const waitForSuccess = (message) =>
  waitFor(() => expect(device.toaster.showSuccess).toHaveBeenCalledWith(message));

async function openClass(subpath = '') {
  device = await renderApp(server, teacher, `/classes/${classSession.id}${subpath}`);
}

async function restartApp(path, user = null) {
  screen.unmount();
  await renderApp(server, user, path, device);
}

async function chooseFile(fileName = 'Fractions.pdf', bytes = createPlanPdf()) {
  device.filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile(fileName, bytes)]);
  await pressButton(/Choose file/);
}

async function takePhoto(fileName, takenAt = undefined) {
  const expectedCount = screen.queryAllByRole('button', { name: /^View (page|photo)/ }).length + 1;
  device.filePicker.takePhoto.mockResolvedValueOnce([
    { ...createPickedFile(fileName, PHOTO_BYTES), takenAt },
  ]);
  await pressButton(/Take photo(?!s)/);
  await screen.findByRole('button', { name: new RegExp(`^View (page|photo) ${expectedCount}`) });
}

async function queuePlanOffline() {
  await openClass();
  await pressButton('Upload Plan');
  device.network.setConnected(false);
  await chooseFile();
  await pressButton('Submit plan');
  await screen.findAllByText('Waiting to upload');
  await pressButton('Done');
}

test('acceptance check 5: an 800 KB PDF makes the class Submitted and Plans to Review shows 1', async () => {
  await openClass();
  await pressButton('Upload Plan');
  await chooseFile('Fractions.pdf', createPdfOfSize(800 * 2 ** 10));
  await pressButton('Submit plan');
  await screen.findByText('Submitted');

  screen.unmount();
  await renderApp(server, admin);
  expect(await screen.findByRole('tab', { name: 'Plans to Review, 1' })).toBeOnTheScreen();
});

test('acceptance check 6: a 25 MB DOCX is rejected before upload', async () => {
  await openClass('/plan');
  await chooseFile('Scheme of work.docx', Buffer.alloc(25 * 2 ** 20));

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
  await takePhoto('board.png', '2027-01-11T06:55:00.000Z');
  expect(screen.getByRole('button', { name: 'Send evidence' })).toBeDisabled();
  expect(device.putFile).not.toHaveBeenCalled();

  await server.setTime(classSession.endAt);
  await takePhoto('books.png');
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

test('acceptance check 11: a plan picked offline waits, and uploads when the connection returns', async () => {
  await queuePlanOffline();
  expect(countStoredFiles()).toBe(1);

  device.network.setConnected(true);

  await screen.findByText('Submitted');
  await waitFor(() => expect(countStoredFiles()).toBe(0));
});

test('the background task sends the queue while the app is closed', async () => {
  await queuePlanOffline();
  expect(device.backgroundUploads.setEnabled).toHaveBeenLastCalledWith(true);
  screen.unmount();
  device.network.setConnected(true);

  await uploadInBackground(device);

  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf']]);
  expect(device.backgroundUploads.setEnabled).toHaveBeenLastCalledWith(false);
});

test('four pages, one removed and the rest reordered, give one version in that order', async () => {
  await openClass('/plan');
  for (const name of ['a', 'b', 'c', 'd']) await takePhoto(`${name}.png`);
  await pressButton('Remove page 2');
  await pressButton('Remove');
  await waitFor(() => expect(screen.queryAllByText('Page 4').length).toBe(0));
  await pressButton('Move page 3 up');
  await pressButton('Submit plan');

  await waitForSuccess('Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['a.png', 'd.png', 'c.png']]);
});

test('a draft keeps its class and photos when the app is ended while the camera is open', async () => {
  classSession = await createTaughtClassFixture(admin, teacher);
  await openClass('/evidence');
  await takePhoto('1.png');
  await takePhoto('2.png');
  device.filePicker.takePhoto.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Take photo');

  await restartApp('/uploads');
  await screen.findByText('Evidence for Mathematics · 7A');
  expect(screen.getByText(/^2 photos/)).toBeOnTheScreen();

  device.filePicker.getPendingPhotos.mockResolvedValueOnce([createPickedFile('3.png', PHOTO_BYTES)]);
  await restartApp('/uploads');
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

test('a commit that fails after the PUT leaves the status unchanged until Retry', async () => {
  await openClass('/plan');
  const { fetch: fetchUrl } = device.network;
  const failure = { code: 'conflict', message: 'The commit failed.' };
  device.network.fetch = async (url, init) =>
    url.endsWith('/api/plans') ? Response.json(failure, { status: 409 }) : fetchUrl(url, init);
  await chooseFile();
  await pressButton('Submit plan');
  await screen.findByText(failure.message);
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Pending');

  device.network.fetch = fetchUrl;
  await pressButton('Retry');

  await waitForSuccess('Plan submitted');
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Submitted');
  expect(device.putFile).toHaveBeenCalledTimes(1);
});

test('Retry of a refused plan asks before it replaces one that was sent later', async () => {
  await queuePlanOffline();
  await admin.sendRequest('POST', `/api/classes/${classSession.id}/cancel`, {});
  device.network.setConnected(true);
  await restartApp('/uploads');
  await screen.findByText('This class was cancelled.');
  await admin.api.restoreClass({ params: { id: classSession.id } });
  await submitPlanFixture(teacher, [classSession]);

  await pressButton('Retry');
  await screen.findByText('Replace the current plan?');
  await pressButton('Cancel');
  expect(await getPlanFileNames(teacher, classSession)).toHaveLength(1);
  await pressButton('Retry');
  await pressButton('Replace plan');

  await waitForSuccess('Plan submitted');
  expect((await getPlanFileNames(teacher, classSession))[1]).toEqual(['Fractions.pdf']);
});

test('a shared plan names the cancelled class that it skipped', async () => {
  const otherClass = await createClassFixture(admin, teacher, {
    startAt: '2027-01-13T09:00:00.000Z',
    group: '7B',
  });
  await openClass('/plan');
  await chooseFile();
  await pressButton(/7B/, 'checkbox');
  device.putFile.mockImplementationOnce(async (request) => {
    await admin.sendRequest('POST', `/api/classes/${otherClass.id}/cancel`, {});
    return device.putFile(request);
  });
  await pressButton('Submit plan for 2 classes');
  await waitFor(() =>
    expect(device.toaster.showError).toHaveBeenCalledWith(
      'Plan submitted, but not for every class. See Uploads.',
    ),
  );

  await restartApp('/uploads');

  await screen.findByText('Plan for Mathematics · 7B');
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf']]);
});

test('the plan of a cancelled class can be saved as a copy and used for another class', async () => {
  const otherClass = await createClassFixture(admin, teacher, {
    startAt: '2027-01-13T09:00:00.000Z',
    group: '7B',
  });
  await queuePlanOffline();
  await admin.sendRequest('POST', `/api/classes/${classSession.id}/cancel`, {});
  device.network.setConnected(true);
  await restartApp('/uploads');
  await screen.findByText('This class was cancelled.');

  await pressButton('Save a copy');
  await waitFor(() => expect(device.fileOpener.saveCopy).toHaveBeenCalled());
  expect(await device.fileOpener.saveCopy.mock.lastCall[0].content.text()).toBe(createPlanPdf().toString());
  await pressButton('Use for another class');
  await pressButton(/Mathematics · 7B/);
  await pressButton('Submit plan');

  await waitForSuccess('Plan submitted');
  expect(await getPlanFileNames(teacher, otherClass)).toEqual([['Fractions.pdf']]);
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

  await waitForSuccess('Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf'], ['Decimals.pdf']]);
  expect(device.putFile).not.toHaveBeenCalled();
});

test('offline evidence of an unconfirmed class asks for the resource check when the connection returns', async () => {
  await server.setTime(classSession.endAt);
  await openClass();
  await screen.findByRole('button', { name: 'Upload Evidence' });
  device.network.setConnected(false);
  await screen.findByText('Offline');
  await pressButton('Upload Evidence');
  await takePhoto('board.png');
  await pressButton('Send evidence');
  await screen.findAllByText('Waiting to upload');

  device.network.setConnected(true);
  await restartApp('/uploads');
  await pressButton('Confirm Resources');
  await pressButton('Submit');

  await waitForSuccess('Evidence sent');
  expect((await getClassDetail(teacher, classSession)).evidenceStatus).toBe('Received');
});

test('signing out asks about unsent files and leaves none for the next teacher', async () => {
  const otherTeacher = await createMemberFixture(server, school);
  await openClass('/plan');
  await takePhoto('page.png');
  await restartApp('/profile');
  await screen.findByRole('button', { name: 'Uploads, 1' });

  await pressButton('Sign out');
  await pressButton('Discard and sign out');
  await submitSignIn(otherTeacher);
  await pressButton('Uploads');

  await screen.findByText('Everything is sent.');
  expect(countStoredFiles()).toBe(0);
});

test('after a session expires, queued files stay hidden and unsent until their owner signs in', async () => {
  const otherTeacher = await createMemberFixture(server, school);
  await queuePlanOffline();
  await teacher.sendRequest(
    'POST',
    '/auth/signout',
    {},
    { authorization: `Bearer ${await device.tokenStore.getToken(server.url)}` },
  );
  device.network.setConnected(true);

  await submitSignIn(otherTeacher);
  await pressButton('Uploads');
  await screen.findByText('Everything is sent.');
  await pressButton('Profile');
  await pressButton('Sign out');
  await screen.findByLabelText('Password');
  expect(device.putFile).not.toHaveBeenCalled();

  await submitSignIn(teacher);
  await waitForSuccess('Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf']]);
});
