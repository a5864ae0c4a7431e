import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { createHttpClient } from '../../dev/http-client';
import { createGraphileJobQueue } from '../../src/adapters/graphile-job-queue';
import { renewJobHeartbeats, requeueInterruptedJobs } from '../../src/adapters/job-recovery';
import { createPostgresEventBus } from '../../src/adapters/postgres-event-bus';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { createPool } from '../../src/database/pool';
import { openEventSocket } from '../support/event-socket';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { startDatabaseProxy } from './database-proxy';
import {
  createTestDeployment,
  expectSingleImport,
  expireJobHeartbeats,
  lockTable,
  startBlockedImport,
  UNAVAILABLE_ERROR,
  waitUntil,
} from './fault-fixture';

const logger = pino({ level: 'silent' });

async function createProxiedDeployment() {
  const deployment = await createTestDeployment();
  return { deployment, proxy: await startDatabaseProxy(deployment.settings.DATABASE_URL) };
}

function connectDatabase(url, poolOptions = {}) {
  const pool = createPool(url, logger, poolOptions);
  onTestFinished(() => pool.end());
  return { pool, database: createDatabase(pool) };
}

test('requests get 503 while connections are cut, and service and live updates then recover', async () => {
  const { deployment, proxy } = await createProxiedDeployment();
  const [proxiedInstance, directInstance] = await Promise.all([
    deployment.startInstance({ DATABASE_URL: proxy.url }),
    deployment.startInstance(),
  ]);
  const { admin, teacher } = await createSchoolFixture(directInstance);
  const params = { id: (await createClassFixture(admin, teacher)).id };
  const api = createHttpClient(proxiedInstance.url, admin.token);
  const cancelClass = () => api.cancelClass({ params }, { headers: { 'idempotency-key': 'cancellation' } });
  const connection = await openEventSocket(proxiedInstance, teacher);
  async function expectEventAfter(action, type) {
    connection.events.length = 0;
    await action();
    await waitUntil(() => expect(connection.events.map((event) => event.type)).toContain(type));
  }
  const lock = await lockTable(deployment, 'idempotency_records');
  const interruptedWrite = cancelClass();
  await lock.waitForWriter();

  proxy.startOutage();
  await expect(interruptedWrite).rejects.toMatchObject(UNAVAILABLE_ERROR);
  await expect(api.getClass({ params })).rejects.toMatchObject(UNAVAILABLE_ERROR);
  await expect(api.checkHealth()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  await lock.release();

  await expectEventAfter(proxy.endOutage, 'resync');
  expect(await api.getClass({ params })).toMatchObject({ cancelled: false });
  await cancelClass();
  await expectEventAfter(() => admin.api.restoreClass({ params }), 'class_changed');
  expect(await proxiedInstance.stop()).toBe(0);
});

test('a half-open LISTEN connection is replaced, and listeners are told to resync', async () => {
  const { deployment, proxy } = await createProxiedDeployment();
  const { DATABASE_URL } = deployment.settings;
  const { pool } = connectDatabase(DATABASE_URL);
  const [receiver, sender] = await Promise.all(
    [proxy.url, DATABASE_URL].map((url) => createPostgresEventBus(pool, url, logger)),
  );
  onTestFinished(() => Promise.all([receiver.close(), sender.close()]));
  const messages = [];
  receiver.addListener((message) => messages.push(message));

  proxy.discardTraffic();
  await waitUntil(() => expect(messages).toContainEqual({ kind: 'resync' }));

  const message = { kind: 'access_changed', userIds: [] };
  sender.publishMessage(message);
  await waitUntil(() => expect(messages).toContainEqual(message));
});

test('a half-open pooled connection fails after the query timeout and is replaced', async () => {
  const { proxy } = await createProxiedDeployment();
  const { database } = connectDatabase(proxy.url, { size: 1, queryTimeoutMs: 2000 });

  const transaction = database.transaction().execute((connection) => {
    proxy.discardTraffic();
    return sql`select`.execute(connection);
  });

  await expect(transaction).rejects.toMatchObject(UNAVAILABLE_ERROR);
  expect((await sql`select 1 as value`.execute(database)).rows).toEqual([{ value: 1 }]);
});

test('a connection is replaced when a migration invalidates its prepared statement', async () => {
  const deployment = await createTestDeployment();
  const { database } = connectDatabase(deployment.settings.DATABASE_URL, { size: 1 });
  const selectRows = () => sql`select * from items where id = ${1}`.execute(database);
  await deployment.runSql('create table items as select 1 as id');
  await selectRows();

  await deployment.runSql('alter table items add name text');

  await expect(selectRows()).rejects.toMatchObject(UNAVAILABLE_ERROR);
  expect((await selectRows()).rows).toEqual([{ id: 1, name: null }]);
});

test('an instance survives an outage during a job, and then repeats the job', async () => {
  const { deployment, proxy } = await createProxiedDeployment();
  const instance = await deployment.startInstance({ DATABASE_URL: proxy.url });
  const lock = await startBlockedImport(deployment, await createSchoolFixture(instance));

  proxy.startOutage();
  await waitUntil(() =>
    expect(instance.logEntries.map(({ msg }) => msg).join()).toContain('Job queue failed'),
  );
  await lock.release();
  await expireJobHeartbeats(deployment);
  proxy.endOutage();

  await expectSingleImport(deployment);
  expect(await instance.stop()).toBe(0);
});

test('a long job is not requeued while its heartbeat is renewed', async () => {
  const deployment = await createTestDeployment();
  const { pool, database } = connectDatabase(deployment.settings.DATABASE_URL);
  await migrateDatabase(database);
  await (await createGraphileJobQueue(pool, logger)).enqueueJob(database, { name: 'long_job', payload: {} });
  const [{ id }] = await deployment.runSql(
    `update graphile_worker._private_jobs set locked_by = 'worker', locked_at = now() - interval '1 hour' returning id`,
  );

  await renewJobHeartbeats(pool, [id]);
  expect(await requeueInterruptedJobs(pool)).toBe(0);

  await expireJobHeartbeats(deployment);
  expect(await requeueInterruptedJobs(pool)).toBe(1);
});
