import fc from 'fast-check';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, expect, test, vi } from 'vitest';

import { compileQueryOnce } from '../../src/database/compiled-query';
import { createDatabase } from '../../src/database/database';
import { createPool } from '../../src/database/pool';
import { createTestDatabase } from '../support/test-database';

const testDatabase = await createTestDatabase();
const database = createDatabase(createPool(testDatabase.url, pino()));
afterAll(() => database.destroy().then(testDatabase.drop));

test('a timestamp is read in the format of Date.toISOString', async () => {
  const range = { min: new Date('1970-01-01'), max: new Date('9999-12-31'), noInvalidDate: true };
  const timestamps = [
    ...fc.sample(fc.date(range), { seed: 1, numRuns: 1000 }).map((date) => date.toISOString()),
    ...['000', '100', '120', '003'].map((milliseconds) => `2027-01-11T08:00:00.${milliseconds}Z`),
  ];
  const { rows } = await sql`select unnest(${timestamps}::timestamptz[]) as start_at`.execute(database);
  expect(rows).toEqual(timestamps.map((startAt) => ({ startAt })));
});

test('column names become camelCase, and keys in JSON values do not', async () => {
  const { rows } = await sql`select '[{"raw_key": 1}]'::json as json_value`.execute(database);
  expect(rows).toEqual([{ jsonValue: [{ raw_key: 1 }] }]);
});

test('a compiled query uses the values of each call, and is built once per variant', async () => {
  const buildQuery = vi.fn((builder, { isUpperCase, text, suffix }) =>
    builder.selectNoFrom(
      sql`${sql.raw(isUpperCase ? 'upper' : 'lower')}(${text}) || ${suffix ?? '.'}`.as('result'),
    ),
  );
  const loadRows = compileQueryOnce(buildQuery);
  const getResult = async (values) => (await loadRows(database, values))[0].result;
  expect(await getResult({ isUpperCase: true, text: 'Ab', suffix: '1' })).toBe('AB1');
  expect(await getResult({ isUpperCase: true, text: 'Cd', suffix: '2' })).toBe('CD2');
  expect(await getResult({ isUpperCase: false, text: 'Ef', suffix: '3' })).toBe('ef3');
  expect(await getResult({ isUpperCase: false, text: 'Gh', suffix: undefined })).toBe('gh.');
  expect(buildQuery).toHaveBeenCalledTimes(3);
});
