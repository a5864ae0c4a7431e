import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createHttpClient } from '../../dev/http-client';
import { uploadFile } from '../../dev/upload-file';
import { PHOTO_BYTES } from '../support/evidence-fixture';
import { createPlanPdf } from '../support/plan-fixture';
import { HOUR_MS } from '../support/test-time';

const RANGE = { from: '2020-01-01T00:00:00Z', to: '2020-12-01T00:00:00Z' };
const RECONNECT_DELAY_MS = 100;

export function listWorkloadClasses(api) {
  return fetchAllPages((cursor) => api.listClasses({ query: { ...RANGE, cursor } }));
}

/**
 * Takes one past class through plan, query, reply, resource request and evidence. Each step goes to the first
 * of `instances`, and is repeated on the second, with the same Idempotency-Key, if it gets no response.
 */
export async function runLessonWorkflow({ admin, teacher }, instances, lessonIndex, counts) {
  async function runStep({ token }, sendRequest) {
    const options = { headers: { 'idempotency-key': randomUUID() } };
    try {
      const result = await sendRequest(createHttpClient(instances[0].url, token), options);
      counts.acknowledged++;
      return result;
    } catch (error) {
      if (!(error instanceof TypeError)) throw error;
      if (error.cause?.code !== 'ECONNREFUSED') counts.interrupted++;
      return sendRequest(createHttpClient(instances[1].url, token), options);
    }
  }
  const sendWrite = (user, routeName, id, body) =>
    runStep(user, (api, options) => api[routeName]({ params: { id }, body }, options));

  const group = `G${lessonIndex}`;
  const [startAt, endAt] = [lessonIndex, lessonIndex + 1].map(
    (hour) => new Date(Date.parse(RANGE.from) + hour * HOUR_MS),
  );
  const classFields = {
    teacherId: teacher.staffId,
    subject: 'History',
    group,
    startAt,
    endAt,
    requiredResources: ['Map'],
  };
  const classId = (await sendWrite(admin, 'createClasses', null, classFields)).items[0].id;
  const getClass = () => runStep(admin, (api) => api.getClass({ params: { id: classId } }));
  const sendFile = (purpose, fileName, bytes) =>
    runStep(teacher, (api) => uploadFile(api, { classId, purpose, fileName, bytes }));

  const uploadIds = [await sendFile('plan', 'plan.pdf', createPlanPdf(group))];
  await sendWrite(teacher, 'submitPlan', null, {
    classIds: [classId],
    uploadIds,
    submissionId: randomUUID(),
  });
  await sendWrite(teacher, 'confirmResources', classId, { items: [{ name: 'Map', available: false }] });
  const { planVersions, resourceRequests } = await getClass();
  await sendWrite(admin, 'reviewPlans', null, {
    planVersionIds: [planVersions[0].id],
    decision: 'query',
    text: 'Add aims',
  });
  await sendWrite(teacher, 'replyToQuery', classId, { text: 'On page 2' });
  await sendWrite(admin, 'transitionResourceRequest', resourceRequests[0].id, { state: 'Provisioned' });
  const photos = [{ uploadId: await sendFile('evidence', 'board.png', PHOTO_BYTES), caption: group }];
  await sendWrite(teacher, 'submitEvidence', classId, { photos, submissionId: randomUUID() });
  return { classId, group };
}

/** Keeps a copy of the classes as the app does: it reconnects to `instance`, and refetches only on an event. */
export function startLiveClient(instance, { token }) {
  const api = createHttpClient(instance.url, token);
  const client = { classes: [] };
  let socket;
  let isStopped = false;
  let isRefetchQueued = false;
  let refetches = Promise.resolve();

  function queueRefetch() {
    if (isRefetchQueued) return;
    isRefetchQueued = true;
    refetches = refetches.then(async () => {
      isRefetchQueued = false;
      client.classes = await listWorkloadClasses(api).catch(() => client.classes);
    });
  }

  function openSocket() {
    if (isStopped) return;
    socket = new WebSocket(`${instance.url}/api/events`, { headers: { authorization: `Bearer ${token}` } });
    socket.on('message', (data) => JSON.parse(data).type === 'heartbeat' || queueRefetch());
    // A close event follows each error.
    socket.on('error', () => undefined);
    socket.on('close', () => sleep(RECONNECT_DELAY_MS).then(openSocket));
  }

  openSocket();
  onTestFinished(() => {
    isStopped = true;
    socket.terminate();
  });
  return client;
}
