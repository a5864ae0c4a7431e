export { RequestResourceScreen as default } from '../../../../../../features/resources/request-resource-screen';
