export { ClassDetailScreen as default } from '../../../../../features/classes/detail/class-detail-screen';
