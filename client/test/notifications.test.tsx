import { act, screen, waitFor } from '@testing-library/react-native';

import { reviewPlanFixture, submitPlanFixture } from '../../server/test/support/plan-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../../server/test/support/school-fixture';
import { createFakeDevice } from './support/fake-device';
import { pressButton, renderApp, setUpTestServer, submitSignIn } from './support/render-app';

const server = setUpTestServer({ environment: { EXPO_PUSH_ENABLED: 'true' } });

async function createQueryFixture() {
  const fixture = await createSchoolFixture(server);
  const { admin, teacher } = fixture;
  const versions = await submitPlanFixture(teacher, [await createClassFixture(admin, teacher)]);
  async function sendQuery() {
    await reviewPlanFixture(admin, versions, 'Add objectives');
    return (await server.getPushMessages()).at(-1);
  }
  return { ...fixture, sendQuery };
}

function waitForSubscribers({ pushReceiver }, members) {
  const query = `select user_id from push_subscriptions where address = '${pushReceiver.target.token}'`;
  return waitFor(async () =>
    expect(await server.runSql(query)).toEqual(members.map(({ userId }) => ({ userId }))),
  );
}

async function renderSubscribedApp(teacher, path) {
  const device = createFakeDevice(server);
  device.pushReceiver.permission = 'granted';
  await renderApp(server, teacher, path, device);
  await waitForSubscribers(device, [teacher]);
  return device;
}

test('prompts for permission only on request, and opens the thread of an alert tapped in the open app', async () => {
  const { teacher, sendQuery } = await createQueryFixture();
  const device = await renderApp(server, teacher, '/notifications');
  await screen.findByText('Get alerts when the app is closed');
  expect(device.pushReceiver.requestPermission).not.toHaveBeenCalled();
  await pressButton('Turn on');
  await waitForSubscribers(device, [teacher]);

  const { to, data } = await sendQuery();
  await screen.findByRole('button', { name: 'Notifications, 2' });
  expect(to.targets).toEqual([device.pushReceiver.target]);
  expect(screen.queryAllByLabelText('Dismiss alert').length).toBe(0);

  act(() => device.pushReceiver.tapData.setValue(data));
  await screen.findByText('Add objectives');
  await screen.findByRole('button', { name: 'Notifications, 1' });
});

test('opens the thread of the alert that started the app', async () => {
  const { teacher, sendQuery } = await createQueryFixture();
  const device = await renderSubscribedApp(teacher, '/profile');
  await screen.unmountAsync();

  device.pushReceiver.tapData.setValue((await sendQuery()).data);
  await renderApp(server, null, '/', device);

  await screen.findByText('Add objectives');
  await pressButton('Back');
  await screen.findByText('To do');
});

test('with the permission denied, alerts in the app and links to Settings', async () => {
  const { teacher, sendQuery } = await createQueryFixture();
  const device = await renderApp(server, teacher, '/profile');
  device.pushReceiver.promptAnswer = 'denied';
  await pressButton('Turn on');
  await pressButton(/No alerts while the app is closed/);
  expect(device.openSettings).toHaveBeenCalledTimes(1);

  await sendQuery();
  await pressButton(/Query about your plan/);
  await screen.findByText('Add objectives');
});

test("after a sign-out, the next teacher has none of the first one's notifications or push", async () => {
  const { school, teacher, sendQuery } = await createQueryFixture();
  const nextTeacher = await createMemberFixture(server, school);
  const device = await renderSubscribedApp(teacher, '/notifications');
  await screen.findByText('You have a new class');

  await pressButton('Profile');
  await pressButton('Sign out');
  await submitSignIn(nextTeacher);
  await waitForSubscribers(device, [nextTeacher]);

  expect(device.pushReceiver.clearAlerts).toHaveBeenCalledTimes(1);
  expect((await sendQuery()).to).toEqual({ userId: teacher.userId, targets: [] });
  await pressButton('Notifications');
  await screen.findByText('No notifications yet');
});
