import type { evidenceRoutes } from '@lesson-tracker/domain/routes/evidence';

import type { Handlers } from '../../http/handler';
import { listWaitingEvidence } from './queue';
import { removePhoto } from './removal';
import { reviewEvidence } from './review';
import { submitEvidence } from './submit';

export const evidenceHandlers: Handlers<typeof evidenceRoutes> = {
  submitEvidence: (context, { params, body }) => submitEvidence(context, params.id, body),
  listWaitingEvidence: (context, { query }) => listWaitingEvidence(context, query),
  reviewEvidence: (context, { body }) => reviewEvidence(context, body),
  removeEvidencePhoto: (context, { params, body }) => removePhoto(context, params.id, body.reason),
};
