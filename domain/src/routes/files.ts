import { idParamsSchema } from '../schemas/common';
import {
  docxPreviewSchema,
  fileAccessSchema,
  signedUrlQuerySchema,
  uploadRequestSchema,
  uploadReservationSchema,
} from '../schemas/files';
import type { RouteTable } from './route';

export const fileRoutes = {
  reserveUpload: {
    method: 'POST',
    path: '/api/uploads',
    access: 'member',
    summary: 'Reserve an upload and get its signed PUT URL',
    body: uploadRequestSchema,
    response: uploadReservationSchema,
    transactional: false,
  },
  validateUpload: {
    method: 'POST',
    path: '/api/uploads/:id/validate',
    access: 'member',
    summary: 'Check and normalize the uploaded bytes',
    params: idParamsSchema,
    transactional: false,
  },
  getFile: {
    method: 'GET',
    path: '/api/files/:id',
    access: 'member',
    summary: 'Get signed URLs of a file and its page images',
    params: idParamsSchema,
    response: fileAccessSchema,
  },
  getDocxPreview: {
    method: 'GET',
    path: '/api/files/:id/docx-preview',
    access: 'member',
    summary: 'Get a DOCX file as sanitized HTML',
    params: idParamsSchema,
    response: docxPreviewSchema,
  },
  writeSignedFile: {
    method: 'PUT',
    path: '/api/storage',
    access: 'public',
    summary: 'Upload bytes to a signed URL of the disk storage',
    query: signedUrlQuerySchema,
    requestMediaType: 'application/octet-stream',
  },
  readSignedFile: {
    method: 'GET',
    path: '/api/storage',
    access: 'public',
    summary: 'Download from a signed URL of the disk storage',
    query: signedUrlQuerySchema,
    responseMediaType: 'application/octet-stream',
  },
} as const satisfies RouteTable;
