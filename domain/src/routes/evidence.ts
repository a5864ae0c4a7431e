import { bulkResultSchema, createPageSchema, idParamsSchema } from '../schemas/common';
import {
  evidenceReviewBodySchema,
  removePhotoBodySchema,
  submitEvidenceBodySchema,
} from '../schemas/evidence';
import { evidenceQueueQuerySchema, waitingEvidenceSchema } from '../schemas/evidence-queue';
import type { RouteTable } from './route';

export const evidenceRoutes = {
  submitEvidence: {
    method: 'POST',
    path: '/api/classes/:id/evidence',
    access: 'member',
    summary: 'Add validated photos to a class that has ended',
    params: idParamsSchema,
    body: submitEvidenceBodySchema,
  },
  listWaitingEvidence: {
    method: 'GET',
    path: '/api/evidence-queue',
    access: 'admin',
    summary: 'List the Received evidence that the caller can review, earliest class first',
    query: evidenceQueueQuerySchema,
    response: createPageSchema(waitingEvidenceSchema),
  },
  reviewEvidence: {
    method: 'POST',
    path: '/api/evidence-reviews',
    access: 'admin',
    summary: 'Accept submissions or request more photos, each independently',
    body: evidenceReviewBodySchema,
    response: bulkResultSchema,
  },
  removeEvidencePhoto: {
    method: 'POST',
    path: '/api/evidence-photos/:id/remove',
    access: 'admin',
    summary: "Delete a photo's bytes and record who removed it and why",
    params: idParamsSchema,
    body: removePhotoBodySchema,
  },
} as const satisfies RouteTable;
