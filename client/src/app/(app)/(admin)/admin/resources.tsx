export { RequestsScreen as default } from '../../../../features/resources/requests-screen';
