export { TeacherHomeScreen as default } from '../../../features/classes/teacher-home-screen';
