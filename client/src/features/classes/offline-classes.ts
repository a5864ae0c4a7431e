import { fetchAllPages } from '@lesson-tracker/domain/routes/api-client';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import type { ClassSession } from '@lesson-tracker/domain/schemas/classes';
import { MAX_PAGE_SIZE } from '@lesson-tracker/domain/schemas/common';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchUnlessCached } from '../../data/entity-tags';
import { useAllItemsQuery } from '../../data/queries';
import { useAccount, useMember, useSession } from '../../data/session-context';
import { getPeriod, shiftDate } from './calendar/period';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 14;

interface TimeRange {
  from: string;
  to: string;
}

interface OfflineClasses extends TimeRange {
  teacherId: string | undefined;
  classes: ClassDetail[];
}

/** Whole weeks, so that the week view is complete and the range, with its ETag, changes only once a week. */
function getOfflineRange(now: Date): TimeRange {
  return {
    from: getPeriod('week', shiftDate('day', now, -PAST_DAY_COUNT)).from,
    to: getPeriod('week', shiftDate('day', now, FUTURE_DAY_COUNT)).to,
  };
}

export function containsRange(outerRange: TimeRange, innerRange: TimeRange): boolean {
  return outerRange.from <= innerRange.from && innerRange.to <= outerRange.to;
}

function startsInRange({ startAt }: ClassSession, { from, to }: TimeRange): boolean {
  return from <= startAt && startAt < to;
}

/** Queries the member's own classes around today. The key has no dates, so a later day finds the stored data. */
export function useOfflineClassesQuery(): UseQueryResult<OfflineClasses> {
  const { connection } = useSession();
  const { member } = useAccount();
  const teacherId = member?.staffId;
  return useQuery({
    queryKey: ['classes', 'offline'],
    queryFn({ client, queryKey, signal }) {
      const filter = { ...getOfflineRange(connection.getNow()), teacherId };
      const cachedData = client.getQueryData<OfflineClasses>(queryKey);
      return fetchUnlessCached(
        cachedData?.from === filter.from ? cachedData : undefined,
        async (options) => ({
          ...filter,
          classes: await fetchAllPages((cursor) =>
            connection.api.listClassDetails(
              { query: { ...filter, cursor, limit: MAX_PAGE_SIZE } },
              { ...options, signal },
            ),
          ),
        }),
      );
    },
    enabled: member?.role === 'teacher' || (member?.role === 'admin' && member.hasClasses),
    meta: { isPinned: true },
  });
}

/** Replaces the missing or stale data of `query` with what `selectData` finds in newer offline classes. */
export function useOfflineFallback<Data>(
  query: UseQueryResult<Data>,
  selectData: (offlineClasses: OfflineClasses) => Data | undefined,
): UseQueryResult<Data> {
  const { data: offlineClasses, dataUpdatedAt } = useOfflineClassesQuery();
  const isOutdated = query.isStale && query.dataUpdatedAt < dataUpdatedAt;
  const data = offlineClasses && isOutdated ? selectData(offlineClasses) : undefined;
  return data === undefined ? query : ({ ...query, data } as UseQueryResult<Data>);
}

/** Queries the member's own classes in a time range, with their plans, checks and requests. */
export function useOwnClassDetailsQuery(
  { from, to }: TimeRange,
  options?: { enabled: boolean },
): UseQueryResult<ClassDetail[]> {
  const range = { from, to, teacherId: useMember().staffId };
  const query = useAllItemsQuery('classes', 'listClassDetails', { query: range }, options);
  return useOfflineFallback(query, (offlineClasses) =>
    containsRange(offlineClasses, range)
      ? offlineClasses.classes.filter((classDetail) => startsInRange(classDetail, range))
      : undefined,
  );
}

/** Returns the classes of `range`, or undefined if neither `offlineClasses` nor `olderClasses` has all of it. */
export function selectOfflineClasses(
  offlineClasses: OfflineClasses,
  range: TimeRange & { teacherId?: string },
  olderClasses: ClassSession[] | undefined,
): ClassSession[] | undefined {
  if (range.teacherId !== offlineClasses.teacherId) return undefined;
  const classes = offlineClasses.classes.filter((classDetail) => startsInRange(classDetail, range));
  if (containsRange(offlineClasses, range)) return classes;
  return olderClasses
    ?.filter((classSession) => !startsInRange(classSession, offlineClasses))
    .filter(({ id }) => !offlineClasses.classes.some((classDetail) => classDetail.id === id))
    .concat(classes)
    .sort((first, second) => Date.parse(first.startAt) - Date.parse(second.startAt));
}
