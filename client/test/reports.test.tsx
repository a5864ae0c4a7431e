import { screen } from '@testing-library/react-native';

import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { createTermFixture } from '../../server/test/support/term-fixture';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

test("an administrator sees the term's figures and opens the classes that are not ready", async () => {
  const { admin } = await createTermFixture(server);
  await renderApp(server, admin, '/overview');
  expect(await screen.findByLabelText('Plans on time: 64%, 7 of 11')).toBeOnTheScreen();
  await pressButton('Not ready, Today: 2');
  expect(await screen.findByText('2 classes')).toBeOnTheScreen();
});

test('a teacher records a class as not taught, which needs a reason, and undoes it', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const { id } = await createClassFixture(admin, teacher, { startAt: '2027-01-08T09:00:00Z' });
  await renderApp(server, teacher, `/classes/${id}`);
  await pressButton('Record as not taught');
  await pressButton('Save');
  await screen.findByText('Reason is required.');
  await fillField('Reason', 'Sports day');
  await pressButton('Save');
  await screen.findByText('Not taught: Sports day');
  await pressButton('Undo not taught');
  expect(await screen.findByRole('button', { name: 'Upload Evidence' })).toBeOnTheScreen();
});
