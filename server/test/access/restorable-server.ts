import { cp, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import pg from 'pg';
import { afterAll } from 'vitest';

import { useTestServer } from '../support/use-test-server';

/** Starts a server whose jobs wait for `runQueuedJobs`, so that only requests change its state. */
export async function useServerWithoutWorkers() {
  const queuedJobs = [];
  const jobQueue = {
    enqueueJob: async (_database, job) => queuedJobs.push(job),
    startWorkers: async () => {},
  };
  const server = await useTestServer({
    dependencies: { jobQueue },
    environment: { EXPO_PUSH_ENABLED: 'true' },
  });
  async function runQueuedJobs() {
    for (const { name, payload } of queuedJobs.splice(0)) await server.runJob(name, payload);
  }
  return { ...server, queuedJobs, runQueuedJobs };
}

async function saveTables(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  afterAll(() => client.end());
  const { rows: tables } = await client.query(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  await client.query(
    tables.map(({ name }) => `create temporary table saved_${name} as table ${name}`).join(';'),
  );
  const hashColumns = tables.map(
    ({ name }) =>
      `(select md5(string_agg(entry::text, '' order by entry::text)) from ${name} entry) as ${name}`,
  );
  // Foreign keys are checked at the end of a statement, so one statement can write the tables in any order.
  const combineStatements = (getStatement) =>
    `with ${tables.map((table) => `written_${table.name} as (${getStatement(table)})`)} select;`;
  const restoreSql =
    combineStatements(({ name }) => `delete from ${name}`) +
    combineStatements(
      ({ name, columns }) =>
        `insert into ${name} (${columns}) overriding system value select ${columns} from saved_${name}`,
    );
  return {
    getHashes: async () => (await client.query({ name: 'hashes', text: `select ${hashColumns}` })).rows[0],
    restoreRows: () => client.query(restoreSql),
  };
}

/** Saves the rows and files of `server`, and records its events, jobs, mail and push messages from then on. */
export async function createSnapshot(server) {
  const { storageDirectory, services } = server;
  const tables = await saveTables(services.config.databaseUrl);
  const savedDirectory = await mkdtemp(join(tmpdir(), 'lesson-tracker-snapshot-'));
  afterAll(() => rm(savedDirectory, { recursive: true }));
  await cp(storageDirectory, savedDirectory, { recursive: true });
  const outputs = {
    events: [],
    jobs: server.queuedJobs,
    mail: server.mailer.messages,
    push: server.pushSender.messages,
  };
  services.eventBus.addListener((message) => outputs.events.push(message));
  const clearOutputs = () => Object.values(outputs).forEach((messages) => messages.splice(0));
  const listFiles = async () => (await readdir(storageDirectory, { recursive: true })).sort();
  const readState = async () => ({ ...(await tables.getHashes()), files: await listFiles(), ...outputs });
  clearOutputs();
  const savedState = structuredClone(await readState());

  return {
    /** Returns the names of the tables and outputs that differ from the snapshot. */
    async listChanges() {
      const state = await readState();
      return Object.keys(state).filter((name) => !isDeepStrictEqual(state[name], savedState[name]));
    },
    async restoreState() {
      await tables.restoreRows();
      clearOutputs();
      if (isDeepStrictEqual(await listFiles(), savedState.files)) return;
      await rm(storageDirectory, { recursive: true });
      await cp(savedDirectory, storageDirectory, { recursive: true });
    },
  };
}
