export { EvidenceUploadScreen as default } from '../../../../../../features/uploads/evidence-upload-screen';
