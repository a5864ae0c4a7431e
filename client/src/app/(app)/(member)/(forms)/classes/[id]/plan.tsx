export { UploadPlanScreen as default } from '../../../../../../features/uploads/upload-plan-screen';
