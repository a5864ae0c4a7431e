import { screen, waitFor } from '@testing-library/react-native';

import { createHttpClient } from '../../server/dev/http-client';
import {
  createClassFixture,
  createSchoolFixture,
  createUserFixture,
  TEST_PASSWORD,
} from '../../server/test/support/school-fixture';
import { createPickedFile } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';
import { createPdfOfSize } from '../../server/test/support/submission-fixture';

const server = setUpTestServer();

/** Lets the next request to `path` reach the server, and drops its response. */
function dropNextResponse({ network }, path) {
  const { fetch } = network;
  network.fetch = async (url, init) => {
    if (!url.endsWith(path)) return fetch(url, init);
    network.fetch = fetch;
    await fetch(url, init);
    throw new TypeError('Network request failed');
  };
}

/** Opens Profile on a device that holds a plan draft of a new teacher. */
async function renderProfileWithDraft() {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher);
  const device = await renderApp(server, teacher, `/classes/${id}/plan`);
  device.filePicker.pickDocuments.mockResolvedValueOnce([
    createPickedFile('Week 4.pdf', createPdfOfSize(2048)),
  ]);
  await pressButton(/Choose file/);
  await screen.findByText('Week 4.pdf');
  screen.unmount();
  await renderApp(server, null, '/profile', device);
  await screen.findByText('Unsent uploads (1)');
  return { teacher, device, storage: [...device.uploadStorages.values()][0] };
}

test('acceptance check 1: a new school starts on an empty Schedule tab with its code', async () => {
  const device = await renderApp(server, null);
  await pressButton('Create an account');
  await screen.findByText('Create your account');
  await fillField('E-mail', 'grace@hillside.example');
  await fillField('Password', TEST_PASSWORD);
  await pressButton('Sign up');
  await pressButton('New school', 'radio');
  await fillField('School name', 'Hillside School');
  await fillField('Your name', 'Grace Wanjiru');
  await pressButton('Create school');

  await screen.findByText('Nothing waiting.');
  expect(screen.getByRole('tab', { name: 'Schedule' })).toBeSelected();
  const [joinCode] = (await screen.findByText(/^[A-Z2-9]{8}$/)).children;
  await pressButton('Share link');
  expect(device.sharer.shareText).toHaveBeenCalledWith(
    `Join Hillside School on Lesson Tracker with the code ${joinCode}: ${server.url}/join?code=${joinCode}`,
  );
});

test("acceptance check 2: a teacher who enters the code appears on the administrator's Members screen", async () => {
  const { school, admin } = await createSchoolFixture(server);
  await renderApp(server, await createUserFixture(server));
  await fillField('Join code', school.joinCode);
  await fillField('Your name', 'Priya Raman');
  await pressButton('Join school');
  await screen.findByText('No classes scheduled yet.');
  screen.unmount();

  await renderApp(server, admin, '/school/members');
  expect(await screen.findByText('Priya Raman')).toBeOnTheScreen();
});

test('sign-in tells an unreachable server from a wrong password, and keeps what was typed', async () => {
  const device = await renderApp(server, null);
  await fillField('E-mail', 'nobody@hillside.example');
  await fillField('Password', TEST_PASSWORD);
  device.network.setConnected(false);
  await pressButton('Sign in');
  await screen.findByText("Can't reach sign-in, try again");
  device.network.setConnected(true);
  await pressButton('Sign in');
  await screen.findByText('E-mail or password incorrect');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('nobody@hillside.example');
});

test('sign-out asks about unsent files and leaves nothing on the device, also after a lost response', async () => {
  const { device, storage } = await renderProfileWithDraft();
  const api = createHttpClient(server.url, await device.tokenStore.getToken(server.url));
  await pressButton('Sign out');
  await screen.findByText('Discard 1 unsent upload?');
  await pressButton('Cancel');
  await api.getAccount();
  expect(storage.files.size).toBe(1);

  dropNextResponse(device, '/auth/signout');
  for (const name of ['Sign out', 'Discard and sign out', 'Retry']) await pressButton(name);
  await waitFor(async () => expect(await device.tokenStore.getToken(server.url)).toBeNull());
  await waitFor(() => expect([...device.keyValueStore.values.keys()]).toEqual([]));
  expect([storage.entries.size, storage.files.size]).toEqual([0, 0]);
  await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });
});

test('leaving the school erases unsent files and stays signed in', async () => {
  const { teacher, storage } = await renderProfileWithDraft();
  for (const name of ['Leave school', 'Leave', 'Discard and leave']) await pressButton(name);
  await screen.findByText('Join your school');
  await waitFor(() => expect([storage.entries.size, storage.files.size]).toEqual([0, 0]));
  expect((await teacher.api.getAccount()).member).toBeNull();
});
