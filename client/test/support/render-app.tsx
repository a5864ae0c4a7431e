import { join } from 'node:path';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { forkTestServer } from '../../../server/test/support/fork-test-server';
import { TEST_PASSWORD } from '../../../server/test/support/school-fixture';
import { TEST_START_TIME } from '../../../server/test/support/test-time';
import { DependenciesContext } from '../../src/dependencies';
import { createFakeDevice } from './fake-device';

/** Starts the real server for a test file. The result is filled before the first test. */
export function setUpTestServer(options = {}) {
  const server = {};
  beforeAll(
    async () => void Object.assign(server, await forkTestServer(join(__dirname, '../../..'), options)),
  );
  beforeEach(() => server.setTime(TEST_START_TIME));
  afterAll(() => server.close());
  return server;
}

export async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitSignIn({ email, password = TEST_PASSWORD }) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
}

/**
 * Renders the whole app at `path`, signing in as `user` unless it is null, and returns its device.
 * `renderRouter` is not used because its fake timers stall real requests.
 */
export async function renderApp(server, user, path = '/', device = createFakeDevice(server)) {
  render(
    <DependenciesContext value={device}>
      <ExpoRoot context={getMockContext(join(__dirname, '../../src/app'))} location={path} />
    </DependenciesContext>,
  );
  if (user) await submitSignIn(user);
  return device;
}
