export { ResourceCheckScreen as default } from '../../../../../../features/resources/resource-check-screen';
