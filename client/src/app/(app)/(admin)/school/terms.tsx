export { TermsScreen as default } from '../../../../features/timetables/terms-screen';
