import { randomUUID } from 'node:crypto';

import { PHOTO_BYTES } from '../../../server/test/support/evidence-fixture';
import { Store } from '../../src/data/store';
import { createLocalCoordinator } from '../../src/data/upload-queue/local-coordinator';
import { findDraft } from '../../src/data/upload-queue/upload-entry';
import { UploadQueue } from '../../src/data/upload-queue/upload-queue';
import { UploadWorker } from '../../src/data/upload-queue/upload-worker';
import { createFakeUploadStorage, createPutFile } from './fake-upload-storage';

function createFakeClock() {
  const timers = new Set();
  return {
    getDelays: () => [...timers].map(({ delayMs }) => delayMs),
    startTimer(callback, delayMs) {
      const timer = { callback, delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    fireTimers() {
      for (const timer of [...timers]) if (timers.delete(timer)) timer.callback();
    },
  };
}

export function createPhotoFile(fileName) {
  return { fileName, mimeType: 'image/png', content: new Blob([PHOTO_BYTES]) };
}

/**
 * Runs a queue and its worker as `user` against the real server. Every request, PUT and storage write passes
 * through `interceptStep(name, runStep, ...parameters)`, which a test replaces to inject a fault.
 */
export function createQueueHarness(user, storage = createFakeUploadStorage()) {
  let endProcess;

  function interceptFunctions(functions) {
    return Object.fromEntries(
      Object.entries(functions).map(([name, runFunction]) => [
        name,
        async (...parameters) => {
          harness.stepNames.push(name);
          return harness.interceptStep(name, () => runFunction(...parameters), ...parameters);
        },
      ]),
    );
  }

  const harness = {
    storage,
    api: user.api,
    stepNames: [],
    settledEntries: [],
    interceptStep: (_name, runStep) => runStep(),
    countSteps: (name) => harness.stepNames.filter((stepName) => stepName === name).length,

    /** Replaces the step `name`, on its call number `callNumber` from now, with `runFault`. */
    injectFault(name, runFault, callNumber = 1) {
      const faultCount = harness.countSteps(name) + callNumber;
      harness.interceptStep = (stepName, runStep, ...parameters) =>
        stepName === name && harness.countSteps(name) === faultCount
          ? runFault(runStep, ...parameters)
          : runStep();
    },

    /** Starts a new process on the same storage. Returns a promise that never settles, for the step that crashed. */
    restartApp() {
      endProcess?.();
      harness.processEnd = new Promise((resolve) => (endProcess = resolve));
      const { writeEntry, deleteEntry, writeFile } = storage;
      harness.clock = createFakeClock();
      harness.isOnline = new Store(true);
      harness.queue = new UploadQueue(
        {
          ...storage,
          ...createLocalCoordinator(),
          ...interceptFunctions({ writeEntry, deleteEntry, writeFile }),
        },
        randomUUID,
      );
      harness.worker = new UploadWorker({
        ...interceptFunctions({ putFile: createPutFile(fetch) }),
        api: interceptFunctions(harness.api),
        queue: harness.queue,
        clock: harness.clock,
        isOnline: harness.isOnline,
        userId: user.userId,
        onSettled: (entry) => harness.settledEntries.push(entry),
      });
      return new Promise(() => undefined);
    },

    /** Resolves when no entry is ready or the process has crashed. */
    drainQueue: () => Promise.race([harness.processEnd, harness.worker.drainQueue()]),

    /** Ends every backoff and drains the queue. */
    retryUploads() {
      harness.clock.fireTimers();
      return harness.drainQueue();
    },

    async submitFiles(purpose, [classSession, ...otherClasses], files) {
      for (const file of files) await harness.queue.addDraftFile({ purpose, classSession }, file);
      const { id } = findDraft(await harness.queue.loadEntries(), classSession.id, purpose);
      await harness.queue.submitDraft(id, otherClasses);
      return id;
    },
  };
  harness.restartApp();
  return harness;
}
