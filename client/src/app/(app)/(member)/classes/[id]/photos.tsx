export { PhotosScreen as default } from '../../../../../features/evidence/photos-screen';
