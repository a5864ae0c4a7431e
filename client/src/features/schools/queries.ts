import type { StaffProfile } from '@lesson-tracker/domain/schemas/schools';
import type { UseQueryResult } from '@tanstack/react-query';

import { useAllItemsQuery } from '../../data/queries';

export function useStaffQuery(): UseQueryResult<StaffProfile[]> {
  return useAllItemsQuery('members', 'listStaff', { query: {} });
}
