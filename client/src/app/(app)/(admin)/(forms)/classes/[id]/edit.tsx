export { EditClassScreen as default } from '../../../../../../features/classes/editor/edit-class-screen';
