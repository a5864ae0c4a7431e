import { screen, waitFor } from '@testing-library/react-native';

import { createPlanPdf, submitPlanFixture } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { createPickedFile } from './support/fake-device';
import { fillField, pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

async function openSubmittedPlan() {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  await submitPlanFixture(teacher, [classSession]);
  await renderApp(server, admin);
  await pressButton(/Mathematics · 7A/);
  await screen.findByText('Approve');
  return {
    teacher,
    classSession,
    getClassDetail: () => admin.api.getClass({ params: { id: classSession.id } }),
  };
}

test('acceptance check 7: a queried plan returns to Submitted with version 2', async () => {
  const { teacher, getClassDetail } = await openSubmittedPlan();
  await pressButton('Send Query');
  await pressButton('Send');
  await screen.findByText('Query text is required.');
  await fillField('Query text', 'Add objectives');
  await pressButton('Send');
  await screen.findByText('Nothing waiting.');
  await screen.unmountAsync();

  const device = await renderApp(server, teacher, '/notifications');
  await pressButton(/^Unread: Query about your plan/);
  await screen.findByText('Add objectives');
  expect(screen.getByText('Query')).toBeOnTheScreen();

  device.filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile('Revised.pdf', createPlanPdf())]);
  await pressButton('Upload Plan');
  await pressButton(/Choose file/);
  await pressButton('Submit plan');

  await screen.findByText('Version 2');
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect((await getClassDetail()).planStatus).toBe('Submitted');
});

test('refuses to approve version 1 after version 2 has arrived', async () => {
  const { teacher, classSession, getClassDetail } = await openSubmittedPlan();
  await submitPlanFixture(teacher, [classSession]);
  await screen.findByText('A newer version was uploaded');

  await pressButton('Approve');
  await screen.findByRole('button', { name: 'Approve', disabled: false });
  expect((await getClassDetail()).planStatus).toBe('Submitted');

  await pressButton('Refresh');
  await screen.findByRole('button', { name: 'Previous version' });
  await pressButton('Approve');
  await screen.findByText('Nothing waiting.');
  await waitFor(async () => expect((await getClassDetail()).planStatus).toBe('Approved'));
});
