import { join } from 'node:path';

import { afterAll, beforeEach } from 'vitest';

import { forkTestServer } from '../../../server/test/support/fork-test-server';
import { TEST_START_TIME } from '../../../server/test/support/test-time';

/** Starts the real server for a vitest file of the client. */
export async function startQueueServer() {
  const server = await forkTestServer(join(import.meta.dirname, '../../..'));
  beforeEach(() => server.setTime(TEST_START_TIME));
  afterAll(() => server.close(), 120_000);
  return server;
}
