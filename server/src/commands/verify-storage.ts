import { pino } from 'pino';

import { createFileStorage } from '../adapters/file-storage';
import { loadEnvironmentFile, parseConfig } from '../config';
import { createDatabase } from '../database/database';
import { createPool } from '../database/pool';
import { verifyStorage } from '../features/files/verify';
import { createDatabaseStartupError, runEntryPoint } from '../startup-error';

await runEntryPoint(async () => {
  loadEnvironmentFile();
  const config = parseConfig(process.env);
  const pool = createPool(config.databaseUrl, pino({ level: config.logLevel }));
  await pool
    .query('select from stored_files limit 0')
    .catch((error: Error) => Promise.reject(createDatabaseStartupError(error)));
  const counts = { intact: 0, missing: 0, altered: 0, unreferenced: 0 };
  for await (const { state, path } of verifyStorage(createDatabase(pool), await createFileStorage(config))) {
    counts[state] += 1;
    if (state !== 'intact') console.log(`${state}\t${path}`);
  }
  await pool.end();
  console.log(
    Object.entries(counts)
      .map(([state, count]) => `${count} ${state}`)
      .join(', '),
  );
  process.exitCode = counts.missing + counts.altered > 0 ? 1 : 0;
});
