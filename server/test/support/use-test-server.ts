import { afterAll, beforeEach } from 'vitest';

import { startTestServer } from './test-server';
import { TEST_START_TIME } from './test-time';

/** Starts one server for a test file. Each test creates its own school on it. */
export async function useTestServer(options = {}) {
  const server = await startTestServer(options);
  beforeEach(() => server.clock.setTime(TEST_START_TIME));
  afterAll(() => server.close());
  return server;
}
