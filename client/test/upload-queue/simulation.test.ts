import { DomainError } from '@lesson-tracker/domain/errors';
import { expect, test } from 'vitest';

import { createClassFixture, createSchoolFixture } from '../../../server/test/support/school-fixture';
import {
  createTaughtClassFixture,
  getClassDetail,
  getPlanFileNames,
} from '../../../server/test/support/submission-fixture';
import { DAY_MS, HOUR_MS, TEST_START_TIME } from '../../../server/test/support/test-time';
import { NetworkError } from '../../src/data/errors';
import { createPhotoFile, createQueueHarness } from '../support/queue-harness';
import { startQueueServer } from '../support/queue-server';

const SEED = 20270111;
const DEVICE_COUNT = 4;
const ROUND_COUNT = 25;
const UPLOADS_PER_ROUND = 10;
const PLAN_CLASS_COUNT = 12;
const FAULT_PERCENTAGE = 10;
const SIMULATION_TIMEOUT_MS = 20 * 60_000;
const STORAGE_STEPS = ['writeFile', 'writeEntry', 'deleteEntry'];
const NETWORK_STEPS = [
  'getAccount',
  'reserveUpload',
  'putFile',
  'validateUpload',
  'submitPlan',
  'submitEvidence',
];

const server = await startQueueServer();

const STORAGE_FAULTS = {
  restartBefore: (harness) => harness.restartApp(),
  restartAfter: (harness, runStep) => runStep().then(harness.restartApp, harness.restartApp),
};
const NETWORK_FAULTS = {
  ...STORAGE_FAULTS,
  disconnect: () => Promise.reject(new NetworkError(false)),
  loseResponse: (_harness, runStep) => runStep().finally(NETWORK_FAULTS.disconnect),
  failOnServer: () => Promise.reject(new DomainError('service_unavailable')),
};

/** Returns a function that draws an integer below `limit`, by the Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return (limit) => (state = (state * 48271) % 0x7fffffff) % limit;
}

function getTimeAfterStart(offsetMs) {
  return new Date(Date.parse(TEST_START_TIME) + offsetMs).toISOString();
}

async function createDevice(deviceIndex, injectedFaults) {
  const { admin, teacher } = await createSchoolFixture(server);
  const harness = createQueueHarness(teacher);
  const drawInteger = createRandom(SEED + deviceIndex);
  harness.interceptStep = (stepName, runStep) => {
    if (drawInteger(100) >= FAULT_PERCENTAGE) return runStep();
    const faults = Object.entries(STORAGE_STEPS.includes(stepName) ? STORAGE_FAULTS : NETWORK_FAULTS);
    const [faultName, runFault] = faults[drawInteger(faults.length)];
    injectedFaults.add(`${stepName} ${faultName}`);
    return runFault(harness, runStep);
  };
  const planClasses = [];
  for (let index = 0; index < PLAN_CLASS_COUNT; index++)
    planClasses.push(
      await createClassFixture(admin, teacher, { startAt: getTimeAfterStart(index * HOUR_MS) }),
    );
  return { admin, teacher, harness, drawInteger, planClasses, uploads: [] };
}

/** A photo is identified on the server by its `takenAt`, and a page by its name. */
async function createUpload({ admin, teacher, drawInteger, planClasses, uploads }) {
  const files = Array.from({ length: 1 + drawInteger(2) }, (_value, index) => ({
    ...createPhotoFile(`${uploads.length}-${index}.png`),
    takenAt: getTimeAfterStart(-(uploads.length + 1) * HOUR_MS + index * 1000),
  }));
  if (drawInteger(4) === 0) {
    const taughtClass = await createTaughtClassFixture(admin, teacher, { startAt: files[0].takenAt });
    return { purpose: 'evidence', classes: [taughtClass], files };
  }
  const classIndex = drawInteger(PLAN_CLASS_COUNT);
  return { purpose: 'plan', classes: planClasses.slice(classIndex, classIndex + 1 + drawInteger(2)), files };
}

/** Acts as a teacher who, after each restart, continues from what the draft shows. */
async function enqueueUpload({ harness }, { purpose, classes, files }) {
  for (;;) {
    const entry = (await harness.queue.loadEntries()).find(
      (entry) => entry.files[0].fileName === files[0].fileName,
    );
    if (entry && entry.stage !== 'draft') return;
    await Promise.race([
      harness.processEnd,
      harness.submitFiles(purpose, classes, files.slice(entry?.files.length)),
    ]);
  }
}

async function runRound(device) {
  for (let index = 0; index < UPLOADS_PER_ROUND; index++) {
    device.uploads.push(await createUpload(device));
    await enqueueUpload(device, device.uploads.at(-1));
    await device.harness.retryUploads();
  }
}

async function expectEachUploadOnce({ teacher, harness, planClasses, uploads }) {
  for (const planClass of planClasses) {
    const expectedUploads = uploads.filter(({ classes }) => classes.includes(planClass));
    expect(await getPlanFileNames(teacher, planClass)).toEqual(
      expectedUploads.map(({ files }) => files.map(({ fileName }) => fileName)),
    );
  }
  for (const { classes, files } of uploads.filter(({ purpose }) => purpose === 'evidence')) {
    const { evidencePhotos } = await getClassDetail(teacher, classes[0]);
    expect(evidencePhotos.map(({ takenAt }) => takenAt)).toEqual(files.map(({ takenAt }) => takenAt));
  }
  expect(harness.storage.entries.size).toBe(0);
}

test(
  'loses and duplicates none of 1,000 uploads under disconnects, lost responses and restarts',
  async () => {
    const injectedFaults = new Set();
    const devices = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, (_value, index) => createDevice(index, injectedFaults)),
    );

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
      // The reservations of entries that are still queued expire between rounds.
      await server.setTime(getTimeAfterStart(roundIndex * 2 * DAY_MS));
      await Promise.all(devices.map(runRound));
    }
    await Promise.all(
      devices.map(async ({ harness }) => {
        while ((await harness.queue.loadEntries()).some(({ refusal }) => refusal === null))
          await harness.retryUploads();
      }),
    );

    expect(devices.flatMap(({ uploads }) => uploads)).toHaveLength(1000);
    expect(injectedFaults.size).toBe(
      STORAGE_STEPS.length * Object.keys(STORAGE_FAULTS).length +
        NETWORK_STEPS.length * Object.keys(NETWORK_FAULTS).length,
    );
    await Promise.all(devices.map(expectEachUploadOnce));
  },
  SIMULATION_TIMEOUT_MS,
);
