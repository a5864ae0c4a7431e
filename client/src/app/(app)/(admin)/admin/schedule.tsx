export { AdminScheduleScreen as default } from '../../../../features/classes/admin-schedule-screen';
