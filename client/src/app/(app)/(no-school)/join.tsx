export { JoinScreen as default } from '../../../features/schools/join-screen';
