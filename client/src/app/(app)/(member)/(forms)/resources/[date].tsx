export { DayResourcesScreen as default } from '../../../../../features/resources/day-resources-screen';
