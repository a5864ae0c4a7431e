import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { submitPlanFixture } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { createFakeDevice } from './support/fake-device';
import { pressButton, renderApp, setUpTestServer } from './support/render-app';

const server = setUpTestServer();

async function openPlan(fileName, device = createFakeDevice(server)) {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const bytes = readFileSync(join(__dirname, '../../server/test/fixtures/samples', fileName));
  await submitPlanFixture(teacher, [classSession], { fileName, bytes });
  await renderApp(server, admin, `/classes/${classSession.id}/versions/1`, device);
  return bytes;
}

test('the pages of a PDF appear once rendered, and zoom and rotate', async () => {
  await openPlan('plan_weekly_grid.pdf');
  await screen.findByText('Page 1 of 2');
  fireEvent(screen.getByLabelText('Pages'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  expect(screen.getByLabelText('Page 1')).toHaveStyle({ width: 344 });
  await pressButton('Zoom in');
  await pressButton('Rotate');
  expect(screen.getByLabelText('Page 1')).toHaveStyle({ height: 516, transform: [{ rotate: '90deg' }] });
});

test('without feature flags a DOCX opens in the system viewer, and a failure is reported', async () => {
  const device = createFakeDevice(server);
  device.network.fetch = async (url, init) =>
    url.includes('flags') ? new Response('{}', { status: 500 }) : fetch(url, init);
  const bytes = await openPlan('plan_weekly_grid.docx', device);
  await screen.findByText('Word document');
  device.fileOpener.openUrl.mockRejectedValueOnce(new Error('No viewer is installed'));
  await pressButton('Open original');
  await waitFor(() =>
    expect(device.toaster.showError).toHaveBeenCalledWith('The file could not be opened. Try again.'),
  );
  const [{ url, fileName }] = device.fileOpener.openUrl.mock.lastCall;
  expect(fileName).toBe('plan_weekly_grid.docx');
  expect(Buffer.from(await (await fetch(url)).arrayBuffer()).equals(bytes)).toBe(true);
});
