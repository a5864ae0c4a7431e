export { MembersScreen as default } from '../../../../features/schools/members-screen';
