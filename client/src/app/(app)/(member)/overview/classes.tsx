export { ClassListScreen as default } from '../../../../features/reports/class-list-screen';
