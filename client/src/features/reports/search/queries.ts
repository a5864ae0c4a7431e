import type { PlanSearchResult } from '@lesson-tracker/domain/schemas/search';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { usePagedQuery } from '../../../data/queries';

/** The topic `files` is refetched when a document's text is ready, and takes no room in the offline cache. */
export function usePlanSearchQuery(text: string): UseInfiniteQueryResult<PlanSearchResult[]> {
  return usePagedQuery('files', 'searchPlans', { query: { text } }, { staleTime: 0 });
}
