import { screen, waitFor } from '@testing-library/react-native';

import { createPlanPdf, submitPlanFixture } from '../../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../../server/test/support/school-fixture';
import { getClassDetail, getPlanFileNames } from '../../server/test/support/submission-fixture';
import { uploadInBackground } from '../src/features/uploads/create-worker';
import { pressButton, renderApp, setUpTestServer, submitSignIn } from './support/render-app';
import { chooseFile, restartApp, takePhoto, waitForSuccess } from './support/upload-actions';

const server = setUpTestServer();
let school, admin, teacher, classSession, device;

beforeEach(async () => {
  ({ school, admin, teacher } = await createSchoolFixture(server));
  classSession = await createClassFixture(admin, teacher, { requiredResources: [] });
});

const countStoredFiles = () =>
  [...device.uploadStorages.values()].reduce((sum, { files }) => sum + files.size, 0);

async function openClass(subpath = '') {
  device = await renderApp(server, teacher, `/classes/${classSession.id}${subpath}`);
}

async function queuePlanOffline() {
  await openClass();
  await pressButton('Upload Plan');
  device.network.setConnected(false);
  await chooseFile(device);
  await pressButton('Submit plan');
  await screen.findAllByText('Waiting to upload');
  await pressButton('Done');
}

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

test('a commit that fails after the PUT leaves the status unchanged until Retry', async () => {
  await openClass('/plan');
  const { fetch: fetchUrl } = device.network;
  const failure = { code: 'conflict', message: 'The commit failed.' };
  device.network.fetch = async (url, init) =>
    url.endsWith('/api/plans') ? Response.json(failure, { status: 409 }) : fetchUrl(url, init);
  await chooseFile(device);
  await pressButton('Submit plan');
  await screen.findByText(failure.message);
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Pending');

  device.network.fetch = fetchUrl;
  await pressButton('Retry');

  await waitForSuccess(device, 'Plan submitted');
  expect((await getClassDetail(teacher, classSession)).planStatus).toBe('Submitted');
  expect(device.putFile).toHaveBeenCalledTimes(1);
});

test('Retry of a refused plan asks before it replaces one that was sent later', async () => {
  await queuePlanOffline();
  await admin.sendRequest('POST', `/api/classes/${classSession.id}/cancel`, {});
  device.network.setConnected(true);
  await restartApp(server, device, '/uploads');
  await screen.findByText('This class was cancelled.');
  await admin.api.restoreClass({ params: { id: classSession.id } });
  await submitPlanFixture(teacher, [classSession]);

  await pressButton('Retry');
  await screen.findByText('Replace the current plan?');
  await pressButton('Cancel');
  expect(await getPlanFileNames(teacher, classSession)).toHaveLength(1);
  await pressButton('Retry');
  await pressButton('Replace plan');

  await waitForSuccess(device, 'Plan submitted');
  expect((await getPlanFileNames(teacher, classSession))[1]).toEqual(['Fractions.pdf']);
});

test('a shared plan names the cancelled class that it skipped', async () => {
  const otherClass = await createClassFixture(admin, teacher, {
    startAt: '2027-01-13T09:00:00.000Z',
    group: '7B',
  });
  await openClass('/plan');
  await chooseFile(device);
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

  await restartApp(server, device, '/uploads');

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
  await restartApp(server, device, '/uploads');
  await screen.findByText('This class was cancelled.');

  await pressButton('Save a copy');
  await waitFor(() => expect(device.fileOpener.saveCopy).toHaveBeenCalled());
  expect(await device.fileOpener.saveCopy.mock.lastCall[0].content.text()).toBe(createPlanPdf().toString());
  await pressButton('Use for another class');
  await pressButton(/Mathematics · 7B/);
  await pressButton('Submit plan');

  await waitForSuccess(device, 'Plan submitted');
  expect(await getPlanFileNames(teacher, otherClass)).toEqual([['Fractions.pdf']]);
});

test('offline evidence of an unconfirmed class asks for the resource check when the connection returns', async () => {
  await server.setTime(classSession.endAt);
  await openClass();
  await screen.findByRole('button', { name: 'Upload Evidence' });
  device.network.setConnected(false);
  await screen.findByText('Offline');
  await pressButton('Upload Evidence');
  await takePhoto(device, 'board.png');
  await pressButton('Send evidence');
  await screen.findAllByText('Waiting to upload');

  device.network.setConnected(true);
  await restartApp(server, device, '/uploads');
  await pressButton('Confirm Resources');
  await pressButton('Submit');

  await waitForSuccess(device, 'Evidence sent');
  expect((await getClassDetail(teacher, classSession)).evidenceStatus).toBe('Received');
});

test('signing out asks about unsent files and leaves none for the next teacher', async () => {
  const otherTeacher = await createMemberFixture(server, school);
  await openClass('/plan');
  await takePhoto(device, 'page.png');
  await restartApp(server, device, '/profile');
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
  await waitForSuccess(device, 'Plan submitted');
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf']]);
});
