import type { Database } from '../../database/database';

/** Returns the function that maps a class's `startAt` to its `planDueAt` in this school. */
export function loadPlanDueAtRule(
  _database: Database,
  _schoolId: string,
): Promise<(startAt: string) => string> {
  return Promise.resolve((startAt) => startAt);
}
