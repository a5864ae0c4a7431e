import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { submitPlanFixture } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { createFakeDevice } from './support/fake-device';
import { pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

test('a search result opens its plan', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await submitPlanFixture(teacher, [await createClassFixture(admin, teacher)]);
  await renderApp(server, admin, '/search');

  fireEvent.changeText(await screen.findByLabelText('Search for'), 'okafor fract');
  await pressButton(/Fractions\.pdf/);

  expect(await screen.findByText('Plan, version 1')).toBeOnTheScreen();
});

test("a failed download is reported, and the next one has the session's token", async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher);
  const device = createFakeDevice(server);
  device.fileOpener.openUrl.mockRejectedValueOnce(new Error('The disk is full'));
  await renderApp(server, teacher, '/exports?from=2027-01-10&to=2027-01-17', device);

  await pressButton('Download CSV');
  await waitFor(() => expect(device.toaster.showError).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Download CSV' })).toBeEnabled());
  await pressButton('Download CSV');
  await waitFor(() => expect(device.fileOpener.openUrl).toHaveBeenCalledTimes(2));

  const [{ url, headers, ...file }] = device.fileOpener.openUrl.mock.lastCall;
  expect(file).toEqual({ fileName: 'Summary 2027-01-10 to 2027-01-16.csv', mimeType: 'text/csv' });
  expect(await (await fetch(url, { headers })).text()).toContain('Amina Okafor,1,');
});
