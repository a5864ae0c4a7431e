import type { FeatureFlagName } from '@lesson-tracker/domain/schemas/monitoring';

import { useApiQuery } from './queries';

/** A flag is off until it has been fetched, and while fetching fails. */
export function useFeatureFlag(name: FeatureFlagName): boolean {
  const { data, isError, isPaused } = useApiQuery('school', 'getFeatureFlags', {});
  return !isError && !isPaused && data?.[name] === true;
}
