import { expect, test } from 'vitest';

import { openEventSocket } from '../support/event-socket';
import { createSchoolFixture } from '../support/school-fixture';
import { useTestServer } from '../support/use-test-server';

const server = await useTestServer();
const options = { headers: { 'idempotency-key': 'key-1' } };

function createBody(teacher) {
  return {
    teacherId: teacher.staffId,
    subject: 'Art',
    group: '7A',
    startAt: '2027-01-12T09:00:00Z',
    endAt: '2027-01-12T10:00:00Z',
  };
}

test('applies concurrent repeats of a write once and gives each the same response', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const connection = await openEventSocket(server, teacher);
  const input = { body: createBody(teacher) };

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => admin.api.createClasses(input, options)),
  );

  const page = await teacher.api.listClasses({
    query: { from: '2027-01-01T00:00:00Z', to: '2027-02-01T00:00:00Z' },
  });
  expect(page.items).toHaveLength(1);
  expect(responses).toEqual(Array(5).fill(page));
  await connection.waitForEvent({ type: 'class_changed', classIds: [page.items[0].id] });
});

test('returns 409 when a key is reused with another body', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await admin.api.createClasses({ body: createBody(teacher) }, options);

  await expect(
    admin.api.createClasses({ body: { ...createBody(teacher), group: '7B' } }, options),
  ).rejects.toMatchObject({ code: 'idempotency_key_reused' });
});

test('does not store the key of a refused write', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  const refusal = await admin.sendRequest(
    'POST',
    '/api/classes',
    { ...createBody(teacher), teacherId: admin.userId },
    options.headers,
  );
  expect(refusal.status).toBe(403);

  const { items } = await admin.api.createClasses({ body: createBody(teacher) }, options);
  expect(await teacher.api.getClass({ params: { id: items[0].id } })).toMatchObject({
    planStatus: 'Pending',
    planVersions: [],
  });
});
