const { availableParallelism } = process.getBuiltinModule('node:os');

process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_GB.UTF-8';

module.exports = {
  // With an empty transform cache, a file's first test compiles the whole app.
  testTimeout: 600_000,
  // More than 5 servers can exceed PostgreSQL's default connection limit.
  maxWorkers: Math.min(availableParallelism(), 5),
  // Runs every file in a worker process, which takes its locale from LC_ALL, and bounds its memory.
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  })),
};
