export { DeadlinesScreen as default } from '../../../../../features/plans/deadlines-screen';
