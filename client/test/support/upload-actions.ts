import { screen, waitFor } from '@testing-library/react-native';

import { PHOTO_BYTES } from '../../../server/test/support/evidence-fixture';
import { createPlanPdf } from '../../../server/test/support/plan-fixture';
import { createPickedFile } from './fake-device';
import { pressButton, renderApp } from './render-app';

export function waitForSuccess(device, message) {
  return waitFor(() => expect(device.toaster.showSuccess).toHaveBeenCalledWith(message));
}

export async function restartApp(server, device, path) {
  screen.unmount();
  await renderApp(server, null, path, device);
}

export async function chooseFile(device, fileName = 'Fractions.pdf', bytes = createPlanPdf()) {
  device.filePicker.pickDocuments.mockResolvedValueOnce([createPickedFile(fileName, bytes)]);
  await pressButton(/Choose file/);
}

export async function takePhoto(device, fileName, takenAt = undefined) {
  const expectedCount = screen.queryAllByRole('button', { name: /^View (page|photo)/ }).length + 1;
  device.filePicker.takePhoto.mockResolvedValueOnce([
    { ...createPickedFile(fileName, PHOTO_BYTES), takenAt },
  ]);
  await pressButton(/Take photo(?!s)/);
  await screen.findByRole('button', { name: new RegExp(`^View (page|photo) ${expectedCount}`) });
}
