import { screen, within } from '@testing-library/react-native';

import { confirmResourcesFixture } from '../../server/test/support/evidence-fixture';
import {
  createClassFixture,
  createMemberFixture,
  createSchoolFixture,
} from '../../server/test/support/school-fixture';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

async function submitNewClass(subject, startTime, endTime) {
  await pressButton('New class');
  await pressButton('Teacher: Choose');
  await pressButton('Amina Okafor', 'radio');
  const fields = { Subject: subject, Group: '7A', Date: '2027-01-12', Start: startTime, End: endTime };
  for (const [label, text] of Object.entries(fields)) await fillField(label, text);
  await pressButton('Save');
}

test("acceptance check 3: a new class appears on the teacher's calendar as Pending", async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await renderApp(server, admin, '/admin/schedule');
  await submitNewClass('Mathematics', '09:00', '10:00');
  await screen.findByText('Mathematics · 7A');
  screen.unmount();

  await renderApp(server, teacher);
  const row = await screen.findByRole('button', { name: 'Mathematics · 7A' });
  expect(within(row).getByText('09:00')).toBeOnTheScreen();
  expect(within(row).getByText('Pending')).toBeOnTheScreen();
  await createClassFixture(admin, teacher, { subject: 'Physics', startAt: '2027-01-12T10:00:00Z' });
  expect(await screen.findByText('Physics · 7A')).toBeOnTheScreen();
});

test('acceptance check 4: an overlapping class is refused with the name of the other', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  await renderApp(server, admin, '/admin/schedule');
  await submitNewClass('Physics', '09:30', '10:30');

  expect(
    await screen.findByText(/overlaps .* Mathematics \(7A\) on 12 January 2027, 09:00–10:00/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Physics');
});

test("acceptance check 12: a link to another teacher's class is denied", async () => {
  const { school, admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher);
  await renderApp(server, await createMemberFixture(server, school), `/classes/${id}`);

  expect(await screen.findByText("You don't have access")).toBeOnTheScreen();
  expect(screen.queryAllByText(/Mathematics/).length).toBe(0);
});

test('Upload Evidence becomes available at the end of the class', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  await confirmResourcesFixture(teacher, classSession);
  await renderApp(server, teacher, `/classes/${classSession.id}`);

  await screen.findByText('Available after 10:00');
  expect(screen.getByRole('button', { name: 'Upload Evidence' })).toBeDisabled();
  await server.setTime(classSession.endAt);
  expect(await screen.findByRole('button', { name: 'Upload Evidence', disabled: false })).toBeEnabled();
});
