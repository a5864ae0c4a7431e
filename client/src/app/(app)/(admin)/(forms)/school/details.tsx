export { SchoolDetailsScreen as default } from '../../../../../features/schools/school-details-screen';
