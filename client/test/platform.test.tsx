import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createHttpClient } from '../../server/dev/http-client';
import {
  createClassFixture,
  createSchoolFixture,
  createUserFixture,
} from '../../server/test/support/school-fixture';
import { createFakeDevice } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer, submitSignIn } from './support/render-app';

const server = setUpTestServer();
const otherServer = setUpTestServer();

const getHost = ({ url }) => new URL(url).host;
const createAppLink = ({ url }, code) => `/server?${new URLSearchParams({ origin: url, code })}`;

test('a class that was never opened is available offline after a restart', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, { startAt: '2027-01-25T09:00:00.000Z' });
  const device = await renderApp(server, teacher, '/profile');
  await waitFor(() => expect([...device.keyValueStore.values.values()].join()).toContain(id));
  screen.unmount();
  device.network.setConnected(false);

  await renderApp(server, null, `/classes/${id}`, device);

  expect(await screen.findByRole('button', { name: 'Upload Plan' })).toBeEnabled();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm Resources' })).toBeDisabled();
});

test("another server's join link asks first, signs out, and sends that server no token", async () => {
  const { teacher } = await createSchoolFixture(server);
  const { school } = await createSchoolFixture(otherServer);
  const device = await renderApp(server, teacher);
  await screen.findByText('No classes scheduled yet.');
  const token = await device.tokenStore.getToken(server.url);
  const fetchSpy = jest.spyOn(device.network, 'fetch');
  const getOtherRequests = () => fetchSpy.mock.calls.filter(([url]) => url.startsWith(`${otherServer.url}/`));

  router.push(createAppLink(otherServer, school.joinCode));
  await pressButton('Continue');
  await screen.findByText(`Connect to ${getHost(otherServer)}?`);
  await pressButton('Cancel');
  await pressButton('Continue');
  expect(getOtherRequests()).toEqual([]);
  await pressButton('Sign out and connect');
  await screen.findByText("You're invited");
  await pressButton('I already have an account');
  await screen.findByText('Sign in to join your school.');
  await submitSignIn(await createUserFixture(otherServer));

  expect(await screen.findByLabelText('Join code')).toHaveDisplayValue(school.joinCode);
  expect(JSON.stringify(getOtherRequests())).not.toContain(token);
  expect([...device.keyValueStore.values.keys()].join()).not.toContain(`${server.url}|`);
  await expect(createHttpClient(server.url, token).getAccount()).rejects.toMatchObject({ status: 401 });
});

test("the current server's join link asks nothing", async () => {
  await renderApp(server, null, createAppLink(server, 'ABC234'));

  expect(await screen.findByText("You're invited")).toBeOnTheScreen();
});

test('the sign-in screen sets a server once it answers, and a restart keeps it', async () => {
  const device = await renderApp(server, null);
  await pressButton(/Change server/);
  await fillField('Server address', otherServer.url);
  device.network.setConnected(false);
  await pressButton('Continue');
  await pressButton('Connect');
  await screen.findByText(/Can't reach Lesson Tracker at/);
  expect([...device.keyValueStore.values.values()]).toEqual([]);

  device.network.setConnected(true);
  await pressButton('Continue');
  await pressButton('Connect');
  await screen.findByText('Welcome');
  screen.unmount();
  await renderApp(server, null, '/', device);

  expect(await screen.findByText(getHost(otherServer))).toBeOnTheScreen();
});

test('a release build without a configured server asks for one and refuses HTTP', async () => {
  await renderApp(server, null, '/', {
    ...createFakeDevice(server),
    defaultServerUrl: '',
    allowsHttp: false,
  });
  await fillField('Server address', server.url);
  await pressButton('Continue');

  expect(await screen.findByText('The address must start with https://.')).toBeOnTheScreen();
});

test("a render error offers Reload, leaves other screens usable and is reported without the error's message", async () => {
  const { admin } = await createSchoolFixture(server);
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  function PlatformDateTimeInput() {
    throw new RangeError('Cannot read Amina.js:1:1');
  }
  await renderApp(server, admin, '/admin/schedule', { ...createFakeDevice(server), PlatformDateTimeInput });

  await pressButton('New class');

  await screen.findByRole('button', { name: 'Reload' });
  const selectReports = () => server.runSql("select * from telemetry_events where name = 'crash'");
  await waitFor(async () =>
    expect(await selectReports()).toContainEqual(expect.objectContaining({ code: 'RangeError' })),
  );
  expect(JSON.stringify(await selectReports())).not.toContain('Amina');
  router.back();
  expect(await screen.findByRole('button', { name: 'New class' })).toBeEnabled();
  consoleSpy.mockRestore();
});
