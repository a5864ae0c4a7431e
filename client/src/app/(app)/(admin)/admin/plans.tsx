export { PlanQueueScreen as default } from '../../../../features/plans/plan-queue-screen';
