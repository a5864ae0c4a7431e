import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the query's data, except cached data that was already being refetched when the component mounted. */
export function useCurrentData<Data>({
  data,
  isFetching,
  isFetchedAfterMount,
}: Pick<UseQueryResult<Data>, 'data' | 'isFetching' | 'isFetchedAfterMount'>): Data | undefined {
  const isSettled = !isFetching || isFetchedAfterMount;
  const [isCurrent, setIsCurrent] = useState(isSettled);
  if (isSettled && !isCurrent) setIsCurrent(true);
  return isCurrent ? data : undefined;
}
