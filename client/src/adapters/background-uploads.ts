import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundUploads } from '../dependencies';

const TASK_NAME = 'resume-uploads';
// The shortest interval that Android's WorkManager accepts.
const INTERVAL_MINUTES = 15;

/** Must be called at module scope: the system starts the task without mounting a component. */
export function defineBackgroundUploads(resumeUploads: () => Promise<void>): BackgroundUploads {
  defineTask(TASK_NAME, () =>
    resumeUploads().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    setEnabled: (isEnabled) =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
