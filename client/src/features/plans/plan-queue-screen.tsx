import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import type { QueueFilter } from '@lesson-tracker/domain/schemas/queues';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { useCurrentData } from '../../data/use-current-data';
import { navigateBack } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { SplitView } from '../../ui/split-view';
import { EmptyState, LoadingState } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { QueueFilterBar, useQueueFilter } from '../classes/queue-filter';
import { usePrefetchFiles } from '../files/queries';
import { AdminHome } from '../shell/admin-home';
import { ApprovalFailureNotice } from './approval-failure-notice';
import { useUnsavedApprovals } from './decisions';
import { OpenPlan } from './open-plan';
import { WaitingPlanRow } from './plan-summary';
import { useWaitingPlansQuery } from './queries';
import { useOpenRowScroll } from './use-open-row-scroll';
import { getPlanKey, includesClass } from './waiting-plans';

/** The next page loads when the open plan is among this many at the end of the loaded ones. */
const PRELOAD_PLAN_COUNT = 3;

/** The queue without the plans whose approval is being sent. */
function useUndecidedPlansQuery(
  filter: QueueFilter,
  isEnabled: boolean,
): UseInfiniteQueryResult<WaitingPlan[]> {
  const query = useWaitingPlansQuery(filter, isEnabled);
  const approvedKeys = useUnsavedApprovals()
    .filter(({ errorMessage }) => errorMessage === undefined)
    .map(({ plan }) => getPlanKey(plan));
  if (approvedKeys.length === 0 || query.data === undefined) return query;
  return { ...query, data: query.data.filter((plan) => !approvedKeys.includes(getPlanKey(plan))) };
}

/** Plans to Review, and Plan Review of the plan that the `classId` parameter waits with. */
export function PlanQueueScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const isWide = useIsWide();
  const { filter, isLoaded, isActive: isFiltered } = useQueueFilter();
  const query = useUndecidedPlansQuery(filter, isLoaded);
  const loadedPlans = useCurrentData(query);
  const plans = isLoaded && loadedPlans ? loadedPlans : [];

  const defaultClassId = isWide && !classId ? plans[0]?.classes[0].id : undefined;
  useEffect(() => {
    if (defaultClassId) navigation.setParams({ classId: defaultClassId });
  }, [navigation, defaultClassId]);

  const prefetchFiles = usePrefetchFiles();
  const firstPlanFiles = classId ? undefined : plans[0]?.files;
  useEffect(() => {
    if (firstPlanFiles) prefetchFiles(firstPlanFiles);
  }, [prefetchFiles, firstPlanFiles]);

  const filterKey = isLoaded ? JSON.stringify(filter) : undefined;
  const previousFilterKey = useRef(filterKey);
  useEffect(() => {
    if ((previousFilterKey.current ?? filterKey) !== filterKey) navigation.setParams({ classId: undefined });
    previousFilterKey.current = filterKey;
  }, [navigation, filterKey]);

  const { fetchNextPage } = query;
  const needsNextPage =
    query.hasNextPage &&
    query.isSuccess &&
    !query.isFetching &&
    (plans.length === 0 || plans.slice(-PRELOAD_PLAN_COUNT).some((plan) => includesClass(plan, classId)));
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const isReviewOpen = Boolean(classId);
  const openPlan = useCallback(
    (plan: WaitingPlan | undefined): void => {
      const params = { classId: plan?.classes[0].id };
      // On a phone, Plan Review is one entry of the back stack, however many plans it shows in turn.
      if (!isWide && !isReviewOpen) router.push({ pathname: '/admin/plans', params });
      else if (!isWide && !plan) navigateBack();
      else navigation.setParams(params);
    },
    [navigation, isWide, isReviewOpen],
  );

  const { listProps, skipScroll } = useOpenRowScroll<WaitingPlan>(
    classId,
    plans.findIndex((plan) => includesClass(plan, classId)),
  );

  const openPressedPlan = useCallback(
    (plan: WaitingPlan): void => {
      skipScroll(plan.classes[0].id);
      openPlan(plan);
    },
    [skipScroll, openPlan],
  );

  const review = classId ? (
    <OpenPlan key={classId} classId={classId} plans={plans} onOpenPlan={openPlan} />
  ) : null;
  if (review && !isWide) return review;

  const list = (
    <>
      <QueueFilterBar />
      <Divider />
      <PagedList
        query={query}
        {...listProps}
        extraData={classId}
        keyExtractor={({ classes }) => classes[0].planVersionId}
        renderItem={({ item }) => (
          <WaitingPlanRow plan={item} isSelected={includesClass(item, classId)} onOpen={openPressedPlan} />
        )}
        emptyState={
          query.hasNextPage ? (
            <LoadingState />
          ) : (
            <EmptyState
              icon="inbox-outline"
              title="Nothing waiting."
              hint={
                isFiltered
                  ? 'Clear the filters to see every plan.'
                  : 'Plans appear here as teachers submit them.'
              }
            />
          )
        }
      />
    </>
  );
  return (
    <AdminHome tab="plans">
      <ApprovalFailureNotice onOpenPlan={openPlan} style={styles.notice} />
      <SplitView list={list} detail={review} />
    </AdminHome>
  );
}

const styles = StyleSheet.create({ notice: { padding: 8 } });
