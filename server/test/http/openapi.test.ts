import { readFile } from 'node:fs/promises';

import { expect, test } from 'vitest';

import { createOpenApiJson } from '../../scripts/openapi';

test('docs/openapi.json matches the route table; "npm run openapi" updates it', async () => {
  const committedJson = await readFile(new URL('../../../docs/openapi.json', import.meta.url), 'utf8');
  expect(JSON.parse(committedJson)).toEqual(JSON.parse(createOpenApiJson()));
});
