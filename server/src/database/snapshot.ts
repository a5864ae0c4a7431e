import { pino } from 'pino';

import { createDatabase, type Database } from './database';
import { createPool } from './pool';

const logger = pino();

/** For a child process: connects, runs `operation` in a read-only transaction on one snapshot and disconnects. */
export async function readSnapshot<Result>(
  databaseUrl: string,
  operation: (snapshot: Database, liveDatabase: Database) => Promise<Result>,
): Promise<Result> {
  const database = createDatabase(createPool(databaseUrl, logger));
  try {
    return await database
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((snapshot) => operation(snapshot, database));
  } finally {
    await database.destroy();
  }
}
