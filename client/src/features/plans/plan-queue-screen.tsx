import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useRef } from 'react';
import type { FlatList } from 'react-native';
import { Divider } from 'react-native-paper';

import { useCurrentData } from '../../data/use-current-data';
import { navigateBack } from '../../ui/navigation';
import { PagedList } from '../../ui/paged-list';
import { SplitView } from '../../ui/split-view';
import { EmptyState } from '../../ui/states';
import { useIsWide } from '../../ui/theme';
import { QueueFilterBar, useQueueFilter } from '../classes/queue-filter';
import { AdminHome } from '../shell/admin-home';
import { OpenPlan } from './open-plan';
import { WaitingPlanRow } from './plan-summary';
import { useWaitingPlansQuery } from './queries';
import { includesClass } from './waiting-plans';

/** The next page loads when the open plan is among this many at the end of the loaded ones. */
const PRELOAD_PLAN_COUNT = 3;

/** Plans to Review, and Plan Review of the plan that the `classId` parameter waits with. */
export function PlanQueueScreen(): ReactNode {
  const { classId } = useLocalSearchParams<{ classId?: string }>();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const isWide = useIsWide();
  const { filter, isLoaded, isActive: isFiltered } = useQueueFilter();
  const query = useWaitingPlansQuery(filter, isLoaded);
  const loadedPlans = useCurrentData(query);
  const plans = isLoaded && loadedPlans ? loadedPlans : [];

  const defaultClassId = isWide && !classId ? plans[0]?.classes[0].id : undefined;
  useEffect(() => {
    if (defaultClassId) navigation.setParams({ classId: defaultClassId });
  }, [navigation, defaultClassId]);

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
    plans.slice(-PRELOAD_PLAN_COUNT).some((plan) => includesClass(plan, classId));
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function openPlan(plan: WaitingPlan | undefined): void {
    const params = { classId: plan?.classes[0].id };
    // On a phone, Plan Review is one entry of the back stack, however many plans it shows in turn.
    if (!isWide && !classId) router.push({ pathname: '/admin/plans', params });
    else if (!isWide && !plan) navigateBack();
    else navigation.setParams(params);
  }

  const listRef = useRef<FlatList<WaitingPlan>>(null);
  function advanceToPlan(plan: WaitingPlan | undefined): void {
    if (plan) listRef.current?.scrollToItem({ item: plan, viewPosition: 0.5 });
    openPlan(plan);
  }

  const review = classId ? (
    <OpenPlan key={classId} classId={classId} plans={plans} onOpenPlan={advanceToPlan} />
  ) : null;
  if (review && !isWide) return review;

  const list = (
    <>
      <QueueFilterBar />
      <Divider />
      <PagedList
        query={query}
        ref={listRef}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        extraData={classId}
        keyExtractor={({ classes }) => classes[0].planVersionId}
        renderItem={({ item }) => (
          <WaitingPlanRow
            plan={item}
            isSelected={includesClass(item, classId)}
            onPress={() => openPlan(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title="Nothing waiting."
            hint={
              isFiltered
                ? 'Clear the filters to see every plan.'
                : 'Plans appear here as teachers submit them.'
            }
          />
        }
      />
    </>
  );
  return (
    <AdminHome tab="plans">
      <SplitView list={list} detail={review} />
    </AdminHome>
  );
}
