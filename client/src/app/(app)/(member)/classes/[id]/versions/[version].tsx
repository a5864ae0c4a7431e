export { PlanVersionScreen as default } from '../../../../../../features/plans/plan-version-screen';
