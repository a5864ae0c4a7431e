import { join } from 'node:path';

import { APP_VERSION_HEADER } from '@lesson-tracker/domain/routes/headers';
import { screen } from '@testing-library/react-native';

import { forkTestServer } from '../../server/test/support/fork-test-server';
import { createPlanPdf } from '../../server/test/support/plan-fixture';
import { createClassFixture, createSchoolFixture } from '../../server/test/support/school-fixture';
import { getPlanFileNames } from '../../server/test/support/submission-fixture';
import { createPickedFile } from './support/fake-device';
import { pressButton, renderApp } from './support/render-app';

const UPDATE_MESSAGE = 'Update the app to continue. Your unsent files are kept.';
let server;

beforeAll(async () => {
  server = await forkTestServer(join(__dirname, '../..'), { environment: { MINIMUM_APP_VERSION: '1.1.0' } });
});
afterAll(() => server.close());

test('an outdated build asks for an update, and its queue is sent after the update', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const classSession = await createClassFixture(admin, teacher);
  const path = `/classes/${classSession.id}`;
  const device = await renderApp(server, teacher, path);
  await pressButton('Upload Plan');
  device.filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile('Fractions.pdf', createPlanPdf())]);
  await pressButton(/Choose file/);

  let appVersion = '1.0.0';
  device.network.fetch = (url, init) =>
    fetch(url, { ...init, headers: { ...init.headers, [APP_VERSION_HEADER]: appVersion } });
  await pressButton('Submit plan');
  await screen.findAllByText(UPDATE_MESSAGE);
  expect(await getPlanFileNames(teacher, classSession)).toEqual([]);

  screen.unmount();
  appVersion = '1.1.0';
  await renderApp(server, null, path, device);

  await screen.findByText('Submitted');
  expect(screen.queryAllByText(UPDATE_MESSAGE).length).toBe(0);
  expect(await getPlanFileNames(teacher, classSession)).toEqual([['Fractions.pdf']]);
});
