import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';
import { createClassDriver } from './class-driver';
import { ClassModel } from './class-model';

const server = await useTestServer();

const EXPECTED_TRANSITIONS = {
  plan: 'Pending>Submitted Submitted>Approved Submitted>Query Query>Submitted Approved>Submitted',
  request:
    'Open>Acknowledged Open>Provisioned Open>Declined Open>Withdrawn Acknowledged>Provisioned Acknowledged>Declined Declined>Open',
  evidence:
    'NotDue>Due Due>NotDue Due>Received Received>Accepted Received>MoreRequested MoreRequested>Received',
};

/** The list from which an action's `offset` selects a record, counted from the latest. */
const ID_LIST_BY_ACTION = {
  reviewPlan: 'planVersions',
  reviewEvidence: 'evidenceSubmissions',
  withdrawRequest: 'requests',
  transitionRequest: 'requests',
};

function defineAction(name, weight, fields = {}) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

const offset = fc.constantFrom(0, 0, 0, 1, 2);
const actionArbitrary = fc.oneof(
  defineAction('uploadPlan', 3),
  defineAction('reviewPlan', 4, { offset, decision: fc.constantFrom('approve', 'query') }),
  defineAction('replyToQuery', 2),
  defineAction('confirmResources', 4, {
    availabilityByItem: fc.record(
      { Chalk: fc.boolean(), Projector: fc.boolean() },
      { requiredKeys: ['Projector'] },
    ),
  }),
  defineAction('requestResource', 2, { item: fc.constantFrom('Chalk', 'Projector', 'Rulers') }),
  defineAction('withdrawRequest', 1, { offset }),
  defineAction('transitionRequest', 6, {
    offset,
    state: fc.constantFrom('Acknowledged', 'Acknowledged', 'Provisioned', 'Declined', 'Open'),
  }),
  defineAction('submitEvidence', 4),
  defineAction('reviewEvidence', 4, { offset, decision: fc.constantFrom('request_more', 'accept') }),
  defineAction('cancelClass', 1),
  defineAction('restoreClass', 4),
  defineAction('recordNotTaught', 1),
  defineAction('undoNotTaught', 2),
  defineAction('endClass', 3),
  defineAction('runEndedClassesJob', 2),
);

function getExpectedState(model) {
  return {
    statuses: {
      plan: [model.getPlanStatus()],
      request: model.requests.map(({ state }) => state),
      evidence: [model.getEvidenceStatus()],
    },
    resourceCheck: model.getResourceCheck(),
    isCancelled: model.isCancelled,
    versions: model.planDecisions.map((_decision, index) => index + 1),
    photoCount: model.evidenceDecisions.length,
    feedbackKinds: model.feedbackKinds,
    queueCounts: model.getQueueCounts(),
  };
}

async function loadActualState(driver, admin) {
  const [detail, queueCounts] = await Promise.all([driver.loadClass(), admin.api.getQueueCounts()]);
  const getRequestState = (requestId) =>
    detail.resourceRequests.find(({ id }) => id === requestId)?.state ?? 'Withdrawn';
  return {
    statuses: {
      plan: [detail.planStatus],
      request: driver.ids.requests.map(getRequestState),
      evidence: [detail.evidenceStatus],
    },
    resourceCheck: detail.resourceCheck,
    isCancelled: detail.cancelled,
    versions: detail.planVersions.map(({ version }) => version),
    photoCount: detail.evidencePhotos.length,
    feedbackKinds: detail.feedbackMessages.map(({ kind }) => kind),
    queueCounts,
  };
}

test('random action sequences agree with the model and cover each of its transitions', async () => {
  const members = await createSchoolFixture(server);
  const { admin, teacher } = members;
  const transitions = { plan: new Set(), request: new Set(), evidence: new Set() };

  function recordTransitions(previousStatuses, statuses) {
    for (const [machine, observedTransitions] of Object.entries(transitions)) {
      for (const [index, previousStatus] of previousStatuses[machine].entries()) {
        const status = statuses[machine][index];
        if (status !== previousStatus) observedTransitions.add(`${previousStatus}>${status}`);
      }
    }
  }

  async function runActions(classSession, actions) {
    const model = new ClassModel();
    const driver = createClassDriver(server, members, classSession);
    for (const fields of actions) {
      const ids = driver.ids[ID_LIST_BY_ACTION[fields.name]];
      if (ids?.length === 0) continue;
      const action = { ...fields, index: ids && Math.max(ids.length - 1 - fields.offset, 0) };
      const previousStatuses = getExpectedState(model).statuses;
      expect(await driver.runAction(action), action.name).toBe(model[action.name](action));
      const state = await loadActualState(driver, admin);
      expect(state, action.name).toEqual(getExpectedState(model));
      recordTransitions(previousStatuses, state.statuses);
    }
  }

  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 80, size: 'max' }), async (actions) => {
      const classSession = await createClassFixture(admin, teacher);
      server.clock.setTime(new Date(Date.parse(classSession.endAt) - 1));
      // Cancelling frees the teacher's time and empties the queues for the next sequence.
      await runActions(classSession, actions).finally(() =>
        admin.api.cancelClass({ params: { id: classSession.id } }),
      );
    }),
    { seed: 2027, numRuns: 40, unbiased: true },
  );

  for (const [machine, expected] of Object.entries(EXPECTED_TRANSITIONS)) {
    expect(transitions[machine], machine).toEqual(new Set(expected.split(' ')));
  }
}, 600_000);
