import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { compileQueryOnce } from '../../src/database/compiled-query';
import { createDatabase } from '../../src/database/database';
import { createPool } from '../../src/database/pool';
import { createTestDatabase } from '../support/test-database';

const UNIQUE_VIOLATION = { code: '23505' };

const testDatabase = await createTestDatabase();
const database = createDatabase(createPool(testDatabase.url, pino(), { size: 1 }));
afterAll(() => database.destroy().then(testDatabase.drop));
await sql`create table items (id integer primary key)`.execute(database);
beforeEach(() => sql`truncate items`.execute(database));

const insertItem = compileQueryOnce(
  (_database, { id }) => sql`insert into items values (${id}) returning id`,
);

function listItems(connection = database) {
  return connection.selectFrom('items').select('id').orderBy('id').execute();
}

test('a transaction does not wait for a pipelined statement, and later statements see its write', async () => {
  const receiveRows = vi.fn();
  await database.transaction().execute(async (transaction) => {
    await insertItem(transaction, { id: 1 }, receiveRows);
    expect(receiveRows).not.toHaveBeenCalled();
    expect(await listItems(transaction)).toEqual([{ id: 1 }]);
    await insertItem(transaction, { id: 2 }, receiveRows);
  });
  expect(receiveRows.mock.calls).toEqual([[[{ id: 1 }]], [[{ id: 2 }]]]);
  expect(await listItems()).toEqual([{ id: 1 }, { id: 2 }]);
});

test.each([
  ['COMMIT', () => undefined],
  ['the next statement', listItems],
])(
  '%s throws the error of a pipelined statement, and nothing is written',
  async (_name, runNextStatement) => {
    const result = database.transaction().execute(async (transaction) => {
      for (const id of [1, 1, 2]) await insertItem(transaction, { id }, vi.fn());
      await runNextStatement(transaction);
    });
    await expect(result).rejects.toMatchObject(UNIQUE_VIOLATION);
    expect(await listItems()).toEqual([]);
  },
);

test('an error of the caller rolls back a pipelined statement', async () => {
  const result = database.transaction().execute(async (transaction) => {
    await insertItem(transaction, { id: 1 }, vi.fn());
    throw new Error('Refused');
  });
  await expect(result).rejects.toThrow('Refused');
  expect(await listItems()).toEqual([]);
});

test('COMMIT fails if the caller caught the error of a statement', async () => {
  const result = database.transaction().execute(async (transaction) => {
    for (const id of [1, 1]) await insertItem(transaction, { id }).catch(() => undefined);
  });
  await expect(result).rejects.toThrow('COMMIT returned ROLLBACK');
  expect(await listItems()).toEqual([]);
});

test('outside a transaction, a pipelined statement is awaited', async () => {
  const receiveRows = vi.fn();
  await insertItem(database, { id: 1 }, receiveRows);
  expect(receiveRows).toHaveBeenCalledWith([{ id: 1 }]);
  await expect(insertItem(database, { id: 1 }, receiveRows)).rejects.toMatchObject(UNIQUE_VIOLATION);
});

test('a transaction has the requested isolation level and access mode', async () => {
  const { rows } = await database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((transaction) =>
      sql`select current_setting('transaction_isolation') as level,
        current_setting('transaction_read_only') as read_only`.execute(transaction),
    );
  expect(rows).toEqual([{ level: 'repeatable read', readOnly: 'on' }]);
});
