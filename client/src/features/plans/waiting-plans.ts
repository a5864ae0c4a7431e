import type { WaitingPlan } from '@lesson-tracker/domain/schemas/plans';

/** Two plans have the same key when one decision covers the same versions. */
export function getPlanKey({ classes }: WaitingPlan): string {
  return classes
    .map(({ planVersionId }) => planVersionId)
    .sort()
    .join();
}

export function includesClass({ classes }: WaitingPlan, classId: string | undefined): boolean {
  return classes.some(({ id }) => id === classId);
}

function getSortKey({ classes, documentId, teacherId }: WaitingPlan): string {
  return classes[0].startAt + documentId + teacherId;
}

/** Returns the plans around `plan`, which may have left `plans`. After the last one comes the first. */
export function getAdjacentPlans(
  plans: WaitingPlan[],
  plan: WaitingPlan,
): { previousPlan?: WaitingPlan; nextPlan?: WaitingPlan } {
  const sortKey = getSortKey(plan);
  const earlierPlans = plans.filter((item) => getSortKey(item) < sortKey);
  return {
    previousPlan: earlierPlans.at(-1),
    nextPlan: plans.find((item) => getSortKey(item) > sortKey) ?? earlierPlans[0],
  };
}
