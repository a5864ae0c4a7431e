import { routes } from '@lesson-tracker/domain/routes/table';
import { expect, test } from 'vitest';

import { listClasses, updateClass } from '../support/schedule-fixture';
import { createClassFixture, createSchoolFixture } from '../support/school-fixture';
import { createAccessFixture } from './access-fixture';
import { createSnapshot, useServerWithoutWorkers } from './restorable-server';
import { getRouteCase } from './route-cases';
import { listFields, replaceField, sendRouteRequest } from './route-requests';

const server = await useServerWithoutWorkers();
const { records, usersByRole } = await createAccessFixture(server);
const snapshot = await createSnapshot(server);

const UNPAIRED_SURROGATE = '\ud800';
const SCALARS = [undefined, '', 'a\0b', `'"\\%_:*&|!(`, 'x'.repeat(5000), -1, 1.5, 2 ** 31, 1e308];
const JSON_VALUES = [null, true, [], [null], {}, UNPAIRED_SURROGATE];
const DATES = ['0000-01-01', '1970-01-01', '2027-02-30', '9998-12-31', '9999-12-31'];
const TIMESTAMPS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '9998-12-31T00:00:00-23:59',
  '+275760-09-13T00:00:00Z',
];
const RAW_BODIES = [
  '{',
  '\0',
  '{"__proto__":{"role":"admin"}}',
  `{"a":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
];

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey ?? null)).toString('base64url');
}

/** Returns `[path, value]` for each replacement of the field. */
function listReplacements({ path, value }, isJson) {
  const isTime = /^\d{4}-\d\d-/.test(value) || ['from', 'to'].includes(path.at(-1));
  const values = [...SCALARS, ...(isJson ? JSON_VALUES : []), ...(isTime ? [...DATES, ...TIMESTAMPS] : [])];
  if (value?.constructor === Object) {
    values.push(...['\0', UNPAIRED_SURROGATE].map((key) => ({ ...value, [key]: Object.values(value)[0] })));
  }
  return values.map((replacement) => [path, replacement]);
}

/** Returns well-formed cursors, each of which has one invalid part. */
function listCursorReplacements(cursor) {
  const parent = { sortKey: JSON.parse(Buffer.from(cursor, 'base64url')) };
  return listFields(parent)
    .flatMap((field) => listReplacements(field, true))
    .map(([path, value]) => [['query', 'cursor'], encodeCursor(replaceField(parent, path, value).sortKey)]);
}

test.each(Object.entries(routes).filter(([, route]) => route.params ?? route.query ?? route.body))(
  '%s gives no 5xx for malformed input',
  async (routeName, route) => {
    const { permittedRoles, createInput } = getRouteCase(routeName);
    const user = usersByRole[permittedRoles.includes('owner') ? 'owner' : permittedRoles[0]];
    const input = createInput(records);
    const sendWith = (path, value) => sendRouteRequest(server, user, route, replaceField(input, path, value));

    // Adds the optional fields that the case leaves out.
    for (const part of ['query', 'body'].filter((name) => route[name]?.shape)) {
      input[part] = Object.fromEntries(
        Object.keys(route[part].shape).map((key) => [key, input[part]?.[key]]),
      );
    }
    const replacements = listFields(input)
      .filter(({ path }) => path.length > 1 || (path[0] === 'body' && route.body))
      .flatMap((field) => listReplacements(field, field.path[0] === 'body'));
    if (route.body) replacements.push(...RAW_BODIES.map((text) => [['bytes'], text]));
    if (route.query?.shape.cursor) {
      const { body } = await sendWith(['query', 'limit'], 1);
      replacements.push(...listCursorReplacements(body.nextCursor));
    }

    const failures = [];
    for (const [path, value] of replacements) {
      const { status, body } = await sendWith(path, value);
      const isErrorWellFormed =
        status < 500 && typeof body?.code === 'string' && typeof body.message === 'string';
      if (status !== 200 && !isErrorWellFormed)
        failures.push(`${status}: ${path.join('.')} = ${JSON.stringify(value)?.slice(0, 200)}`);
      if (status === 429 || (status === 200 && route.method !== 'GET')) await snapshot.restoreState();
    }
    expect(failures).toEqual([]);
  },
);

test('an edit that would move a later class of its series past the year 9999 gives 400', async () => {
  const { admin, teacher } = await createSchoolFixture(server);
  await createClassFixture(admin, teacher, { repeatWeekCount: 2 });
  const [firstClass, laterClass] = await listClasses(admin);
  const getTimes = (date) => ({ startAt: `${date}T09:00:00Z`, endAt: `${date}T10:00:00Z` });
  await updateClass(admin, laterClass, getTimes('9998-01-01'));
  await expect(
    updateClass(admin, firstClass, { ...getTimes('2030-01-01'), scope: 'following' }),
  ).rejects.toMatchObject({ status: 400, message: expect.stringContaining('later class') });
});
