export { SchoolScreen as default } from '../../../../features/schools/school-screen';
