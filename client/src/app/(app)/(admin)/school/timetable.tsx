export { ImportScreen as default } from '../../../../features/timetables/import/import-screen';
