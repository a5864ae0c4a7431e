export { NewClassScreen as default } from '../../../../../features/classes/editor/new-class-screen';
