import { defineConfig } from 'vitest/config';

import { getWorkerCount } from './server/test/support/worker-count.ts';

// Worker processes that the server forks inherit execArgv, which lets them load TypeScript.
const serverOptions = { execArgv: ['--import', 'tsx'], testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    maxWorkers: getWorkerCount(1),
    projects: [
      { test: { name: 'domain', include: ['domain/src/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          ...serverOptions,
          name: 'server',
          include: ['server/{src,test}/**/*.test.ts'],
          exclude: ['server/test/faults/**'],
        },
      },
      { test: { name: 'client', include: ['client/{src,test}/**/*.test.ts'], testTimeout: 120_000 } },
      {
        test: {
          ...serverOptions,
          name: 'faults',
          include: ['server/test/faults/**/*.test.ts'],
          fileParallelism: false,
        },
      },
    ],
  },
});
