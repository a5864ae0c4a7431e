import { act, screen } from '@testing-library/react-native';

import { confirmResourcesFixture, submitEvidenceFixture } from '../../server/test/support/evidence-fixture';
import {
  createAdminFixture,
  createClassFixture,
  createSchoolFixture,
} from '../../server/test/support/school-fixture';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

async function createScheduledClass(fields = {}) {
  const fixture = await createSchoolFixture(server);
  const classSession = await createClassFixture(fixture.admin, fixture.teacher, fields);
  return { ...fixture, classSession, classPath: `/classes/${classSession.id}` };
}

test('acceptance check 8: a Missing item becomes an Open request, and the teacher sees it Provisioned', async () => {
  const { admin, teacher, classPath } = await createScheduledClass();
  const teacherDevice = await renderApp(server, teacher, classPath);
  await pressButton('Confirm Resources');
  await pressButton('Submit');
  await screen.findByText('Mark each item Available or Missing.');
  await pressButton('Missing', 'radio');
  await pressButton('Submit');
  await screen.findByText('Request open');
  screen.unmount();

  await renderApp(server, admin, '/admin/resources');
  await screen.findByText('Projector × 1');
  expect(screen.getByText('Open')).toBeOnTheScreen();
  await pressButton('Mark Provisioned');
  await screen.findByText('Nothing waiting.');
  screen.unmount();

  await renderApp(server, null, classPath, teacherDevice);
  expect(await screen.findByText('Provisioned')).toBeOnTheScreen();
});

test.each(['teacher', 'admin'])(
  'acceptance check 9: the %s sees the warning 12 hours before an unconfirmed class',
  async (role) => {
    const fixture = await createScheduledClass({ startAt: '2027-01-11T19:00:00Z' });
    await renderApp(server, fixture[role]);
    expect(await screen.findByText('Resources unconfirmed')).toBeOnTheScreen();
  },
);

test('a teacher requests an item and withdraws it, which needs a connection', async () => {
  const { admin, teacher, classPath } = await createScheduledClass();
  const device = await renderApp(server, teacher, classPath);
  await pressButton('Request Resource');
  await fillField('Item', 'Rulers');
  await fillField('Quantity', '30');
  await fillField('Time', '08:30');
  await pressButton('Submit');
  await screen.findByText('Rulers × 30');
  expect((await admin.api.listResourceRequests({ query: {} })).items).toMatchObject([
    { neededBy: '2027-01-12T08:30:00.000Z' },
  ]);

  act(() => device.network.setConnected(false));
  await screen.findByRole('button', { name: 'Withdraw Rulers', disabled: true });
  act(() => device.network.setConnected(true));
  await pressButton('Withdraw Rulers');
  await pressButton('Withdraw request');
  await screen.findByText('Not checked');
  expect((await admin.api.listResourceRequests({ query: {} })).items).toEqual([]);
});

test('during the class Take photos is offered, and Upload Evidence is enabled at endAt', async () => {
  const { teacher, classSession, classPath } = await createScheduledClass({
    startAt: '2027-01-11T06:30:00Z',
  });
  await confirmResourcesFixture(teacher, classSession);
  await renderApp(server, teacher, classPath);
  await screen.findByRole('button', { name: 'Take photos' });
  expect(screen.getByText('Available after 07:30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upload Evidence' })).toBeDisabled();

  await server.setTime(classSession.endAt);
  await screen.findByText('Evidence due');
  expect(screen.getByRole('button', { name: 'Upload Evidence' })).toBeEnabled();
});

test('an administrator cannot review their own evidence when the school has another', async () => {
  const { school, admin } = await createSchoolFixture(server);
  await createAdminFixture(server, school, admin);
  const { id } = await submitEvidenceFixture(
    admin,
    await createClassFixture(admin, admin, { startAt: '2027-01-08T09:00:00Z' }),
  );
  await renderApp(server, admin, `/admin/evidence?classId=${id}`);
  await screen.findByText('Another administrator reviews your own classes.');
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
