import { availableParallelism } from 'node:os';

// A worker's server opens up to 16 connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 5;

/** Returns how many test files run at once. */
export function getWorkerCount(workersPerCore) {
  return Math.min(Math.max(Math.floor(availableParallelism() * workersPerCore), 1), MAX_WORKER_COUNT);
}
