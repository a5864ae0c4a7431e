process.env.TZ = 'UTC';
process.env.LC_ALL = 'en_GB.UTF-8';

module.exports = {
  testTimeout: 300_000,
  maxWorkers: '50%',
  // Runs every file in a worker process, which takes its locale from LC_ALL, and bounds its memory.
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  })),
};
