export { BulkChangeScreen as default } from '../../../../../features/classes/staffing/bulk-change-screen';
