import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import type { Page } from '@lesson-tracker/domain/schemas/common';
import type {
  ListedRequest,
  RequestStateFilter,
  RequestTotal,
  UnconfirmedCounts,
  UnconfirmedPeriod,
} from '@lesson-tracker/domain/schemas/resource-queue';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { type ApiMutation, useApiMutation } from '../../data/mutations';
import { useApiQuery, usePagedQuery } from '../../data/queries';
import { useOwnClassDetailsQuery } from '../classes/offline-classes';
import { useQueueFilter } from '../classes/queue-filter';

const REQUEST_PAGE_SIZE = 200;
const UNCONFIRMED_PAGE_SIZE = 50;

function getDayRange(day: Date | string): { from: string; to: string } {
  return { from: startOfDay(day).toISOString(), to: startOfDay(addDays(day, 1)).toISOString() };
}

/** Queries the member's own classes on `day`, with their checks and requests. */
export function useDayResourcesQuery(day: Date): UseQueryResult<ClassDetail[]> {
  return useOwnClassDetailsQuery(getDayRange(day));
}

/** Waiting requests are listed earliest first, and history latest first. */
export function useRequestsQuery(state: RequestStateFilter): UseInfiniteQueryResult<ListedRequest[]> {
  const { filter, isLoaded } = useQueueFilter();
  const order = state === undefined || state === 'Provisioned' || state === 'Declined' ? 'desc' : 'asc';
  const query = { ...filter, state, order, limit: REQUEST_PAGE_SIZE } as const;
  return usePagedQuery('classes', 'listResourceRequests', { query }, { enabled: isLoaded });
}

export function useRequestTotalsQuery(day: string): UseQueryResult<Page<RequestTotal>> {
  const { filter, isLoaded } = useQueueFilter();
  const { from, to } = getDayRange(day);
  const query = { ...filter, neededFrom: from, neededTo: to };
  return useApiQuery('classes', 'listResourceTotals', { query }, { enabled: isLoaded });
}

export function useUnconfirmedCountsQuery(): UseQueryResult<UnconfirmedCounts> {
  return useApiQuery('classes', 'getUnconfirmedCounts', {});
}

export function useUnconfirmedClassesQuery(
  period: UnconfirmedPeriod,
): UseInfiniteQueryResult<ClassSession[]> {
  return usePagedQuery('classes', 'listUnconfirmedClasses', {
    query: { period, limit: UNCONFIRMED_PAGE_SIZE },
  });
}

export function useConfirmChecksMutation(): ApiMutation<'confirmResourceChecks'> {
  return useApiMutation('confirmResourceChecks', { topics: ['classes'] });
}

export function useCreateRequestMutation(): ApiMutation<'createResourceRequest'> {
  return useApiMutation('createResourceRequest', { topics: ['classes'], successMessage: 'Request sent' });
}

export function useWithdrawRequestMutation(): ApiMutation<'withdrawResourceRequest'> {
  return useApiMutation('withdrawResourceRequest', {
    topics: ['classes'],
    successMessage: 'Request withdrawn',
  });
}

export function useTransitionRequestsMutation(): ApiMutation<'transitionResourceRequests'> {
  return useApiMutation('transitionResourceRequests', { topics: ['classes'] });
}
