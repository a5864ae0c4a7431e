export { WaitingScreen as default } from '../../../features/schools/waiting-screen';
