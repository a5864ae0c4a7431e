import type { UseQueryResult } from '@tanstack/react-query';

import { type ResponseOf, useApiQuery } from '../../data/queries';

export function useSuggestionsQuery(): UseQueryResult<ResponseOf<'getSuggestions'>> {
  return useApiQuery('school', 'getSuggestions', {}, { staleTime: 0 });
}
