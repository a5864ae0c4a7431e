export { EvidenceQueueScreen as default } from '../../../../features/evidence/evidence-queue-screen';
