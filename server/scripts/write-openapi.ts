import { writeFile } from 'node:fs/promises';

import { createOpenApiJson } from './openapi';

await writeFile(new URL('../../docs/openapi.json', import.meta.url), createOpenApiJson());
